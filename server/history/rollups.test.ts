import { DAY, HOUR, MINUTE, SECOND } from '@sunberth/core/clock';
import { BUCKET_MS, METRICS } from '@sunberth/core/energy/bucket';
import { rollUp } from '@sunberth/core/energy/recorder';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createSettableClock, reporter } from '../../dev/server/reporting';
import { startTestServer } from '../../dev/server/testServer';
import { rollUpDevice } from './pendingSamples';
import { sumRollups } from './rollups';
import { keepHistory } from './upkeep';

const NOW = Date.UTC(2027, 5, 30);
const FIRST = NOW - 30 * DAY;
// Without timers, upkeep runs only when a test says so.
const clock = { ...createSettableClock(NOW), after: () => () => {} };
const report = reporter(clock);
let server, owner;

beforeAll(async () => {
  server = await startTestServer({ clock });
  owner = await server.addAccount();
});
beforeEach(() => clock.set(NOW));
afterAll(() => server.stop());

const addDevice = () => server.addDevice(owner, { boundAt: FIRST });
const rollUpNow = ({ id }) => rollUpDevice(server.db, Number(id), 0, NOW);
const quarters = Array.from({ length: 31 * 96 }, (_, index) => FIRST + index * BUCKET_MS);
const stored = ({ id }) => sumRollups(server.db, Number(id), quarters, METRICS);
const rounded = (buckets) =>
  JSON.parse(JSON.stringify(buckets), (_, value) =>
    typeof value === 'number' ? expect.closeTo(value, 6) : value,
  );
const count = async (table, { id }) =>
  (await server.db.query(`SELECT FROM ${table} WHERE device_id = $1`, [id])).rowCount;

const step = fc.record({
  afterS: fc.oneof(
    fc.integer({ min: 1, max: 400 }),
    fc.integer({ min: 400, max: 3000 }),
    fc.integer({ min: 1, max: 60_000 }),
  ),
  intervalS: fc.constantFrom(30, 300),
  solarW: fc.nat(900),
  batteryW: fc.integer({ min: -500, max: 500 }),
  riseWh: fc.option(fc.nat(90), { nil: undefined }),
  /** Which reports carry the sample. */
  turns: fc.array(fc.nat(3), { minLength: 1, maxLength: 2 }),
});

test('rollups equal the energy rule’s, whatever the order, repeats and timing of reports', async () => {
  const rollUpAfter = fc.array(fc.boolean(), { minLength: 4, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 40, size: 'max' }),
      rollUpAfter,
      async (steps, rollUps) => {
        const device = await addDevice();
        let [at, totalWh] = [FIRST, 5_000_000];
        const samples = steps.map(({ afterS, intervalS, riseWh, turns, ...values }) => ({
          at: (at += afterS * SECOND),
          intervalMs: intervalS * SECOND,
          values: {
            ...values,
            solarTotalWh: riseWh === undefined ? undefined : (totalWh += riseWh),
          },
          turns,
        }));

        for (const [turn, thenRollUp] of rollUps.entries()) {
          const due = samples.filter(({ turns }) => turns.includes(turn)).reverse();
          await Promise.all([
            ...[30, 300].map((intervalS) =>
              report(
                device,
                due.filter(({ intervalMs }) => intervalMs === intervalS * SECOND),
                { intervalS },
              ),
            ),
            thenRollUp && rollUpNow(device),
          ]);
        }
        await rollUpNow(device);

        expect(await stored(device)).toEqual(rounded(rollUp(samples)));
      },
    ),
    { seed: 5, numRuns: 60 },
  );
});

test('a report scattered over a month rolls up like any other', async () => {
  const device = await addDevice();
  const samples = Array.from({ length: 2000 }, (_, index) => ({
    at: FIRST + index * 19 * MINUTE,
    intervalMs: 30 * SECOND,
    values: { solarW: index, solarTotalWh: index * 70 },
  }));
  for (const part of [2, 0, 1])
    await report(
      device,
      samples.filter((_, index) => index % 3 === part),
    );

  expect(await stored(device)).toEqual(rounded(rollUp(samples)));
});

test('a bucket that only a held sample reached goes when a late sample cuts the hold short', async () => {
  const device = await addDevice();
  await report(device, [{ at: FIRST + 5 * MINUTE, values: { loadW: 60 } }], { intervalS: 300 });
  await rollUpNow(device);
  expect(await stored(device)).toHaveLength(2);

  await report(device, [{ at: FIRST + 6 * MINUTE, values: { loadW: 60 } }]);
  await rollUpNow(device);
  expect(await stored(device)).toMatchObject([{ seconds: 150 }]);
});

test('live samples that nobody looks at are rolled up after an hour', async () => {
  const devices = await Promise.all(Array.from({ length: 45 }, addDevice));
  await Promise.all(devices.map((device) => report(device, [{ at: NOW, values: { loadW: 1 } }])));
  const counts = async (table) =>
    new Set(await Promise.all(devices.map((device) => count(table, device))));

  await keepHistory(server.context);
  expect(await counts('rollups')).toEqual(new Set([0]));

  clock.set(NOW + HOUR);
  await Promise.all([keepHistory(server.context), keepHistory(server.context)]);
  expect(await counts('rollups')).toEqual(new Set([1]));
  expect(await counts('pending_samples')).toEqual(new Set([0]));
});

test('raw samples go after 35 days, and their rollups stay', async () => {
  const device = await addDevice();
  await report(
    device,
    quarters.slice(0, 10).map((at) => ({ at, values: { loadW: 40 } })),
  );
  const before = await stored(device);

  clock.set(FIRST + 35 * DAY + HOUR);
  await keepHistory(server.context);

  expect(await count('sample_blocks', device)).toBe(6);
  expect(await stored(device)).toEqual(before);
  expect(before).toHaveLength(10);
});
