import { getLocales } from 'expo-localization';
import type { Locale } from '../platform';

export const locale: Locale = {
  tags: () => getLocales().map(({ languageTag }) => languageTag),
  temperatureUnit: () => getLocales()[0].temperatureUnit ?? 'celsius',
};
