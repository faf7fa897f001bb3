import { getAccount } from '@sunberth/core/api/accounts';
import { bindDevice } from '@sunberth/core/api/devices';
import { ApiError } from '@sunberth/core/api/errors';
import { afterAll, expect, test, vi } from 'vitest';
import { startMemoryCloud } from '../../../dev/cloud/memoryCloud';
import { createHeadlessPlatform } from '../../../dev/phone/headlessPlatform';
import { createVirtualClock } from '../../../dev/virtualClock';
import { createBaseServices } from '../baseServices';
import { createAccountService } from './accountService';

const backend = await startMemoryCloud();
afterAll(backend.stop);

const patiently = { timeout: 60_000 };
const login = (name) => ({ email: `${name}@example.com`, password: 'twelve volts' });

/** Starts the app, on the same phone as `before` if that is given. */
async function startApp({ before, online = true } = {}) {
  const platform = createHeadlessPlatform({
    clock: createVirtualClock(),
    serverUrl: online ? backend.url : undefined,
    ...(before && { storage: before.platform.storage, vault: before.platform.vault }),
  });
  const base = await createBaseServices(platform);
  const onServer = () => base.cloud.call(getAccount, {});
  return { ...base, account: await createAccountService(base), onServer };
}

test('an account with no choice of its own does not undo the phone’s', async () => {
  await (await startApp()).account.create(login('undecided'));
  const app = await startApp();
  app.preferences.update({ language: 'nl', appearance: 'dark' });
  await app.account.signIn(login('undecided'));

  expect(app.preferences.store.getState()).toMatchObject({ language: 'nl', appearance: 'dark' });
  await expect.poll(app.onServer, patiently).toMatchObject({ locale: 'nl', theme: 'dark' });
});

test('a language chosen offline still reaches the account, after a restart', async () => {
  const first = await startApp();
  await first.account.create(login('offline'));
  const offline = await startApp({ before: first, online: false });
  offline.preferences.update({ language: 'it' });
  await expect(offline.onServer()).rejects.toMatchObject({ code: 'unreachable' });

  const app = await startApp({ before: offline });
  await expect.poll(app.onServer, patiently).toMatchObject({ locale: 'it' });
});

test('a deletion that does not reach the server clears nothing', async () => {
  const first = await startApp();
  await first.account.create(login('staying'));
  const app = await startApp({ before: first, online: false });

  await expect(app.account.delete(login('staying'))).rejects.toMatchObject({ code: 'unreachable' });
  expect(app.account.store.getState().account.email).toBe('staying@example.com');
  expect(app.cloud.store.getState().signedIn).toBe(true);
});

async function startWithDevice(name) {
  const app = await startApp();
  await app.account.create(login(name));
  const body = { serial: backend.addUnit().serial, nickname: 'Camper' };
  app.cloudDevices.adopt(await app.cloud.call(bindDevice, { body }));
  await expect.poll(() => app.account.store.getState().sent, patiently).toBeDefined();
  return app;
}

const leftOn = ({ account, devices, preferences }) => ({
  account: account.store.getState().account,
  devices: devices.list(),
  welcomed: preferences.store.getState().welcomed,
});

test.each([
  ['a second try', (app, name) => app.account.delete(login(name))],
  ['any other call', (app) => app.cloudDevices.refresh()],
])('a deletion whose reply was lost is finished by %s after a restart', async (how, carryOn) => {
  const name = how.replaceAll(' ', '.');
  const first = await startWithDevice(name);
  const call = first.cloud.call.bind(first.cloud);
  vi.spyOn(first.cloud, 'call').mockImplementation(async (route, request) => {
    if (route.method === 'delete') await call(route, request);
    throw new ApiError('unreachable');
  });
  await expect(first.account.delete(login(name))).rejects.toMatchObject({ code: 'unreachable' });

  const app = await startApp({ before: first });
  expect(app.devices.list()).toHaveLength(1);
  await carryOn(app, name);
  expect(leftOn(app)).toEqual({ account: undefined, devices: [], welcomed: false });
});

test('an account that another phone deletes leaves nothing of its own on this one', async () => {
  const [app, other] = [await startWithDevice('two.phones'), await startApp()];
  await other.account.signIn(login('two.phones'));
  await expect(app.account.delete({ password: 'a guess' })).rejects.toThrow();
  await other.account.delete(login('two.phones'));

  await app.cloudDevices.refresh();
  expect(leftOn(app)).toEqual({ account: undefined, devices: [], welcomed: true });
});
