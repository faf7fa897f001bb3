import {
  bindDevice,
  bindForOwner,
  createInstallerCode,
  listDevices,
} from '@sunberth/core/api/devices';
import { ROUTER } from '../dev/wifi/router';
import { issueCredentials } from '../server/devices/registry';
import { test } from './support/account';
import { expect } from './support/fixture';

test('acceptance 7: a serial that is bound elsewhere shows "already bound"', async ({
  app,
  server,
  world,
  submit,
}) => {
  const { serial } = world.units.cu4;
  const neighbour = await server.addAccount();
  await neighbour.call(bindDevice, { body: { serial, nickname: 'Theirs' } });
  await app.signIn();
  await app.button('Add by Wi‑Fi').click();

  await submit('Add device', { Serial: serial, Name: 'Camper' });
  await expect(app.shown('already bound to another account')).toBeVisible();
  await submit('Add device', { Serial: serial.replace('CU4', 'CU2') });
  await expect(app.shown('has a typing mistake')).toBeVisible();
  await submit('Add device', { Serial: issueCredentials('CU4').serial });
  await expect(app.shown('No device has this serial')).toBeVisible();
});

test('acceptance 8: with Bluetooth off, a bound device loads over Wi‑Fi and says so', async ({
  app,
  page,
  world,
}) => {
  const { cu4 } = world.units;
  world.phone.set({ bluetoothOn: false });
  await cu4.pin({ batteryV: 13.7 });
  await app.signIn();
  await app.bind({ ...cu4, serial: cu4.serial.toLowerCase().replaceAll('-', ' ') }, 'Our van');
  await app.button('Not now').click();

  await expect(app.heading('Our van')).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: /Over Wi‑Fi/ })).toBeVisible();
  await expect(app.shown('13.7 V')).toBeVisible();
});

test('a device bound by the serial read over Bluetooth is one row, not two', async ({
  app,
  page,
  world,
  submit,
}) => {
  await app.signIn();
  await app.connect(world.units.battery);
  await app.back();
  await app.button('Add by Wi‑Fi').click();
  await page.getByRole('radio', { name: 'Battery' }).click();
  await expect(page.getByRole('textbox', { name: 'Serial' })).toHaveValue(
    world.units.battery.serial,
  );
  await submit('Add device', { Name: 'Bench battery' });
  await app.button('Not now').click();
  await app.back();

  await expect(app.row('battery').filter({ hasText: /BLE|Wi‑Fi|Offline/ })).toHaveText(
    /Bench battery.*BLE/,
  );
});

test('an installer binds with the owner’s code and keeps no access', async ({
  app,
  page,
  server,
  world,
  submit,
}) => {
  const { code } = await world.owner.call(createInstallerCode, {});
  const installer = await server.addAccount();
  await app.signIn(installer);
  await app.connect(world.units.cu4);
  await app.button('More').click();
  await page.getByRole('menuitem', { name: 'Add to account' }).click();
  await page.getByRole('switch', { name: 'Installing for someone else' }).click();

  await submit('Add for the owner', { Name: 'Camper', 'Installer code': 'AAAA-AAAA-AAAA' });
  await expect(app.shown('wrong, used or expired')).toBeVisible();
  await submit('Add for the owner', { 'Installer code': code.toLowerCase() });
  await expect(app.heading('Added to the owner’s account')).toBeVisible();

  expect(await world.owner.call(listDevices, {})).toMatchObject([
    { serial: world.units.cu4.serial, nickname: 'Camper' },
  ]);
  expect(await installer.call(listDevices, {})).toEqual([]);
});

test('the code that an owner is shown brings a device, until it is withdrawn', async ({
  app,
  server,
  world,
  openAccount,
}) => {
  const installer = await server.addAccount();
  const install = (code, { serial }) =>
    installer.call(bindForOwner, { body: { code, serial, nickname: 'Newly fitted' } });
  async function createCode() {
    await app.button('Create a code').click();
    return app.shown(/^\w{4}-\w{4}-\w{4}$/).innerText();
  }
  await app.signIn();
  await openAccount();

  const withdrawn = await createCode();
  await app.button('Withdraw all codes').click();
  await expect(app.shown('no longer work')).toBeVisible();
  await expect(install(withdrawn, world.units.cu2)).rejects.toThrow('wrong, used or expired');

  await install(await createCode(), world.units.inverter);
  await app.back();
  await app.back();
  await app.button('Refresh').click();
  await expect(app.row('Newly fitted')).toBeVisible();
});

test('the dashboard leads through binding and Wi‑Fi set-up, so neither is forgotten', async ({
  app,
  world,
  submit,
}) => {
  await world.units.cu4.setWifi(false);
  await app.signIn();
  await app.connect(world.units.cu4);
  await app.row('Add to account').click();
  await submit('Add device');
  await app.button('Not now').click();

  await app.row('Set up Wi‑Fi').click();
  await app.row(ROUTER.ssid).click();
  await submit('Connect', { 'Wi‑Fi password': ROUTER.password });
  await expect(app.shown('Online through')).toBeVisible();
  await app.back();
  await expect(app.button('History')).toBeVisible();
  await expect(app.row('Set up Wi‑Fi').or(app.row('Add to account'))).toBeHidden();
});
