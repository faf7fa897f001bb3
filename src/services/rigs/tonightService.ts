import { DAY, sleep } from '@sunberth/core/clock';
import { isControlUnit, type DeviceType } from '@sunberth/core/device';
import { bucketStart, type Bucket } from '@sunberth/core/energy/bucket';
import { nextDawn } from '@sunberth/core/forecast/dawn';
import { outsideWh, toMeter, type Meter } from '@sunberth/core/forecast/meter';
import { studyNightAhead, trackRecord, type NightAhead } from '@sunberth/core/forecast/nightAhead';
import { DEFAULT_RESERVE_PCT, judgeNight, type Outlook } from '@sunberth/core/forecast/outlook';
import { LOOK_BACK_DAYS, type RigHistory } from '@sunberth/core/forecast/pastNights';
import { createStore } from 'zustand/vanilla';
import type { BaseServices } from '../baseServices';
import type { createHistoryService } from '../history/historyService';
import type { Group, RigsService } from './rigsService';

const READ_AT_ONCE_MS = 4 * DAY;

type Dependencies = BaseServices & {
  rigs: RigsService;
  history: Pick<ReturnType<typeof createHistoryService>, 'buckets' | 'onChange'>;
};

/** A charger guesses the charge from the voltage, which is too rough to promise a night on. */
export const countsCharge = ({ type }: { type: DeviceType }) =>
  isControlUnit(type) || type === 'bms';

export function createTonightService({
  platform,
  devices,
  telemetry,
  history,
  rigs,
}: Dependencies) {
  const store = createStore<Record<string, NightAhead | undefined>>(() => ({}));
  /** What each group's study was made from, so that it is made again only when that changes. */
  const studied = new Map<string, string>();
  const revisions = new Map<string, number>();
  const underWay = new Set<string>();
  const waiting = new Map<string, Group>();
  history.onChange((id, reach) => {
    if (reach === 'past') revisions.set(id, (revisions.get(id) ?? 0) + 1);
  });
  /** A rig's five weeks take too long to work through while a tap or a sample waits. */
  const giveWay = () => sleep(platform.clock, 0);

  function bankOf(group: Group) {
    const { figures, stale, batteryV, capacityAh } = rigs.picture(group);
    const entered = rigs.store.getState().banks[group.id];
    return {
      stale: stale || figures.socPct?.how === 'estimated',
      socPct: figures.socPct?.value,
      batteryW: figures.batteryW?.value,
      batteryV,
      capacityAh: entered?.capacityAh ?? capacityAh,
      reservePct: entered?.reservePct ?? DEFAULT_RESERVE_PCT,
    };
  }

  async function readPast(id: string, now: number, isWanted: (bucket: Bucket) => boolean) {
    const buckets: Bucket[] = [];
    for (let from = now - (LOOK_BACK_DAYS + 1) * DAY; from < now;) {
      // History is stored by UTC day, and no day should be unpacked twice.
      const to = Math.min(now, from - (from % DAY) + READ_AT_ONCE_MS);
      await giveWay();
      buckets.push(...(await history.buckets(id, from, to)).filter(isWanted));
      from = to;
    }
    return buckets;
  }

  async function studyInSteps(past: RigHistory, now: Date) {
    await giveWay();
    const dawn = nextDawn(past, now);
    await giveWay();
    const record = trackRecord(past, dawn);
    await giveWay();
    return studyNightAhead(past, now, dawn, record);
  }

  async function study(group: Group, now: number, bankAh: number | undefined) {
    const members = group.deviceIds.flatMap((id) => devices.get(id) ?? []);
    // Of a witness only the quarter hours with shore power or the engine matter, and few need be held.
    const witnesses: Meter[] = [];
    for (const { id } of members) {
      witnesses.push(toMeter(await readPast(id, now, (bucket) => outsideWh(bucket) > 0)));
    }

    async function from(chosen: typeof members) {
      const meters: Meter[] = [];
      for (const { id, type } of chosen) {
        const ownAh = telemetry.status(id).sample?.values.capacityAh;
        meters.push(toMeter(await readPast(id, now, () => true), type === 'bms' ? ownAh : bankAh));
      }
      return studyInSteps({ meters, witnesses }, new Date(now));
    }

    const byControlUnit = await from(members.filter(({ type }) => isControlUnit(type)).slice(0, 1));
    if (byControlUnit.use) return byControlUnit;
    const byPacks = await from(members.filter(({ type }) => type === 'bms'));
    return byPacks.recentWh.length >= byControlUnit.recentWh.length ? byPacks : byControlUnit;
  }

  /** Brings a group's study up to date, one study at a time. It costs nothing when it already is. */
  async function refresh(group: Group): Promise<void> {
    const { id, deviceIds } = group;
    if (underWay.has(id)) return void waiting.set(id, group);
    const now = platform.clock.now();
    const { capacityAh } = bankOf(group);
    const members = deviceIds.map((member) => [member, revisions.get(member)]);
    const basis = JSON.stringify([bucketStart(now), capacityAh, members]);
    if (studied.get(id) === basis) return;

    underWay.add(id);
    const night = await study(group, now, capacityAh).finally(() => underWay.delete(id));
    studied.set(id, basis);
    store.setState({ [id]: night });
    const next = waiting.get(id);
    waiting.delete(id);
    if (next) await refresh(next);
  }

  return {
    store,
    bankOf,
    refresh,
    /** Undefined until the night ahead has been studied. */
    outlook(group: Group, now: number): Outlook | undefined {
      const night = store.getState()[group.id];
      const bank = bankOf(group);
      if (bank.stale) return { kind: 'stale' };
      return night && judgeNight(night, bank, now);
    },
  };
}
