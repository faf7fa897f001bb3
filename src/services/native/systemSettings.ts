import { openSettings, sendIntent } from 'expo-linking';
import { Platform } from 'react-native';
import type { SystemSettings } from '../platform';

const ANDROID_PAGES = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export const systemSettings: SystemSettings = {
  // iOS lets an app open no page but its own.
  open: (page) =>
    Platform.OS === 'android' && page !== 'app' ? sendIntent(ANDROID_PAGES[page]) : openSettings(),
};
