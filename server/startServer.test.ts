import { getAccount, login, register, updateAccount } from '@sunberth/core/api/accounts';
import { bindDevice } from '@sunberth/core/api/devices';
import { getHealth } from '@sunberth/core/api/health';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createApiCaller } from '../dev/server/apiCaller';
import { codeIn } from '../dev/server/mailbox';
import { outcome } from '../dev/server/outcome';
import { spawnServer } from '../dev/server/serverProcess';
import { createTestDatabase } from '../dev/server/testDatabase';
import { serverEnvironment, startTestServer } from '../dev/server/testServer';
import { transaction } from './database/pool';
import { SIGNAL_CHANNEL } from './database/signals';
import { createLog } from './log';
import { startServer } from './startServer';

const patiently = { timeout: 60_000 };

async function start(options) {
  const server = await startTestServer(options);
  onTestFinished(server.stop);
  return server;
}

test('servers that start together on an empty database do not trip over its migration', async () => {
  const [{ settings }, database] = [await start(), await createTestDatabase()];
  onTestFinished(database.drop);
  const servers = [1, 2, 3].map(() => startServer({ ...settings, databaseUrl: database.url }));
  for (const { url, stop } of await Promise.all(servers)) {
    onTestFinished(stop);
    expect(await createApiCaller(url).call(getHealth, {})).toEqual({ status: 'ok' });
  }
});

test('a database outage gives 503, and requests, signals and mail all come back', async () => {
  const server = await start();
  const account = await server.addAccount();
  const woken = vi.fn();
  server.context.signals.on('topic', woken);

  await server.database.setReachable(false);
  for (const answer of [
    await server.send(getHealth),
    await server.send(login, { body: account }),
    await account.send(getAccount),
  ]) {
    expect([answer.status, answer.headers.get('retry-after')]).toEqual([503, '5']);
    expect((await answer.json()).code).toBe('unavailable');
  }

  await server.database.setReachable(true);
  expect(await outcome(account.call(getAccount, {}))).toBe('accepted');
  await expect.poll(() => woken.mock.calls.length, patiently).toBe(1);
  await server.db.query(`NOTIFY ${SIGNAL_CHANNEL}, 'topic'`);
  await expect.poll(() => woken.mock.calls.length, patiently).toBe(2);
  await server.call(register, { body: { email: 'after@example.com', password: 'back again' } });
  expect(codeIn(await server.mailbox.take('after@example.com'))).not.toBe('');
});

test('SIGTERM does not cut off a request that was accepted', async () => {
  const { db, database, mailbox, addAccount } = await start();
  const { accessToken } = await addAccount();
  const child = await spawnServer(serverEnvironment(database.url, mailbox.url));
  onTestFinished(child.kill);
  const { call, send } = createApiCaller(child.url, accessToken);

  const { answer, exitCode } = await transaction(db, async (blocker) => {
    await blocker.query('SELECT FROM accounts FOR UPDATE');
    const answer = call(updateAccount, { body: { theme: 'dark' } });
    const blocked = `SELECT FROM pg_stat_activity
                     WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await expect.poll(async () => (await db.query(blocked)).rowCount, patiently).toBe(1);
    const exitCode = child.stop();
    await expect.poll(() => send(getHealth).catch(() => 'refused'), patiently).toBe('refused');
    return { answer, exitCode };
  });

  expect((await answer).theme).toBe('dark');
  expect(await exitCode).toBe(0);
});

test('with a certificate it speaks HTTPS and no plain HTTP', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'sunberth-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const pems = await generate([{ name: 'commonName', value: 'test' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const environment = { TLS_CERT_FILE: join(folder, 'cert'), TLS_KEY_FILE: join(folder, 'key') };
  writeFileSync(environment.TLS_CERT_FILE, pems.cert);
  writeFileSync(environment.TLS_KEY_FILE, pems.private);
  const { url } = await start({ environment });

  const [answer] = await once(get(`${url}/health`, { ca: pems.cert, agent: false }), 'response');
  expect(answer.resume().statusCode).toBe(200);
  expect(answer.headers).toHaveProperty('strict-transport-security');
  await expect(fetch(`${url.replace('https', 'http')}/health`)).rejects.toThrow();
});

const guessPassword = (server, headers) =>
  fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify({ email: 'owner@example.com', password: 'guess' }),
  }).then(async (answer) => (await answer.json()).code);

test.each([
  [
    'a declared proxy’s callers are limited apart',
    { TRUST_PROXY: 'loopback' },
    'wrong_credentials',
  ],
  ['without a proxy, a forwarded address does not get past a limit', {}, 'rate_limited'],
])('%s', async (_, proxy, expected) => {
  const server = await start({ environment: proxy });
  const guessFrom = (address) =>
    guessPassword(server, { 'x-forwarded-proto': 'https', 'x-forwarded-for': address });
  for (let n = 0; n < 10; n++) await guessFrom('192.0.2.1');
  expect(await guessFrom('192.0.2.1')).toBe('rate_limited');
  expect(await guessFrom('192.0.2.2')).toBe(expected);
});

test('behind a proxy, only the health check is answered without passing through it', async () => {
  const server = await start({ environment: { TRUST_PROXY: '192.0.2.0/24' } });
  expect(await guessPassword(server, { 'x-forwarded-proto': 'https' })).toBe('https_required');
  expect(await outcome(server.call(getHealth, {}))).toBe('accepted');
});

test('the log holds no password, token, code, address or serial, even of a failure', async () => {
  let written = '';
  const server = await start({ log: createLog('debug', { write: (line) => (written += line) }) });
  const body = { email: 'private@example.com', password: 'very private' };
  const { accessToken, refreshToken } = await server.call(register, { body });
  const code = codeIn(await server.mailbox.take(body.email));
  const { serial, secret } = await server.addUnit();
  const { call } = createApiCaller(server.url, accessToken);
  await call(bindDevice, { body: { serial, nickname: 'Camper' } });

  // PostgreSQL's error then quotes the whole row.
  await server.db.query(`ALTER TABLE accounts ADD CHECK (theme <> 'dark')`);
  expect(await outcome(call(updateAccount, { body: { theme: 'dark' } }))).toBe('internal');

  expect(written).toContain('"route":"/devices/bind"');
  expect(written).toContain('violates check constraint');
  const secrets = [...Object.values(body), accessToken, refreshToken, code, serial, secret];
  for (const text of [...secrets, '$argon2', server.settings.tokenSecret, server.database.url]) {
    expect(written).not.toContain(text);
  }
});
