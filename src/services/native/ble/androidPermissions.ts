import type { Radio } from '@sunberth/core/link/radio';
import { PermissionsAndroid, type Permission } from 'react-native';
import { duringSystemDialog } from '../lifecycle';

function permissionsFor(apiLevel: number): Permission[] {
  const { PERMISSIONS } = PermissionsAndroid;
  if (apiLevel >= 31) return [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT];
  // Before Android 12, a scan counts as finding out where the phone is.
  if (apiLevel >= 29) return [PERMISSIONS.ACCESS_FINE_LOCATION];
  return [PERMISSIONS.ACCESS_COARSE_LOCATION];
}

export function androidPermissions(
  apiLevel: number,
): Pick<Radio, 'hasPermission' | 'requestPermission'> {
  const needed = permissionsFor(apiLevel);
  return {
    async hasPermission() {
      const held = await Promise.all(needed.map((name) => PermissionsAndroid.check(name)));
      return held.every(Boolean);
    },
    async requestPermission() {
      const answers = await duringSystemDialog(() => PermissionsAndroid.requestMultiple(needed));
      return needed.every((name) => answers[name] === PermissionsAndroid.RESULTS.GRANTED);
    },
  };
}
