import { listNotificationPrefs } from '@sunberth/core/api/notifications';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { startWatchingServer } from '../../../dev/alarms/watchedRig';
import { createHeadlessPlatform } from '../../../dev/phone/headlessPlatform';
import { createPhoneStore } from '../../../dev/world/phoneConditions';
import { startServices } from '../startServices';

let server;
beforeAll(async () => void (server = await startWatchingServer()));
afterAll(() => server.stop());

const eventually = (read) => expect.poll(read, { timeout: 60_000 });

async function signInOnNewPhone({ owner: { email, password } }) {
  const phone = createPhoneStore();
  onTestFinished(() => phone.setState({ foreground: false }));
  const platform = createHeadlessPlatform({ clock: server.clock, serverUrl: server.url, phone });
  const system = { requestPermission: vi.fn(async () => 'granted'), onOpen: vi.fn() };
  const createPush = (context) => ({ ...platform.createPush(context), ...system });
  const { account, notifications, devices } = await startServices({ ...platform, createPush });
  await account.signIn({ email, password });
  await eventually(() => notifications.prefs.getState().prefs && devices.list()).toHaveLength(1);
  return { notifications, system };
}

test.each([true, false])(
  'a new phone asks for permission only if notifications are on (%s)',
  async (enabled) => {
    const { system } = await signInOnNewPhone(await server.addRig({ pref: { enabled } }));
    expect(system.requestPermission).toHaveBeenCalledTimes(enabled ? 1 : 0);
  },
);

test('a change does not undo what another phone changed meanwhile', async () => {
  const rig = await server.addRig();
  const { notifications } = await signInOnNewPhone(rig);
  await rig.setPref({ alarmSeverityMin: 'fault' });
  await notifications.change(rig.params.id, { byMail: false });
  expect(await rig.owner.call(listNotificationPrefs, {})).toMatchObject([
    { alarmSeverityMin: 'fault', byMail: false },
  ]);
});

test('a tap finds a device that another phone has just bound, and ignores one that is gone', async () => {
  const rig = await server.addRig();
  const { notifications, system } = await signInOnNewPhone(rig);
  const opened = [];
  notifications.onOpen((deviceId) => opened.push(deviceId));
  const [tap] = system.onOpen.mock.lastCall;

  const { id, serial } = await server.addDevice(rig.owner);
  tap({ deviceId: id });
  tap({ deviceId: '999999' });
  await eventually(() => opened).toEqual([serial]);
});
