import { sampleDump } from '../dev/units/sampleDumps';
import { expect, test } from './support/fixture';

test.beforeEach(({ app }) => app.openWithoutAccount());

const DASHBOARDS = {
  cu4: {
    values: { batteryV: 13.4, batteryA: 16.1, solarW: 312, loadW: 96 },
    shown: { Solar: '312 W', Loads: '96 W', Voltage: '13.4 V', Charging: '+16.1 A', Fresh: '64 %' },
  },
  inverter: {
    values: { acOutW: 840, acOutV: 229, acOutHz: 49.9 },
    shown: {
      'AC output': '840 W',
      Voltage: '229.0 V',
      Frequency: '49.9 Hz',
      'Input source': 'Battery',
      Mode: 'Inverting',
    },
  },
  controller: {
    values: { solarW: 312, solarV: 38.1, solarA: 8.2, chargeTodayWh: 1240 },
    shown: {
      Solar: '312 W',
      'PV voltage': '38.1 V',
      'PV current': '8.2 A',
      Today: '1.24 kWh',
      'Charge stage': 'Bulk',
    },
  },
  battery: {
    values: { batteryV: 13.1, batteryA: -1.4, cellMinV: 3.27, cellMaxV: 3.29, batteryTempC: -1 },
    shown: {
      Voltage: '13.1 V',
      Discharging: '−1.4 A',
      'Lowest cell': '3.27 V',
      'Highest cell': '3.29 V',
      'Battery temperature': '−1 °C',
    },
  },
};

for (const [id, { values, shown }] of Object.entries(DASHBOARDS)) {
  test(`the ${id} dashboard shows each reading under its own name`, async ({ app, world }) => {
    await world.units[id].pin(values);
    await app.connect(world.units[id]);
    for (const [label, value] of Object.entries(shown)) {
      await expect(app.reading(label, value)).toBeVisible();
    }
    await expect(app.button('Switches')).toBeVisible({ visible: id === 'cu4' });
  });
}

test('a value that the unit does not report is not shown as zero', async ({ app, page, world }) => {
  await world.units.cu4.pin({ socPct: undefined, greyTankPct: undefined });
  await app.connect(world.units.cu4);
  await expect(app.reading('Fresh', '64 %')).toBeVisible();
  await expect(page.getByRole('img', { name: 'State of charge: unknown' })).toBeVisible();
  await expect(app.shown('Grey')).toBeHidden();
});

test('a loaded dump shows its controller, without what a stock unit lacks', async ({
  app,
  world,
}) => {
  await app.connect(world.loadDump({ units: [sampleDump('controller')] }));
  await expect(app.charge(82)).toBeVisible();
  await expect(app.reading('Solar', '201 W')).toBeVisible();
  await expect(app.reading('Battery temperature', '25 °C')).toBeVisible();
  await expect(app.reading('Model', 'RNG-CTRL-RVR40')).toBeVisible();
  await expect(app.button('Parameters')).toBeVisible();
  await expect(app.button('Firmware')).toBeHidden();
});

test('each pack behind one radio gets a row of its own', async ({ app, world }) => {
  const second = sampleDump('battery', { address: 49, registers: { 5045: [41_000] } });
  await app.connect(world.loadDump({ units: [sampleDump('battery'), second] }));
  await app.back();
  await expect(app.row('BLE')).toHaveText([/Battery.*63\s%/, /Battery 2.*41\s%/]);
});

test('an unknown device is named and not decoded', async ({ app, world }) => {
  const stranger = world.loadDump({ units: [{ address: 1, answersAt255: true, registers: {} }] });
  await app.connect(stranger);
  await expect(app.heading(stranger.name)).toBeVisible();
  await expect(app.shown('Sunberth does not know this device')).toBeVisible();
  await expect(app.button('Parameters')).toBeHidden();
});
