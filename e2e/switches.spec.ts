import { expect, test } from './support/fixture';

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
  expect(cu4.device.state.switches[1]).toBe(true);

  cu4.set({ silent: true });
  const tapped = Date.now();
  await pump.click();
  await expect(pump).toContainText('Switching off…');
  await expect(app.shown('Water pump: the device did not confirm')).toBeVisible();
  expect(Date.now() - tapped).toBeGreaterThanOrEqual(5000);
  await expect(pump).toBeChecked();
  expect(cu4.device.state.switches[1]).toBe(true);
});
