import { MINUTE } from '@sunberth/core/clock';
import { expect, test } from './support/fixture';

const PUMP = 1;

test.use({ backend: 'server', owns: { cu4: true } });

test.beforeEach(async ({ app, world }) => {
  await world.units.cu4.pin({ socPct: 61 });
  await app.signIn();
});

test('a switch is confirmed over Wi‑Fi, and one that timed out never runs later', async ({
  app,
  page,
  world,
}) => {
  const { cu4 } = world.units;
  await app.row('Camper').click();
  await expect(app.shown('Over Wi‑Fi')).toBeVisible();
  const pump = page.getByRole('switch', { name: 'Water pump' });
  await pump.click();
  await expect(pump).toBeChecked();
  expect(cu4.device.state.switches[PUMP]).toBe(true);

  await cu4.setWifi(false);
  await pump.click();
  await expect(pump).toContainText('Switching off…');
  await expect(app.shown('Water pump: the device did not confirm')).toBeVisible();

  // Commands run in order, so once a later one has run, the lost one has had its chance.
  await cu4.setWifi(true);
  const fan = page.getByRole('switch', { name: 'Roof fan' });
  await fan.click();
  await expect(fan).toBeChecked();
  await expect(pump).toBeChecked();
  expect(cu4.device.state.switches[PUMP]).toBe(true);
});

test('one dashboard goes from Bluetooth to Wi‑Fi to offline and back', async ({
  app,
  page,
  world,
}) => {
  const { cu4 } = world.units;
  const pump = page.getByRole('switch', { name: 'Water pump' });
  await app.connect(cu4);
  await expect(app.heading('Camper')).toBeVisible();
  await expect(app.shown(/^Connected$/)).toBeVisible();

  world.phone.set({ bluetoothOn: false });
  await expect(app.shown('Over Wi‑Fi')).toBeVisible();
  await pump.click();
  await expect(pump).toBeChecked();

  world.phone.set({ online: false });
  await expect(app.shown('This phone cannot reach the server')).toBeVisible();
  await cu4.pin({ socPct: 55 });
  await expect(pump).toBeDisabled();
  await expect(app.charge(61)).toBeVisible();

  world.phone.set({ online: true });
  await expect(app.charge(55)).toBeVisible();
  await expect(pump).toBeEnabled();

  await cu4.setWifi(false);
  world.phone.set({ bluetoothOn: true });
  await expect(app.shown(/^Connected$/)).toBeVisible();
  await pump.click();
  await expect(pump).not.toBeChecked();
  await app.back();
  await expect(app.row('Camper')).toHaveText([/BLE/]);
});

test('a unit that has stopped reporting does not pass for live', async ({ app, page, world }) => {
  await expect(app.row('Camper')).toContainText('Wi‑Fi');
  await world.units.cu4.setWifi(false);
  world.backend.clock.behindMs = -4 * MINUTE;
  await app.button('Refresh').click();
  await expect(app.row('Camper')).toContainText(/Offline.*4\smin ago/);

  await app.row('Camper').click();
  await expect(app.shown('Values are out of date')).toBeVisible();
  await expect(app.shown('The device is not reporting over Wi‑Fi')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Lights' })).toBeDisabled();
});
