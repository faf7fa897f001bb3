// Checks all of a phone build that can be checked without Xcode or the Android SDK.
import { LANGUAGES } from '@sunberth/core/languages';
import assert from 'node:assert/strict';
import { exportPhoneBundles } from '../native/phoneBundles';
import { readPhonePermissions } from '../native/phonePermissions';

const NOT_FOR_PHONES = /^\/(dev|e2e|bench|server)\//;

assert.deepEqual(await readPhonePermissions(), {
  android: {
    allowBackup: false,
    permissions: [
      'ACCESS_COARSE_LOCATION up to API 30',
      'ACCESS_FINE_LOCATION up to API 30',
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN neverForLocation',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ],
  },
  ios: {
    // The second is the development client's, which takes it out of a release build.
    permissions: ['NSBluetoothAlwaysUsageDescription', 'NSLocalNetworkUsageDescription'],
    backgroundModes: ['fetch', 'processing'],
    entitlements: [],
    bluetoothPrompts: LANGUAGES.length,
  },
});
console.log('Both native projects ask for the expected permissions and no others.');

for (const { system, format, bytes, sources } of await exportPhoneBundles()) {
  assert(sources.includes('/src/services/native/ble/radio.ts'), `${system} lacks its Bluetooth.`);
  const strays = sources.filter((path) => NOT_FOR_PHONES.test(path));
  assert.equal(strays.length, 0, `The ${system} bundle holds ${strays.join(', ')}.`);
  console.log(`${system}: ${(bytes / 1e6).toFixed(2)} MB of ${format}, and nothing from dev/.`);
}
