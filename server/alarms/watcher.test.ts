import { CODES } from '@sunberth/core/alarms/rules';
import { getAlarmStatus, setAlarmLevels } from '@sunberth/core/api/alarms';
import { DAY, HOUR, MINUTE } from '@sunberth/core/clock';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { samplesAfter } from '../../dev/alarms/samples';
import { startWatchingServer } from '../../dev/alarms/watchedRig';

let server;
beforeAll(async () => void (server = await startWatchingServer()));
afterAll(() => server.stop());

const iso = (ms) => new Date(ms).toISOString();
const choose = ({ phone, params }, lowPct, at) =>
  phone.cloud.call(setAlarmLevels, {
    params,
    body: { levels: { lowPct, criticalPct: 10 }, chosenAt: iso(at) },
  });

test('a fault is one alarm and one message, however often it is reported', async () => {
  const rig = await server.addRig();
  for (let i = 0; i < 3; i++) await rig.live(MINUTE, { faults: [214] });
  expect(await rig.heard()).toEqual(['Camper: Too cold to charge']);
  const [status] = await rig.phone.cloud.call(getAlarmStatus, {});
  expect(status.active).toEqual(await rig.alarms());
  expect(status.active).toMatchObject([{ code: 214, severity: 'fault', clearedAt: null }]);

  await rig.live(2 * MINUTE);
  expect(await rig.alarms()).toMatchObject([{ code: 214, clearedAt: expect.any(String) }]);
  expect(await rig.heard()).toEqual([]);
});

test('a report that changes nothing rewrites nothing', async () => {
  const rig = await server.addRig();
  const versions = async () =>
    (await server.db.query('SELECT xmin FROM alarm_watches WHERE device_id = $1', [rig.params.id]))
      .rows;
  await rig.live(MINUTE);
  expect(await versions()).toEqual([]);
  await rig.live(MINUTE, { socPct: 19 });
  const raised = await versions();
  await rig.live(MINUTE, { socPct: 18 });
  expect(await versions()).toEqual(raised);
});

test('a backlog lists its old alarms quietly, and tells only of the one that still stands', async () => {
  const rig = await server.addRig();
  const backlog = samplesAfter(
    server.clock.now(),
    [HOUR, { faults: [303] }],
    [2 * HOUR, { faults: [214] }],
    [3 * HOUR, { socPct: 15 }],
  );
  server.skip(6 * HOUR);
  for (let from = 0; from < backlog.length; from += 200) {
    await rig.send(backlog.slice(from, from + 200));
    await server.stayUp(MINUTE);
  }
  await server.stayUp(MINUTE);
  expect((await rig.alarms()).map(({ code }) => code)).toEqual([CODES.batteryLow, 214, 303]);
  expect(await rig.heard()).toEqual(['Camper: Battery low']);
});

test('a backlog that a live report overtook still lists each alarm once, also when repeated', async () => {
  const rig = await server.addRig();
  const start = server.clock.now();
  const backlog = samplesAfter(start, [HOUR, {}], [2 * HOUR, { socPct: 15 }], [HOUR, {}]);
  server.skip(4 * HOUR);
  await rig.live(MINUTE);
  for (const from of [0, 240, 240, 0]) await rig.send(backlog.slice(from, from + 240));
  expect(await rig.alarms()).toMatchObject([
    { raisedAt: iso(start + HOUR + MINUTE), clearedAt: iso(start + 3 * HOUR + MINUTE / 2) },
  ]);
  expect(await rig.heard()).toEqual([]);
});

test('the rules use the owner’s levels, and an older choice does not replace a newer', async () => {
  const rig = await server.addRig();
  await choose(rig, 50, server.clock.now());
  expect((await choose(rig, 30, server.clock.now() - HOUR)).levels.lowPct).toBe(50);
  await rig.live(MINUTE, { socPct: 45 });
  expect(await rig.heard()).toEqual(['Camper: Battery low']);
});

test('levels dated in the future do not block later choices', async () => {
  const rig = await server.addRig();
  await choose(rig, 50, server.clock.now() + 365 * DAY);
  expect((await choose(rig, 30, server.clock.now())).levels.lowPct).toBe(30);
});

test('paging skips none of the alarms that were raised in one instant', async () => {
  const rig = await server.addRig();
  await rig.live(MINUTE, { faults: [101, 102, 103, 104, 105] });
  const first = await rig.alarms({ limit: 2 });
  const rest = await rig.alarms({ before: first[1].id });
  expect([...first, ...rest].map(({ code }) => code)).toEqual([105, 104, 103, 102, 101]);
});
