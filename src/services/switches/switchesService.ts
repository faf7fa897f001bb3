import { setSwitch } from '@sunberth/core/api/commands';
import { COMMAND_TIMEOUT_MS } from '@sunberth/core/device';
import type { Unit } from '@sunberth/core/link/unit';
import { createStore } from 'zustand/vanilla';
import type { BaseServices } from '../baseServices';

/** `overruled` is a read-back that differs, as after a change on the unit's own panel. */
type SwitchOutcome = 'confirmed' | 'overruled' | 'unconfirmed';

export const channelKey = (deviceId: string, index: number) => `${deviceId}/${index}`;

/** Switch commands. A channel's state is never kept here: it is what the last sample said. */
export function createSwitchesService(services: BaseServices) {
  const { platform, bluetooth, cloud, devices, cloudDevices, telemetry } = services;
  /** The state asked for, by channel key, while its command is pending. */
  const store = createStore<Record<string, boolean | undefined>>(() => ({}));

  function overBluetooth(unit: Unit, index: number, on: boolean) {
    const release = bluetooth.hold();
    return unit.setSwitch(index, on).finally(release);
  }

  async function overCloud(deviceId: string, index: number, on: boolean) {
    const id = devices.get(deviceId)?.cloud?.id;
    if (!id || telemetry.status(deviceId).connection !== 'wifi') return undefined;
    const askedAt = platform.clock.now();
    const deadline = new AbortController();
    const cancelDeadline = platform.clock.after(COMMAND_TIMEOUT_MS, () => deadline.abort());
    const body = {
      on,
      commandId: platform.crypto.randomUuid(),
      expiresAt: new Date(cloud.serverNow() + COMMAND_TIMEOUT_MS).toISOString(),
    };
    const readBack = await cloud
      .call(setSwitch, { params: { id, index }, body, signal: deadline.signal })
      .finally(cancelDeadline);
    telemetry.acceptCloud(deviceId, readBack, askedAt);
    return readBack.switches?.[index];
  }

  async function set(deviceId: string, index: number, on: boolean): Promise<SwitchOutcome> {
    const key = channelKey(deviceId, index);
    store.setState({ [key]: on });
    const unit = devices.unit(deviceId);
    const sent = unit ? overBluetooth(unit, index, on) : overCloud(deviceId, index, on);
    const state = await sent.catch(() => undefined);
    store.setState({ [key]: undefined });
    if (state !== undefined) return state === on ? 'confirmed' : 'overruled';
    // It may have run with only the answer lost.
    void cloudDevices.refreshTelemetry(deviceId);
    return 'unconfirmed';
  }

  return { store, set };
}
