import { systemClock as clock } from '@sunberth/core/clock';
import { startLiveRig } from '../rig/liveRig';
import { MODELS } from '../rig/models';
import { livePast } from '../rig/past';
import { USUAL_STORES } from '../rig/physics';
import { UNIT_IDS, type UnitId } from '../rig/readings';
import { createRigUnit, type RigUnit } from '../rig/rigUnit';
import { replayDump } from '../units/stockUnit';
import type { Backend } from './backend';
import { startGateway, type Site } from './gateway';
import { createNearbyRadio, type NearbyRadio } from './nearbyRadio';
import { seedOwner } from './owner';
import { createPhone } from './phone';
import { createPhoneStore } from './phoneConditions';
import { createSimulatedRadio } from './simulatedRadio';

export interface WorldOptions {
  site: Site;
  port?: number;
  /** Without one, no request of the app gets an answer. */
  backend?: Backend;
  /** Makes the test login, and binds these units to it. */
  owns?: UnitId[];
  /** The time zone where the rig stands. */
  zone: string;
  /** How much past the units' logs, and the history of those that are owned, start with. */
  historyDays?: number;
  /** Whether today has weather too. Otherwise the sun follows from the hour alone. */
  clouds?: boolean;
  reportIntervalS?: number;
}

export type World = Awaited<ReturnType<typeof startWorld>>;

async function startRig({ backend, zone, historyDays = 0, clouds = false }: WorldOptions) {
  const past = livePast(clock.now(), historyDays, zone);
  const units = {} as Record<UnitId, RigUnit>;
  for (const id of UNIT_IDS) {
    const model = { ...MODELS[id], ...(await backend?.addUnit(MODELS[id])) };
    units[id] = createRigUnit(id, model, clock, past);
  }
  const { cu4, cu2 } = units;
  cu4.device.state.switches = [true, false, true, false];

  const solarTodayWh = livePast(clock.now(), 1, zone).at(-1)?.solarTodayWh ?? 0;
  const rig = startLiveRig({
    clock,
    zone,
    clouds,
    stores: past.at(-1) ?? { ...USUAL_STORES, solarTodayWh },
    switches: () => ({ cu4: cu4.device.state.switches, cu2: cu2.device.state.switches }),
    onMoment: (moment) => UNIT_IDS.forEach((id) => units[id].sense(moment)),
  });
  for (const unit of [cu4, cu2]) {
    unit.device.events.on('switch', () => {
      rig.set();
      void unit.reportNow();
    });
  }
  return { rig, units };
}

/** All that surrounds the app: the rig, the air, the phone's conditions and the way to the server. */
export async function startWorld(options: WorldOptions) {
  const { site, port = 0, backend, owns, reportIntervalS } = options;
  const { rig, units } = await startRig(options);
  const rigUnits = Object.values(units);
  const radios: NearbyRadio[] = [...rigUnits];
  const eachUnit = (work: (unit: RigUnit) => Promise<unknown>) => Promise.all(rigUnits.map(work));

  const conditions = createPhoneStore();
  const radio = createSimulatedRadio({ clock, phone: conditions, transmitters: () => radios });
  const phone = createPhone(conditions, radio, backend?.onPush);

  async function goOnline(server: Backend) {
    await eachUnit((unit) => server.addUnit(unit));
    const owned = owns?.map((id) => units[id]);
    const owner = owned && (await seedOwner(server, owned));
    await eachUnit((unit) => unit.reportTo(server.url, reportIntervalS));
    return owner;
  }
  const owner = backend && (await goOnline(backend));

  const gateway = await startGateway({
    port,
    site,
    phone: conditions,
    backendUrl: backend?.url,
    onPhone: phone.attach,
  });

  return {
    url: gateway.url,
    backend,
    owner,
    phone,
    units,
    radios,
    rig: {
      now: rig.now,
      async set(change: Parameters<typeof rig.set>[0]) {
        rig.set(change);
        await eachUnit((unit) => unit.reportNow());
      },
    },
    /** Puts a stock radio in range, with the dump's units behind it. */
    loadDump(dump: unknown, label = 'Register dump') {
      const name = `BT-TH-${(0xa1b2c3 + radios.length).toString(16).toUpperCase().padStart(8, '0')}`;
      const stockUnits = replayDump(dump);
      const nearby = createNearbyRadio({ clock, label, name, rssi: -74, units: stockUnits });
      radios.push(nearby);
      return { ...nearby, units: stockUnits };
    },
    async stop() {
      rig.stop();
      await Promise.all([gateway.stop(), eachUnit((unit) => unit.stop())]);
    },
  };
}
