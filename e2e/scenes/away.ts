import { DEVICE_FAULTS } from '@sunberth/core/alarms/deviceFaults';
import { SERVER_TIME_HEADER } from '@sunberth/core/api/route';
import { DAY, MINUTE } from '@sunberth/core/clock';
import type { Walk } from './stage';

export const remote: Walk = {
  name: 'remote',
  options: { backend: 'server', owns: { cu4: true } },
  async run({ app, page, world, scene, press, holdingTimers }) {
    const { cu4, battery } = world.units;
    /** Leaves these requests unanswered for a while, and then fails them. */
    const stalling = (url: RegExp, steps: () => Promise<void>) =>
      holdingTimers(async () => {
        const headers = { [SERVER_TIME_HEADER]: String(Date.now()) };
        let done = Promise.resolve();
        await page.route(url, (route) => done.then(() => route.fulfill({ status: 500, headers })));
        await (done = steps());
      });

    await page.goto('/');
    await stalling(/api\/devices$/, async () => {
      await app.signIn();
      await scene('devices-loading', 'devices:list.scan');
    });
    await scene('devices-not-loaded', 'devices:list.notLoaded');
    await page.unrouteAll();
    await press('common:action.refresh');
    await scene('devices-one', 'devices:list.mine');
    await app.row(cu4.label).last().click();
    await scene('dashboard-wifi', 'devices:strip.wifi');
    await press('common:screen.Parameters');
    await scene('parameters-over-wifi', 'parameters:needsBluetooth.wifi');

    await page.reload();
    await battery.setWifi(false);
    await stalling(/history/, async () => {
      await app.bind(battery);
      await press('alarms:offer.decline');
      await scene('dashboard-no-values', 'devices:cloudProblem.awaited');
      await press('common:screen.History');
      await scene('history-loading', 'history:sync.running.cloud');
    });
    await scene('history-failed', 'history:sync.failed.cloud');
    await page.unrouteAll();
    await press('common:action.retry');
    await scene('history-empty', 'history:empty.title');

    await cu4.setWifi(false);
    if (world.backend) world.backend.clock.behindMs = -4 * MINUTE;
    await page.reload();
    await app.row(cu4.label).last().click();
    await scene('dashboard-wifi-stale', 'devices:cloudProblem.silent');
    world.phone.set({ online: false });
    await press('common:screen.Switches');
    await scene('switches-offline', 'devices:cloudProblem.unreachable');
  },
};

export const alarms: Walk = {
  name: 'alarms',
  options: { backend: 'server', owns: { cu4: true, battery: true } },
  async run({ app, page, world, scene, press, tap }) {
    const { cu4 } = world.units;
    const { firmwareUpdated, batteryVoltageLow, inverterOverload } = DEVICE_FAULTS;
    await app.signIn();
    await app.row(cu4.label).last().click();
    await press('common:screen.Alarms');
    await scene('alarms-none', 'alarms:none.past');

    cu4.device.state.alarmLog = [firmwareUpdated, inverterOverload].map(({ code }, index) => {
      const raisedAt = Date.now() - (9 - 7 * index) * DAY;
      return { code, raisedAt, clearedAt: raisedAt + index * 52 * MINUTE };
    });
    for (const { code } of [batteryVoltageLow, inverterOverload]) await cu4.raiseFault(code);
    await page.reload();
    await app.connect(cu4);
    await press('common:screen.Alarms');
    await scene('alarms', 'alarms:lasted');

    await press('common:screen.AlarmSettings');
    await tap('alarms:notify.me', 'switch');
    await scene('alarm-settings', 'alarms:types.title');

    await page.evaluate(() => localStorage.setItem('dev.notifications', 'blocked'));
    await page.reload();
    await press('common:screen.Settings');
    await scene('settings-signed-in', 'alarms:permission.missing');

    world.phone.set({ online: false, bluetoothOn: false });
    await app.back();
    await app.row(cu4.label).last().click();
    await press('common:screen.Alarms');
    await scene('alarms-offline', 'alarms:watcher.unknown');
  },
};
