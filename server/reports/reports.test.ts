import { bindDevice, getTelemetry, listDevices, unbindDevice } from '@sunberth/core/api/devices';
import { MAX_BACKLOG_MS, MAX_REPORT_SAMPLES } from '@sunberth/core/api/reports';
import { DAY, HOUR, MINUTE, SECOND } from '@sunberth/core/clock';
import { VALUE_SPECS } from '@sunberth/core/values';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createSettableClock, reporter } from '../../dev/server/reporting';
import { startTestServer } from '../../dev/server/testServer';
import { createReportStore } from './storeReports';

const NOW = Date.UTC(2027, 5, 8, 12);
const clock = createSettableClock(NOW);
const report = reporter(clock);
let server, owner;

beforeAll(async () => {
  server = await startTestServer({ clock });
  owner = await server.addAccount();
});
afterAll(() => server.stop());

const addDevice = (boundAt = NOW - 60 * DAY) => server.addDevice(owner, { boundAt });
const latest = ({ id }, account = owner) => account.call(getTelemetry, { params: { id } });
const sample = (agoMs, socPct = 50) => ({ at: NOW - agoMs, values: { socPct } });
const run = (length, agoMs, stepMs = 30 * SECOND) =>
  Array.from({ length }, (_, index) => sample(agoMs + index * stepMs));

test('a sample comes back exactly as it was sent, alone and in the device list', async () => {
  const device = await addDevice();
  expect(await latest(device)).toBeNull();

  const readings = {
    values: { batteryV: 13.27, batteryA: -0.1, solarW: 0.1 + 0.2, solarTotalWh: 429_496_729_500 },
    switches: [true, false],
    faults: [],
  };
  const description = {
    firmwareVersion: '1.4.0',
    capabilities: ['wifi', 'switches'],
    channelNames: ['Kühlbox "12 V"', '{a,b}\\'],
  };
  const receipt = await report(device, [{ at: NOW - 4001, ...readings }], {
    intervalS: 60,
    description,
  });

  expect(receipt).toEqual({ serverTime: NOW, kept: 1 });
  const telemetry = {
    ...readings,
    deviceId: device.id,
    ts: '2027-06-08T11:59:55.999Z',
    ageMs: 4001,
    intervalS: 60,
    source: 'cloud',
  };
  expect(await latest(device)).toEqual(telemetry);
  expect(await owner.call(listDevices, {})).toContainEqual(
    expect.objectContaining({ ...description, telemetry, lastSeenAt: '2027-06-08T12:00:00.000Z' }),
  );
});

test('an implausible or unknown value is dropped without costing the others', async () => {
  const device = await addDevice();
  const values = { socPct: 655, batteryV: 12.8, solarW: null, loadW: '40', windW: 3, toString: 1 };
  await report(device, [{ at: NOW, values }]);

  expect((await latest(device)).values).toEqual({ batteryV: 12.8 });
});

test('neither an old sample, a backlog, a repeat nor an empty report replaces the latest', async () => {
  const device = await addDevice();
  await report(device, []);
  await report(device, [sample(0, 80), sample(SECOND, 70)]);
  for (const samples of [[sample(MINUTE)], run(100, HOUR), [sample(0, 10)], []]) {
    await report(device, samples, { intervalS: 300 });
  }

  expect(await latest(device)).toMatchObject({ values: { socPct: 80 }, intervalS: 30 });
});

test.each([
  ['was never set', [{ at: 30_000, values: {} }], 60_000],
  ['is an hour slow', [sample(HOUR)], NOW - HOUR],
  ['is an hour fast', [sample(-HOUR)], NOW + HOUR],
  ['was fast when it measured', [sample(0), sample(-HOUR)], NOW],
])('a unit whose clock %s is told the time, and nothing is stored', async (_, samples, sentAt) => {
  const device = await addDevice();

  await expect(report(device, samples, { sentAt })).rejects.toMatchObject({
    code: 'clock_wrong',
    details: { fields: { serverTime: NOW } },
  });
  expect(await latest(device)).toBeNull();
});

test('samples from before the binding or the backlog limit are not kept', async () => {
  const around = (agoMs) => [sample(agoMs + 1), sample(agoMs)];

  expect((await report(await addDevice(NOW - HOUR), around(HOUR))).kept).toBe(1);
  expect((await report(await addDevice(), around(MAX_BACKLOG_MS))).kept).toBe(1);
});

