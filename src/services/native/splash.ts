import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import type { Splash } from '../platform';

/** Keeps the splash screen up until `hide`. It must run before the first render. */
export function holdSplash(): Splash {
  void preventAutoHideAsync();
  return { hide };
}
