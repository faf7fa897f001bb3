import { expect, test } from './support/fixture';

test('the tour is offered once, can be skipped, and stays in Settings beside About', async ({
  app,
}) => {
  await app.openWithoutAccount();
  await app.button('Take a quick tour').click();
  await app.button('Next').click();
  await expect(app.heading('Will it last the night?')).toBeVisible();
  await app.button('Skip').click();
  await expect(app.heading('No devices yet')).toBeVisible();
  await expect(app.button('Take a quick tour')).toHaveCount(0);

  await app.button('Settings').click();
  await expect(app.button('Take a quick tour')).toBeVisible();
  await app.button('About Sunberth').click();
  for (const text of [/^Version \d/, 'Follow the device manual', 'react-native-ble-plx']) {
    await expect(app.shown(text)).toBeVisible();
  }
});
