import { expect, test } from './support/fixture';

const DARK_TEXT = 'rgb(237, 242, 243)';

test('acceptance 11: German and dark outlast a restart', async ({ app, page }) => {
  await app.openWithoutAccount();
  await app.button('Settings').click();
  await app.select('Appearance', 'Dark');
  await app.select('Language', 'Deutsch');
  await expect(app.heading('Einstellungen')).toBeVisible();

  await page.reload();
  await expect(app.heading('Geräte')).toBeVisible();
  await expect(app.shown('Noch keine Geräte')).toHaveCSS('color', DARK_TEXT);
});

test('Fahrenheit reaches the dashboard', async ({ app, world }) => {
  await world.units.battery.pin({ batteryTempC: 25 });
  await app.openWithoutAccount();
  await app.button('Settings').click();
  await app.select('Temperature', '°F');
  await app.back();
  await app.connect(world.units.battery);
  await expect(app.reading('Battery temperature', '77 °F')).toBeVisible();
});

test.describe('on a dark, German phone', () => {
  test.use({ locale: 'de-DE', colorScheme: 'dark' });

  test('language, numbers and appearance follow the system', async ({ app, world }) => {
    await world.units.cu4.pin({ batteryV: 13.1 });
    await app.openWithoutAccount();
    await expect(app.shown('Noch keine Geräte')).toHaveCSS('color', DARK_TEXT);
    await app.connect(world.units.cu4);
    await expect(app.reading('Spannung', '13,1 V')).toBeVisible();
  });
});
