import { changePassword } from '@sunberth/core/api/accounts';
import { bindDevice, listDevices } from '@sunberth/core/api/devices';
import { test } from './support/account';
import { expect } from './support/fixture';

test.use({ owns: { cu4: true, battery: true }, historyDays: 1 });

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

/** Signed in, with two devices from the account and one over Bluetooth alone. */
test.beforeEach(async ({ app, world }) => {
  await app.signIn();
  await app.connect(world.units.inverter);
  await app.back();
  await app.row('Cabin battery').click();
  await app.button('History').click();
  await expect(app.heading('Daily energy')).toBeVisible();
  await app.back();
  await app.back();
});

async function expireSignIn(app, { owner }) {
  const { password } = owner;
  await owner.call(changePassword, { body: { password, newPassword: password } });
  // A request in the background can get there first, and hide the button.
  await expect(async () => {
    if (await app.button('Refresh').isVisible())
      await app.button('Refresh').click({ timeout: 2000 });
    await expect(app.shown('Your sign-in has expired')).toBeVisible({ timeout: 2000 });
  }).toPass();
}

test('acceptance 12: deleting the account leaves no devices, and the cloud has them unbound', async ({
  app,
  page,
  server,
  world,
  submit,
  openAccount,
}) => {
  await openAccount();
  await app.button('Delete account').click();
  await submit('Delete for good', { Password: 'a guess' });
  await expect(app.shown('This password is wrong')).toBeVisible();
  await submit('Delete for good', { Password: world.owner.password });
  await expect(app.shown('Your account is deleted')).toBeVisible();
  await expect.poll(() => stored(page)).not.toMatch(/CU4-|BMS-|INV-|example\.com/);

  await app.openWithoutAccount();
  await expect(app.heading('No devices yet')).toBeVisible();
  const buyer = await server.addAccount();
  for (const { serial } of [world.units.cu4, world.units.battery]) {
    await buyer.call(bindDevice, { body: { serial, nickname: 'Mine' } });
  }
  expect(await buyer.call(listDevices, {})).toHaveLength(2);
});

test('a deletion whose reply is lost still clears the phone', async ({
  app,
  page,
  world,
  submit,
  openAccount,
}) => {
  await openAccount();
  await page.route('**/account', async (route) => {
    if (route.request().method() !== 'DELETE') return route.fallback();
    await route.fetch();
    await route.fulfill({ contentType: 'text/html', body: '<h1>Welcome to the campsite</h1>' });
  });
  await app.button('Delete account').click();
  await submit('Delete for good', { Password: world.owner.password });

  await expect(app.shown('Your account is deleted')).toBeVisible({ timeout: 60_000 });
  await expect(app.button('Use without account (Bluetooth only)')).toBeVisible();
  await expect.poll(() => stored(page)).not.toMatch(/CU4-|BMS-|INV-|example\.com/);
});

test('signing out leaves nothing of the account on the phone, and keeps Bluetooth devices', async ({
  app,
  page,
  server,
  world,
  submit,
}) => {
  const signIns = async () => (await server.db.query('SELECT FROM sessions')).rowCount;
  const before = await signIns();
  await app.button('Settings').click();
  await app.button('Sign out').click();
  await expect(app.heading('Sign out?')).toBeVisible();
  await submit('Sign out');
  await app.button('Use without account (Bluetooth only)').click();

  await expect(app.row('Inverter')).toBeVisible();
  await expect(app.row('Cabin battery')).toBeHidden();
  await expect.poll(() => stored(page)).not.toMatch(/CU4-|BMS-|example\.com/);
  await expect.poll(signIns).toBe(before - 1);
  expect(await world.owner.call(listDevices, {})).toHaveLength(2);
});

test('a sign-in that expires returns to the form and erases nothing', async ({
  app,
  page,
  world,
  submit,
}) => {
  await expireSignIn(app, world);
  await app.back();
  await page.reload();
  await expect(app.row('Inverter')).toContainText('BLE');
  await app.row('Cabin battery').click();
  await app.button('History').click();
  await expect(app.heading('Daily energy')).toBeVisible();
  await app.back();

  await app.button('Sign in').click();
  await submit('Sign in', { Password: world.owner.password });
  await expect(app.row('Cabin battery')).toContainText('Wi‑Fi');
});

test('someone else who signs in next sees nothing of the expired account', async ({
  app,
  page,
  server,
  world,
  submit,
}) => {
  await expireSignIn(app, world);
  // The new account's own list must not be what clears the old one.
  await page.route('**/api/devices', (route) => route.abort());
  const { email, password } = await server.addAccount();
  await submit('Sign in', { 'Email address': email, Password: password });

  await expect(app.row('Inverter')).toBeVisible();
  await expect(app.row('Cabin battery')).toBeHidden();
  await expect.poll(() => stored(page)).not.toMatch(/CU4-|BMS-|owner@/);
});
