import { DAY, HOUR, MINUTE } from '@sunberth/core/clock';
import { expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createLanguageService } from './languageService';

function start(tags, temperatureUnit = 'celsius') {
  const preferences = {
    store: createStore(() => ({ language: 'system', temperatureUnit: 'system' })),
  };
  const locale = { tags: () => tags, temperatureUnit: () => temperatureUnit };
  const language = createLanguageService({ locale, lifecycle: { onForeground() {} } }, preferences);
  return {
    ...language,
    choose: preferences.store.setState,
    format: () => language.store.getState().format,
  };
}
const plain = (text) => text.replace(/\s/g, ' ');

test('it follows the first system language that we speak, until the owner chooses', () => {
  const { i18n, choose, format } = start(['pl-PL', 'de-AT', 'en-US']);
  expect([i18n.t('screen.Devices'), format().value('batteryV', 13.14)]).toEqual([
    'Geräte',
    '13,1\u00a0V',
  ]);
  choose({ language: 'en' });
  expect(i18n.t('screen.Devices')).toBe('Devices');
  expect(plain(format().time(new Date(2027, 5, 8, 18, 5).getTime()))).toBe('6:05 PM');
});

test.each([
  ['batteryA', -4.44, '−4.4 A'],
  ['batteryA', -0.001, '0.0 A'],
  ['solarA', 0.04, '0.04 A'],
  ['cellMinV', 3.3, '3.3 V'],
  ['cellMaxV', 3.312, '3.312 V'],
  ['chargeTodayWh', 666, '0.67 kWh'],
  ['batteryTempC', -16, '3 °F'],
  ['socPct', undefined, '–'],
])('%s of %s reads %s', (key, value, text) => {
  expect(plain(start(['en-US'], 'fahrenheit').format().value(key, value))).toBe(text);
});

test('a time never rounds up to 60 minutes or down to nothing', () => {
  const { duration, ago } = start(['en-GB']).format();
  expect([59.7 * MINUTE, 2.75 * HOUR, 20.2 * HOUR, 3.25 * DAY].map(duration).map(plain)).toEqual([
    '1 h',
    '2 h 45 min',
    '20 h',
    '3.3 days',
  ]);
  expect([0, 12_000, 4.9 * MINUTE, DAY, 3 * DAY].map(ago).map(plain)).toEqual([
    'just now',
    '12 s ago',
    '4 min ago',
    '1 day ago',
    '3 days ago',
  ]);
});
