import { expect, test } from './support/fixture';

async function makeRig({ app, page, world }, ...units) {
  await app.openWithoutAccount();
  for (const [index, unit] of units.entries()) {
    await expect(app.shown('See them as one rig')).toHaveCount(index < 2 ? 0 : 1);
    await app.connect(world.units[unit]);
    await app.back();
  }
  await app.button('Make a rig').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(' Bertha ');
  await app.button('Save').click();
  return app.row('Bertha');
}

test('a rig counts each watt once, names its sources, and is live after a restart with no tap', async ({
  app,
  page,
  world,
}) => {
  world.units.cu4.pin({ solarW: 312, loadW: 96, socPct: 70 });
  world.units.controller.pin({ solarW: 312 });
  world.units.battery.pin({ socPct: 64 });
  const card = await makeRig({ app, page, world }, 'cu4', 'controller', 'battery');
  await expect(card).toContainText(/312\sWSolar64\s%.*96\sWLoads/);

  world.units.battery.pin({ socPct: 61 });
  await page.reload();
  await expect(card).toContainText(/Live.*61\s%/);

  await card.click();
  await expect(app.shown('Measured by Control unit CU4').first()).toBeVisible();
  await expect(app.shown('Measured by Battery').first()).toBeVisible();

  await app.button('Ungroup').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Ungroup' }).click();
  await expect(app.heading('My devices')).toBeVisible();
  await expect(card).toHaveCount(0);
  await expect(app.row('BLE')).toHaveCount(3);
});

test('a unit that drops out is named, and what it measured is unknown and not zero', async ({
  app,
  page,
  world,
}) => {
  const { controller, battery } = world.units;
  controller.pin({ solarW: 200 });
  battery.pin({ batteryV: 13, batteryA: 10, batteryW: 130 });
  const card = await makeRig({ app, page, world }, 'controller', 'battery');
  await expect(card).toContainText(/200\sWSolar.*70\sWLoads/);

  controller.set({ inRange: false });
  await expect(card).toContainText('No current values from Charge controller');
  await expect(card).toContainText(/–Solar.*–Loads/);

  controller.set({ inRange: true });
  await app.button('Refresh').click();
  await expect(card).toContainText(/200\sWSolar/);
  await expect(card).not.toContainText('No current values');
});
