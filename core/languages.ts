import { z } from 'zod';

export const languageSchema = z.enum(['en', 'de', 'fr', 'es', 'it', 'nl']);
export type Language = z.infer<typeof languageSchema>;
export const LANGUAGES = languageSchema.options;

/** The first of these locales, such as `de-AT`, whose language we speak; otherwise English. */
export function pickLanguage(locales: readonly string[]): Language {
  for (const locale of locales) {
    const language = languageSchema.safeParse(locale.split(/[-_]/)[0]?.toLowerCase());
    if (language.success) return language.data;
  }
  return 'en';
}
