import { SCAN_SERVICE } from '@sunberth/core/link/gatt';
import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { createFakePhoneRadio } from '../../../../dev/native/fakePhoneRadio';
import { androidPermissions } from './androidPermissions';

let radio, phone, clock, listeners;
beforeEach(() => {
  ({ radio, phone, clock, listeners } = createFakePhoneRadio());
});

describe('state', () => {
  test('the permission prompt does not open before the radio is used', () => {
    expect(phone.clients).toBe(0);
    radio.onState(() => {});
    radio.onState(() => {});
    expect(phone.clients).toBe(1);
  });

  test('a radio that is starting or resetting is not taken for off', () => {
    const states = [];
    radio.onState((state) => states.push(state));
    ['Unknown', 'PoweredOn', 'Resetting', 'PoweredOff', 'Unauthorized', 'Unsupported'].forEach(
      phone.setState,
    );
    expect(states).toEqual(['starting', 'on', 'starting', 'off', 'permission', 'unsupported']);
  });

  test('the present state is reported, but never over a newer event', async () => {
    phone.state = 'PoweredOff';
    const quiet = jest.fn();
    radio.onState(quiet);
    await clock.advance(100);
    expect(quiet.mock.calls).toEqual([['off']]);

    const overtaken = jest.fn();
    radio.onState(overtaken);
    phone.setState('PoweredOn');
    await clock.advance(100);
    expect(overtaken.mock.calls).toEqual([['on']]);
  });

  test('a state that cannot be read counts as starting', async () => {
    NativeModules.BlePlx.state = () => Promise.reject(new Error('no adapter'));
    const listener = jest.fn();
    radio.onState(listener);
    await clock.advance(100);
    expect(listener.mock.calls).toEqual([['starting']]);
  });
});

describe('permission', () => {
  if (Platform.OS === 'ios') {
    test.each([
      ['PoweredOn', true],
      ['PoweredOff', true],
      ['Unauthorized', false],
    ])('an open prompt is awaited, and %s then means %s', async (state, allowed) => {
      const answer = jest.fn();
      radio.requestPermission().then(answer);
      await clock.advance(60_000);
      expect(answer).not.toHaveBeenCalled();
      phone.setState(state);
      await clock.advance(0);
      expect(answer).toHaveBeenCalledWith(allowed);
      expect(listeners()).toEqual([]);
    });
    return;
  }

  const answerWith = (answer) =>
    jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockClear()
      .mockImplementation(async (names) => Object.fromEntries(names.map((it) => [it, answer(it)])));

  test.each([
    [24, ['ACCESS_COARSE_LOCATION']],
    [28, ['ACCESS_COARSE_LOCATION']],
    [29, ['ACCESS_FINE_LOCATION']],
    [30, ['ACCESS_FINE_LOCATION']],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
    [36, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ])('API level %i is asked for %j and no more', async (level, names) => {
    const request = answerWith(() => 'granted');
    expect(await androidPermissions(level).requestPermission()).toBe(true);
    expect(request.mock.calls).toEqual([[names.map((name) => `android.permission.${name}`)]]);
  });

  test.each(['denied', 'never_ask_again'])('one permission %s is a refusal', async (refusal) => {
    answerWith((name) => (name.endsWith('SCAN') ? 'granted' : refusal));
    expect(await androidPermissions(31).requestPermission()).toBe(false);
  });

  test('a radio that is on is not taken for permitted, and checking opens no dialog', async () => {
    const request = answerWith(() => 'granted');
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    expect(await radio.hasPermission()).toBe(false);
    expect(request).not.toHaveBeenCalled();
  });
});

describe('scan', () => {
  test('it looks for our service at full speed, with signal updates', () => {
    radio.scan(jest.fn(), jest.fn());
    expect(phone.scans).toEqual([{ services: [SCAN_SERVICE], scanMode: 2, allowDuplicates: true }]);
  });

  test('cached names, padding and unmeasured signals do not reach the list', () => {
    const adverts = [];
    radio.scan((advert) => adverts.push(advert), jest.fn());
    phone.advertise({ id: 'a', name: 'Old name', localName: 'BT-TH-00A1B2C3    ', rssi: -67 });
    phone.advertise({ id: 'b', name: 'Only cached', rssi: 127 });
    phone.advertise({ id: 'c' });
    expect(adverts).toEqual([
      { radioId: 'a', name: 'BT-TH-00A1B2C3', rssi: -67 },
      { radioId: 'b', name: 'Only cached' },
      { radioId: 'c' },
    ]);
  });

  test('a second scan leaves no first one running, and outlives its cancel', () => {
    const [first, second] = [jest.fn(), jest.fn()];
    const cancelFirst = radio.scan(first, jest.fn());
    const cancelSecond = radio.scan(second, jest.fn());
    cancelFirst();
    phone.advertise({ id: 'a' });
    expect(first).not.toHaveBeenCalled();
    expect(second).toHaveBeenCalledTimes(1);
    cancelSecond();
    expect(phone.scans).toEqual([]);
    expect(listeners()).toEqual([]);
  });

  test('Location off is reported, though the start succeeded', async () => {
    phone.locationOn = false;
    const failures = [];
    radio.scan(jest.fn(), (error) => failures.push(error.failure));
    await clock.advance(100);
    expect(failures).toEqual(['locationOff']);
    expect(listeners()).toEqual([]);
  });

  test('only Android refuses a sixth start in 30 s, and that is named', async () => {
    const failures = [];
    for (let start = 0; start < 6; start++) {
      radio.scan(jest.fn(), (error) => failures.push(error.failure));
    }
    await clock.advance(100);
    expect(failures).toEqual(Platform.OS === 'android' ? ['scanThrottled'] : []);
  });
});
