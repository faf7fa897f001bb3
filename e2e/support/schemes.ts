import type { Page } from '@playwright/test';
import { Colors } from '../../src/constants/Colors';

/** Resolves once the page has drawn the last change, and nothing is fading in. */
export const settled = (page: Page) =>
  page.evaluate(async () => {
    const fading = () =>
      [...document.querySelectorAll<HTMLElement>('[style*="opacity"]')]
        .map(({ style }) => style.opacity)
        .join();
    for (let before; before !== fading();) {
      before = fading();
      for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    }
  });

/** Turns the system's appearance to dark and back, with the app staying where it is. */
export async function inEachScheme(page: Page, look: (scheme: string) => Promise<unknown>) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction((canvas) => {
      const { style } = document.createElement('div');
      style.background = canvas;
      return document.documentElement.style.background === style.background;
    }, Colors[colorScheme].canvas);
    await settled(page);
    await look(colorScheme);
  }
}
