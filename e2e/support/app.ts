import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { pickLanguage } from '@sunberth/core/languages';
import { TEST_LOGIN } from '../../dev/world/owner';

export type App = ReturnType<typeof createApp>;

/** The steps that many tests share, in the language of the test's locale. */
export function createApp(page: Page, locale = 'en') {
  /** The app's text for a key such as `devices:list.scan`. */
  function text(key: string) {
    const [namespace, ...path] = key.split(/[:.]/);
    const file = `../../src/assets/locales/${pickLanguage([locale])}/${namespace}.json`;
    const found = path.reduce<unknown>(
      (texts, name) => (texts as Record<string, unknown> | undefined)?.[name],
      JSON.parse(readFileSync(new URL(file, import.meta.url), 'utf8')),
    );
    if (typeof found !== 'string') throw new Error(`There is no text ${key}.`);
    return found;
  }

  const button = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const heading = (name: string | RegExp) => page.getByRole('heading', { name, exact: true });
  const tap = (key: string) => button(text(key)).click();
  /** A row's name goes on after its label, with its badges and figures. */
  const row = (label: string) => page.getByRole('button').filter({ hasText: label });
  const reach = (screen: string) => expect(heading(text(`common:screen.${screen}`))).toBeVisible();
  const reachDashboard = () => expect(button(text('common:action.more'))).toBeVisible();

  return {
    text,
    button,
    heading,
    row,
    /** Text on the screen in front. The screens under it stay in the page, hidden. */
    shown: (content: string | RegExp) => page.getByText(content).filter({ visible: true }),
    charge: (percent: number) =>
      page.getByRole('img', { name: `${text('common:value.socPct')}: ${percent} %` }),
    /** A value that stands directly before or after its label. */
    reading: (label: string, value: string) =>
      page
        .getByText(label + value, { exact: true })
        .or(page.getByText(value + label))
        .filter({ visible: true, has: page.getByText(value, { exact: true }) }),
    back: () => tap('common:action.back'),

    async chooseFromMenu(name: string) {
      await tap('common:action.more');
      await page.getByRole('menuitem', { name }).click();
    },

    async select(label: string, choice: string) {
      await page.getByRole('button', { name: `${label}:` }).click();
      await page.getByRole('radio', { name: choice }).click();
    },

    /** From a fresh install to Devices. */
    async openWithoutAccount() {
      await page.goto('/');
      await tap('devices:welcome.withoutAccount');
      await reach('Devices');
    },

    /** From a fresh install to Devices. */
    async signIn({ email, password } = TEST_LOGIN) {
      await page.goto('/');
      await tap('common:screen.SignIn');
      await page.getByRole('textbox').first().fill(email);
      await page.locator('input[type=password]').fill(password);
      await page.keyboard.press('Enter');
      await reach('Devices');
    },

    /** From Devices to the dashboard of a unit or a loaded dump. */
    async connect({ name }: { name: string }) {
      await tap('devices:list.scan');
      await row(name).click();
      await reachDashboard();
    },

    /** From Devices to the unit's dashboard, by its serial. */
    async bind(unit: { serial: string; label: string; reportNow(): unknown }, name = unit.label) {
      await tap('common:screen.Bind');
      await page.getByRole('textbox').nth(0).fill(unit.serial);
      await page.getByRole('textbox').nth(1).fill(name);
      await tap('account:bind.action');
      await reachDashboard();
      await unit.reportNow();
    },
  };
}
