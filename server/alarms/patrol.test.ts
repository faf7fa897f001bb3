import { CODES } from '@sunberth/core/alarms/rules';
import { unbindDevice } from '@sunberth/core/api/devices';
import { HOUR, MINUTE } from '@sunberth/core/clock';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { samplesAfter } from '../../dev/alarms/samples';
import { startWatchingServer } from '../../dev/alarms/watchedRig';

let server;
beforeAll(async () => void (server = await startWatchingServer()));
afterAll(() => server.stop());

async function reportingRig(options) {
  const rig = await server.addRig(options);
  await rig.send([{ at: server.clock.now(), values: { socPct: 80 } }]);
  return rig;
}

test('a silent unit raises one alarm, and its next report the all-clear', async () => {
  const rig = await reportingRig();
  const lastHeard = new Date(server.clock.now()).toISOString();
  await server.stayUp(14 * MINUTE);
  expect(await rig.heard()).toEqual([]);
  await server.stayUp(HOUR);
  expect(await rig.heard()).toEqual(['Camper: No data from device']);

  await rig.live(MINUTE);
  await rig.live(MINUTE);
  expect(await rig.heard()).toEqual(['Camper: Reporting again']);
  expect(await rig.alarms()).toMatchObject([
    { code: CODES.noData, raisedAt: lastHeard, clearedAt: expect.any(String) },
  ]);
});

test('a unit that only repeats old samples is not taken for healthy', async () => {
  const rig = await server.addRig();
  const stuck = samplesAfter(server.clock.now(), [MINUTE, {}]);
  for (let i = 0; i < 5; i++) {
    await server.stayUp(5 * MINUTE);
    await rig.send(stuck);
  }
  expect(await rig.heard()).toEqual(['Camper: No data from device']);
});

test('a muted "no data" brings no all-clear either', async () => {
  const rig = await reportingRig({ pref: { mutedTypes: ['noData'] } });
  await server.stayUp(20 * MINUTE);
  await rig.live(MINUTE);
  expect(await rig.alarms()).toHaveLength(1);
  expect(await rig.heard()).toEqual([]);
});

test('an unbound unit’s silence is nobody’s alarm', async () => {
  const rig = await reportingRig();
  await rig.phone.cloud.call(unbindDevice, { params: rig.params });
  await server.stayUp(20 * MINUTE);
  expect(await rig.heard()).toEqual([]);
});

test('the server’s own downtime raises nothing, but does not hide a unit that stays away', async () => {
  const [returning, dead] = [await reportingRig(), await reportingRig()];
  server.skip(3 * HOUR);
  await server.stayUp(10 * MINUTE);
  await returning.live(MINUTE);
  await server.stayUp(10 * MINUTE);
  expect(await returning.alarms()).toEqual([]);
  expect(await dead.heard()).toEqual(['Camper: No data from device']);
});

test('a server that runs but that no unit can reach raises nothing', async () => {
  const rigs = await Promise.all(Array.from({ length: 20 }, () => reportingRig()));
  await server.stayUp(HOUR);
  await rigs[0].live(MINUTE);
  await server.stayUp(5 * MINUTE);
  expect((await Promise.all(rigs.map((rig) => rig.alarms()))).flat()).toEqual([]);
});