test('a remembered binding neither outlives its owner nor hides the next one', async () => {
  const unit = await addDevice();
  const bindTo = (account) =>
    account.call(bindDevice, { body: { serial: unit.serial, nickname: 'Van' } });
  await report(unit, [sample(MINUTE)]);

  await owner.call(unbindDevice, { params: { id: unit.id } });
  const buyer = await server.addAccount();
  const bought = await bindTo(buyer);
  expect(bought.telemetry).toBeNull();
  expect((await report(unit, [sample(SECOND), sample(0, 60)])).kept).toBe(1);
  expect((await latest(bought, buyer)).values.socPct).toBe(60);

  await buyer.call(unbindDevice, { params: { id: bought.id } });
  expect((await report(unit, run(10, -10 * SECOND, SECOND))).kept).toBe(0);
  expect(
    (await server.db.query('SELECT FROM sample_blocks WHERE device_id = $1', [bought.id])).rowCount,
  ).toBe(0);

  await bindTo(owner);
  expect((await report(unit, [sample(0)])).kept).toBe(1);
});

test('the largest report fits, and one sample more is refused', async () => {
  const device = await addDevice();
  const values = Object.fromEntries(
    Object.entries(VALUE_SPECS).map(([key, { max }]) => [key, max]),
  );
  const samples = run(MAX_REPORT_SAMPLES + 1, 0).map(({ at }) => ({ at, values }));

  await expect(report(device, samples)).rejects.toMatchObject({ code: 'invalid_request' });
  expect((await report(device, samples.slice(1))).kept).toBe(MAX_REPORT_SAMPLES);
});

test('a report that overfills a quarter hour is refused whole, and alone', async () => {
  const [dense, ...others] = await Promise.all(Array.from({ length: 6 }, () => addDevice()));
  await report(dense, run(1799, MINUTE, 100));
  const refused = expect(report(dense, run(5, SECOND, 100))).rejects.toThrow('at most 1800');
  const receipts = await Promise.all(others.map((device) => report(device, run(5, 0))));

  await refused;
  expect((await latest(dense)).ageMs).toBe(MINUTE);
  expect(receipts.map(({ kept }) => kept)).toEqual([5, 5, 5, 5, 5]);
});

test('the alarm rules see each new sample once and in order, and commit with it', async () => {
  const device = await addDevice();
  const watch = vi.fn().mockRejectedValueOnce(new Error('killed'));
  const storeReport = createReportStore(server.context, watch);
  const unit = { binding: { deviceId: Number(device.id), boundAt: 0 } };
  const store = (...times) =>
    storeReport(
      unit,
      30,
      times.map((at) => ({ at, intervalMs: 30_000, values: {} })),
    );

  await expect(store(9)).rejects.toThrow('killed');
  await Promise.all([store(3, 1), store(1, 2)]);
  await store(4, 2);

  const seen = watch.mock.calls
    .slice(1)
    .map(([, [news]]) => [news.samples, news.late].map((list) => list.map(({ at }) => at)));
  expect(seen).toEqual([
    [[1, 2, 3], []],
    [[4], [2]],
  ]);
});

test('with the database away a report is not acknowledged, and its retry is', async () => {
  const device = await addDevice();
  await report(device, [sample(MINUTE)]);

  await server.database.setReachable(false);
  await expect(report(device, [sample(0, 42)])).rejects.toMatchObject({ code: 'unavailable' });
  await server.database.setReachable(true);

  await report(device, [sample(0, 42)]);
  expect((await latest(device)).values.socPct).toBe(42);
});

test('a capability that only newer firmware knows does not cost its readings', async () => {
  const device = await addDevice();
  const capabilities = ['wifi', 'dimmers'];
  const description = { firmwareVersion: '2.0.0', capabilities, channelNames: [] };
  expect(await report(device, [sample(0)], { description })).toMatchObject({ kept: 1 });
  const listed = (await owner.call(listDevices, {})).find(({ id }) => id === device.id);
  expect(listed).toMatchObject({ firmwareVersion: '2.0.0', capabilities: ['wifi'] });
});
