// Hermes has no plural rules, and i18next would fall back to one/other without a word.
import 'intl-pluralrules';
import { pickLanguage } from '@sunberth/core/languages';
import { createInstance } from 'i18next';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { resources } from '../../assets/locales/resources';
import type { Platform } from '../platform';
import type { PreferencesService } from '../preferences/preferencesService';
import { createFormatter } from './formatter';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}

/** The language in force with its formatter, from the owner's choice or else the system's. */
export function createLanguageService(
  platform: Pick<Platform, 'locale' | 'lifecycle'>,
  preferences: PreferencesService,
) {
  function resolve() {
    const chosen = preferences.store.getState();
    const tags = platform.locale.tags();
    const language = chosen.language === 'system' ? pickLanguage(tags) : chosen.language;
    const unit =
      chosen.temperatureUnit === 'system'
        ? platform.locale.temperatureUnit()
        : chosen.temperatureUnit;
    // The system's region decides between 6:00 PM and 18:00.
    const locale = tags.find((tag) => tag.split('-')[0] === language) ?? language;
    return { language, locale, fahrenheit: unit === 'fahrenheit' };
  }

  let current = resolve();
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: current.language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React shows text as text.
    interpolation: { escapeValue: false },
  });

  function state() {
    const { language, locale, fahrenheit } = current;
    return { ...current, format: createFormatter(locale, i18n.getFixedT(language), fahrenheit) };
  }
  const store = createStore(state);

  function update() {
    const next = resolve();
    if (shallow(next, current)) return;
    current = next;
    void i18n.changeLanguage(next.language);
    store.setState(state());
  }
  preferences.store.subscribe(update);
  platform.lifecycle.onForeground(update);

  return { i18n, store };
}
