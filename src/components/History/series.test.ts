import { HOUR } from '@sunberth/core/clock';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findGaps, roundTicks, toPoints } from './series';

const hours = (...means) =>
  means.map((mean, hour) => ({
    start: hour * HOUR,
    end: (hour + 1) * HOUR,
    metrics: mean === null ? {} : { solarW: { mean, min: mean, max: mean } },
  }));

test('the line breaks at a gap, and a lone step is as wide as its time', () => {
  const points = toPoints(hours(0, null, 50, 70), 'solarW', Infinity);
  expect(points.map(({ mean }) => mean)).toEqual([0, 0, 0, null, 50, 50, 70, 70, null]);
  expect([points[0].x, points[2].x]).toEqual([0, HOUR]);
});

test('the hours still to come are no gap', () => {
  expect(findGaps(hours(5, null, null, 5, null, null), 'solarW', 4.5 * HOUR)).toEqual([
    { start: HOUR, end: 3 * HOUR },
  ]);
});

test('the axis never cuts a value off', () => {
  const value = fc.integer({ min: -300_000, max: 300_000 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(fc.array(value, { minLength: 1 }), (values) => {
      const ticks = roundTicks(values, 0.1);
      expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values) + 1e-9);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values) - 1e-9);
      expect(ticks.length).toBeLessThanOrEqual(5);
    }),
    { seed: 5 },
  );
});
