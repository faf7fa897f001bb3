import { makeFirmwareRelease } from '../dev/units/firmwareImage';
import { expect, test } from './support/fixture';

const firmware = makeFirmwareRelease({ model: 'CU4', version: '1.10.0', sizeBytes: 64 * 1024 });

test.use({ backend: 'cloud' });

async function openFirmware({ app, world }, published = firmware) {
  const { cu4 } = world.units;
  await world.backend.publishFirmware(published);
  await app.openWithoutAccount();
  await app.connect(cu4);
  await app.row('Firmware update available').click();
  return cu4.device;
}

test('acceptance 9: at 20 % charge the update is blocked with a message', async ({
  app,
  world,
}) => {
  const { bootloader } = await openFirmware({ app, world });
  await world.units.cu4.pin({ socPct: 20 });
  await app.button('Update').click();

  await expect(app.shown('Update blocked')).toBeVisible();
  await expect(app.shown('The battery is at 20 %. Charge it to at least 30 %')).toBeVisible();
  expect(bootloader.received.packets).toBe(0);
});

test('a download with the wrong hash sends no byte to the unit', async ({ app, world }) => {
  const image = firmware.image.map((byte, at) => (at === 5000 ? ~byte : byte));
  const { bootloader } = await openFirmware({ app, world }, { ...firmware, image });
  await app.button('Update').click();

  await expect(app.shown('does not match its checksum')).toBeVisible();
  expect(bootloader.received.packets).toBe(0);
});

test('a drop keeps the old image, and trying again does not start over', async ({ app, world }) => {
  const { bootloader, state } = await openFirmware({ app, world });
  bootloader.conditions.dropAtBytes = 40_000;
  await app.button('Update').click();
  await expect(app.shown('The connection dropped')).toBeVisible();
  expect(state.firmwareVersion).toBe('1.4.2');

  await app.button('Try again').click();
  await expect(app.shown('Updated to 1.10.0')).toBeVisible({ timeout: 60_000 });
  expect(bootloader.received.imageBytes).toBe(firmware.image.length);
});

test.describe('from the real server', () => {
  test.use({ backend: 'server' });

  test('an update downloaded ahead needs no signal, and outlives leaving the screen', async ({
    app,
    page,
    world,
  }) => {
    const { bootloader } = await openFirmware({ app, world });
    await expect(app.shown(firmware.release.notes)).toBeVisible();
    await app.button('Download for later').click();
    await expect(app.shown('installs without internet')).toBeVisible();

    world.phone.set({ online: false });
    await page.reload();
    await app.row('Control unit').last().click();
    await app.row('Firmware update available').click();
    await app.button('Update').click();
    await expect.poll(() => world.phone.isKeptAwake()).toBe(true);
    await app.back();
    await app.row('Updating the firmware').click();

    await expect(app.shown('Updated to 1.10.0')).toBeVisible({ timeout: 60_000 });
    await expect(page.getByRole('group', { name: 'Installed 1.10.0' })).toBeVisible();
    expect(Buffer.from(firmware.image).equals(bootloader.installed())).toBe(true);
    await expect.poll(() => world.phone.isKeptAwake()).toBe(false);
  });
});
