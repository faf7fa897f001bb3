import { z } from 'zod';
import { MINUTE } from '../clock';

/** Quarter hours of UTC line up with midnight in every time zone. */
export const BUCKET_MS = 15 * MINUTE;
export const bucketStart = (at: number) => Math.floor(at / BUCKET_MS) * BUCKET_MS;

/** The values that have a history. Stored layouts follow this order, so the list only grows. */
export const METRICS = [
  'solarW',
  'loadW',
  'alternatorW',
  'shoreW',
  'batteryW',
  'socPct',
  'batteryV',
  'batteryTempC',
] as const;
export type Metric = (typeof METRICS)[number];

/** Stored layouts follow this order too. */
export const FLOWS = ['solar', 'load', 'alternator', 'shore', 'batteryIn', 'batteryOut'] as const;
export type Flow = (typeof FLOWS)[number];

/** The power that each flow is the sum of. */
export const FLOW_METRIC = {
  solar: 'solarW',
  load: 'loadW',
  alternator: 'alternatorW',
  shore: 'shoreW',
  batteryIn: 'batteryW',
  batteryOut: 'batteryW',
} as const satisfies Record<Flow, Metric>;

export const flowsOf = (metric: Metric) => FLOWS.filter((flow) => FLOW_METRIC[flow] === metric);

const statSchema = z.object({
  /** Weighted by time. */
  mean: z.number(),
  min: z.number(),
  max: z.number(),
  /** How long this metric was recorded. */
  seconds: z.number(),
});
export type Stat = z.infer<typeof statSchema>;

const energySchema = z.partialRecord(z.enum(FLOWS), z.number());
export type Energy = z.infer<typeof energySchema>;

const totalsSchema = z.object({
  /** How long anything was recorded. */
  seconds: z.number(),
  /** What was not measured is absent, here and in `wh`. */
  metrics: z.partialRecord(z.enum(METRICS), statSchema),
  wh: energySchema,
});
export type Totals = z.infer<typeof totalsSchema>;

export interface Bucket extends Totals {
  /** Milliseconds since the Unix epoch. */
  start: number;
  /**
   * A gap that began in an earlier bucket and ends in this one: how far the counters rose across
   * it, less what the sample at `from` has already been credited with. That can be below zero.
   */
  gap?: { from: number; wh: Energy };
}

/** An hour, a day or another run of buckets. `end` is the start of the next. */
export const periodSchema = totalsSchema.extend({ start: z.int(), end: z.int() });
export type Period = z.infer<typeof periodSchema>;

export const metricsIn = (periods: Period[]) =>
  METRICS.filter((metric) => periods.some(({ metrics }) => metrics[metric]));

export const flowsIn = (periods: Period[]) =>
  FLOWS.filter((flow) => periods.some(({ wh }) => wh[flow] !== undefined));

export const emptyTotals = (): Totals => ({ seconds: 0, metrics: {}, wh: {} });

export function addEnergy(sum: Energy, part: Energy): void {
  for (const flow of FLOWS) {
    const wh = part[flow];
    if (wh !== undefined) sum[flow] = Math.max(0, (sum[flow] ?? 0) + wh);
  }
}

/** Adds `part` into `sum`. They must not cover the same time. */
export function addTotals(sum: Totals, part: Totals): void {
  sum.seconds += part.seconds;
  addEnergy(sum.wh, part.wh);
  for (const metric of METRICS) {
    const stat = part.metrics[metric];
    if (!stat?.seconds) continue;
    const total = sum.metrics[metric];
    if (!total) {
      sum.metrics[metric] = { ...stat };
      continue;
    }
    total.seconds += stat.seconds;
    total.mean += ((stat.mean - total.mean) * stat.seconds) / total.seconds;
    total.min = Math.min(total.min, stat.min);
    total.max = Math.max(total.max, stat.max);
  }
}

/** A bucket as recorded so far, with the piece that one recorder gave next. */
export function joinPieces(earlier: Bucket | undefined, later: Bucket): Bucket {
  if (!earlier) return later;
  const joined = { ...later, ...earlier, ...emptyTotals() };
  addTotals(joined, earlier);
  addTotals(joined, later);
  return joined;
}
