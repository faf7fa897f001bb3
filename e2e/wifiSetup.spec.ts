import { ROUTER } from '../dev/wifi/router';
import { test } from './support/account';
import { expect } from './support/fixture';

test.use({ backend: 'cloud' });

test.beforeEach(async ({ app, page, world }) => {
  world.units.cu4.device.state.wifi = { state: 'unset', ssid: '' };
  await app.signIn();
  await app.connect(world.units.cu4);
  await app.button('More').click();
  await page.getByRole('menuitem', { name: 'Set up Wi‑Fi' }).click();
  await expect(app.shown('Not on Wi‑Fi yet')).toBeVisible();
});

test('no such network, no internet and a wrong password are told apart', async ({
  app,
  world,
  submit,
}) => {
  await app.button('Other network').click();
  await submit('Connect', { 'Network name': 'Nowhere' });
  await expect(app.shown('cannot find this network').last()).toBeVisible();
  await app.button('Cancel').click();

  await app.row('Campsite guest').click();
  await submit('Connect');
  await expect(app.shown('No internet on Campsite guest')).toBeVisible();

  await app.row(ROUTER.ssid).click();
  await submit('Connect', { 'Wi‑Fi password': 'short' });
  await expect(app.shown('8 to 63 characters')).toBeVisible();
  await submit('Connect', { 'Wi‑Fi password': 'not the password' });
  await expect(app.shown('The Wi‑Fi password is wrong').last()).toBeVisible();
  await submit('Connect', { 'Wi‑Fi password': ROUTER.password });
  await expect(app.shown('Online through Camper')).toBeVisible();
  expect(world.units.cu4.isWifiOn()).toBe(true);
});

test('a Bluetooth drop does not cost the typed password', async ({ app, page, world, submit }) => {
  await app.row(ROUTER.ssid).click();
  await page.getByRole('textbox', { name: 'Wi‑Fi password' }).fill(ROUTER.password);
  world.phone.set({ bluetoothOn: false });
  await submit('Connect');
  await expect(app.shown('did not answer over Bluetooth')).toBeVisible();

  world.phone.set({ bluetoothOn: true });
  await expect(app.shown('Choose a network')).toBeVisible();
  await submit('Connect');
  await expect(app.shown('Online through Camper')).toBeVisible();
});
