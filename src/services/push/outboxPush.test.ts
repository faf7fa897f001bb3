import { MINUTE } from '@sunberth/core/clock';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startWatchingServer } from '../../../dev/alarms/watchedRig';

let server;
beforeAll(async () => void (server = await startWatchingServer()));
afterAll(() => server.stop());

const PATIENTLY = { timeout: 60_000 };

test('an open app shows a message once, even if a background wake reads it too', async () => {
  const { phone, live } = await server.addRig();
  phone.setForeground(true);
  await live(MINUTE, { faults: [214] });
  await expect.poll(() => phone.system.shown, PATIENTLY).toHaveLength(1);

  await live(MINUTE, { faults: [214, 303] });
  await Promise.all([phone.push.collect(), phone.push.collect()]);
  phone.setForeground(false);
  expect(phone.system.shown).toHaveLength(2);
});

test('a restart neither repeats nor loses a message', async () => {
  const { phone, live, heard } = await server.addRig();
  await live(MINUTE, { faults: [101] });
  await heard();
  await live(MINUTE, { faults: [101, 214] });
  await phone.startPush().collect();
  expect(phone.system.shown).toMatchObject([{ title: 'Camper: Too cold to charge' }]);
});

test('one wake collects more than a page', async () => {
  const { live, heard } = await server.addRig();
  const faultsFrom = (first) => Array.from({ length: 60 }, (_, i) => first + i);
  await live(MINUTE, { faults: faultsFrom(700) });
  await live(MINUTE, { faults: faultsFrom(800) });
  expect(await heard()).toHaveLength(120);
});

test('a notification that fails to show is tried again, and those before it are not', async () => {
  const { phone, live, heard } = await server.addRig();
  await live(MINUTE, { faults: [101, 214] });
  const { show } = phone.tray;
  vi.spyOn(phone.tray, 'show')
    .mockImplementationOnce(show)
    .mockRejectedValueOnce(new Error('busy'));
  await expect(phone.push.collect()).rejects.toThrow('busy');
  expect(await heard()).toEqual(['Camper: Battery voltage low', 'Camper: Too cold to charge']);
});

test('a notification that fails is not lost to a second reader that took it for shown', async () => {
  const { phone, live, heard } = await server.addRig();
  await live(MINUTE, { faults: [214] });
  const call = vi.spyOn(phone.cloud, 'call');
  vi.spyOn(phone.tray, 'show').mockImplementationOnce(async () => {
    await Promise.all(call.mock.results.map(({ value }) => value));
    throw new Error('busy');
  });
  await Promise.allSettled([phone.push.collect(), phone.push.collect()]);
  expect(await heard()).toEqual(['Camper: Too cold to charge']);
});

test('without permission the app still learns of the alarm', async () => {
  const { phone, live, heard } = await server.addRig();
  const listener = vi.fn();
  phone.push.onMessage(listener);
  phone.system.permission = 'blocked';
  await live(MINUTE, { faults: [214] });
  expect(await heard()).toEqual([]);
  expect(listener).toHaveBeenCalledOnce();
});

test('a full disk does not stop delivery', async () => {
  const { phone, live, heard } = await server.addRig();
  vi.spyOn(phone.storage, 'set').mockRejectedValue(new Error('full'));
  await live(MINUTE, { faults: [214] });
  expect([await heard(), await heard()]).toEqual([['Camper: Too cold to charge'], []]);
});

test('sign-out clears the tray and the wakes, and the next account starts afresh', async () => {
  const [first, next] = [await server.addRig(), await server.addRig({ nickname: 'Boat' })];
  const { phone } = first;
  await first.live(MINUTE, { faults: [101, 102, 103] });
  await phone.push.collect();
  await phone.cloud.signOut();
  expect([phone.system.shown, phone.system.wakesWanted]).toEqual([[], false]);

  await phone.cloud.signIn(await server.signIn(next.owner));
  expect(await phone.push.register()).not.toBe(first.token);
  await next.live(MINUTE, { faults: [214] });
  expect(await first.heard()).toEqual(['Boat: Too cold to charge']);
});

test('a token that the server no longer knows is replaced', async () => {
  const { phone, token, live, heard } = await server.addRig();
  await server.db.query('DELETE FROM push_tokens WHERE token = $1', [token]);
  await expect(phone.push.collect()).rejects.toMatchObject({ code: 'not_found' });
  await phone.push.collect();
  await live(MINUTE, { faults: [214] });
  expect(await heard()).toHaveLength(1);
});
