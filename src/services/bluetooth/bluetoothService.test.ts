import { MINUTE, SECOND, sleep } from '@sunberth/core/clock';
import { RadioError } from '@sunberth/core/link/radio';
import { describe, expect, test } from 'vitest';
import { createTestBluetooth } from '../../../dev/bluetooth/testBluetooth';

const advertOf = ({ radioId, name }, rssi = -60) => ({ radioId, name, rssi });

async function connected(conditions = {}) {
  const rig = createTestBluetooth(conditions);
  rig.keep(rig.cu4, rig.controller);
  await rig.clock.advance(SECOND);
  return { ...rig, both: () => [rig.cu4.isConnected(), rig.controller.isConnected()] };
}

describe('a tap on a radio', () => {
  test('gives its unit, then samples, then one end', async () => {
    const { bluetooth, clock, cu4, link, keep } = createTestBluetooth();
    const heard = [];
    for (const name of ['unit', 'sample', 'closed'])
      bluetooth.events.on(name, () => heard.push(name));

    const outcome = await clock.until(bluetooth.connect(advertOf(cu4)));
    expect(outcome).toMatchObject({ radioName: cu4.name, unit: { identity: { type: 'cu4' } } });
    await clock.advance(3 * SECOND);
    expect(link(cu4)).toEqual({ phase: 'connected' });
    expect(await bluetooth.connect(advertOf(cu4))).toBe(outcome);

    keep();
    await clock.advance(MINUTE);
    expect(heard).toEqual(['unit', 'sample', 'sample', 'closed']);
    expect([link(cu4), cu4.isConnected(), clock.pendingTimers()]).toEqual([undefined, false, 0]);
  });

  test.each([
    ['permission', { permission: false }, {}, -60],
    ['off', { bluetoothOn: false }, {}, -95],
    ['notPaired', { paired: false }, {}, -95],
    ['unreachable', {}, { heldByOtherPhone: true }, -85],
    ['weakSignal', {}, { inRange: false }, -86],
    ['noAnswer', {}, { silent: true }, -60],
  ])('names %s as the cause, and does not go on trying', async (problem, phone, air, rssi) => {
    const { bluetooth, clock, cu4, link } = createTestBluetooth(phone);
    cu4.set(air);
    expect(await clock.until(bluetooth.connect(advertOf(cu4, rssi)))).toBe(problem);
    expect([link(cu4), cu4.isConnected(), clock.pendingTimers()]).toEqual([undefined, false, 0]);
  });

  test('is not undone by a change of the device list, but is by leaving', async () => {
    const { bluetooth, clock, cu4, controller, keep } = createTestBluetooth();
    const leaving = new AbortController();
    const staying = bluetooth.connect(advertOf(cu4));
    const left = bluetooth.connect(advertOf(controller), leaving.signal);
    await clock.advance(50);
    keep();
    leaving.abort();
    await clock.advance(MINUTE);
    expect([(await staying).radioId, await left]).toEqual([cu4.radioId, 'dropped']);
    expect([cu4.isConnected(), controller.isConnected()]).toEqual([true, false]);
  });

  test('does not wait behind a radio that is out of range', async () => {
    const { bluetooth, radio, clock, cu4, controller, keep } = createTestBluetooth();
    const { connect } = radio;
    let queue = Promise.resolve();
    radio.connect = async (radioId, signal) => {
      if (radioId === cu4.radioId) return queue.then(() => connect(radioId, signal));
      await (queue = sleep(clock, 8 * SECOND, signal));
      throw new RadioError('unreachable');
    };
    keep(controller);
    await clock.advance(SECOND);
    const tappedAt = clock.now();
    await clock.until(bluetooth.connect(advertOf(cu4)));
    expect(clock.now() - tappedAt).toBeLessThan(SECOND);
  });
});

