import { LANGUAGES } from '@sunberth/core/languages';
import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';

const PLURAL = /_(zero|one|two|few|many|other)$/;

function flatten(texts, path = []) {
  if (typeof texts === 'string') return [[path.join('.'), texts]];
  return Object.entries(texts).flatMap(([key, inner]) => flatten(inner, [...path, key]));
}
const read = (file) => flatten(JSON.parse(readFileSync(file, 'utf8')));
const placeholders = (text) => [...new Set(text.match(/{{.+?}}/g))].sort();

describe.each(['src/assets/locales', 'core/locales'])('%s', (folder) => {
  test.each(LANGUAGES)('%s lacks no key, plural form or placeholder', (language) => {
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    for (const file of readdirSync(`${folder}/en`).filter((name) => name.endsWith('.json'))) {
      const english = new Map(read(`${folder}/en/${file}`));
      const expected = [...english].flatMap(([key, text]) => {
        if (!PLURAL.test(key)) return [[key, placeholders(text)]];
        const keys = key.endsWith('_other')
          ? forms.map((form) => key.replace(PLURAL, `_${form}`))
          : [];
        return keys.map((form) => [form, placeholders(english.get(form) ?? text)]);
      });
      const found = read(`${folder}/${language}/${file}`)
        .filter(([, text]) => text.trim() !== '')
        .map(([key, text]) => [key, placeholders(text)]);
      expect(Object.fromEntries(found), file).toEqual(Object.fromEntries(expected));
    }
  });
});
