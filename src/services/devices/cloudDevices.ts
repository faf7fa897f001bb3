import {
  getTelemetry,
  listDevices,
  renameDevice,
  unbindDevice,
  type BoundDevice,
} from '@sunberth/core/api/devices';
import { SECOND, type Cancel } from '@sunberth/core/clock';
import { CLOUD_INTERVAL_MS, FRESH_INTERVALS } from '@sunberth/core/device';
import { createStore } from 'zustand/vanilla';
import type { CloudClient } from '../cloud/cloudClient';
import type { Platform } from '../platform';
import type { TelemetryService } from '../telemetry/telemetryService';
import type { DevicesService } from './devicesService';

const RETRY_MS = 10 * SECOND;
const FIRST_REPORT_POLL_MS = 3 * SECOND;

/** The server keeps nothing from before a bind, so a healthy unit has no sample just after one. */
export const isJustBound = (boundAt: number, serverNow: number) =>
  serverNow - boundAt < FRESH_INTERVALS * CLOUD_INTERVAL_MS;

function pollDelay(bindings: BoundDevice[], serverNow: number) {
  const awaited = bindings.some(
    ({ telemetry, boundAt }) => !telemetry && isJustBound(Date.parse(boundAt), serverNow),
  );
  return awaited ? FIRST_REPORT_POLL_MS : CLOUD_INTERVAL_MS;
}

interface Dependencies {
  platform: Pick<Platform, 'clock' | 'lifecycle' | 'network'>;
  cloud: CloudClient;
  devices: DevicesService;
  telemetry: TelemetryService;
}

/** Keeps the bound devices and their latest samples in step with the account. */
export function createCloudDevices({ platform, cloud, devices, telemetry }: Dependencies) {
  const { clock, lifecycle, network } = platform;
  /** `loading` lasts until the first answer of a sign-in; later refreshes are quiet. */
  const store = createStore<{ list: 'loading' | 'loaded' | 'failed' }>(() => ({ list: 'loading' }));
  const isSignedIn = () => cloud.store.getState().signedIn;
  let cancelNext: Cancel | undefined;
  /** A list that was asked for before a bind, unbind or sign-out would undo it. */
  let generation = 0;

  function take(bindings: BoundDevice[], askedAt: number) {
    devices.putBound(bindings);
    for (const bound of bindings) {
      if (bound.telemetry) telemetry.acceptCloud(bound.serial, bound.telemetry, askedAt);
    }
  }

  async function sendRenames() {
    for (const { id, cloud: binding } of devices.list()) {
      if (!binding?.renamed) continue;
      const { nickname } = binding;
      await cloud.call(renameDevice, { params: { id: binding.id }, body: { nickname } });
      devices.markRenameSent(id, nickname);
    }
  }

  async function refresh() {
    cancelNext?.();
    const mine = ++generation;
    if (!isSignedIn() || !lifecycle.isForeground()) return;
    // A rename that fails stays marked, and goes out with the next refresh.
    await sendRenames().catch(() => undefined);
    const askedAt = clock.now();
    const bindings = await cloud.call(listDevices, {}).catch(() => undefined);
    if (mine !== generation) return;
    if (bindings) {
      const serials = new Set(bindings.map((bound) => bound.serial));
      for (const { id } of devices.list()) if (!serials.has(id)) devices.dropBinding(id);
      take(bindings, askedAt);
    }
    store.setState({ list: bindings ? 'loaded' : 'failed' });
    const delay = bindings ? pollDelay(bindings, cloud.serverNow()) : RETRY_MS;
    cancelNext = clock.after(delay, () => void refresh());
  }

  async function refreshTelemetry(deviceId: string) {
    const id = devices.get(deviceId)?.cloud?.id;
    if (!id || !isSignedIn() || !lifecycle.isForeground() || devices.unit(deviceId)) return;
    const askedAt = clock.now();
    // A failure shows as the offline view, through the client's state.
    const latest = await cloud.call(getTelemetry, { params: { id } }).catch(() => null);
    if (latest) telemetry.acceptCloud(deviceId, latest, askedAt);
  }

  cloud.store.subscribe((state, before) => {
    if (state.signedIn === before.signedIn) return;
    store.setState({ list: 'loading' });
    void refresh();
  });
  lifecycle.onForeground(() => void refresh());
  network.onConnected((connected) => connected && void refresh());
  devices.events.on('disconnected', (deviceId) => void refreshTelemetry(deviceId));

  return {
    store,
    refresh,
    refreshTelemetry,
    /** Takes in the answer to a bind, and gives the device's id in the list. */
    adopt(bound: BoundDevice) {
      take([bound], clock.now());
      void refresh();
      return bound.serial;
    },
    /** Takes effect at once, and reaches the account when the server can be reached. */
    rename(deviceId: string, nickname: string) {
      devices.rename(deviceId, nickname);
      void refresh();
    },
    async unbind(deviceId: string) {
      const id = devices.get(deviceId)?.cloud?.id;
      if (id) await cloud.call(unbindDevice, { params: { id } });
      devices.dropBinding(deviceId);
      void refresh();
    },
    /** Drops all that came from the account. Devices known over Bluetooth stay. */
    clear() {
      for (const { id } of devices.list()) devices.dropBinding(id);
      void refresh();
    },
  };
}
