import { getAccount, logout, requestConfirmation } from '@sunberth/core/api/accounts';
import { MINUTE, SECOND } from '@sunberth/core/clock';
import { createNanoEvents } from 'nanoevents';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { outcome } from '../../../dev/server/outcome';
import { createShiftedClock } from '../../../dev/server/shiftedClock';
import { startTestServer } from '../../../dev/server/testServer';
import { createVirtualClock } from '../../../dev/virtualClock';
import { createCloudClient } from './cloudClient';

/** What happens to each path between phone and server, and the paths asked for. */
let road, asked;
const onTheRoad = (request, response, next) => {
  asked.push(request.path);
  if (road[request.path]) road[request.path](response, next);
  else next();
};
const serverClock = createShiftedClock();
const server = await startTestServer({ clock: serverClock, middleware: [onTheRoad] });
afterAll(server.stop);
beforeEach(() => {
  [road, asked] = [{}, []];
});

const expireAccessTokens = () => serverClock.shift(16 * MINUTE);
const cut = (response) => response.destroy();
const loseReply = (response, next) => {
  response.end = () => response.destroy();
  next();
};
/** Resolves, once a request for the path is held up, with the function that lets it go on. */
const holdUp = (path) => new Promise((resolve) => (road[path] = (_, next) => resolve(next)));

async function signedInPhone() {
  const events = createNanoEvents();
  const keychain = { secret: undefined, failing: {} };
  const unless = (step, work) => async (secret) => {
    if (keychain.failing[step]) throw new Error('The keychain is locked.');
    return work(secret);
  };
  const platform = {
    clock: createVirtualClock(),
    build: { serverUrl: server.url },
    crypto: { randomUuid: randomUUID },
    network: { onConnected: (listener) => events.on('connected', listener) },
    lifecycle: { onForeground: (listener) => events.on('foreground', listener) },
    vault: {
      read: unless('read', () => keychain.secret),
      write: unless('write', (secret) => void (keychain.secret = secret)),
      clear: unless('clear', () => void (keychain.secret = undefined)),
    },
  };
  const start = () => createCloudClient(platform);
  const [cloud, account] = [await start(), await server.addAccount()];
  await cloud.signIn(account);
  return { cloud, account, start, events, keychain, clock: platform.clock };
}

const ask = (cloud, request = {}) => outcome(cloud.call(getAccount, request));

test('calls that meet an expired token share one refresh', async () => {
  const { cloud } = await signedInPhone();
  expireAccessTokens();
  expect(await Promise.all([1, 2, 3, 4].map(() => ask(cloud)))).toEqual(Array(4).fill('accepted'));
  expect(asked.filter((path) => path === '/auth/refresh')).toHaveLength(1);
});

test.each([
  ['a lost reply', loseReply, 'unreachable'],
  ['a proxy’s 502', (response) => response.status(502).send('Bad gateway'), 'unavailable'],
  ['a campsite’s sign-in page', (response) => response.send('<h1>Welcome</h1>'), 'bad_response'],
  ['a 401 that is not ours', (response) => response.status(401).json({}), 'bad_response'],
])('%s during a refresh signs nobody out', async (_, trouble, code) => {
  const { cloud } = await signedInPhone();
  expireAccessTokens();
  road['/auth/refresh'] = trouble;
  expect(await ask(cloud)).toBe(code);
  expect(cloud.store.getState()).toEqual({ signedIn: true, reachable: false });

  road = {};
  expect(await ask(cloud)).toBe('accepted');
  expect(cloud.store.getState().reachable).toBe(true);
});

test('a refused refresh signs out and leaves no token behind', async () => {
  const { cloud, account, keychain } = await signedInPhone();
  await server.call(logout, { body: account });
  expect(await ask(cloud)).toBe('sign_in_ended');
  expect(cloud.store.getState()).toEqual({ signedIn: false, reachable: true });
  expect(keychain.secret).toBeUndefined();
});

