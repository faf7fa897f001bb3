import { register } from 'node:module';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './e2e/support/chromium';

register('./e2e/support/jsonImports.js', import.meta.url);

export default defineConfig({
  testDir: 'e2e',
  testIgnore: '**/screenshots/**',
  globalSetup: './e2e/support/webBuild.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Much of a test is spent waiting for the app's timers, so two share even one core well.
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
