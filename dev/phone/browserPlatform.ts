import type { PushMessage } from '@sunberth/core/api/notifications';
import { systemClock } from '@sunberth/core/clock';
import { version } from '../../package.json';
import { cryptography } from '../../src/services/native/cryptography';
import { locale } from '../../src/services/native/locale';
import { storage } from '../../src/services/native/storage';
import type { Platform, ScreenLock } from '../../src/services/platform';
import { createOutboxPush } from '../../src/services/push/outboxPush';
import { createBrowserTray } from '../push/browserTray';
import { createFakePush } from '../push/fakePush';
import { API_PATH } from '../world/messages';
import { browserDownloads } from './browserDownloads';
import { browserFiles } from './browserFiles';
import { browserVault } from './browserVault';
import { phoneSystem } from './phoneSystem';
import { createSocketRadio } from './socketRadio';
import type { WorldConnection } from './worldConnection';

function createScreenLock(world: WorldConnection): ScreenLock {
  const tags = new Set<string>();
  const report = () => world.send({ type: 'keptAwake', awake: tags.size > 0 });
  return {
    keepAwake(tag) {
      tags.add(tag);
      report();
      return () => {
        tags.delete(tag);
        report();
      };
    },
  };
}

export function createBrowserPlatform(world: WorldConnection): Platform {
  const platform: Omit<Platform, 'createPush'> = {
    clock: systemClock,
    build: { serverUrl: location.origin + API_PATH, version },
    radio: createSocketRadio(world),
    storage,
    vault: browserVault,
    ...phoneSystem(world.phone),
    systemSettings: {
      open: (page) => Promise.resolve(world.send({ type: 'openedSettings', page })),
    },
    locale,
    window: {
      applyAppearance(appearance, background) {
        const colorScheme = appearance === 'system' ? 'light dark' : appearance;
        Object.assign(document.documentElement.style, { colorScheme, background });
      },
    },
    splash: { hide: () => void performance.mark('splash hidden') },
    files: browserFiles,
    downloads: browserDownloads,
    crypto: cryptography,
    screenLock: createScreenLock(world),
  };

  const tray = createBrowserTray();
  const subscribe = (listener: (message: PushMessage) => void) =>
    world.onMessage((sent) => sent.type === 'push' && listener(sent.message));
  const background = { setWanted: () => Promise.resolve() };
  return {
    ...platform,
    createPush: (context) =>
      world.fakePush
        ? createFakePush({ ...context, tray, subscribe })
        : createOutboxPush({ ...context, ...platform, tray, background }),
  };
}
