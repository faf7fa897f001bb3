import { SECOND } from '../clock';
import {
  addTotals,
  BUCKET_MS,
  emptyTotals,
  FLOW_METRIC,
  type Bucket,
  type Flow,
  type Totals,
} from '../energy/bucket';

/** One device's history, for reading stretches of it. Their ends lie on quarter hours. */
export interface Meter {
  buckets: Map<number, Bucket>;
  /** Of the battery whose charge it records. */
  capacityAh?: number;
}

const WELL_RECORDED = 0.9;

export const toMeter = (buckets: readonly Bucket[], capacityAh?: number): Meter => ({
  buckets: new Map(buckets.map((bucket) => [bucket.start, bucket])),
  capacityAh,
});

export function bucketsBetween(meter: Meter, from: number, to: number): Bucket[] {
  const found = [];
  for (let start = from; start < to; start += BUCKET_MS) {
    const bucket = meter.buckets.get(start);
    if (bucket) found.push(bucket);
  }
  return found;
}

export function totalsBetween(meter: Meter, from: number, to: number): Totals {
  const totals = emptyTotals();
  for (const bucket of bucketsBetween(meter, from, to)) addTotals(totals, bucket);
  return totals;
}

/** A flow's energy over a well-recorded stretch, with its small gaps filled at the mean rate. */
export function energyBetween(meter: Meter, flow: Flow, from: number, to: number) {
  let wh = 0;
  let seconds = 0;
  for (const bucket of bucketsBetween(meter, from, to)) {
    wh += bucket.wh[flow] ?? 0;
    seconds += bucket.metrics[FLOW_METRIC[flow]]?.seconds ?? 0;
  }
  const share = (seconds * SECOND) / (to - from);
  return share >= WELL_RECORDED ? wh / share : undefined;
}
