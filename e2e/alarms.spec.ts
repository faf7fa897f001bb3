import { getAlarmStatus } from '@sunberth/core/api/alarms';
import { listNotificationPrefs } from '@sunberth/core/api/notifications';
import { expect, test } from './support/fixture';

const TOO_COLD = 214;
const SOLAR_TOO_HIGH = 303;

const notification = (page, title) =>
  page.getByLabel('System notifications').getByRole('button', { name: title });

async function openAlarmSettings(app) {
  await app.button('Alarms').click();
  await app.button('Alarm settings').click();
}

async function bindWithNotifications({ app, page }, unit) {
  await app.signIn();
  await app.button('Add by Wi‑Fi').click();
  await page.getByRole('textbox').nth(0).fill(unit.serial);
  await page.getByRole('textbox').nth(1).fill('Camper');
  await app.button('Add device').click();
  await app.button('Turn on').click();
  await expect(app.heading('Turn on notifications?')).toBeHidden();
  await unit.reportNow();
}

async function expectAlarmsScreen(app) {
  await expect(app.heading('Alarms')).toBeVisible();
  await expect(app.shown(/^Fault · code 214 · since/)).toBeVisible();
  await expect(app.shown('Stop charging until the battery is above freezing.')).toBeVisible();
}

test.describe('with the stand-in cloud', () => {
  test.use({ backend: 'cloud' });

  test('acceptance 10: a fault arrives as a push, which opens Alarms', async ({
    app,
    page,
    world,
    cloud,
  }) => {
    const { cu4 } = world.units;
    await bindWithNotifications({ app, page }, cu4);
    await app.back();

    cloud.raiseFault(cu4.serial, TOO_COLD);
    await expect(app.row('Camper').first()).toContainText('1 alarm');
    await notification(page, 'Camper: Too cold to charge').click();
    await expectAlarmsScreen(app);

    cloud.clearFault(cu4.serial, TOO_COLD);
    await app.back();
    await app.button('Refresh').click();
    await expect(app.row('Camper').first()).not.toContainText('alarm');
  });
});

test.describe('with the real server', () => {
  test.use({ backend: 'server' });

  test('acceptance 10: a unit’s fault comes through the outbox and by mail, and opens Alarms', async ({
    app,
    page,
    world,
    server,
  }) => {
    const { cu4 } = world.units;
    await bindWithNotifications({ app, page }, cu4);
    await cu4.raiseFault(TOO_COLD);
    await expect(app.shown('1 active alarm')).toBeVisible();
    await notification(page, 'Camper: Too cold to charge').click();
    await expectAlarmsScreen(app);
    await expect(app.shown('Watched over Wi‑Fi')).toBeVisible();
    await expect
      .poll(() => server.mailbox.messages.map(({ subject }) => subject))
      .toContain('Camper: Too cold to charge');
  });

  test('a tap opens Alarms from a cold start, with no network too, and nothing shows twice', async ({
    app,
    page,
    world,
  }) => {
    const { cu4 } = world.units;
    await bindWithNotifications({ app, page }, cu4);
    await cu4.raiseFault(TOO_COLD);
    await expect(app.shown('1 active alarm')).toBeVisible();
    await notification(page, 'Swipe away').click();
    const [{ deviceId }] = await world.owner.call(getAlarmStatus, {});

    world.phone.set({ online: false });
    await page.goto(`/?tapped=${deviceId}`);
    await expectAlarmsScreen(app);
    await expect(app.shown('Cannot check right now')).toBeVisible();

    await cu4.raiseFault(SOLAR_TOO_HIGH);
    world.phone.set({ online: true });
    await expect(notification(page, 'Camper')).toHaveText([/Solar voltage too high/]);
  });

  test('a muted type is listed but not sent, and a test alert goes the whole way', async ({
    app,
    page,
    world,
  }) => {
    const { cu4 } = world.units;
    await bindWithNotifications({ app, page }, cu4);
    await openAlarmSettings(app);
    await page.getByRole('switch', { name: 'Heat and cold' }).click();
    await page.getByRole('switch', { name: 'Battery faults' }).click();
    await expect
      .poll(() => world.owner.call(listNotificationPrefs, {}))
      .toMatchObject([{ mutedTypes: ['temperature', 'battery'] }]);

    await cu4.raiseFault(TOO_COLD);
    await app.button('Send a test alert').click();
    await expect(notification(page, 'Camper')).toHaveText([/Test alert/]);
    await notification(page, 'Camper').click();
    await expectAlarmsScreen(app);
  });

  test('offline, new levels wait for the server, while a preference is undone with a reason', async ({
    app,
    page,
    world,
  }) => {
    await bindWithNotifications({ app, page }, world.units.cu4);
    await openAlarmSettings(app);
    world.phone.set({ online: false });
    await expect(app.shown('Your account cannot be reached.')).toBeVisible();

    const notifyMe = page.getByRole('switch', { name: 'Notify me' });
    await notifyMe.click();
    await expect(app.shown('The change was not saved.')).toBeVisible();
    await expect(notifyMe).toBeChecked();

    await page.getByRole('textbox', { name: 'Battery low' }).fill(' 35 %');
    await app.button('Save').click();
    await expect(app.shown('These levels apply on this phone.')).toBeVisible();
    await page.reload();
    world.phone.set({ online: true });
    await expect
      .poll(() => world.owner.call(getAlarmStatus, {}))
      .toMatchObject([{ chosen: { levels: { lowPct: 35, criticalPct: 10 } } }]);
  });

  test('scrolling reaches alarms beyond the first page', async ({ app, page, world, server }) => {
    await bindWithNotifications({ app, page }, world.units.cu4);
    await server.db.query(
      `INSERT INTO alarms (device_id, code, raised_at, cleared_at)
       SELECT id, CASE n WHEN 1 THEN 501 ELSE 303 END, to_timestamp(n * 3600), to_timestamp(n * 3600 + 60)
       FROM devices, generate_series(1, 120) n`,
    );
    await app.button('Alarms').click();
    await app.row('Solar voltage too high').first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 10_000);
      await app.row('Fan not working').click({ timeout: 2000 });
    }).toPass();
    await expect(app.shown('Restart the device.')).toBeVisible();
  });

  test('a phone that blocks notifications says so in Settings', async ({ app, page, world }) => {
    await page.addInitScript(() => localStorage.setItem('dev.notifications', 'blocked'));
    await bindWithNotifications({ app, page }, world.units.cu4);
    await app.back();
    await app.button('Settings').click();
    await expect(page.getByRole('switch', { name: 'Camper' })).toBeChecked();
    await app.button('Open settings').click();
    await expect.poll(() => world.phone.openedSettings()).toEqual(['app']);
  });
});

test('without an account the phone watches, and never calls a lost device healthy', async ({
  app,
  page,
  world,
}) => {
  const { cu4 } = world.units;
  await app.openWithoutAccount();
  await app.connect(cu4);
  await app.button('Alarms').click();
  await expect(app.shown('Watched by this phone')).toBeVisible();
  await expect(app.shown('No active alarms')).toBeVisible();

  cu4.set({ inRange: false });
  await expect(app.shown('Nobody is watching')).toBeVisible();
  await expect(app.shown('No active alarms')).toBeHidden();
  await cu4.raiseFault(TOO_COLD);
  cu4.set({ inRange: true });
  await expectAlarmsScreen(app);

  await app.button('Alarm settings').click();
  await page.getByRole('textbox', { name: 'Battery critically low' }).fill('30');
  await app.button('Save').click();
  await expect(page.getByRole('alert')).toHaveText('Must be below the level above');
  await expect(app.heading('Notifications')).toBeHidden();
});
