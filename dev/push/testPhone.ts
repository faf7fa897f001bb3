import type { Tokens } from '@sunberth/core/api/accounts';
import { systemClock, type Clock } from '@sunberth/core/clock';
import { createNanoEvents } from 'nanoevents';
import { randomUUID } from 'node:crypto';
import { createCloudClient } from '../../src/services/cloud/cloudClient';
import { createOutboxPush } from '../../src/services/push/outboxPush';
import type {
  NotificationTray,
  PushPermission,
  TrayNotification,
} from '../../src/services/push/pushService';

/** Keeps every notification that it is asked to show, repeats included. */
export function createRecordingTray() {
  const state = { permission: 'granted' as PushPermission, shown: [] as TrayNotification[] };
  const tray: NotificationTray = {
    permission: () => Promise.resolve(state.permission),
    requestPermission: () => Promise.resolve(state.permission),
    nameChannels: () => Promise.resolve(),
    show: (notification) => Promise.resolve(void state.shown.push(notification)),
    clear: () => Promise.resolve(void state.shown.splice(0)),
    onTap: () => () => {},
  };
  return { state, tray };
}

/** The app's real cloud client and push service, signed in, with the app closed. */
export async function createTestPhone(
  serverUrl: string,
  tokens: Tokens,
  clock: Clock = systemClock,
) {
  const stored = new Map<string, string>();
  const storage = {
    get: (key: string) => Promise.resolve(stored.get(key) ?? null),
    set: (key: string, value: string) => Promise.resolve(void stored.set(key, value)),
    remove: (key: string) => Promise.resolve(void stored.delete(key)),
    keys: () => Promise.resolve([...stored.keys()]),
  };
  const events = createNanoEvents<{ foreground: (foreground: boolean) => void }>();
  const system = { foreground: false, wakesWanted: false };
  const { state, tray } = createRecordingTray();

  const platform = {
    clock,
    storage,
    tray,
    build: { serverUrl, version: 'test' },
    crypto: { randomUuid: randomUUID, sha256: (bytes: Uint8Array) => Promise.resolve(bytes) },
    network: { onConnected: () => () => {} },
    vault: {
      read: () => Promise.resolve(stored.get('vault')),
      write: (secret: string) => storage.set('vault', secret),
      clear: () => storage.remove('vault'),
    },
    lifecycle: {
      isForeground: () => system.foreground,
      onForeground: (listener: (foreground: boolean) => void) => events.on('foreground', listener),
    },
    background: {
      setWanted: (wanted: boolean) => Promise.resolve(void (system.wakesWanted = wanted)),
    },
  };
  const cloud = await createCloudClient(platform);
  await cloud.signIn(tokens);
  const startPush = () => createOutboxPush({ ...platform, cloud, language: () => 'en' });

  return {
    cloud,
    storage,
    system,
    tray,
    trayState: state,
    push: startPush(),
    /** The push service as a restarted app makes it. */
    startPush,
    setForeground: (foreground: boolean) =>
      events.emit('foreground', (system.foreground = foreground)),
  };
}
