import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { LANGUAGES, type Language } from '@sunberth/core/languages';
import { createInstance, type ResourceLanguage } from 'i18next';

/** Gives the text of `namespace:key` in `core/locales`. */
export type Translate = (key: string, values?: Record<string, unknown>) => string;

function readNamespaces(language: Language): ResourceLanguage {
  const folder = new URL(`../core/locales/${language}/`, import.meta.url);
  return Object.fromEntries(
    readdirSync(folder)
      .filter((file) => file.endsWith('.json'))
      .map((file) => [
        basename(file, '.json'),
        JSON.parse(readFileSync(new URL(file, folder), 'utf8')),
      ]),
  );
}

const texts = createInstance();
await texts.init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, readNamespaces(language)])),
  fallbackLng: 'en',
  // The server writes plain text and JSON, never markup.
  interpolation: { escapeValue: false },
});

export const translator = (language: Language) => texts.getFixedT(language) as Translate;
