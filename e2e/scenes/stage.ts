import { expect, type Page } from '@playwright/test';
import type { World } from '../../dev/world/world';
import type { App } from '../support/app';
import type { test } from '../support/fixture';

export interface Scene {
  name: string;
  /** A menu or a list, which does not outlast a change of the window's size. */
  popUp?: Record<'open' | 'close', () => Promise<void>>;
}

/** A way through the app from a fresh install, which stops at each of its scenes. */
export interface Walk {
  name: string;
  options?: Parameters<typeof test.use>[0];
  run: (stage: Awaited<ReturnType<typeof createStage>>) => Promise<void>;
}

/** Runs in the page. While they are held, timers of a second or more wait for another round. */
function makeTimersHoldable() {
  const startTimer = window.setTimeout.bind(window);
  function setTimeout(run: (...values: unknown[]) => void, ms = 0, ...values: unknown[]) {
    if (ms < 1000) return startTimer(run, ms, ...values);
    const timer = window.setInterval(() => {
      if (sessionStorage.getItem('timersHeld')) return;
      clearInterval(timer);
      run(...values);
    }, ms);
    return timer;
  }
  Object.assign(window, { setTimeout });
}

/** A walk's steps. They name texts by key, so that it runs in any language. */
export async function createStage(
  { page, app, world }: { page: Page; app: App; world: World },
  visit: (scene: Scene) => Promise<void>,
) {
  await page.addInitScript(makeTimersHoldable);

  function pattern(key: string) {
    const pieces = app.text(key).split(/{{.*?}}/);
    return new RegExp(pieces.map((piece) => piece.replace(/[.*+?()[\]]/g, '\\$&')).join('.*'));
  }
  const see = (key: string) => expect(app.shown(pattern(key)).last()).toBeVisible();
  const close = () =>
    app.button(app.text('common:action.close')).click({ position: { x: 1, y: 1 } });

  return {
    page,
    app,
    world,
    see,
    /** Presses the button that says this, within the dialog if one is open. */
    tap: (key: string, role: 'button' | 'switch' | 'radio' = 'button') =>
      page
        .getByRole(role, { name: new RegExp(`^${pattern(key).source}`) })
        .last()
        .click(),
    press: (key: string) => app.button(app.text(key)).last().click(),
    menu: (key: string) => app.chooseFromMenu(app.text(key)),
    type: (key: string, text: string) =>
      page.getByRole('textbox', { name: app.text(key), exact: true }).fill(text),

    /** Stops for a look, once the text that marks the state is there. */
    scene: async (name: string, key: string) => {
      await see(key);
      await visit({ name });
    },
    popUp: (name: string, open: () => Promise<void>) => visit({ name, popUp: { open, close } }),

    /** Keeps the app's time-outs from ending a passing state, such as a scan or a notice. */
    holdingTimers: async (steps: () => Promise<unknown>) => {
      await page.evaluate(() => sessionStorage.setItem('timersHeld', 'yes'));
      await steps();
      await page.evaluate(() => sessionStorage.removeItem('timersHeld'));
    },
  };
}
