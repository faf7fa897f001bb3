import { sendTestAlert, type NotificationPref } from '@sunberth/core/api/notifications';
import { createStore } from 'zustand/vanilla';
import type { AlarmsService } from '../alarms/alarmsService';
import type { BaseServices } from '../baseServices';
import type { PushPermission } from '../push/pushService';
import { createNotificationPrefs, prefIn } from './notificationPrefs';

/** Messages that come this close together share one refresh of their device's alarms. */
const BURST_MS = 100;

interface State {
  permission?: PushPermission;
  /** The cloud id of a device that was just bound, while the owner is asked about it. */
  offered?: string;
}

/** Push for the signed-in account, and the owner's say in it. */
export async function createNotificationsService(
  services: BaseServices & { alarms: AlarmsService },
) {
  const { platform, cloud, devices, cloudDevices, language, alarms } = services;
  const push = platform.createPush({ cloud, language: () => language.store.getState().language });
  const prefs = await createNotificationPrefs(services);
  const store = createStore<State>(() => ({}));
  const note = (permission: PushPermission) => store.setState({ permission });
  const askPermission = () => push.requestPermission().then(note);
  const knownPrefs = () => prefs.store.getState().prefs ?? [];

  /** Whatever fails is tried again when the app next comes to the front. */
  async function refresh() {
    if (!cloud.store.getState().signedIn || !platform.lifecycle.isForeground()) return;
    await Promise.allSettled([push.register(), push.permission().then(note), prefs.load()]);
  }

  /** A device that another phone has just bound may not be in the list yet. */
  async function findDevice(cloudId: string) {
    if (!devices.byCloudId(cloudId) && cloud.store.getState().signedIn) {
      // Any refresh will do, since a later one, such as on coming to the front, replaces ours.
      await new Promise<void>((resolve) => {
        const cancel = cloudDevices.store.subscribe(() => resolve(cancel()));
        void cloudDevices.refresh();
      });
    }
    return devices.byCloudId(cloudId);
  }

  async function welcome() {
    await refresh();
    // On a new phone, notifications that are already on would otherwise never show.
    if (knownPrefs().some(({ enabled }) => enabled)) await askPermission();
  }

  cloud.store.subscribe((now, before) => {
    if (now.signedIn && !before.signedIn) void welcome();
    else if (before.signedIn && !now.signedIn) prefs.clear();
  });
  cloudDevices.store.subscribe(({ list }) => {
    if (list === 'loaded' && !prefs.store.getState().prefs) void refresh();
  });
  platform.lifecycle.onForeground(() => void refresh());
  platform.network.onConnected((connected) => connected && void refresh());
  language.store.subscribe(() => void refresh());

  const awaitingRefresh = new Set<string>();
  push.onMessage(({ deviceId: cloudId }) => {
    if (awaitingRefresh.has(cloudId)) return;
    awaitingRefresh.add(cloudId);
    platform.clock.after(BURST_MS, () => {
      awaitingRefresh.delete(cloudId);
      findDevice(cloudId)
        .then((device) => device && alarms.refresh(device.id))
        .catch(() => {});
    });
  });
  void refresh();

  return {
    store,
    prefs: prefs.store,
    refresh,
    askPermission,
    /** For the background task. */
    collect: () => push.collect(),
    /** Calls back with the device whose notification was tapped. */
    onOpen: (listener: (deviceId: string) => void) =>
      push.onOpen((target) => {
        void findDevice(target.deviceId).then((device) => device && listener(device.id));
      }),
    /** Rejects, and undoes the change, if the server did not take it. */
    async change(cloudId: string, changes: Partial<NotificationPref>) {
      await prefs.change({ ...changes, deviceId: cloudId });
      if (changes.enabled) await askPermission();
    },
    async sendTest(cloudId: string) {
      await push.register();
      await cloud.call(sendTestAlert, { params: { id: cloudId } });
    },
    offer(cloudId: string) {
      if (!prefIn(knownPrefs(), cloudId).enabled) store.setState({ offered: cloudId });
    },
    closeOffer: () => store.setState({ offered: undefined }),
  };
}
