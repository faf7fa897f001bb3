import { getHistoryBuckets } from '@sunberth/core/api/history';
import { DAY, HOUR, MINUTE } from '@sunberth/core/clock';
import { dayBoundaries, groupBuckets } from '@sunberth/core/energy/periods';
import { rollUp } from '@sunberth/core/energy/recorder';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { restlessSamples } from '../../../dev/history/restlessRig';
import { createTestHistory, viewOf } from '../../../dev/history/testHistory';
import { createOwnUnit } from '../../../dev/units/ownUnit';

const NOW = createTestHistory().clock.now();

async function signedIn() {
  const world = createTestHistory();
  const app = await world.start();
  function bind(serial, samples, id = `binding-of-${serial}`) {
    world.cloud.devices.set(id, { samples });
    const unit = { model: 'CU4', type: 'cu4', capabilities: ['history'], channelNames: [] };
    const boundAt = '2020-01-01T00:00:00Z';
    app.devices.putBound([
      { ...unit, id, serial, boundAt, nickname: 'Van', firmwareVersion: null },
    ]);
  }
  async function readLog(serial, samples) {
    const unit = createOwnUnit({ clock: world.clock, type: 'cu4', model: 'CU4', serial });
    Object.assign(unit.state, { values: { socPct: 78 }, log: rollUp(samples, 0, NOW) });
    const radio = world.putNearby(unit);
    await world.clock.until(app.devices.add(radio));
    await world.clock.until(app.history.sync(serial));
    radio.set({ inRange: false });
  }
  const day = async (serial, daysAgo) =>
    (await viewOf(app, serial, 'day', NOW - daysAgo * DAY)).days[0];
  const bytes = () => [...world.disk.rows].flat().join('').length;
  return { ...world, ...app, bind, readLog, day, bytes };
}

function expectDayOf(samples, day) {
  const near = samples.filter(({ at }) => Math.abs(at - day.start) < 2 * DAY);
  const [exact] = groupBuckets(rollUp(near), [day.start, day.end]);
  expect(day.seconds).toBe((day.end - day.start) / 1000);
  for (const [flow, wh] of Object.entries(exact.wh)) expect(day.wh[flow]).toBeCloseTo(wh, 0);
}

afterEach(() => vi.unstubAllEnvs());

describe('history from the cloud', () => {
  const samples = restlessSamples(NOW - 37 * DAY, NOW);

  test('comes unasked, and is there after a restart with no network and no early read', async () => {
    const phone = await signedIn();
    phone.bind('A', samples);
    phone.cloudDevices.store.setState({ list: 'loaded' });
    await phone.clock.advance(MINUTE);

    vi.spyOn(phone.cloud, 'call').mockRejectedValue(new Error('unreachable'));
    phone.disk.reads.length = 0;
    const restarted = await phone.start();
    await phone.clock.advance(MINUTE);
    expect(phone.disk.reads.filter((key) => key.startsWith('history'))).toEqual([]);
    await restarted.history.sync('A');
    const view = await viewOf(restarted, 'A', 'day', NOW - 35 * DAY);
    expectDayOf(samples, view.days[0]);
    expect(view.buckets).toHaveLength(96);
    expect(view.updatedAt).toBeLessThan(NOW + MINUTE);
  });

  test('takes in a late backlog, and fetches no week that stayed the same', async () => {
    const phone = await signedIn();
    const isLate = ({ at }) => Math.abs(at - (NOW - 20 * DAY)) < 3 * HOUR;
    phone.bind(
      'A',
      samples.filter((sample) => !isLate(sample)),
    );
    await phone.history.sync('A');
    expect((await phone.day('A', 20)).seconds).toBeLessThan(80_000);

    phone.bind('A', samples);
    const call = vi.spyOn(phone.cloud, 'call');
    await phone.history.sync('A');
    await phone.history.sync('A');
    expectDayOf(samples, await phone.day('A', 20));
    expect(call.mock.calls.filter(([route]) => route === getHistoryBuckets)).toHaveLength(1);
  });

  test("counts once beside the device's log, which outlasts signing out", async () => {
    const phone = await signedIn();
    phone.bind('A', samples);
    await phone.history.sync('A');
    await phone.readLog(
      'A',
      samples.filter(({ at }) => at >= NOW - 10 * DAY),
    );
    for (const daysAgo of [5, 10, 20]) expectDayOf(samples, await phone.day('A', daysAgo));

    phone.devices.dropBinding('A');
    await phone.clock.advance(0);
    expectDayOf(samples, await phone.day('A', 5));
    expect((await phone.day('A', 20)).seconds).toBe(0);
    expect([...phone.disk.rows.keys()].filter((key) => key.includes('account'))).toEqual([]);
  });

  test('is not stored when its answer comes after signing out', async () => {
    const phone = await signedIn();
    phone.bind('A', samples);
    const { call } = phone.cloud;
    phone.cloud.call = (route, request) => {
      if (route === getHistoryBuckets) phone.devices.dropBinding('A');
      return call(route, request);
    };
    await phone.history.sync('A');
    await phone.clock.advance(0);
    expect([...phone.disk.rows.keys()].filter((key) => key.startsWith('history'))).toEqual([]);
  });

  test('is swept up at the next start when the app dies while signing out', async () => {
    const phone = await signedIn();
    phone.bind('A', samples.slice(-100));
    await phone.history.sync('A');
    const historyRows = () => [...phone.disk.rows].filter(([key]) => key.startsWith('history'));
    const left = historyRows();
    phone.devices.dropBinding('A');
    await phone.clock.advance(MINUTE);
    for (const [key, row] of left) phone.disk.rows.set(key, row);

    await phone.start();
    expect(historyRows()).not.toEqual([]);
    await phone.clock.advance(MINUTE);
    expect(historyRows()).toEqual([]);
  });

  test('is cut into new days when the vehicle crosses into another zone', async () => {
    const phone = await signedIn();
    phone.bind('A', samples);
    await phone.history.sync('A');
    vi.stubEnv('TZ', 'Asia/Kathmandu');
    const day = await phone.day('A', 3);
    expect(new Date(day.start).toISOString()).toBe('2027-06-04T18:15:00.000Z');
    expectDayOf(samples, day);
  });

  test('has the totals of older days offline, and their quarter hours online', async () => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    const phone = await signedIn();
    const spring = restlessSamples(NOW - 80 * DAY, NOW, 15 * MINUTE);
    const clocksChange = Date.UTC(2027, 2, 28, 12);
    phone.bind('A', spring);
    await phone.history.sync('A');
    expect((await viewOf(phone, 'A', 'day', clocksChange)).buckets).toHaveLength(23 * 4);

    vi.spyOn(phone.cloud, 'call').mockRejectedValue(new Error('unreachable'));
    const view = await viewOf(phone, 'A', 'day', clocksChange);
    expectDayOf(spring, view.days[0]);
    expect(view.lacksDetail).toBe(true);
    expect(view.oldest).toBe(dayBoundaries('day', new Date(spring[0].at))[0]);
  });
});

