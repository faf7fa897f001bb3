import { getAccount } from '@sunberth/core/api/accounts';
import { codeIn } from '../dev/server/mailbox';
import { test } from './support/account';
import { expect } from './support/fixture';

test('acceptance 1: signing in on a fresh install shows the empty state with Scan and Add', async ({
  app,
  page,
}) => {
  await app.signIn();
  await expect(app.heading('No devices yet')).toBeVisible();
  await expect(app.button('Scan nearby')).toBeVisible();
  await expect(app.button('Add by Wi‑Fi')).toBeVisible();

  await page.reload();
  await expect(app.button('Add by Wi‑Fi')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage)), 'a token').not.toContain('eyJ');
});

test('a failed sign-in names its cause and loses nothing that was typed', async ({
  app,
  page,
  world,
  submit,
}) => {
  await page.goto('/');
  await app.button('Sign in').click();
  await submit('Sign in', { 'Email address': 'owner' });
  await expect(app.shown('Enter an address such as')).toBeVisible();
  await expect(app.shown('Enter your password')).toBeVisible();

  await submit('Sign in', { 'Email address': ' Owner@Example.com ', Password: 'a guess' });
  await expect(app.shown('The email address or password is wrong')).toBeVisible();

  world.phone.set({ online: false });
  await submit('Sign in', { Password: world.owner.password });
  await expect(app.shown('The server can’t be reached')).toBeVisible();

  world.phone.set({ online: true });
  await submit('Sign in');
  await expect(app.heading('Devices')).toBeVisible();
});

test('a new owner creates an account, confirms the address and changes the password', async ({
  app,
  page,
  server,
  submit,
  openAccount,
}) => {
  await page.goto('/');
  await app.button('Create account').click();
  await submit('Create account', { 'Email address': 'owner@example.com', Password: 'short' });
  await expect(app.shown('Use 8 to 200 characters')).toBeVisible();
  await submit('Create account', { Password: 'long enough' });
  await expect(app.shown('already has an account')).toBeVisible();
  await submit('Create account', { 'Email address': 'new@example.com' });

  await openAccount();
  await submit('Confirm', { 'Code from the email': '0000 0000' });
  await expect(app.shown('This code is wrong or has expired')).toBeVisible();
  await submit('Confirm', {
    'Code from the email': codeIn(await server.mailbox.take('new@example.com')),
  });
  await expect(app.shown(/^Confirmed$/)).toBeVisible();

  await app.button('Change password').click();
  await submit('Save', { 'Current password': 'a guess', 'New password': 'even longer now' });
  await expect(app.shown('This password is wrong')).toBeVisible();
  await submit('Save', { 'Current password': 'long enough' });
  await expect(app.shown('Your password is changed')).toBeVisible();
});

test('a forgotten password does not lock the owner out', async ({
  app,
  page,
  server,
  world,
  submit,
}) => {
  const { email } = world.owner;
  await server.mailbox.take(email);
  await page.goto('/');
  await app.button('Sign in').click();
  await submit('Forgot your password?', { 'Email address': email });
  await submit('Send code');

  const code = codeIn(await server.mailbox.take(email));
  await submit('Save and sign in', {
    'Code from the email': code,
    'New password': 'a fresh start',
  });
  await expect(app.button('Add by Wi‑Fi')).toBeVisible();
  await expect(world.owner.call(getAccount, {})).rejects.toMatchObject({ code: 'unauthorized' });
});

test('language and appearance follow the account to a new phone, and changes go back', async ({
  app,
  page,
  server,
  submit,
}) => {
  const account = await server.addAccount({
    locale: 'de',
    followsSystemLanguage: false,
    theme: 'dark',
  });
  await page.goto('/');
  await app.button('Sign in').click();
  await submit('Sign in', { 'Email address': account.email, Password: account.password });

  await app.button('Einstellungen').click();
  await app.button('Darstellung: Dunkel').click();
  await page.getByRole('radio', { name: 'Hell' }).click();
  await expect
    .poll(() => account.call(getAccount, {}))
    .toMatchObject({ locale: 'de', theme: 'light' });
});

test('a sign-in that ended while the app was closed does not go unnoticed', async ({
  app,
  page,
}) => {
  await app.signIn();
  await page.evaluate(() => caches.delete('vault'));
  await page.reload();
  await expect(app.shown('Your sign-in has expired')).toBeVisible();
  await app.back();
  await expect(app.button('Scan nearby')).toBeVisible();
});

test('a display name is kept by the account', async ({ app, world, submit, openAccount }) => {
  await app.signIn();
  await openAccount();
  await app.button('Your name').click();
  await submit('Save', { Name: 'x'.repeat(61) });
  await expect(app.shown('Enter a name of up to 60 characters')).toBeVisible();
  await submit('Save', { Name: ' Van crew ' });
  await expect(app.row('Van crew')).toBeVisible();
  expect((await world.owner.call(getAccount, {})).displayName).toBe('Van crew');
});
