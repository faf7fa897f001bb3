import fc from 'fast-check';
import { expect, test } from 'vitest';
import { restlessSamples } from '../../dev/history/restlessRig';
import { DAY, HOUR, MINUTE } from '../clock';
import { mergeSources } from './merge';
import { groupBuckets } from './periods';
import { rollUp } from './recorder';

const MIDNIGHT = Date.UTC(2027, 5, 8);
const samples = restlessSamples(MIDNIGHT, MIDNIGHT + DAY, MINUTE);
const dayOf = (...sources) => groupBuckets(mergeSources(sources), [MIDNIGHT, MIDNIGHT + DAY])[0];
const seenDuring = (hours, from = samples) =>
  rollUp(
    from.filter(({ at }) =>
      hours.some(([first, last]) => at >= MIDNIGHT + first * HOUR && at <= MIDNIGHT + last * HOUR),
    ),
  );
const whole = dayOf(rollUp(samples));

test('a day that three sources saw counts once', () => {
  expect(dayOf(rollUp(samples), rollUp(samples), seenDuring([[7.1, 9.3]]))).toEqual(whole);
});

test('one source fills the gaps of another', () => {
  const day = dayOf(seenDuring([[0, 13.1]]), seenDuring([[11.6, 24]]));
  expect(day.seconds).toBe(86_400);
  expect(day.wh.load).toBeCloseTo(whole.wh.load);
});

const morningAndEvening = [
  [0, 7.1],
  [19.4, 24],
];

test('the rise across a gap is not added to a log that covers the gap', () => {
  expect(dayOf(rollUp(samples), seenDuring(morningAndEvening)).wh).toEqual(whole.wh);
});

test('the rise across a gap makes up only what the other sources missed', () => {
  const midday = seenDuring([
    [9.2, 10.6],
    [12.1, 14.9],
  ]);
  expect(dayOf(midday, seenDuring(morningAndEvening)).wh.solar).toBeCloseTo(whole.wh.solar);
});

test('no overlap of sources gives more than the counter rose', () => {
  const steady = samples.map(({ at, intervalMs }) => ({
    at,
    intervalMs,
    values: { solarW: 600, solarTotalWh: ((at - MIDNIGHT) / MINUTE) * 10 },
  }));
  const visit = fc
    .tuple(fc.nat(240), fc.nat(40))
    .map(([start, length]) => [start / 10, (start + length) / 10]);
  fc.assert(
    fc.property(fc.array(fc.array(visit, { maxLength: 5 }), { maxLength: 3 }), (sources) => {
      const day = dayOf(...sources.map((hours) => seenDuring(hours, steady)));
      const hours = sources.flat(2);
      const heldWh = 30;
      const rise = hours.length ? (Math.max(...hours) - Math.min(...hours)) * 600 + heldWh : 0;
      expect(day.wh.solar ?? 0).toBeLessThanOrEqual(rise + 1e-6);
      expect(day.seconds).toBeLessThanOrEqual(86_400);
    }),
    { seed: 5, numRuns: 300 },
  );
});
