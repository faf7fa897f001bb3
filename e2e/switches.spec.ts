import { expect, test } from './support/fixture';

const PUMP = 1;
const FRIDGE = 2;

test('acceptance 4: a confirmed switch shows on, and an unconfirmed one reverts with an error', async ({
  app,
  page,
  world,
}) => {
  const { cu4 } = world.units;
  await app.openWithoutAccount();
  await app.connect(cu4);
  const pump = page.getByRole('switch', { name: 'Water pump' });

  await pump.click();
  await expect(pump.getByText('On', { exact: true })).toBeVisible();
  expect(cu4.device.state.switches[PUMP]).toBe(true);

  cu4.set({ silent: true });
  const tapped = Date.now();
  await pump.click();
  await expect(pump).toContainText('Switching off…');
  await expect(app.shown('Water pump: the device did not confirm')).toBeVisible();
  expect(Date.now() - tapped).toBeGreaterThanOrEqual(5000);
  await expect(pump).toBeChecked();
  expect(cu4.device.state.switches[PUMP]).toBe(true);
});

test('switching the pump on shows as a higher load', async ({ app, page, world }) => {
  const { cu4 } = world.units;
  await cu4.setSwitch(FRIDGE, false);
  await app.openWithoutAccount();
  await app.connect(cu4);
  await expect(app.reading('Loads', '89 W')).toBeVisible();

  await page.getByRole('switch', { name: 'Water pump' }).click();
  await expect(app.reading('Loads', '161 W')).toBeVisible();
});

test('a switch flipped on the unit’s own panel does not leave the tile behind', async ({
  app,
  page,
  world,
}) => {
  const { cu4 } = world.units;
  await app.openWithoutAccount();
  await app.connect(cu4);
  const pump = page.getByRole('switch', { name: 'Water pump' });

  await cu4.setSwitch(PUMP, true);
  await expect(pump).toBeChecked();

  cu4.device.events.on('switch', () => (cu4.device.state.switches[PUMP] = true));
  await pump.click();
  await expect(app.shown('Water pump did not change')).toBeVisible();
  await expect(pump).toBeChecked();
});

test('a channel’s name and icon are not lost by a restart', async ({ app, page, world }) => {
  const { cu2 } = world.units;
  await app.openWithoutAccount();
  await app.connect(cu2);
  await app.button('Switches').click();
  await app.button('Edit USB sockets').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('  Diesel burner ');
  await page.getByRole('radio', { name: 'Boiler' }).click();
  await app.button('Save').click();
  await expect(app.button('Edit Diesel burner')).toBeVisible();

  await page.reload();
  await app.row('Control unit CU2').click();
  await expect(page.getByRole('switch', { name: 'Diesel burner' })).toBeVisible();
  await app.button('Switches').click();
  await page.getByRole('switch', { name: 'Diesel burner' }).click();
  await expect.poll(() => cu2.device.state.switches).toEqual([false, true]);
  await app.button('Edit Diesel burner').click();
  await expect(page.getByRole('radio', { name: 'Boiler' })).toBeChecked();
});
