import { test as base, expect } from '@playwright/test';
import { startMemoryCloud, type MemoryCloud } from '../../dev/cloud/memoryCloud';
import type { UnitId } from '../../dev/rig/readings';
import { startTestServer, type TestServer } from '../../dev/server/testServer';
import {
  cloudBackend,
  createBackendClock,
  serverBackend,
  type Backend,
} from '../../dev/world/backend';
import { startWorld, type World } from '../../dev/world/world';
import { createApp, type App } from './app';
import { watchForTrouble } from './watchdog';
import { exportedSite } from './webBuild';
import { zoneWhereHourIs } from './zone';

interface Options {
  backend: 'none' | 'cloud' | 'server';
  /** The units that are bound to the test login from the start. */
  owns: Partial<Record<UnitId, true>>;
  historyDays: number;
  reportIntervalS: number;
  /** Picks the time zone of phone and rig in which it is now this hour. */
  localHour: number;
}

interface Fixtures {
  running: { backend?: Backend; server?: TestServer; cloud?: MemoryCloud };
  cloud: MemoryCloud;
  server: TestServer;
  world: World;
  app: App;
}

export const test = base.extend<Options & Fixtures>({
  backend: ['none', { option: true }],
  owns: [{}, { option: true }],
  historyDays: [0, { option: true }],
  reportIntervalS: [30, { option: true }],
  localHour: [12, { option: true }],

  timezoneId: ({ localHour }, use) => use(zoneWhereHourIs(localHour)),

  async running({ backend }, use) {
    const clock = createBackendClock();
    if (backend === 'server') {
      const server = await startTestServer({ clock });
      await use({ server, backend: serverBackend(server.url, server.db, clock) });
      await server.stop();
    } else if (backend === 'cloud') {
      const cloud = await startMemoryCloud({ clock });
      await use({ cloud, backend: cloudBackend(cloud, clock) });
      await cloud.stop();
    } else {
      await use({});
    }
  },

  async server({ running: { server } }, use) {
    if (!server) throw new Error('This test needs test.use({ backend: "server" }).');
    await use(server);
  },

  async cloud({ running: { cloud } }, use) {
    if (!cloud) throw new Error('This test needs test.use({ backend: "cloud" }).');
    await use(cloud);
  },

  async world({ running: { backend }, timezoneId, owns, historyDays, reportIntervalS }, use) {
    const world = await startWorld({
      site: exportedSite(),
      zone: timezoneId ?? 'UTC',
      owns: Object.keys(owns) as UnitId[],
      backend,
      historyDays,
      reportIntervalS,
    });
    await use(world);
    await world.stop();
  },

  baseURL: ({ world }, use) => use(world.url),

  async context({ context, world }, use) {
    const trouble = watchForTrouble(context, world.url);
    await use(context);
    expect(trouble, 'errors in the page, or requests to another host').toEqual([]);
  },

  app: ({ page, locale }, use) => use(createApp(page, locale)),
});

export { expect };
