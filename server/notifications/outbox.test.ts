import { logout } from '@sunberth/core/api/accounts';
import {
  listNotificationPrefs,
  readOutbox,
  registerPushToken,
  sendTestAlert,
  setNotificationPref,
} from '@sunberth/core/api/notifications';
import { MINUTE } from '@sunberth/core/clock';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startWatchingServer } from '../../dev/alarms/watchedRig';
import { createTestPhone } from '../../dev/push/testPhone';
import { outcome } from '../../dev/server/outcome';
import { transaction } from '../database/pool';
import { notify } from './notify';

let server;
beforeAll(async () => void (server = await startWatchingServer()));
afterAll(() => server.stop());

const PATIENTLY = { timeout: 60_000 };
const count = async (sql, ...values) => (await server.db.query(sql, values)).rowCount;

test.each([
  [{}, ['Firmware updated', 'Battery voltage low', 'Too cold to charge']],
  [{ enabled: false }, []],
  [{ alarmSeverityMin: 'warning' }, ['Battery voltage low', 'Too cold to charge']],
  [{ alarmSeverityMin: 'fault' }, ['Too cold to charge']],
  [{ mutedTypes: ['temperature', 'device'] }, ['Battery voltage low']],
])('with the preference %j every alarm is listed, and the phone shows %j', async (pref, titles) => {
  const rig = await server.addRig({ pref });
  await rig.live(MINUTE, { faults: [10, 101, 214] });
  expect(await rig.alarms()).toHaveLength(3);
  expect(await rig.heard()).toEqual(titles.map((title) => `Camper: ${title}`));
  expect(await rig.phone.cloud.call(listNotificationPrefs, {})).toMatchObject([pref]);
});

test('each phone gets what came after it registered, until it signs out', async () => {
  const rig = await server.addRig();
  await rig.live(MINUTE, { faults: [101] });
  const second = await createTestPhone(server.url, await server.signIn(rig.owner), server.clock);
  const token = await second.push.register();
  await rig.live(MINUTE, { faults: [101, 214] });

  await second.push.collect();
  expect(second.system.shown).toMatchObject([{ title: 'Camper: Too cold to charge' }]);
  await second.cloud.signOut();
  await expect
    .poll(() => count('SELECT FROM push_tokens WHERE token = $1', token), PATIENTLY)
    .toBe(0);
  expect(await rig.heard()).toHaveLength(2);
});

test('another account can neither read a token’s messages nor set a device’s preference', async () => {
  const { token, params } = await server.addRig();
  const stranger = await server.addAccount();
  await expect(stranger.call(readOutbox, { params: { token } })).rejects.toMatchObject({
    code: 'not_found',
  });
  const body = { deviceId: params.id, enabled: false, alarmSeverityMin: 'fault' };
  await expect(stranger.call(setNotificationPref, { body })).rejects.toMatchObject({
    code: 'unknown_device',
  });
});

test('a cursor cannot pass a message whose transaction is slow to commit', async () => {
  const rig = await server.addRig();
  let overtaking;
  await transaction(server.db, async (db) => {
    await notify(server.context, db, [{ kind: 'test', deviceId: rig.params.id }]);
    overtaking = rig.live(MINUTE, { faults: [214] });
    const waiting = `SELECT FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await expect.poll(() => count(waiting), PATIENTLY).toBe(1);
    expect(await rig.heard()).toEqual([]);
  });
  await overtaking;
  expect(await rig.heard()).toEqual(['Camper: Test alert', 'Camper: Too cold to charge']);
});

/** Resolves once the server holds the poll, with no timer that could end it. */
async function park(caller, token) {
  const timers = vi.spyOn(server.clock, 'after').mockReturnValue(() => {});
  const poll = caller.call(readOutbox, { params: { token }, query: { waitS: 7 } });
  await expect.poll(() => timers.mock.calls.map(([ms]) => ms), PATIENTLY).toContain(7000);
  timers.mockRestore();
  return { poll };
}

test('a poll that was parked before a sign-out hears nothing after it', async () => {
  const rig = await server.addRig();
  const phone = await server.signIn(rig.owner);
  await phone.call(registerPushToken, { params: { token: 'leaving' } });
  const answer = outcome((await park(phone, 'leaving')).poll);
  await server.call(logout, { body: phone });
  await rig.live(MINUTE, { faults: [214] });
  expect(await answer).toBe('not_found');
});

test('a parked poll is woken by the commit, and does not sit out its time', async () => {
  const rig = await server.addRig();
  const { poll } = await park(rig.owner, rig.token);
  await rig.live(MINUTE, { faults: [214] });
  expect((await poll).messages).toMatchObject([{ kind: 'raised', alarm: { code: 214 } }]);
});

test('a cursor from before a restore from backup comes back to the outbox’s end', async () => {
  const { phone, token } = await server.addRig();
  const page = await phone.cloud.call(readOutbox, {
    params: { token },
    query: { cursor: 2 ** 40 },
  });
  expect(page).toEqual({ messages: [], cursor: 0 });
});

test('test alerts cannot be used to flood a mailbox', async () => {
  const { phone, params } = await server.addRig({ pref: { byMail: false } });
  for (let i = 0; i < 20; i++) await phone.cloud.call(sendTestAlert, { params });
  await expect(phone.cloud.call(sendTestAlert, { params })).rejects.toMatchObject({
    code: 'rate_limited',
  });
});
