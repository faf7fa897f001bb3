import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { ScreenLock } from '../platform';

// Both calls reject on Android while there is no activity, and so no screen of ours.
export const screenLock: ScreenLock = {
  keepAwake(tag) {
    activateKeepAwakeAsync(tag).catch(() => {});
    return () => void deactivateKeepAwake(tag).catch(() => {});
  },
};
