import { RadioError, type RadioFailure } from '@sunberth/core/link/radio';
import { BleError, BleErrorCode } from 'react-native-ble-plx';

const FAILURES: Partial<Record<BleErrorCode, RadioFailure>> = {
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'permission',
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

/** CoreBluetooth's "peer removed pairing information", which the library's enum predates. */
const IOS_BOND_LOST = 14;

/**
 * Android hands over the reason for a disconnect in the ATT field. These are: authentication
 * failed, key missing, ended by the unit, and ended by the phone.
 */
const ANDROID_PAIRING_ENDED = [0x05, 0x06, 0x13, 0x16];

/** The library's codes differ between the systems, so the step that failed names the rest. */
export function toRadioError(cause: unknown, otherwise: RadioFailure): RadioError {
  if (cause instanceof RadioError) return cause;
  if (!(cause instanceof BleError)) return new RadioError(otherwise, { cause });
  if (Number(cause.iosErrorCode) === IOS_BOND_LOST) return new RadioError('notPaired', { cause });
  return new RadioError(FAILURES[cause.errorCode] ?? otherwise, { cause });
}

/** Tells a unit that went out of range from a pairing that was refused, cancelled or ignored. */
export function toPairingError(cause: unknown): RadioError {
  const wentAway =
    cause instanceof BleError &&
    [BleErrorCode.DeviceDisconnected, BleErrorCode.DeviceNotConnected].includes(cause.errorCode) &&
    !ANDROID_PAIRING_ENDED.includes(Number(cause.attErrorCode));
  return toRadioError(cause, wentAway ? 'dropped' : 'notPaired');
}
