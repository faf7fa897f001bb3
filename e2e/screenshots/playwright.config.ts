import { defineConfig } from '@playwright/test';
import tests from '../../playwright.config';

const locales = String(process.env.LOCALES ?? 'en-GB,de-DE').split(',');

export default defineConfig({
  ...tests,
  testDir: '.',
  testIgnore: [],
  globalSetup: '../support/webBuild.ts',
  projects: locales.map((locale) => ({ name: locale.slice(0, 2), use: { locale } })),
});
