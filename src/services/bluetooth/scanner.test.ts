import { MINUTE, SECOND } from '@sunberth/core/clock';
import { expect, test } from 'vitest';
import { createTestBluetooth } from '../../../dev/bluetooth/testBluetooth';

async function scanning(conditions = {}) {
  const rig = createTestBluetooth(conditions);
  rig.bluetooth.startScan();
  await rig.clock.advance(100);
  return {
    ...rig,
    names: () => rig.scan().adverts.map(({ name }) => name),
    isListening: () => [...rig.asked.open].some(({ name }) => name === 'scan'),
  };
}

test('each radio is listed once and at once, strongest first, and the scan ends at 15 s', async () => {
  const { clock, scan, names, isListening, cu4, controller } = await scanning();
  expect(names()).toEqual([cu4.name, controller.name]);
  await clock.advance(14_899);
  expect(scan()).toMatchObject({ phase: 'scanning', endsAt: clock.now() + 1 });
  await clock.advance(1);
  expect(scan().phase).toBe('done');
  expect(names()).toEqual([cu4.name, controller.name]);
  expect([isListening(), clock.pendingTimers()]).toEqual([false, 0]);
});

test('rows change places once a second, not with every advert', async () => {
  const { clock, names, cu4, controller } = await scanning();
  controller.set({ rssi: -30 });
  await clock.advance(800);
  expect(names()).toEqual([cu4.name, controller.name]);
  await clock.advance(100);
  expect(names()).toEqual([controller.name, cu4.name]);
});

test('an advert without a name or a signal does not blank the row', async () => {
  const { bluetooth, radio, clock, scan } = createTestBluetooth();
  radio.scan = (onAdvert) => {
    [{ rssi: -70 }, { name: 'BT-TH-1' }, {}].forEach((it) => onAdvert({ radioId: 'a', ...it }));
    return () => {};
  };
  bluetooth.startScan();
  await clock.advance(SECOND);
  expect(scan().adverts).toEqual([{ radioId: 'a', name: 'BT-TH-1', rssi: -70 }]);
});

test.each([
  ['permission', 'permission', false],
  ['off', 'bluetoothOn', false],
  ['locationOff', 'locationOn', false],
  ['scanThrottled', 'scanThrottled', true],
])(
  '%s is named without flicker, and the scan starts once it is gone',
  async (problem, key, bad) => {
    const { bluetooth, clock, phone, scan, names } = await scanning({ [key]: bad });
    expect(scan()).toMatchObject({ phase: 'failed', problem });
    const before = bluetooth.store.getState();
    await clock.advance(MINUTE);
    expect(bluetooth.store.getState()).toBe(before);

    phone.setState({ [key]: !bad });
    await clock.advance(4 * SECOND);
    expect([scan().phase, scan().problem, names().length]).toEqual(['scanning', undefined, 2]);
  },
);

test('a refused permission is not asked for again on each return to the app', async () => {
  const { clock, phone, asked, scan } = await scanning({ permission: false });
  phone.setState({ foreground: false });
  phone.setState({ foreground: true });
  await clock.advance(MINUTE);
  expect(asked.times('requestPermission')).toHaveLength(1);
  expect(scan().problem).toBe('permission');
});

test('Bluetooth going off does not pass for a scan that found nothing', async () => {
  const { clock, phone, scan, isListening } = await scanning();
  phone.setState({ bluetoothOn: false });
  await clock.advance(MINUTE);
  expect(scan()).toMatchObject({ phase: 'failed', problem: 'off', adverts: [] });
  expect(isListening()).toBe(false);
});

test('opening Scan over and over always finds, with never six starts in 30 s', async () => {
  const { bluetooth, clock, asked, names, isListening } = await scanning();
  for (let visit = 0; visit < 40; visit++) {
    bluetooth.startScan();
    await clock.advance(SECOND);
    expect(names()).toHaveLength(2);
    bluetooth.stopScan();
    await clock.advance(SECOND);
  }
  const starts = asked.times('scan');
  expect(starts.length).toBeGreaterThan(10);
  starts.slice(5).forEach((at, index) => expect(at - starts[index]).toBeGreaterThan(30 * SECOND));
  await clock.advance(MINUTE);
  expect([isListening(), clock.pendingTimers()]).toEqual([false, 0]);
});

test('a scan does not run in the background, and gets its full time on return', async () => {
  const { clock, phone, scan, isListening } = await scanning();
  phone.setState({ foreground: false });
  expect(isListening()).toBe(false);
  await clock.advance(MINUTE);
  phone.setState({ foreground: true });
  await clock.advance(0);
  expect(scan()).toMatchObject({ phase: 'scanning', endsAt: clock.now() + 15 * SECOND });
});

test('leaving Scan before the prompt is answered starts no scan', async () => {
  const { bluetooth, clock, asked, scan } = createTestBluetooth();
  bluetooth.startScan();
  bluetooth.stopScan();
  await clock.advance(SECOND);
  expect([scan().phase, asked.times('scan')]).toEqual(['idle', []]);
});
