import {
  changePassword,
  confirmEmail,
  deleteAccount,
  getAccount,
  login,
  refresh,
  register,
  requestConfirmation,
  updateAccount,
} from '@sunberth/core/api/accounts';
import { bindDevice, createInstallerCode } from '@sunberth/core/api/devices';
import { afterAll, expect, test } from 'vitest';
import { createApiCaller } from '../../dev/server/apiCaller';
import { readEveryRow } from '../../dev/server/everyRow';
import { codeIn } from '../../dev/server/mailbox';
import { outcome } from '../../dev/server/outcome';
import { startTestServer } from '../../dev/server/testServer';

const server = await startTestServer();
afterAll(server.stop);

test('a new account is mailed a code in its own language, which confirms the address', async () => {
  const email = 'neu@example.com';
  const preferences = { locale: 'de', followsSystemLanguage: true, theme: 'dark', timeZone: 'CET' };
  const made = await server.call(register, {
    body: { email, password: 'zwölf Volt', preferences },
  });
  expect(made.account).toMatchObject({ ...preferences, emailConfirmed: false });

  const mail = await server.mailbox.take(email);
  expect(mail.text).toMatch(/^Dein Code: /);
  const { call } = createApiCaller(server.url, made.accessToken);
  expect(await outcome(call(confirmEmail, { body: { code: '00000000' } }))).toBe('wrong_code');
  expect((await call(getAccount, {})).emailConfirmed).toBe(false);

  await call(confirmEmail, { body: { code: codeIn(mail) } });
  expect(await outcome(call(confirmEmail, { body: { code: codeIn(mail) } }))).toBe('accepted');
  expect((await call(getAccount, {})).emailConfirmed).toBe(true);
});

test('a code asked for while the mail server is down is not lost', async () => {
  const account = await server.addAccount({ confirmed: false });
  await server.mailbox.stop();
  await account.call(requestConfirmation, {});
  const failures = () =>
    server.db.query('SELECT FROM graphile_worker.jobs WHERE last_error > $1', ['']);
  await expect.poll(async () => (await failures()).rowCount, { timeout: 60_000 }).toBe(1);

  await server.mailbox.restart();
  const code = codeIn(await server.mailbox.take(account.email));
  expect((await account.call(confirmEmail, { body: { code } })).emailConfirmed).toBe(true);
});

test('changing one preference loses no other, nor does a zone that the server lacks', async () => {
  const account = await server.addAccount({ locale: 'fr', timeZone: 'Europe/Paris' });
  await account.call(updateAccount, { body: { theme: 'dark', timeZone: 'Mars/Olympus' } });
  expect((await server.call(login, { body: account })).account).toMatchObject({
    locale: 'fr',
    theme: 'dark',
    timeZone: 'Europe/Paris',
  });
});

test('a display name outlasts other changes, until it is emptied', async () => {
  const { call } = await server.addAccount();
  const nameAfter = async (body) => (await call(updateAccount, { body })).displayName;
  expect(await nameAfter({ displayName: ' The Owner ' })).toBe('The Owner');
  expect(await nameAfter({ theme: 'dark' })).toBe('The Owner');
  expect(await nameAfter({ displayName: ' ' })).toBeNull();
});

test('a password change needs the old one, and leaves only this phone signed in', async () => {
  const account = await server.addAccount();
  const otherPhone = await server.signIn(account);
  const change = (password) =>
    outcome(account.call(changePassword, { body: { password, newPassword: 'something else' } }));

  expect(await change('a guess')).toBe('wrong_password');
  expect(await change(account.password)).toBe('accepted');
  expect(await outcome(account.call(getAccount, {}))).toBe('accepted');
  expect(await outcome(otherPhone.call(getAccount, {}))).toBe('unauthorized');
  expect(await change(account.password)).toBe('wrong_password');
  expect(await change('something else')).toBe('accepted');
});

test('deleting needs the password, then leaves no access, binding or trace', async () => {
  const account = await server.addAccount({ confirmed: false });
  const { serial } = await server.addDevice(account, { nickname: 'Old faithful' });
  await account.call(createInstallerCode, {});
  await account.call(requestConfirmation, {});

  const remove = (password) => outcome(account.call(deleteAccount, { body: { password } }));
  expect(await remove('a guess')).toBe('wrong_password');
  expect(await remove(account.password)).toBe('accepted');

  expect(await outcome(account.call(getAccount, {}))).toBe('unauthorized');
  expect(await outcome(server.call(refresh, { body: account }))).toBe('account_deleted');
  expect(await outcome(server.call(login, { body: account }))).toBe('wrong_credentials');
  const left = (await readEveryRow(server.db)).join('\n');
  for (const trace of [account.id, account.email, 'Old faithful'])
    expect(left).not.toContain(trace);

  const buyer = await server.addAccount();
  const bind = buyer.call(bindDevice, { body: { serial, nickname: 'Mine' } });
  expect(await outcome(bind)).toBe('accepted');
});

test('a copy of the database holds no password, token, code or secret', async () => {
  const account = await server.addAccount({ confirmed: false });
  const { secret } = await server.addDevice(account);
  const { code } = await account.call(createInstallerCode, {});
  await account.call(requestConfirmation, {});
  const mailed = codeIn(await server.mailbox.take(account.email));

  const copy = (await readEveryRow(server.db)).join('\n');
  const codes = [code, mailed].map((grouped) => grouped.replace(/\W/g, ''));
  for (const text of [account.password, account.refreshToken, secret, ...codes]) {
    expect(copy).not.toContain(text);
    expect(copy).not.toContain(Buffer.from(text).toString('hex'));
  }
});