test('a page that answers 200 to anything does not pass for success', async () => {
  const { cloud } = await signedInPhone();
  road[requestConfirmation.path] = (response) => response.send('<h1>Welcome</h1>');
  expect(await outcome(cloud.call(requestConfirmation, {}))).toBe('bad_response');
});

test('a request is given up after 10 s, and no sooner', async () => {
  const { cloud, clock } = await signedInPhone();
  const [held, answer, began] = [holdUp('/account'), ask(cloud), clock.now()];
  const release = await held;
  await clock.advance(10 * SECOND - 1);
  expect(cloud.store.getState().reachable).toBe(true);
  await clock.advance(1);
  expect([await answer, clock.now() - began]).toEqual(['unreachable', 10 * SECOND]);
  expect(cloud.store.getState().reachable).toBe(false);
  release();
});

test('a call that the app cancels does not show as offline or leave a timer', async () => {
  const { cloud, clock } = await signedInPhone();
  const leaving = new AbortController();
  const [held, answer] = [holdUp('/account'), ask(cloud, { signal: leaving.signal })];
  await held;
  leaving.abort();
  expect(await answer).toBe('unreachable');
  expect([cloud.store.getState().reachable, clock.pendingTimers()]).toEqual([true, 0]);
});

test('tokens that a background task has rotated do not sign the open app out', async () => {
  const { cloud, start } = await signedInPhone();
  for (let run = 0; run < 3; run++) {
    expireAccessTokens();
    expect(await ask(await start())).toBe('accepted');
  }
  expect(await ask(cloud)).toBe('accepted');
});

test('a keychain that cannot be written does not cost the sign-in at the next start', async () => {
  const { cloud, start, keychain } = await signedInPhone();
  keychain.failing.write = true;
  for (let run = 0; run < 3; run++) {
    expireAccessTokens();
    expect(await ask(cloud)).toBe('accepted');
  }
  expect(await ask(await start())).toBe('accepted');
});

test('a keychain that cannot be read for a while does not cost the sign-in', async () => {
  const { cloud, keychain } = await signedInPhone();
  for (const failing of [true, true, true, false]) {
    keychain.failing = { read: failing, write: failing };
    expireAccessTokens();
    expect(await ask(cloud)).toBe('accepted');
  }
});

test('a keychain that is locked at the start is read again in the foreground', async () => {
  const { start, keychain, events } = await signedInPhone();
  keychain.failing.read = true;
  const cloud = await start();
  expect(await ask(cloud)).toBe('unauthorized');

  keychain.failing.read = false;
  events.emit('foreground', true);
  await expect.poll(() => ask(cloud), { timeout: 60_000 }).toBe('accepted');
});

test('a sign-out made offline reaches the server after a restart', async () => {
  const { cloud, account, start, keychain } = await signedInPhone();
  road['/auth/logout'] = cut;
  await cloud.signOut();
  await expect.poll(() => cloud.store.getState().reachable, { timeout: 60_000 }).toBe(false);
  expect(await ask(account)).toBe('accepted');

  road = {};
  expect((await start()).store.getState().signedIn).toBe(false);
  await expect.poll(() => keychain.secret, { timeout: 60_000 }).toBeUndefined();
  expect(await ask(account)).toBe('unauthorized');
});

test('an answer for one account is not handed to the next', async () => {
  const { cloud } = await signedInPhone();
  road['/auth/logout'] = cut;
  const [held, answer] = [holdUp('/account'), ask(cloud)];
  const release = await held;
  await cloud.signOut();
  await cloud.signIn(await server.addAccount());
  release();
  expect(await answer).toBe('sign_in_ended');
  expect(cloud.store.getState().signedIn).toBe(true);
});

test('the server’s time does not depend on the phone’s clock being right', async () => {
  const { cloud, clock } = await signedInPhone();
  const before = serverClock.now();
  await ask(cloud);
  await clock.advance(SECOND);
  expect(cloud.serverNow() - SECOND).toBeGreaterThanOrEqual(before);
  expect(cloud.serverNow() - SECOND).toBeLessThanOrEqual(serverClock.now());
});
