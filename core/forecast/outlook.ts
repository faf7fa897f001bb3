import { max, pairs } from 'd3-array';
import { DAY, HOUR } from '../clock';
import { BUCKET_MS } from '../energy/bucket';
import type { NightAhead } from './nightAhead';

export const DEFAULT_RESERVE_PCT = 20;
/** A study is made each quarter hour, and stands until the next is ready. */
const STUDY_STANDS_MS = 2 * BUCKET_MS;
const FLAT_SHARE = 0.01;

/** The bank as it is now. */
export interface Bank {
  stale: boolean;
  socPct?: number;
  batteryV?: number;
  /** Net, positive when charging. */
  batteryW?: number;
  capacityAh?: number;
  reservePct: number;
}

export type Verdict = 'likely' | 'tight' | 'unlikely';
export type Outlook = NonNullable<ReturnType<typeof judgeNight>>;
export type Forecast = Extract<Outlook, { kind: 'forecast' }>;

/** When `spareWh` is used up: at tonight's pace until dawn, and by whole days' use after it. */
function runsOutAt(
  pace: NightAhead['pace'],
  useWh: number,
  spareWh: number,
  { until, dayWh }: NightAhead,
) {
  const share = spareWh / useWh;
  for (const [before, after] of pairs(pace)) {
    if (after.share <= share) continue;
    return (
      before.at + ((after.at - before.at) * (share - before.share)) / (after.share - before.share)
    );
  }
  return dayWh ? until + (Math.max(0, spareWh - useWh) * DAY) / dayWh : undefined;
}

/**
 * Whether the bank's charge will see it to dawn without touching the reserve. Undefined when the
 * study is of another time.
 */
export function judgeNight(night: NightAhead, bank: Bank, now: number) {
  if (now >= night.until || Math.abs(now - night.from) >= STUDY_STANDS_MS) return undefined;
  const { socPct, capacityAh, reservePct, batteryW = 0 } = bank;
  const volts = night.volts ?? bank.batteryV;
  if (bank.stale || socPct === undefined || !volts) return { kind: 'stale' } as const;
  if (!capacityAh) return { kind: 'needsCapacity' } as const;

  // Packs meter only their own share of a larger bank's load.
  const whPerPct = (Math.min(capacityAh, night.meteredAh || Infinity) * volts) / 100;
  const spareWh = Math.max(0, socPct - reservePct) * whPerPct;
  const { use, until, record } = night;
  if (!use) {
    const atThisLoadMs = batteryW < 0 ? (spareWh / -batteryW) * HOUR : undefined;
    return { kind: 'learning', nights: night.recentWh.length, socPct, atThisLoadMs } as const;
  }

  /** Part of the study's first quarter hour has passed. */
  const ahead = Math.max(0, until - now) / (until - night.from);
  const lasts = (wh: number) => wh * ahead <= spareWh;
  const chargeAt = ({ at, share }: { at: number; share: number }) => {
    const after = (wh: number) => Math.max(0, socPct - (wh * ahead * share) / whPerPct);
    return { at, pct: after(use.wh), lowPct: after(use.highWh), highPct: after(use.lowWh) };
  };
  const verdict: Verdict = lasts(use.highWh) ? 'likely' : lasts(use.wh) ? 'tight' : 'unlikely';
  const shortWh = use.highWh * ahead - spareWh;
  const pace = [{ at: now, share: 0 }, ...night.pace.filter(({ at }) => at > now)];
  const reserveAt = runsOutAt(pace, use.wh * ahead, spareWh, night);
  /** By day the chart starts flat, in hours that the sun usually carries. */
  const duskAt = max(pace, ({ at, share }) => (share < FLAT_SHARE ? at : undefined)) ?? now;

  return {
    kind: 'forecast',
    verdict,
    socPct,
    charging: batteryW > 0,
    dawn: chargeAt({ at: until, share: 1 }),
    path: pace.map(chargeAt),
    enoughFor: night.recentWh.filter(lasts).length,
    recentNights: night.recentWh.length,
    /** How much less would make it likely. Absent when it is, or when no saving could. */
    saveW: shortWh > 0 && spareWh > 0 ? Math.ceil((shortWh * HOUR) / (until - now)) : undefined,
    withoutSunMs: reserveAt && Math.max(0, reserveAt - duskAt),
    record: { ...record, typicalMissPct: record.typicalMissWh / whPerPct },
  } as const;
}
