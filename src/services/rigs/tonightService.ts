import { DAY } from '@sunberth/core/clock';
import { isControlUnit, type DeviceType } from '@sunberth/core/device';
import { bucketStart } from '@sunberth/core/energy/bucket';
import { toMeter } from '@sunberth/core/forecast/meter';
import { studyNightAhead, type NightAhead } from '@sunberth/core/forecast/nightAhead';
import { DEFAULT_RESERVE_PCT, judgeNight, type Outlook } from '@sunberth/core/forecast/outlook';
import { LOOK_BACK_DAYS } from '@sunberth/core/forecast/pastNights';
import { createStore } from 'zustand/vanilla';
import type { BaseServices } from '../baseServices';
import type { createHistoryService } from '../history/historyService';
import type { Group, RigsService } from './rigsService';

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
  history.onChange((id) => revisions.set(id, (revisions.get(id) ?? 0) + 1));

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

  async function study(group: Group, now: number, bankAh: number | undefined) {
    const members = await Promise.all(
      group.deviceIds.map(async (id) => {
        const type = devices.get(id)?.type ?? 'other';
        const buckets = await history.buckets(id, now - (LOOK_BACK_DAYS + 1) * DAY, now);
        const ownAh = telemetry.status(id).sample?.values.capacityAh;
        return { type, meter: toMeter(buckets, type === 'bms' ? ownAh : bankAh) };
      }),
    );
    const witnesses = members.map(({ meter }) => meter);
    const from = (chosen: typeof members) =>
      studyNightAhead({ meters: chosen.map(({ meter }) => meter), witnesses }, new Date(now));

    const byControlUnit = from(members.filter(({ type }) => isControlUnit(type)).slice(0, 1));
    if (byControlUnit.use) return byControlUnit;
    const byPacks = from(members.filter(({ type }) => type === 'bms'));
    return byPacks.recentWh.length > byControlUnit.recentWh.length ? byPacks : byControlUnit;
  }

  return {
    store,
    bankOf,
    /** Brings a group's study up to date. It costs nothing when it already is. */
    async refresh(group: Group) {
      const now = platform.clock.now();
      const { capacityAh } = bankOf(group);
      const members = group.deviceIds.map((id) => [id, revisions.get(id)]);
      const basis = JSON.stringify([bucketStart(now), capacityAh, members]);
      if (studied.get(group.id) === basis) return;
      studied.set(group.id, basis);
      const night = await study(group, now, capacityAh);
      if (studied.get(group.id) === basis) store.setState({ [group.id]: night });
    },
    /** Undefined until the night ahead has been studied. */
    outlook(group: Group, now: number): Outlook | undefined {
      const night = store.getState()[group.id];
      const bank = bankOf(group);
      if (bank.stale) return { kind: 'stale' };
      return night && now < night.until ? judgeNight(night, bank, now) : undefined;
    },
  };
}
