import { TZDate } from '@date-fns/tz';
import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../clock';
import { answerHistory, calendarOf } from './answers';
import { dayBoundaries, recordedPct } from './periods';
import { rollUp } from './recorder';

const steadyKilowatt = (from, to) =>
  rollUp(
    Array.from({ length: (to - from) / (5 * MINUTE) + 24 }, (_, step) => ({
      at: from - HOUR + step * 5 * MINUTE,
      intervalMs: 5 * MINUTE,
      values: { loadW: 1000 },
    })),
  );
function history(range, [year, month, day], zone, load = steadyKilowatt) {
  const calendar = calendarOf(range, new TZDate(year, month - 1, day, zone));
  const buckets = load(calendar.days[0], calendar.days.at(-1));
  return answerHistory({ deviceId: 'a', metric: 'loadW', calendar }, buckets);
}

test.each([
  ['Europe/Berlin', [2027, 3, 28], 23, '2027-03-27T23:00:00.000Z'],
  ['Europe/Berlin', [2027, 10, 31], 25, '2027-10-30T22:00:00.000Z'],
  ['Asia/Kathmandu', [2027, 6, 8], 24, '2027-06-07T18:15:00.000Z'],
  ['Australia/Lord_Howe', [2027, 4, 4], 24.5, '2027-04-03T13:00:00.000Z'],
  ['America/Santiago', [2024, 9, 8], 23, '2024-09-08T04:00:00.000Z'],
])('a day in %s on %j has %d hours of energy', (zone, date, hours, from) => {
  const answer = history('day', date, zone);
  expect(answer.from).toBe(from);
  expect(answer.points).toHaveLength(hours * 4);
  expect(answer.days[0].kWh.load).toBeCloseTo(hours);
  expect(answer.days[0].recordedPct).toBe(100);
});

test('the hours of a week start on local hours, and its days on Monday', () => {
  const { points, days } = history('week', [2027, 6, 13], 'Asia/Kathmandu');
  expect(points).toHaveLength(168);
  expect(points[1]).toMatchObject({ bucket: 'hour', bucketStart: '2027-06-06T19:15:00.000Z' });
  expect([days[0].date, days[6].date]).toEqual(['2027-06-07', '2027-06-13']);
});

test('a month has each of its days once, also when the clocks change', () => {
  const { points, days } = history('month', [2027, 10, 15], 'Europe/Berlin');
  expect(points).toHaveLength(31);
  expect(days.map(({ date }) => Number(date.slice(-2)))).toEqual(days.map((_, day) => day + 1));
});

test('a day with nothing recorded has no points and no energy, not zero', () => {
  const { points, days } = history('day', [2027, 6, 8], 'UTC', () => []);
  expect(points).toEqual([]);
  expect(days).toEqual([{ date: '2027-06-08', kWh: {}, recordedPct: 0 }]);
});

test('a week can start on Sunday', () => {
  expect(dayBoundaries('week', new TZDate(2027, 5, 8, 'UTC'), 0)[0]).toBe(Date.UTC(2027, 5, 6));
});

test('the hours still to come today do not count as unrecorded', () => {
  expect(recordedPct(3 * 3600, { start: 0, end: DAY }, 6 * HOUR)).toBe(50);
});
