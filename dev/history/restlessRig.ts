import { DAY, HOUR, MINUTE } from '@sunberth/core/clock';
import type { EnergySample } from '@sunberth/core/energy/recorder';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

/**
 * Samples of a large system in which every metric moves all the time, which is the hardest case
 * for storage. The solar counter follows the solar power exactly.
 */
export function restlessSamples(from: number, to: number, intervalMs = 5 * MINUTE): EnergySample[] {
  const generator = xoroshiro128plus(5);
  const upTo = (max: number) => unsafeUniformIntDistribution(0, max * 100, generator) / 100;
  const samples: EnergySample[] = [];
  let solarTotalWh = 1_000_000;
  for (let at = from; at <= to; at += intervalMs) {
    const solarW = upTo(500) + 2500 * Math.sin((Math.PI * at) / DAY) ** 2;
    const values = {
      solarW,
      solarTotalWh,
      loadW: upTo(3000),
      alternatorW: upTo(700),
      shoreW: upTo(2000),
      batteryW: upTo(4000) - 2000,
      socPct: 60 + upTo(5),
      batteryV: 52 + upTo(2),
      batteryTempC: upTo(3) - 1,
    };
    samples.push({ at, intervalMs, values });
    solarTotalWh += (solarW * intervalMs) / HOUR;
  }
  return samples;
}
