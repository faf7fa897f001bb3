import { expect, test } from 'vitest';
import { restlessSamples } from '../../dev/history/restlessRig';
import { DAY, HOUR } from '../clock';
import { packBuckets, unpackBuckets } from './packing';
import { groupBuckets } from './periods';
import { rollUp } from './recorder';

const MIDNIGHT = Date.UTC(2027, 5, 8);
const buckets = rollUp(
  restlessSamples(MIDNIGHT, MIDNIGHT + DAY).filter(
    ({ at }) => at < MIDNIGHT + 9 * HOUR || at > MIDNIGHT + 11 * HOUR,
  ),
);

test('a packed day keeps its totals, its extremes and its gap', () => {
  const [exact] = groupBuckets(buckets, [MIDNIGHT, MIDNIGHT + DAY]);
  const [kept] = groupBuckets(unpackBuckets(packBuckets(buckets)), [MIDNIGHT, MIDNIGHT + DAY]);
  expect(kept.seconds).toBe(exact.seconds);
  for (const [flow, wh] of Object.entries(exact.wh)) expect(kept.wh[flow]).toBeCloseTo(wh, 0);
  for (const [metric, stat] of Object.entries(exact.metrics)) {
    for (const [field, value] of Object.entries(stat)) {
      expect(Math.abs(kept.metrics[metric][field] - value)).toBeLessThan(0.051);
    }
  }
});

test('packing again changes nothing more', () => {
  const packed = packBuckets(buckets);
  expect(packBuckets(unpackBuckets(packed))).toBe(packed);
});

test('what is absent stays absent, and a zero stays a zero', () => {
  const gap = { from: MIDNIGHT - HOUR, wh: { load: -0.25 } };
  const sparse = [{ start: MIDNIGHT, seconds: 0, metrics: {}, wh: { solar: 0 }, gap }];
  expect(unpackBuckets(packBuckets(sparse))).toEqual(sparse);
});

test('a text that is cut short is refused, not read in part', () => {
  const packed = packBuckets(buckets.slice(0, 3));
  for (let length = 0; length < packed.length; length++) {
    expect(() => unpackBuckets(packed.slice(0, length))).toThrow(/cut short/);
  }
});
