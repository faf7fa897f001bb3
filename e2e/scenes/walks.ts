import type { Page } from '@playwright/test';
import { MINUTE } from '@sunberth/core/clock';
import { test } from '../support/fixture';
import { account, binding, signingIn } from './account';
import { alarms, remote } from './away';
import { controlUnit, otherDevices, rig } from './dashboards';
import { firstRun, scan } from './firstRun';
import { history, tonight, tonightAtFirst } from './history';
import { firmware, parameters } from './installer';
import { createStage, type Scene } from './stage';

/** Between them they reach every screen and state. A new one needs a scene in one of these. */
const WALKS = [
  firstRun,
  scan,
  controlUnit,
  otherDevices,
  rig,
  history,
  tonight,
  tonightAtFirst,
  parameters,
  firmware,
  signingIn,
  account,
  binding,
  remote,
  alarms,
];

/** Declares a test for each walk, which calls `visit` at each of its scenes. */
export function testEveryScene(title: string, visit: (page: Page, scene: Scene) => Promise<void>) {
  for (const { name, options = {}, run } of WALKS) {
    test.describe(name, () => {
      test.use(options);
      test(title, async ({ page, app, world }) => {
        test.setTimeout(10 * MINUTE);
        await run(await createStage({ page, app, world }, (scene) => visit(page, scene)));
      });
    });
  }
}
