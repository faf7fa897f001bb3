import { BUCKET_MS, bucketStart, type Bucket } from '@sunberth/core/energy/bucket';

/** The `count` quarter hours before `now`, oldest first, each with figures of its own. */
export function sampleLog(now: number, count: number): Bucket[] {
  return Array.from({ length: count }, (_, index) => {
    const seconds = index % 10 === 0 ? 450 : 900;
    const watts = index % 400;
    return {
      start: bucketStart(now) - (count - index) * BUCKET_MS,
      seconds,
      metrics: {
        solarW: { mean: watts, min: 0, max: 2 * watts, seconds },
        batteryW: { mean: -40, min: -900, max: 12, seconds },
        batteryV: { mean: 13.27, min: 12.9, max: 14.4, seconds },
      },
      wh: { solar: (watts * seconds) / 3600, batteryOut: 10.125 },
    };
  });
}
