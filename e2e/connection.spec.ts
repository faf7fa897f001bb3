import { HOUR } from '@sunberth/core/clock';
import { expect, test } from './support/fixture';

test.beforeEach(async ({ app, world }) => {
  await world.units.cu4.pin({ socPct: 61 });
  await app.openWithoutAccount();
  await app.connect(world.units.cu4);
  await expect(app.charge(61)).toBeVisible();
});

test('the values of a silent unit are marked as out of date', async ({ app, world }) => {
  const { cu4 } = world.units;
  cu4.set({ silent: true });
  await expect(app.shown('Values are out of date')).toBeVisible();
  await expect(app.charge(61)).toBeVisible();

  await cu4.pin({ socPct: 60 });
  cu4.set({ silent: false });
  await expect(app.charge(60)).toBeVisible();
  await expect(app.shown('Values are out of date')).toBeHidden();
});

test('corrupt replies never become values, and split, late ones do', async ({ app, world }) => {
  const { cu4 } = world.units;
  cu4.set({ corrupt: true });
  await cu4.pin({ socPct: 44 });
  await expect(app.shown('Values are out of date')).toBeVisible();
  await expect(app.charge(61)).toBeVisible();

  cu4.set({ corrupt: false, splitBytes: 3, delayMs: 300 });
  await expect(app.charge(44)).toBeVisible();
});

test('a unit out of range takes no commands, and comes back with no tap', async ({
  app,
  page,
  world,
}) => {
  const { cu4 } = world.units;
  const lights = page.getByRole('switch', { name: 'Lights' });
  cu4.set({ inRange: false });
  await expect(app.shown('Could not connect')).toBeVisible();
  await expect(lights).toBeDisabled();

  await cu4.pin({ socPct: 58 });
  cu4.set({ inRange: true });
  await expect(app.charge(58)).toBeVisible();
  await expect(lights).toBeEnabled();
});

test('Bluetooth going off is named on the dashboard', async ({ app, world }) => {
  world.phone.set({ bluetoothOn: false });
  await expect(app.shown('Bluetooth is off')).toBeVisible();

  world.phone.set({ bluetoothOn: true });
  await expect(app.shown(/^Connected$/)).toBeVisible();
});

test('the app in the background does not keep a partner’s phone out', async ({ app, world }) => {
  const { cu4 } = world.units;
  world.phone.set({ foreground: false });
  await expect.poll(cu4.isConnected).toBe(false);

  await cu4.pin({ socPct: 57 });
  world.phone.set({ foreground: true });
  await expect(app.charge(57)).toBeVisible();
});

test('after a restart out of range, the last values show with their age', async ({
  app,
  page,
  world,
}) => {
  world.units.cu4.set({ inRange: false });
  await expect(app.shown('Could not connect')).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 2 * HOUR);
  await page.reload();
  await expect(app.row('Control unit CU4')).toContainText(/Offline.*2\sh ago.*61\s%/);
  await app.row('Control unit CU4').click();
  await expect(app.charge(61)).toBeVisible();
  await expect(app.shown(/BLE · 2\sh ago/)).toBeVisible();
});

test('a damaged cache costs neither the device list nor the preferences', async ({
  app,
  page,
  world,
}) => {
  const { cu4 } = world.units;
  cu4.set({ inRange: false });
  await expect(app.shown('Could not connect')).toBeVisible();

  await page.addInitScript(() => {
    for (const [key, text] of Object.entries(localStorage)) {
      if (/^dev\.|\.copy$/.test(key)) continue;
      localStorage.setItem(key, text.slice(0, text.length / 2));
    }
  });
  await page.reload();
  await expect(app.row('Control unit CU4')).toContainText('Offline');
  await expect(app.row('Control unit CU4')).not.toContainText('%');

  cu4.set({ inRange: true });
  await expect(app.row('Control unit CU4')).toContainText('61 %');
});
