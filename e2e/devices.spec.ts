import { readFile } from 'node:fs/promises';
import { sampleDump } from '../dev/units/sampleDumps';
import { expect, test } from './support/fixture';

test.beforeEach(({ app }) => app.openWithoutAccount());

test('a new name outlasts a restart, and an empty one is refused', async ({ app, page, world }) => {
  await app.connect(world.units.battery);
  await app.chooseFromMenu('Rename');
  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill('   ');
  await app.button('Save').click();
  await expect(app.shown('Enter a name')).toBeVisible();
  await name.fill('Under the <b>bench</b>');
  await app.button('Save').click();
  await expect(app.heading('Under the <b>bench</b>')).toBeVisible();

  await page.reload();
  await expect(app.row('Under the <b>bench</b>')).toContainText('BLE');
});

test('a forgotten device is let go, and leaves nothing on the phone', async ({
  app,
  page,
  world,
}) => {
  const { cu4 } = world.units;
  await app.connect(cu4);
  await app.chooseFromMenu('Forget device');
  await app.button('Forget').click();
  await expect(app.shown('No devices yet')).toBeVisible();
  await expect.poll(cu4.isConnected).toBe(false);

  await page.reload();
  await expect(app.shown('No devices yet')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(cu4.serial);
});

test('shared diagnostics replay as the same device, without its serial', async ({
  app,
  page,
  world,
}) => {
  const SERIAL_REGISTER = 0x18;
  await app.connect(world.loadDump({ units: [sampleDump('controller')] }));
  const downloading = page.waitForEvent('download');
  await app.chooseFromMenu('Share diagnostics');
  const file = await (await downloading).path();

  const replayed = world.loadDump(JSON.parse(await readFile(file, 'utf8')));
  expect(replayed.units[0].registers.get(SERIAL_REGISTER) ?? 0).toBe(0);
  await app.back();
  await app.connect(replayed);
  await expect(app.heading('Charge controller 2')).toBeVisible();
  await expect(app.reading('Solar', '201 W')).toBeVisible();
});
