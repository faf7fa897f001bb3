import { getAccount } from '@sunberth/core/api/accounts';
import { afterAll, expect, test } from 'vitest';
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
