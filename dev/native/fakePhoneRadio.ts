import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createRadio } from '../../src/services/native/ble/radio';
import { createVirtualClock } from '../virtualClock';
import { createFakeBlePlx } from './fakeBlePlx';

const EVENTS = ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'];

/** The phone's real adapter and the library's real JavaScript, over a fresh fake native module. */
export function createFakePhoneRadio() {
  const clock = createVirtualClock();
  const { module, phone } = createFakeBlePlx(
    Platform.OS === 'ios' ? 'ios' : 'android',
    clock,
    (event, payload) => DeviceEventEmitter.emit(event, payload),
  );
  // The library keeps the object that it found at import, which jestSetup put there.
  Object.assign(NativeModules.BlePlx as object, module);
  for (const event of EVENTS) DeviceEventEmitter.removeAllListeners(event);
  const listeners = () => EVENTS.filter((event) => DeviceEventEmitter.listenerCount(event) > 0);
  return { radio: createRadio(clock), phone, clock, listeners };
}
