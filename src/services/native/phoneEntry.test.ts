// The browser tests never load index.ts, the native adapters or the native side of any component.
import { MINUTE, SECOND, systemClock as clock } from '@sunberth/core/clock';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import {
  AppRegistry,
  DeviceEventEmitter,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import { createFakeBlePlx } from '../../../dev/native/fakeBlePlx';
import { bulkNotify, bulkWrite, framesNotify, OWN_GATT } from '../../../dev/native/fakeGatt';
import { MODELS } from '../../../dev/rig/models';
import { livePast } from '../../../dev/rig/past';
import { createRigUnit } from '../../../dev/rig/rigUnit';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '1.0.0', extra: { serverUrl: 'https://sunberth.invalid' } } },
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  DEFAULT_ACTION_IDENTIFIER: 'tap',
  PermissionStatus: { GRANTED: 'granted' },
  getPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null,
}));
require('react-native-gesture-handler/jestSetup');

jest.useFakeTimers({
  now: new Date(2027, 5, 8, 20),
  doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
});

function phoneNearControlUnit() {
  const unit = createRigUnit('cu4', MODELS.cu4, clock, livePast(clock.now(), 2, 'UTC'));
  unit.pin(unit.past.at(-1).values);
  const { module, phone } = createFakeBlePlx(Platform.OS, clock, (event, payload) =>
    DeviceEventEmitter.emit(event, payload),
  );
  const link = unit.connect();
  link.frames.onBytes((bytes) => phone.notify('cu4', framesNotify, bytes));
  link.bulk.onBytes((bytes) => phone.notify('cu4', bulkNotify, bytes));
  phone.onWrite = (to, bytes) => (to === bulkWrite ? link.bulk : link.frames).write(bytes);
  phone.inRange.set('cu4', OWN_GATT);
  phone.state = 'PoweredOn';

  Object.assign(NativeModules.BlePlx, module);
  NativeModules.RNCNetInfo.getCurrentState = async () => ({ isConnected: false });
  NativeModules.RNKeychainManager = {
    getGenericPasswordForOptions: async () => false,
    resetGenericPasswordForOptions: async () => true,
  };
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  require('axios').default.defaults.adapter = () => Promise.reject(new Error('No signal'));
  return { phone, unit };
}

const complaints = [];
for (const level of ['warn', 'error']) {
  jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
}
const { phone, unit } = phoneNearControlUnit();
const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function tap(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(2 * SECOND);
}

test('the phone’s own entry scans, connects, switches and opens each screen without a warning', async () => {
  render(createElement(register.mock.lastCall[1]()));
  await pass(SECOND);

  await tap(/^Use without account/);
  expect(phone.clients).toBe(0);
  await tap('Scan nearby');
  act(() => phone.advertise({ id: 'cu4', localName: unit.name, rssi: -48 }));
  await tap(new RegExp(unit.name));

  const pumpWasOn = unit.device.state.switches[1];
  await tap(/Water pump/, 'switch');
  expect(unit.device.state.switches[1]).toBe(!pumpWasOn);
  screen.getByRole('switch', { name: /Water pump/, checked: !pumpWasOn });

  await tap('History');
  const chart = screen.getByRole('img');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 358, height: 200 } } });
  expect(chart.findAllByType('RNSVGPath').length).toBeGreaterThan(0);
  await tap('Back');

  for (const name of ['Switches', 'Parameters', 'Alarms', 'Firmware']) {
    await tap(name);
    screen.getByRole('heading', { name });
    await tap('Back');
  }
  await tap('Back');
  await tap('Settings');

  act(() => DeviceEventEmitter.emit('appStateDidChange', 'background'));
  await pass(MINUTE);
  expect(phone.openLinks()).toEqual([]);
  expect(complaints).toEqual([]);
});
