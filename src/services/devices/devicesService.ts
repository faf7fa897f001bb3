import type { BoundDevice } from '@sunberth/core/api/devices';
import type { Sample } from '@sunberth/core/device';
import type { Advert } from '@sunberth/core/link/radio';
import type { Unit } from '@sunberth/core/link/unit';
import { createNanoEvents } from 'nanoevents';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { BluetoothService, ConnectedUnit } from '../bluetooth/types';
import type { StorageService } from '../storage/storageService';
import {
  deviceIdOf,
  deviceSchema,
  isSameDevice,
  knownRadios,
  mergeBound,
  mergeConnected,
  type ChannelLook,
  type Device,
  type Devices,
} from './device';

interface DeviceEvents {
  connected: (deviceId: string, unit: Unit) => void;
  /** A sample that came over Bluetooth. */
  sample: (deviceId: string, sample: Sample) => void;
  disconnected: (deviceId: string) => void;
  /** It left the account: drop what came from the account. */
  unbound: (deviceId: string) => void;
  /** It left the list: drop all that is kept about it. */
  removed: (deviceId: string) => void;
}

const listSchema = z.object({
  devices: z.array(deviceSchema),
  /** Forgotten units whose radio stays connected for another unit, and would find them again. */
  hidden: z.array(z.object({ deviceId: z.string(), radioId: z.string() })),
});

const without = <T>({ ...entries }: Record<string, T>, key: string) => {
  delete entries[key];
  return entries;
};

export type DevicesService = Awaited<ReturnType<typeof createDevicesService>>;

/** The device list, and which of its devices are connected over Bluetooth. */
export async function createDevicesService(storage: StorageService, bluetooth: BluetoothService) {
  const record = storage.durable('devices', { version: 1, schema: listSchema });
  const stored = await record.load();
  let hidden = stored?.hidden ?? [];
  const events = createNanoEvents<DeviceEvents>();
  const store = createStore<{ devices: Devices; units: Record<string, Unit> }>(() => ({
    devices: Object.fromEntries((stored?.devices ?? []).map((device) => [device.id, device])),
    units: {},
  }));
  const all = () => store.getState().devices;
  const get = (id: string) => all()[id];
  const unit = (id: string) => store.getState().units[id];

  function commit(devices: Devices) {
    const radios = knownRadios(devices);
    const stillHidden = hidden.filter((entry) =>
      radios.some(({ radioId }) => radioId === entry.radioId),
    );
    store.setState({ devices });
    void record.save({ devices: Object.values(devices), hidden: stillHidden });
    bluetooth.keepConnected(radios);
  }

  function put(device: Device) {
    if (!isSameDevice(device, get(device.id))) commit({ ...all(), [device.id]: device });
  }

  function change(id: string, edit: (device: Device) => Partial<Device>) {
    const device = get(id);
    if (device) put({ ...device, ...edit(device) });
  }

  function disconnect(id: string) {
    if (!unit(id)) return;
    store.setState(({ units }) => ({ units: without(units, id) }));
    events.emit('disconnected', id);
  }

  /** Ends one way of knowing a device, and the row with it when that was the last. */
  function detach(device: Device, way: 'radio' | 'cloud') {
    const rest = { ...device, [way]: undefined };
    const stays = Boolean(rest.radio ?? rest.cloud);
    commit(stays ? { ...all(), [device.id]: rest } : without(all(), device.id));
    if (way === 'cloud') events.emit('unbound', device.id);
    if (!stays) events.emit('removed', device.id);
  }

  function forget(id: string) {
    const device = get(id);
    if (!device?.radio) return;
    hidden = [...hidden, { deviceId: id, radioId: device.radio.id }];
    disconnect(id);
    detach(device, 'radio');
  }

  function dropBinding(id: string) {
    const device = get(id);
    if (device?.cloud) detach(device, 'cloud');
  }

  function putBound(bindings: BoundDevice[]) {
    for (const { serial, id } of bindings) if (get(serial)?.cloud?.id !== id) dropBinding(serial);
    let devices = all();
    for (const bound of bindings) {
      const device = mergeBound(devices, bound, Boolean(unit(bound.serial)));
      if (!isSameDevice(device, devices[device.id])) devices = { ...devices, [device.id]: device };
    }
    if (devices !== all()) commit(devices);
  }

  function admit(connected: ConnectedUnit) {
    const id = deviceIdOf(connected);
    if (hidden.some(({ deviceId, radioId }) => deviceId === id && radioId === connected.radioId))
      return;
    put(mergeConnected(all(), connected));
    if (unit(id) === connected.unit) return;
    store.setState(({ units }) => ({ units: { ...units, [id]: connected.unit } }));
    events.emit('connected', id, connected.unit);
  }

  bluetooth.events.on('unit', admit);
  bluetooth.events.on('sample', (connected, sample) => {
    const id = deviceIdOf(connected);
    if (!unit(id)) admit(connected);
    if (unit(id)) events.emit('sample', id, sample);
  });
  bluetooth.events.on('closed', (radioId) => {
    for (const { id, radio } of Object.values(all())) if (radio?.id === radioId) disconnect(id);
  });

  return {
    store,
    events,
    get,
    list: () => Object.values(all()),
    byCloudId: (cloudId: string) => Object.values(all()).find(({ cloud }) => cloud?.id === cloudId),
    /** The unit, while it is connected over Bluetooth. */
    unit,
    /** Call once every service listens, so that none misses a connection. */
    connectKnown: () => bluetooth.keepConnected(knownRadios(all())),
    /** Connects to a radio that a scan found. */
    async add(advert: Advert, signal?: AbortSignal) {
      hidden = hidden.filter((entry) => entry.radioId !== advert.radioId);
      const outcome = await bluetooth.connect(advert, signal);
      if (typeof outcome === 'string') return { problem: outcome };
      // A radio that was connected all along does not announce a forgotten unit again.
      admit(outcome);
      return { deviceId: deviceIdOf(outcome) };
    },
    rename: (id: string, nickname: string) =>
      change(id, ({ cloud }) =>
        cloud ? { cloud: { ...cloud, nickname, renamed: true } } : { nickname },
      ),
    markRenameSent: (id: string, nickname: string) =>
      change(id, ({ cloud }) =>
        cloud?.nickname === nickname ? { cloud: { ...cloud, renamed: false } } : {},
      ),
    setChannelLook: (id: string, index: number, look: ChannelLook) =>
      change(id, ({ channelLooks }) => ({ channelLooks: { ...channelLooks, [index]: look } })),
    /** Stops connecting to it. A bound device stays in the list. */
    forget,
    putBound,
    dropBinding,
  };
}
