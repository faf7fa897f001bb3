import { expect, test } from './support/fixture';

test.beforeEach(({ app }) => app.openWithoutAccount());

test('acceptance 2: without permission, Scan explains and opens the system’s settings', async ({
  app,
  world,
}) => {
  world.phone.set({ permission: false });
  await app.button('Scan nearby').click();
  await expect(app.shown('Bluetooth permission needed')).toBeVisible();

  await app.button('Open settings').click();
  await expect.poll(world.phone.openedSettings).toEqual(['app']);

  world.phone.set({ permission: true });
  await expect(app.row(world.units.cu4.name)).toBeVisible();
});

test('acceptance 3: tapping a CU4 shows its charge and four switch tiles within 5 s', async ({
  app,
  page,
  world,
}) => {
  await world.units.cu4.pin({ socPct: 78 });
  await app.button('Scan nearby').click();
  await app.row(world.units.cu4.name).click();

  const within = { timeout: 5000 };
  await Promise.all([
    expect(app.charge(78)).toBeVisible(within),
    expect(page.getByRole('switch')).toHaveCount(4, within),
  ]);
});

test('lists units with model and signal, the strongest first', async ({ app, world }) => {
  await app.button('Scan nearby').click();
  const rows = app.row('SB-');
  await expect(rows).toHaveText([/CU4.*48\sdBm/, /BMS300/, /MPPT40/, /INV2000/, /CU2/]);

  world.units.cu2.set({ rssi: -40 });
  await expect(rows.first()).toHaveText(/CU2.*40\sdBm/);
});

for (const [condition, title, button, page] of [
  ['bluetoothOn', 'Bluetooth is off', 'Turn on Bluetooth', 'bluetooth'],
  ['locationOn', 'Location is off', 'Turn on Location', 'location'],
]) {
  test(`says “${title}”, and scans by itself once it is on`, async ({ app, world }) => {
    world.phone.set({ [condition]: false });
    await app.button('Scan nearby').click();
    await expect(app.shown(title)).toBeVisible();
    await app.button(button).click();
    await expect.poll(world.phone.openedSettings).toEqual([page]);

    world.phone.set({ [condition]: true });
    await expect(app.row(world.units.cu4.name)).toBeVisible();
  });
}

test('a scan that the phone refuses does not pass for an empty one', async ({ app, world }) => {
  world.phone.set({ scanThrottled: true });
  await app.button('Scan nearby').click();
  await expect(app.shown('The phone paused scanning')).toBeVisible();
});

test('an empty scan ends, names another phone as a cause and offers Rescan', async ({
  app,
  world,
}) => {
  for (const radio of world.radios) radio.set({ heldByOtherPhone: true });
  await app.button('Scan nearby').click();
  await expect(app.shown('No devices found')).toBeVisible();
  await expect(app.shown('another phone is connected')).toBeVisible();

  world.units.cu4.set({ heldByOtherPhone: false });
  await app.button('Rescan').click();
  await expect(app.row('SB-')).toHaveText([/CU4/]);
});

test('a refused pairing is named, and trying again connects', async ({ app, world }) => {
  world.phone.set({ paired: false });
  await app.button('Scan nearby').click();
  await app.row(world.units.cu4.name).click();
  await expect(app.shown('Not paired')).toBeVisible();

  world.phone.set({ paired: true });
  await app.button('Try again').click();
  await expect(app.heading('Control unit CU4')).toBeVisible();
});

for (const [cause, before, after] of [
  ['Another phone may be connected', {}, { heldByOtherPhone: true }],
  ['Weak signal', { rssi: -94 }, { inRange: false }],
  ['The device does not answer', {}, { silent: true }],
] as const) {
  test(`a failed connection says “${cause}” and adds no device`, async ({ app, world }) => {
    const { cu4 } = world.units;
    cu4.set(before);
    await app.button('Scan nearby').click();
    await expect(app.row(cu4.name)).toBeVisible();
    cu4.set(after);
    await app.row(cu4.name).click();
    await expect(app.shown(cause)).toBeVisible();

    await app.back();
    await expect(app.shown('No devices yet')).toBeVisible();
    await expect.poll(cu4.isConnected).toBe(false);
  });
}
