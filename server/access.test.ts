import { deleteAccount, updateAccount } from '@sunberth/core/api/accounts';
import { setAlarmLevels } from '@sunberth/core/api/alarms';
import { setSwitch } from '@sunberth/core/api/commands';
import { bindDevice, createInstallerCode, unbindDevice } from '@sunberth/core/api/devices';
import { getHistory } from '@sunberth/core/api/history';
import { registerPushToken, setNotificationPref } from '@sunberth/core/api/notifications';
import { HOUR, systemClock } from '@sunberth/core/clock';
import { afterAll, expect, test } from 'vitest';
import { exampleRequest } from '../dev/server/exampleRequests';
import { reporter } from '../dev/server/reporting';
import { startTestServer } from '../dev/server/testServer';
import { perDeviceTables } from './devices/unbinding';
import { loadDeclaredRoutes } from './openapi/declaredRoutes';

const server = await startTestServer();
afterAll(server.stop);

const routes = (await loadDeclaredRoutes()).map(([, route]) => route);
const patiently = { timeout: 60_000 };

/** An owner who has used every feature, and a sign of each kind of data that this left. */
async function addBusyOwner() {
  const owner = await server.addAccount();
  const device = await server.addDevice(owner, {
    nickname: 'Hideaway',
    boundAt: Date.now() - HOUR,
  });
  const example = (route) => exampleRequest(route, device);
  for (const route of [
    registerPushToken,
    setNotificationPref,
    updateAccount,
    createInstallerCode,
  ]) {
    await owner.call(route, example(route));
  }
  const levels = example(setAlarmLevels);
  levels.body.levels = { lowPct: 37, criticalPct: 11 };
  await owner.call(setAlarmLevels, levels);
  const readings = { values: { solarW: 1234.5 }, switches: [false], faults: [214] };
  const samples = [90, 60, 30, 1].map((agoS) => ({ at: Date.now() - agoS * 1000, ...readings }));
  await reporter(systemClock)(device, samples);
  await owner.send(setSwitch, example(setSwitch));
  const points = async () => (await owner.call(getHistory, example(getHistory))).points;
  await expect.poll(points, patiently).not.toEqual([]);
  return { owner, device, signs: [owner.email, 'Hideaway', '1234.5', '"code":214', '"lowPct":37'] };
}

async function walk(caller, device, among = routes) {
  const answers = [];
  for (const route of among) {
    const request = exampleRequest(route, device);
    const answer = await caller.send(route, request);
    const namesDevice = Boolean(
      request.params?.id ?? request.body?.deviceId ?? request.body?.serial,
    );
    const name = `${route.method} ${route.path}`;
    answers.push({ ...route, name, namesDevice, status: answer.status, text: await answer.text() });
  }
  return answers;
}

const reads = routes.filter(({ method }) => method === 'get');
const signsIn = (answers, signs) =>
  signs.filter((sign) => answers.some(({ text }) => text.includes(sign)));

async function tablesHolding({ id }) {
  const holding = [];
  for (const table of await perDeviceTables(server.db)) {
    const { rowCount } = await server.db.query(`SELECT FROM ${table} WHERE device_id = $1`, [id]);
    if (rowCount) holding.push(table);
  }
  return holding;
}

test.each([
  ['no token', 'public', () => server],
  ['another account’s token', 'user', () => server.addAccount()],
  ['another unit’s secret', 'unit', async () => server.addDevice(await server.addAccount())],
])('with %s, no route shows or changes an owner’s data', async (_, held, makeCaller) => {
  const { owner, device, signs } = await addBusyOwner();
  const answers = await walk(await makeCaller(), device);

  for (const { name, access, namesDevice, status } of answers) {
    if (access !== 'public' && access !== held) expect(status, name).toBe(401);
    else if (namesDevice) expect([400, 404, 409], name).toContain(status);
    else expect(status, name).toBeLessThan(500);
  }
  expect(signsIn(answers, [...signs, device.serial, owner.id])).toEqual([]);
  expect(signsIn(await walk(owner, device, reads), signs)).toEqual(signs);
});

test('a unit’s secret opens nothing of its own owner’s account', async () => {
  const { owner, device, signs } = await addBusyOwner();
  const answers = await walk(device, device);
  expect(answers.filter(({ access, status }) => access === 'user' && status !== 401)).toEqual([]);
  expect(signsIn(answers, [...signs, owner.id])).toEqual([]);
});

test.each([
  ['unbinding', (owner, device) => owner.call(unbindDevice, { params: device })],
  ['deleting the account', (owner) => owner.call(deleteAccount, { body: owner })],
])('after %s, a second owner sees nothing of the first’s, and none is kept', async (_, leave) => {
  const { owner, device, signs } = await addBusyOwner();
  expect((await tablesHolding(device)).length).toBeGreaterThan(5);
  await leave(owner, device);

  const buyer = await server.addAccount();
  const bought = await buyer.call(bindDevice, {
    body: { serial: device.serial, nickname: 'Mine' },
  });
  for (const binding of [bought, device]) {
    expect(signsIn(await walk(buyer, binding, reads), signs)).toEqual([]);
  }
  // Brings forward the second erasure, which is for writes that were under way.
  await server.db.query(
    `SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) FROM graphile_worker.jobs`,
  );
  await expect.poll(() => tablesHolding(device), patiently).toEqual([]);
});
