import { DeviceEventEmitter } from 'react-native';
import { framesWrite, OWN_GATT, STOCK_GATT } from '../../../../dev/native/fakeGatt';
import { createFakePhoneRadio } from '../../../../dev/native/fakePhoneRadio';
import { lifecycle } from '../lifecycle';

let radio, phone, clock, listeners;
beforeEach(() => {
  ({ radio, phone, clock, listeners } = createFakePhoneRadio());
  phone.inRange.set('stock', STOCK_GATT).set('ours', OWN_GATT);
});

const connect = (id) => clock.until(radio.connect(id));
const failureOf = (connecting) => connecting.catch((error) => error.failure);

async function expectNothingLeft() {
  await clock.advance(100);
  expect(phone.openLinks()).toEqual([]);
  expect(listeners()).toEqual([]);
  expect(clock.pendingTimers()).toBe(0);
}

test('a radio out of range is unreachable, whichever code its time-out has', async () => {
  expect(await failureOf(connect('away'))).toBe('unreachable');
  expect(phone.dials).toEqual([{ id: 'away', options: { timeout: 8000 } }]);
  await expectNothingLeft();
});

test.each([
  ['connect', { errorCode: 201 }, 'unreachable'],
  ['connect', { errorCode: 204 }, 'unreachable'],
  ['connect', { errorCode: 101 }, 'permission'],
  ['connect', { errorCode: 102 }, 'off'],
  ['connect', { errorCode: 200, iosErrorCode: 14 }, 'notPaired'],
  ['discover', { errorCode: 300 }, 'dropped'],
  ['discover', 'hangs', 'dropped'],
  ['read', { errorCode: 402, attErrorCode: 5 }, 'notPaired'],
  ['read', { errorCode: 201, attErrorCode: 0x16 }, 'notPaired'],
  ['read', { errorCode: 201, attErrorCode: 0x08 }, 'dropped'],
  ['read', 'hangs', 'notPaired'],
])('%s ending in %j means %s, and frees the radio', async (step, trouble, failure) => {
  phone.trouble[step] = trouble;
  expect(await failureOf(connect('ours'))).toBe(failure);
  await expectNothingLeft();
});

test('a radio with only look-alike characteristics is never written to', async () => {
  phone.inRange.set(
    'stranger',
    STOCK_GATT.filter((it) => it !== framesWrite),
  );
  expect(await failureOf(connect('stranger'))).toBe('incompatible');
  await expectNothingLeft();
});

test('a radio out of range does not use up the time of one that is there', async () => {
  const away = failureOf(radio.connect('away'));
  await connect('stock');
  expect(await clock.until(away)).toBe('unreachable');
  expect(phone.openLinks()).toEqual(['stock']);
});

test('connecting twice does not disconnect the first', async () => {
  const [first, second] = await clock.until(
    Promise.all([radio.connect('stock'), radio.connect('stock')]),
  );
  expect(second).toBe(first);
  expect(await connect('stock')).toBe(first);
  expect(phone.dials).toHaveLength(1);
});

test.each([0, 10, 40, 70, 100])('giving up after %i ms leaves no connection', async (ms) => {
  const controller = new AbortController();
  const outcome = failureOf(radio.connect('ours', controller.signal));
  await clock.advance(ms);
  controller.abort();
  expect(await outcome).toBe('dropped');
  await expectNothingLeft();
});

test('the end of one attempt does not close the next', async () => {
  const controller = new AbortController();
  failureOf(radio.connect('stock', controller.signal));
  await clock.advance(0);
  controller.abort();
  void (await connect('stock')).close();

  const closed = jest.fn();
  (await connect('stock')).onClosed(closed);
  await clock.advance(60_000);
  expect(closed).not.toHaveBeenCalled();
  expect(phone.openLinks()).toEqual(['stock']);
});

test.each([
  ['a drop', () => phone.drop('ours')],
  ['our own close', (link) => link.close()],
])('%s is reported once, and closing again is harmless', async (_name, end) => {
  const link = await connect('ours');
  const closed = jest.fn();
  link.onClosed(closed);
  end(link);
  await clock.advance(100);
  expect(closed).toHaveBeenCalledTimes(1);
  await clock.until(link.close());
  expect(closed).toHaveBeenCalledTimes(1);
  await expectNothingLeft();
});

test('one radio dropping leaves another connected', async () => {
  const closed = jest.fn();
  (await connect('ours')).onClosed(closed);
  await connect('stock');
  phone.drop('stock');
  await clock.advance(100);
  expect(closed).not.toHaveBeenCalled();
  expect(phone.openLinks()).toEqual(['ours']);
});

test('leaving the app at the passkey dialog does not keep it in front for ever', async () => {
  phone.trouble.read = 'hangs';
  const outcome = failureOf(radio.connect('ours'));
  await clock.advance(1000);
  DeviceEventEmitter.emit('appStateDidChange', 'background');
  await clock.until(outcome);
  expect(lifecycle.isForeground()).toBe(false);
});
