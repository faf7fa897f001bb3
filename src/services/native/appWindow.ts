import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { AppWindow } from '../platform';

export const appWindow: AppWindow = {
  applyAppearance(appearance, background) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    // It rejects in Android's background task, which has no window to paint.
    setBackgroundColorAsync(background).catch(() => {});
  },
};
