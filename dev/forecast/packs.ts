import { DAY, HOUR } from '@sunberth/core/clock';
import { BUCKET_MS, bucketStart, type Bucket } from '@sunberth/core/energy/bucket';
import { randomLcg } from 'd3-random';
import { BANK_VOLTS } from './seasons';

const GLANCE_S = 20;

/** What a battery with no log leaves behind when the app is opened near it for a moment. */
export function glance(start: number, socPct: number, batteryW: number): Bucket {
  const stat = (mean: number) => ({ mean, min: mean, max: mean, seconds: GLANCE_S });
  const metrics = { socPct: stat(socPct), batteryW: stat(batteryW), batteryV: stat(BANK_VOLTS) };
  return { start, seconds: GLANCE_S, metrics, wh: {} };
}

/** A control unit's quarter hours as a battery logs them: it knows neither loads nor sources. */
export const asPackLog = (buckets: Bucket[]): Bucket[] =>
  buckets.map(({ metrics: { batteryW, batteryV }, wh: { batteryOut }, ...bucket }) => ({
    ...bucket,
    metrics: { batteryW, batteryV },
    wh: { batteryOut },
  }));

/**
 * The same, from a noon on, as an owner sees them who looks each evening between 18:00 and 23:30
 * and each morning between 06:00 and 09:00, at hours of their own.
 */
export function asGlances(buckets: Bucket[], capacityAh: number, seed: number): Bucket[] {
  const random = randomLcg(seed);
  const [evening, morning] = [6 + (seed % 8) / 2, 18 + (seed % 3)];
  const noon = buckets[0]?.start ?? 0;
  let looks: number[] = [];
  let socPct = 80;
  return buckets.flatMap(({ start, metrics }) => {
    if ((start - noon) % DAY === 0) {
      const hours = [evening + 2 * random(), morning + random()];
      looks = hours.map((hour) => bucketStart(start + hour * HOUR));
    }
    const watts = Math.min(metrics.batteryW?.mean ?? 0, socPct < 100 ? Infinity : 0);
    const seen = looks.includes(start) ? [glance(start, socPct, watts)] : [];
    socPct = Math.min(100, socPct + (100 * watts * BUCKET_MS) / HOUR / (capacityAh * BANK_VOLTS));
    return seen;
  });
}