describe("the phone's storage", () => {
  const serials = (count) =>
    Array.from({ length: count }, (_, n) => `CU4-SDS1-Q55K-PG1Q-MB${n + 10}`);

  test('holds 35 days of 8 busy devices, from two sources, and 3 years of totals in 4 MB', async () => {
    const phone = await signedIn();
    const recent = restlessSamples(NOW - 37 * DAY, NOW);
    const [busyDay] = groupBuckets(rollUp(recent), [NOW - DAY, NOW]);
    const { call } = phone.cloud;
    // Three years of samples would take long to add up, so each old day repeats a recent one.
    phone.cloud.call = async (route, request) => {
      if (route.path.endsWith('stamps'))
        return { ...(await call(route, request)), oldest: NOW - 1100 * DAY };
      if (route === getHistoryBuckets) return call(route, request);
      const days = groupBuckets(
        [],
        dayBoundaries('month', new Date(`${request.query.date}T12:00`)),
      );
      return days.map(({ start, end }) => ({ ...busyDay, start, end }));
    };
    for (const serial of serials(8)) {
      phone.bind(serial, recent);
      await phone.readLog(serial, recent);
    }

    expect(phone.bytes()).toBeLessThan(4_000_000);
    expect(Math.max(...[...phone.disk.rows.values()].map((row) => row.length))).toBeLessThan(
      16_000,
    );
    for (const serial of serials(8)) {
      expect(await phone.history.buckets(serial, NOW - 35 * DAY, NOW)).toHaveLength(35 * 96);
      expect((await phone.day(serial, 1096)).wh.load).toBeCloseTo(busyDay.wh.load, 1);
    }
  });

  test('stays within 4 MB for 20 devices, by keeping only the totals of the oldest days', async () => {
    vi.stubEnv('TZ', 'America/Denver');
    const phone = await signedIn();
    const samples = restlessSamples(NOW - 37 * DAY, NOW);
    const [logged, ...others] = serials(20);
    phone.bind(logged, samples);
    await phone.readLog(
      logged,
      samples.filter(({ at }) => at > NOW - 30 * DAY),
    );
    for (const serial of others) {
      phone.bind(serial, samples);
      await phone.history.sync(serial);
    }

    vi.spyOn(phone.cloud, 'call').mockRejectedValue(new Error('unreachable'));
    expect(phone.bytes()).toBeLessThan(4_000_000);
    for (const serial of [logged, others[0], others.at(-1)]) {
      expect(await phone.history.buckets(serial, NOW - 14 * DAY, NOW)).toHaveLength(14 * 96);
      const kept = await phone.history.buckets(serial, NOW - 35 * DAY, NOW);
      expect(kept.length).toBeLessThan(35 * 96);
      for (let daysAgo = 1; daysAgo <= 35; daysAgo++)
        expectDayOf(samples, await phone.day(serial, daysAgo));
    }

    phone.devices.dropBinding(logged);
    expectDayOf(samples, await phone.day(logged, 28));
    expect((await phone.day(logged, 33)).seconds).toBe(0);
  });
});
