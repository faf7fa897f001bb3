import { systemClock as clock } from '@sunberth/core/clock';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { appWindow } from './src/services/native/appWindow';
import { backgroundSchedule, defineBackgroundTask } from './src/services/native/backgroundTask';
import { createRadio } from './src/services/native/ble/radio';
import { readBuild } from './src/services/native/build';
import { cryptography as crypto } from './src/services/native/cryptography';
import { downloads, files } from './src/services/native/files';
import { lifecycle } from './src/services/native/lifecycle';
import { locale } from './src/services/native/locale';
import { createNetwork } from './src/services/native/network';
import { createNotificationTray } from './src/services/native/notifications';
import { screenLock } from './src/services/native/screenLock';
import { holdSplash } from './src/services/native/splash';
import { storage } from './src/services/native/storage';
import { systemSettings } from './src/services/native/systemSettings';
import { createVault } from './src/services/native/vault';
import { createOutboxPush } from './src/services/push/outboxPush';
import { startServices } from './src/services/startServices';

// At module scope, so that the background task shares the screens' one sign-in and storage.
const starting = startServices({
  clock,
  build: readBuild(),
  radio: createRadio(clock),
  storage,
  vault: createVault(storage),
  network: createNetwork(lifecycle),
  lifecycle,
  systemSettings,
  locale,
  window: appWindow,
  splash: holdSplash(),
  files,
  downloads,
  crypto,
  screenLock,
  createPush: (context) =>
    createOutboxPush({
      ...context,
      clock,
      storage,
      lifecycle,
      crypto,
      tray: createNotificationTray(),
      background: backgroundSchedule,
    }),
});

defineBackgroundTask(async () => (await starting).notifications.collect());
registerRootComponent(() => createElement(App, { starting }));
