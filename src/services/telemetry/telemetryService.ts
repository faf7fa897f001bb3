import type { Telemetry } from '@sunberth/core/api/devices';
import { MINUTE, SECOND, type Cancel } from '@sunberth/core/clock';
import { BLE_INTERVAL_MS, CLOUD_INTERVAL_MS } from '@sunberth/core/device';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import type { CloudClient } from '../cloud/cloudClient';
import type { DevicesService } from '../devices/devicesService';
import type { Platform } from '../platform';
import type { StorageService } from '../storage/storageService';
import { deriveStatus, readingsSchema, type DeviceStatus, type Readings } from './status';

const SAVE_EVERY_MS = MINUTE;
const UNKNOWN_STATUS: DeviceStatus = { connection: 'offline', stale: true };

interface Dependencies {
  platform: Pick<Platform, 'clock' | 'lifecycle'>;
  storage: StorageService;
  cloud: CloudClient;
  devices: DevicesService;
}

export type TelemetryService = Awaited<ReturnType<typeof createTelemetryService>>;

/** Each device's latest sample, its connection, and whether the sample still stands for now. */
export async function createTelemetryService({ platform, storage, cloud, devices }: Dependencies) {
  const { clock, lifecycle } = platform;
  const store = createStore<Record<string, DeviceStatus | undefined>>(() => ({}));
  const readings = new Map<string, Readings>();
  const expiries = new Map<string, Cancel>();
  const unsaved = new Set<string>();
  let cancelSave: Cancel | undefined;
  const record = (id: string) =>
    storage.cached(`telemetry/${id}`, { version: 1, schema: readingsSchema });

  function publish(id: string) {
    expiries.get(id)?.();
    const { signedIn, reachable } = cloud.store.getState();
    const paths = { ble: Boolean(devices.unit(id)), cloud: signedIn && reachable };
    const now = clock.now();
    const { status, validUntil } = deriveStatus(readings.get(id) ?? {}, paths, now);
    if (validUntil < Infinity) {
      const cancel = clock.after(validUntil - now + 1, () => publish(id));
      expiries.set(id, cancel);
    }
    if (!shallow(status, store.getState()[id])) store.setState({ [id]: status });
  }
  const publishAll = () => devices.list().forEach(({ id }) => publish(id));

  function save() {
    cancelSave?.();
    cancelSave = undefined;
    for (const id of unsaved) void record(id).save(readings.get(id) ?? {});
    unsaved.clear();
  }

  function update(id: string, change: Readings) {
    const before = readings.get(id);
    readings.set(id, { ...before, ...change });
    publish(id);
    unsaved.add(id);
    if (before) cancelSave ??= clock.after(SAVE_EVERY_MS, save);
    else save();
  }

  /** `askedAt` is when the request left, so a slow answer makes a sample older, never younger. */
  function acceptCloud(id: string, latest: Telemetry, askedAt: number) {
    const serverAt = Date.parse(latest.ts);
    const isOlder = serverAt < (readings.get(id)?.cloud?.serverAt ?? 0);
    if (isOlder || devices.get(id)?.cloud?.id !== latest.deviceId) return;
    const { values, switches, faults } = latest;
    const sample = { at: askedAt - Math.max(0, latest.ageMs), values, switches, faults };
    const intervalMs = Math.max(CLOUD_INTERVAL_MS, latest.intervalS * SECOND);
    update(id, { cloud: { sample, intervalMs, serverAt } });
  }

  await Promise.all(
    devices.list().map(async ({ id }) => {
      const cached = await record(id).load();
      if (cached) readings.set(id, cached);
    }),
  );
  publishAll();

  devices.events.on('sample', (id, sample) =>
    update(id, { ble: { sample, intervalMs: BLE_INTERVAL_MS } }),
  );
  devices.events.on('connected', publish);
  devices.events.on('disconnected', (id) => {
    publish(id);
    save();
  });
  devices.events.on('unbound', (id) => {
    update(id, { cloud: undefined });
    save();
  });
  devices.events.on('removed', (id) => {
    readings.delete(id);
    unsaved.delete(id);
    publish(id);
    void record(id).remove();
  });
  cloud.store.subscribe(publishAll);
  // Timers stand still in the background, so ages are judged anew on return.
  lifecycle.onForeground((foreground) => (foreground ? publishAll() : save()));

  return { store, status: (id: string) => store.getState()[id] ?? UNKNOWN_STATUS, acceptCloud };
}