describe('known radios', () => {
  test('one that drops comes back, and does not disturb the other', async () => {
    const { clock, cu4, controller, link, asked } = await connected();
    cu4.drop();
    await clock.advance(0);
    expect(link(cu4)).toEqual({ phase: 'waiting', problem: 'dropped' });
    await clock.advance(550);
    expect(link(cu4)).toEqual({ phase: 'connecting', problem: 'dropped' });
    await clock.advance(SECOND);
    expect([link(cu4), link(controller)]).toEqual([{ phase: 'connected' }, { phase: 'connected' }]);
    expect(asked.times('connect')).toHaveLength(3);
  });

  test('one out of range is tried less and less often, but at least every 15 s', async () => {
    const { clock, cu4, asked } = await connected();
    cu4.set({ inRange: false });
    await clock.advance(MINUTE);
    const tries = asked.times('connect').slice(2);
    const gaps = tries.slice(1).map((at, index) => Math.floor((at - tries[index]) / SECOND));
    expect(gaps).toEqual([1, 2, 4, 8, 15, 15]);
  });

  test.each([
    ['Retry', ({ bluetooth, cu4 }) => bluetooth.retryNow(cu4.radioId)],
    ['pull to refresh', ({ bluetooth }) => bluetooth.retryNow()],
    ['its advert', ({ bluetooth }) => bluetooth.startScan()],
  ])('%s skips the wait, and leaves a live link alone', async (_name, act) => {
    const rig = await connected();
    rig.cu4.set({ inRange: false });
    await rig.clock.advance(20 * SECOND);
    rig.cu4.set({ inRange: true });
    const tries = rig.asked.times('connect').length;
    act(rig);
    await rig.clock.advance(200);
    expect(rig.both()).toEqual([true, true]);
    expect(rig.asked.times('connect')).toHaveLength(tries + 1);
  });

  test('a link on which nothing answers any more is not called connected', async () => {
    const { clock, controller, link } = await connected();
    controller.set({ silent: true });
    await clock.advance(MINUTE);
    expect(link(controller).problem).toBe('noAnswer');
    controller.set({ silent: false });
    await clock.advance(20 * SECOND);
    expect(link(controller)).toEqual({ phase: 'connected' });
  });

  test.each([
    ['off', 'bluetoothOn'],
    ['permission', 'permission'],
  ])('%s is named without a prompt, and they connect once it is gone', async (problem, key) => {
    const { clock, phone, cu4, link, both, asked } = await connected();
    phone.setState({ [key]: false });
    await clock.advance(0);
    expect(link(cu4)).toEqual({ phase: 'waiting', problem });
    await clock.advance(20 * SECOND);
    phone.setState({ [key]: true });
    await clock.advance(200);
    expect([both(), asked.times('requestPermission')]).toEqual([[true, true], []]);
  });

  test('a cancelled passkey dialog does not come straight back', async () => {
    const { bluetooth, clock, phone, cu4, link, keep, asked } = createTestBluetooth({
      paired: false,
    });
    keep(cu4);
    await clock.advance(SECOND);
    phone.setState({ foreground: false });
    phone.setState({ foreground: true, paired: true });
    bluetooth.startScan();
    await clock.advance(MINUTE);
    expect([link(cu4).problem, asked.times('connect').length]).toEqual(['notPaired', 1]);
    bluetooth.retryNow(cu4.radioId);
    await clock.advance(SECOND);
    expect(link(cu4)).toEqual({ phase: 'connected' });
  });
});

describe('the background', () => {
  test('the radio is not touched without a reason, nor in a background task', async () => {
    const idle = createTestBluetooth();
    idle.keep();
    idle.bluetooth.retryNow();
    await idle.clock.advance(MINUTE);

    const task = await connected({ foreground: false });
    task.bluetooth.hold();
    task.bluetooth.retryNow();
    await task.clock.advance(MINUTE);
    expect([idle.asked.calls, task.asked.calls]).toEqual([[], []]);
  });

  test('every radio is freed without waiting for a timer, and taken again on return', async () => {
    const { clock, phone, cu4, link, both } = await connected();
    phone.setState({ foreground: false });
    await new Promise(setImmediate);
    expect([both(), link(cu4), clock.pendingTimers()]).toEqual([
      [false, false],
      { phase: 'waiting' },
      0,
    ]);
    phone.setState({ foreground: true });
    await clock.advance(200);
    expect(both()).toEqual([true, true]);
  });

  test('held links stay, and come back after a reboot, until the last hold ends', async () => {
    const { bluetooth, clock, phone, cu4, both } = await connected();
    const [write, update] = [bluetooth.hold(), bluetooth.hold()];
    phone.setState({ foreground: false });
    write();
    write();
    cu4.drop();
    await clock.advance(MINUTE);
    expect(both()).toEqual([true, true]);
    update();
    await clock.advance(0);
    expect(both()).toEqual([false, false]);
  });

  test('our own permission dialog drops no link, and the scan follows it', async () => {
    const { bluetooth, radio, clock, phone, asked, scan } = await connected();
    const { hasPermission } = radio;
    radio.hasPermission = async () => false;
    radio.requestPermission = async () => {
      phone.setState({ foreground: false });
      await sleep(clock, 5 * SECOND);
      radio.hasPermission = hasPermission;
      phone.setState({ foreground: true });
      return true;
    };
    bluetooth.startScan();
    await clock.advance(6 * SECOND);
    expect([asked.times('connect').length, asked.times('scan').length]).toEqual([2, 1]);
    expect(scan().phase).toBe('scanning');
  });
});
