import {
  getHistory,
  getHistoryBuckets,
  getHistoryDays,
  getHistoryStamps,
} from '@sunberth/core/api/history';
import { DAY, HOUR, MINUTE } from '@sunberth/core/clock';
import { unpackBuckets } from '@sunberth/core/energy/packing';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createSettableClock, reporter } from '../../dev/server/reporting';
import { startTestServer } from '../../dev/server/testServer';

const MIDNIGHT = Date.UTC(2027, 5, 8);
const clock = createSettableClock(MIDNIGHT);
let server;

beforeAll(async () => {
  server = await startTestServer({ clock });
});
afterAll(() => server.stop());

/** A device that reports every five minutes, and its owner, at the time given. */
async function deviceAt(now) {
  clock.set(now);
  const owner = await server.addAccount();
  const device = await server.addDevice(owner, { boundAt: now - 40 * DAY });
  return {
    report: (samples) => reporter(clock)(device, samples, { intervalS: 300 }),
    ask: (route, query) => owner.call(route, { params: { id: device.id }, query }),
  };
}

const every5Minutes = (from, to, valuesAt) =>
  Array.from({ length: (to - from) / (5 * MINUTE) }, (_, index) => from + index * 5 * MINUTE).map(
    (at) => ({ at, values: valuesAt(at) }),
  );

test.each([
  ['Europe/Berlin', '2027-03-28', '2027-03-27T23:00:00.000Z', 23],
  ['Europe/Berlin', '2027-10-31', '2027-10-30T22:00:00.000Z', 25],
  ['America/Santiago', '2027-09-05', '2027-09-05T04:00:00.000Z', 23],
  ['Asia/Kathmandu', '2027-06-08', '2027-06-07T18:15:00.000Z', 24],
  [' pacific/kiritimati', '2027-06-08', '2027-06-07T10:00:00.000Z', 24],
])('a day in %s (%s) takes in nothing of its neighbours', async (zone, date, from, hours) => {
  const start = Date.parse(from);
  const { report, ask } = await deviceAt(start + 3 * DAY);
  const isThatDay = (at) => at >= start && at < start + hours * HOUR;
  await report(
    every5Minutes(start - DAY, start + 2 * DAY, (at) => ({ loadW: isThatDay(at) ? 1000 : 9000 })),
  );

  const day = await ask(getHistory, { metric: 'loadW', range: 'day', date, zone });
  expect(day.from).toBe(from);
  expect(day.points.map(({ value }) => value)).toEqual(Array(hours * 4).fill(1000));
  const total = { date, kWh: { load: expect.closeTo(hours, 9) }, recordedPct: 100 };
  expect(day.days).toEqual([total]);
  for (const range of ['week', 'month']) {
    expect((await ask(getHistory, { metric: 'loadW', range, date, zone })).days).toContainEqual(
      total,
    );
  }
});

test('without a date, the day is today in the zone asked for', async () => {
  const { ask } = await deviceAt(MIDNIGHT + HOUR);
  const { days, points } = await ask(getHistory, {
    metric: 'solarW',
    range: 'day',
    zone: 'America/Denver',
  });

  expect(days).toEqual([{ date: '2027-06-07', kWh: {}, recordedPct: 0 }]);
  expect(points).toEqual([]);
});

test.each([
  { zone: 'Mars/Olympus+02' },
  { zone: 'constructor' },
  { date: '2027-02-30' },
  { date: '0000-01-01' },
  { date: '9999-12-31' },
])('%o is refused by name', async (query) => {
  const { ask } = await deviceAt(MIDNIGHT);

  await expect(ask(getHistory, { metric: 'solarW', range: 'day', ...query })).rejects.toThrow(
    `query.${Object.keys(query)[0]}`,
  );
});

test('a sample is in the history as soon as it is acknowledged', async () => {
  const { report, ask } = await deviceAt(MIDNIGHT + HOUR);
  await report([{ at: MIDNIGHT - 5 * MINUTE, values: { batteryV: 13.27 } }]);
  const { points } = await ask(getHistory, { metric: 'batteryV', range: 'day' });

  expect(points).toMatchObject([
    { value: expect.closeTo(13.27, 9), min: 13.27, max: 13.27, recordedS: 600 },
  ]);
});

test('a day’s mean is weighted by the time recorded in each bucket', async () => {
  const { report, ask } = await deviceAt(MIDNIGHT + DAY);
  await report([
    { at: MIDNIGHT, values: { socPct: 20 } },
    { at: MIDNIGHT + 5 * MINUTE, values: {} },
    { at: MIDNIGHT + HOUR, values: { socPct: 100 } },
  ]);
  const days = await ask(getHistoryDays, { date: '2027-06-08' });

  expect(days).toHaveLength(30);
  expect(days[7].metrics).toEqual({ socPct: { mean: 80, min: 20, max: 100, seconds: 1200 } });
});

test('a counter’s rise across a gap counts only where the gap lies within one day', async () => {
  const { report, ask } = await deviceAt(MIDNIGHT + 2 * DAY);
  await report([{ at: MIDNIGHT + 20 * HOUR, values: { solarW: 0, solarTotalWh: 9700 } }]);
  const weekKWh = async (zone) =>
    (await ask(getHistory, { metric: 'solarW', range: 'week', zone })).days.flatMap(
      ({ kWh }) => kWh.solar ?? [],
    );
  expect(await weekKWh('UTC')).toEqual([0]);
  await report([{ at: MIDNIGHT + 10 * HOUR, values: { solarW: 0, solarTotalWh: 9000 } }]);

  expect(await weekKWh('UTC')).toEqual([0.7]);
  expect(await weekKWh('Asia/Kathmandu')).toEqual([0, 0]);
});

test('a late sample changes the stamp of its day alone, and a repeat changes none', async () => {
  const { report, ask } = await deviceAt(MIDNIGHT + 3 * DAY);
  const backlog = every5Minutes(MIDNIGHT - HOUR, MIDNIGHT + 40 * HOUR, () => ({ loadW: 120 }));
  const stamps = () => ask(getHistoryStamps, { from: MIDNIGHT });
  await report(backlog);
  const before = await stamps();
  expect(before).toMatchObject({
    oldest: MIDNIGHT - HOUR,
    days: [{ start: MIDNIGHT }, { start: MIDNIGHT + DAY }],
  });

  await report(backlog);
  expect(await stamps()).toEqual(before);

  await report([{ at: MIDNIGHT + 6 * HOUR + 4 * MINUTE, values: { loadW: 720 } }]);
  const { days } = await stamps();
  expect(days.map(({ stamp }, day) => stamp === before.days[day].stamp)).toEqual([false, true]);
  const { packed } = await ask(getHistoryBuckets, {
    from: MIDNIGHT + 6 * HOUR - 1,
    to: MIDNIGHT + 6.5 * HOUR,
  });
  expect(unpackBuckets(packed).map(({ wh }) => wh.load)).toEqual([40, 30]);
});
