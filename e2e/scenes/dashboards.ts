import { DEVICE_FAULTS } from '@sunberth/core/alarms/deviceFaults';
import { sampleDump } from '../../dev/units/sampleDumps';
import type { Walk } from './stage';

const LONG_NAME = 'Control unit behind the passenger seat';
const EVERY_SOURCE = { solarW: 1240, alternatorW: 1080, shoreW: 1460, loadW: 2380 };

export const controlUnit: Walk = {
  name: 'control unit',
  async run({ app, page, world, scene, press, tap, menu, type, see, holdingTimers }) {
    const { cu4 } = world.units;
    await app.openWithoutAccount();
    await app.connect(cu4);
    await scene('dashboard-cu4', 'dashboard:tank.freshTankPct');

    await press('common:screen.Switches');
    await scene('switches', 'dashboard:switch.on');
    await tap('dashboard:channel.edit');
    await type('common:name.label', 'Extractor fan above the kitchen block');
    await scene('switches-edit', 'dashboard:channel.title');
    await press('common:action.save');
    await scene('switches-long-name', 'dashboard:switch.on');
    await app.back();

    await menu('dashboard:menu.rename');
    await type('common:name.label', ' ');
    await press('common:action.save');
    await scene('dashboard-rename', 'common:name.invalid');
    await type('common:name.label', LONG_NAME);
    await press('common:action.save');
    await cu4.pin({ ...EVERY_SOURCE, socPct: 100, batteryA: 104.5, greyTankPct: 100 });
    await scene('dashboard-every-source', 'common:flow.alternatorW');

    await cu4.pin({ socPct: 9, solarW: 0, loadW: 58, batteryA: -4.4, remainingAh: 27 });
    await cu4.raiseFault(DEVICE_FAULTS.batteryVoltageLow.code);
    await see('dashboard:stat.discharging');
    await holdingTimers(async () => {
      cu4.set({ silent: true });
      await page.getByRole('switch').nth(1).click();
      await scene('dashboard-switching', 'dashboard:switch.switchingOn');
    });
    await see('dashboard:switch.unconfirmed');
    await holdingTimers(() => scene('dashboard-unconfirmed', 'dashboard:switch.unconfirmed'));
    await scene('dashboard-stale', 'devices:strip.stale');

    cu4.set({ inRange: false });
    await page.reload();
    await scene('devices-offline', 'devices:connection.offline');
    await app.row(LONG_NAME).last().click();
    await scene('dashboard-offline', 'devices:problem.unreachable.title');
    await menu('dashboard:menu.forget');
    await scene('dashboard-forget', 'dashboard:forget.text');
  },
};

export const otherDevices: Walk = {
  name: 'other devices',
  async run({ app, world, scene }) {
    const { cu2, inverter, controller, battery } = world.units;
    const stock = (id: Parameters<typeof sampleDump>[0]) =>
      world.loadDump({ units: [sampleDump(id)] });
    const unknown = world.loadDump({ units: [{ address: 1, answersAt255: true, registers: {} }] });
    const radios = {
      cu2,
      inverter,
      controller,
      battery,
      'stock-dcdc': stock('dcdc'),
      'stock-inverter': stock('hybridInverter'),
    };
    await app.openWithoutAccount();
    for (const [name, radio] of Object.entries(radios)) {
      await app.connect(radio);
      await scene(`dashboard-${name}`, 'devices:strip.updated');
      await app.back();
    }
    await app.connect(unknown);
    await scene('dashboard-unknown', 'dashboard:other.title');
  },
};

export const rig: Walk = {
  name: 'rig',
  options: {
    backend: 'cloud',
    owns: { controller: true, battery: true, inverter: true },
    localHour: 16,
    historyDays: 14,
  },
  async run({ app, page, world, scene, press, tap, type, see }) {
    const { cu4 } = world.units;
    await world.rig.set({ socPct: 78 });
    await app.signIn();
    await app.connect(cu4);
    await app.back();
    await scene('devices-rig-offer', 'rig:offer.title');
    await press('rig:make');
    await scene('rig-make', 'rig:chooseDevices');
    await press('common:action.save');
    await scene('devices-rig', 'rig:verdict.likely');

    await tap('rig:defaultName');
    await scene('rig', 'rig:sources.title');
    await press('rig:ungroup.confirm');
    await scene('rig-ungroup', 'rig:ungroup.text');
    await press('common:action.cancel');
    await press('rig:edit');
    await type('common:name.label', 'The big blue motorhome in winter storage');
    await press('common:action.save');
    await app.back();

    await cu4.pin(EVERY_SOURCE);
    await cu4.raiseFault(DEVICE_FAULTS.inverterOverload.code);
    await see('common:flow.shoreW');
    await scene('devices-rig-alarm', 'alarms:activeCount_one');

    world.phone.set({ bluetoothOn: false, online: false });
    await page.reload();
    await scene('devices-rig-offline', 'rig:missing');
  },
};
