import { decode, encode } from 'vlq';
import { SECOND } from '../clock';
import { BUCKET_MS, FLOWS, METRICS, type Bucket, type Energy, type Metric } from './bucket';

const LAYOUT = 1;
const STEPS_PER_WH = 100;
const stepsPerUnit = (metric: Metric) => (metric === 'batteryV' ? 100 : 10);
const wholeSeconds = (seconds: number) => Math.round(seconds) || Math.ceil(seconds);

function maskOf<Key extends string>(keys: readonly Key[], present: Partial<Record<Key, unknown>>) {
  return keys.reduce(
    (mask, key, bit) => (present[key] === undefined ? mask : mask | (1 << bit)),
    0,
  );
}
const keysIn = <Key>(keys: readonly Key[], mask: number) =>
  keys.filter((_, bit) => mask & (1 << bit));

/**
 * Buckets in order as base64 VLQ, in about a tenth of their JSON. Most numbers are written as
 * small differences. It keeps whole seconds, 0.01 Wh, 0.01 V and tenths of the other units.
 */
export function packBuckets(buckets: readonly Bucket[]): string {
  const numbers = [LAYOUT, buckets.length];
  const writeEnergy = (energy: Energy) => {
    numbers.push(maskOf(FLOWS, energy));
    for (const flow of FLOWS) {
      if (energy[flow] !== undefined) numbers.push(Math.round(energy[flow] * STEPS_PER_WH));
    }
  };
  const means: Partial<Record<Metric, number>> = {};
  let previousStart = 0;
  for (const { start, seconds: exactSeconds, metrics, wh, gap } of buckets) {
    const seconds = wholeSeconds(exactSeconds);
    numbers.push((start - previousStart) / BUCKET_MS, seconds, maskOf(METRICS, metrics));
    previousStart = start;
    for (const metric of METRICS) {
      const stat = metrics[metric];
      if (!stat) continue;
      const steps = (value: number) => Math.round(value * stepsPerUnit(metric));
      const mean = steps(stat.mean);
      numbers.push(mean - (means[metric] ?? 0), mean - steps(stat.min), steps(stat.max) - mean);
      numbers.push(seconds - wholeSeconds(stat.seconds));
      means[metric] = mean;
    }
    writeEnergy(wh);
    numbers.push(gap ? Math.ceil((start - gap.from) / SECOND) : 0);
    if (gap) writeEnergy(gap.wh);
  }
  return encode(numbers);
}

/** Throws if the text is cut short or has a layout that this version does not know. */
export function unpackBuckets(text: string): Bucket[] {
  const numbers = decode(text);
  let position = 0;
  const next = () => {
    const number = numbers[position++];
    if (number === undefined) throw new Error('The packed buckets are cut short.');
    return number;
  };
  const readEnergy = () => {
    const energy: Energy = {};
    for (const flow of keysIn(FLOWS, next())) energy[flow] = next() / STEPS_PER_WH;
    return energy;
  };
  if (next() !== LAYOUT) throw new Error('The packed buckets have an unknown layout.');

  const buckets: Bucket[] = [];
  const means: Partial<Record<Metric, number>> = {};
  let start = 0;
  for (let left = next(); left > 0; left--) {
    start += next() * BUCKET_MS;
    const bucket: Bucket = { start, seconds: next(), metrics: {}, wh: {} };
    for (const metric of keysIn(METRICS, next())) {
      const steps = stepsPerUnit(metric);
      const mean = (means[metric] = (means[metric] ?? 0) + next());
      bucket.metrics[metric] = {
        mean: mean / steps,
        min: (mean - next()) / steps,
        max: (mean + next()) / steps,
        seconds: bucket.seconds - next(),
      };
    }
    bucket.wh = readEnergy();
    const gapSeconds = next();
    if (gapSeconds > 0) bucket.gap = { from: start - gapSeconds * SECOND, wh: readEnergy() };
    buckets.push(bucket);
  }
  return buckets;
}
