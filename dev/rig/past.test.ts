import { DAY, HOUR } from '@sunberth/core/clock';
import { isPlausible } from '@sunberth/core/values';
import { expect, test } from 'vitest';
import { livePast } from './past';
import { READINGS } from './readings';

const NOW = Date.UTC(2027, 3, 8, 12);

test('no date gives a past so cloudy that it raises a battery alarm in other tests', () => {
  for (let day = 0; day < 11; day++) {
    const past = livePast(NOW + day * DAY + day * 2 * HOUR, 35, 'UTC');
    expect(Math.min(...past.map(({ socPct }) => socPct))).toBeGreaterThan(25);
  }
});

test('no unit reads a value that the app would drop as implausible', () => {
  const readings = livePast(NOW, 11, 'Europe/Berlin').flatMap((moment) =>
    Object.values(READINGS).flatMap((read) => Object.entries(read(moment))),
  );
  expect(readings.filter(([key, value]) => !isPlausible(key, value))).toEqual([]);
});
