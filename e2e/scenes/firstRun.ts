import { expect } from '@playwright/test';
import { sampleDump } from '../../dev/units/sampleDumps';
import type { Walk } from './stage';

export const firstRun: Walk = {
  name: 'first run',
  async run({ page, scene, popUp, press, tap }) {
    await page.goto('/');
    await scene('welcome', 'devices:welcome.promise');
    await press('devices:welcome.withoutAccount');
    await scene('devices-empty', 'devices:list.empty');

    await press('settings:tour.start');
    for (const stop of ['nearby', 'tonight', 'away']) {
      await scene(`tour-${stop}`, `settings:tour.${stop}.title`);
      await press(`settings:tour.${stop === 'away' ? 'done' : 'next'}`);
    }

    await press('common:screen.Settings');
    await scene('settings-without-account', 'settings:keepScreenOn');
    await popUp('settings-languages', () => tap('settings:language'));
    await press('settings:about.link');
    await scene('about', 'settings:about.licences');
  },
};

export const scan: Walk = {
  name: 'scan',
  async run({ app, world, scene, press, holdingTimers }) {
    const { cu4 } = world.units;
    const stock = world.loadDump({ units: [sampleDump('controller')] });
    const setInRange = (inRange: boolean) => world.radios.forEach((one) => one.set({ inRange }));
    setInRange(false);
    world.phone.set({ permission: false, bluetoothOn: false, locationOn: false });
    await app.openWithoutAccount();

    await press('devices:list.scan');
    await scene('scan-no-permission', 'devices:problem.permission.title');
    world.phone.set({ permission: true });
    await scene('scan-bluetooth-off', 'devices:problem.off.title');
    world.phone.set({ bluetoothOn: true });
    await scene('scan-location-off', 'devices:problem.locationOff.title');
    world.phone.set({ locationOn: true });
    await scene('scan-empty', 'devices:scan.nothing');

    setInRange(true);
    await press('devices:scan.rescan');
    await expect(app.row(stock.name)).toBeVisible();
    await holdingTimers(() => scene('scan-running', 'devices:scan.timeLeft'));
    world.phone.set({ paired: false });
    await app.row(cu4.name).click();
    await scene('scan-not-paired', 'devices:problem.notPaired.title');
  },
};
