import { viewOf } from '../bytes';
import { SECOND } from '../clock';
import { BUCKET_MS, type Bucket, type Flow, type Metric } from '../energy/bucket';
import { scaled } from '../profiles/fields';
import { isPlausible } from '../values';

export const RECORD_BYTES = 78;
export const ABSENT_STAT = -0x8000;
export const ABSENT_ENERGY = 0xffff_ffff;
export const ENERGY_SCALE = 0.001;

/** Each is a mean, a minimum and a maximum, as signed 16-bit numbers. */
export const RECORD_METRICS: { metric: Metric; offset: number; scale: number }[] = [
  { metric: 'solarW', offset: 6, scale: 1 },
  { metric: 'loadW', offset: 12, scale: 1 },
  { metric: 'alternatorW', offset: 18, scale: 1 },
  { metric: 'shoreW', offset: 24, scale: 1 },
  { metric: 'batteryW', offset: 30, scale: 1 },
  { metric: 'socPct', offset: 36, scale: 0.01 },
  { metric: 'batteryV', offset: 42, scale: 0.01 },
  { metric: 'batteryTempC', offset: 48, scale: 0.1 },
];

export const RECORD_FLOWS: { flow: Flow; offset: number }[] = [
  { flow: 'solar', offset: 54 },
  { flow: 'load', offset: 58 },
  { flow: 'alternator', offset: 62 },
  { flow: 'shore', offset: 66 },
  { flow: 'batteryIn', offset: 70 },
  { flow: 'batteryOut', offset: 74 },
];

/** Undefined for a record that cannot be right, such as one from erased flash. */
export function decodeRecord(record: Uint8Array): Bucket | undefined {
  if (record.length !== RECORD_BYTES) return undefined;
  const view = viewOf(record);
  const start = view.getUint32(0) * SECOND;
  const seconds = view.getUint16(4);
  if (start % BUCKET_MS !== 0 || seconds === 0 || seconds * SECOND > BUCKET_MS) return undefined;

  const bucket: Bucket = { start, seconds, metrics: {}, wh: {} };
  for (const { metric, offset, scale } of RECORD_METRICS) {
    if (view.getInt16(offset) === ABSENT_STAT) continue;
    const at = (index: number) => scaled(view.getInt16(offset + 2 * index), scale);
    const [mean, min, max] = [at(0), at(1), at(2)];
    if (![mean, min, max].every((value) => isPlausible(metric, value))) return undefined;
    bucket.metrics[metric] = { mean, min, max, seconds };
  }
  for (const { flow, offset } of RECORD_FLOWS) {
    const raw = view.getUint32(offset);
    if (raw !== ABSENT_ENERGY) bucket.wh[flow] = scaled(raw, ENERGY_SCALE);
  }
  return bucket;
}
