import { setImmediate } from 'node:timers/promises';
import type { Route } from '@sunberth/core/api/route';
import { dayBoundaries, type Range } from '@sunberth/core/energy/periods';
import { createStore } from 'zustand/vanilla';
import { createBluetoothService } from '../../src/services/bluetooth/bluetoothService';
import { createDevicesService } from '../../src/services/devices/devicesService';
import { createHistoryService } from '../../src/services/history/historyService';
import type { HistoryDependencies } from '../../src/services/history/source';
import { createStorageService } from '../../src/services/storage/storageService';
import { mountHistory } from '../cloud/history';
import type { Memory } from '../cloud/memory';
import type { SimulatedUnit } from '../units/simulatedUnit';
import { createVirtualClock } from '../virtualClock';
import { createNearbyRadio, type NearbyRadio } from '../world/nearbyRadio';
import { createPhoneStore, onChange } from '../world/phoneConditions';
import { createSimulatedRadio } from '../world/simulatedRadio';

type Cloud = HistoryDependencies['cloud'];

/** The in-memory cloud's history routes, called without HTTP so that they run on a virtual clock. */
function createDirectCloud(clock: Memory['clock']) {
  const handlers = new Map<Route, (request: unknown) => unknown>();
  const serve = ((route: Route, handler: (request: unknown) => unknown) =>
    void handlers.set(route, handler)) as Memory['serve'];
  const devices: Memory['devices'] = new Map();
  mountHistory({ serve, clock, devices });
  const call = (route: Route, request: { query?: unknown }) =>
    Promise.resolve(
      handlers.get(route)?.({ ...request, query: route.query?.parse(request.query) }),
    );
  return {
    devices,
    store: createStore(() => ({ signedIn: true, reachable: true })) as Cloud['store'],
    call: call as Cloud['call'],
    serverNow: () => clock.now(),
  };
}

/** A phone's storage, the air around it and a cloud, in which the app can start again and again. */
export function createTestHistory() {
  const clock = createVirtualClock();
  const cloud = createDirectCloud(clock);
  const radios: NearbyRadio[] = [];
  const disk = { rows: new Map<string, string>(), reads: [] as string[], writes: 0, full: false };

  /** The real Bluetooth, device and history services. */
  async function start() {
    const phone = createPhoneStore();
    const lifecycle: HistoryDependencies['platform']['lifecycle'] = {
      isForeground: () => phone.getState().foreground,
      onForeground: (listener) => onChange(phone, ({ foreground }) => foreground, listener),
    };
    const storage = createStorageService({
      get: (key) => Promise.resolve((disk.reads.push(key), disk.rows.get(key) ?? null)),
      set(key, value) {
        if (disk.full) return Promise.reject(new Error('The disk is full.'));
        disk.writes++;
        return Promise.resolve(void disk.rows.set(key, value));
      },
      remove: (key) => Promise.resolve(void disk.rows.delete(key)),
      keys: () => Promise.resolve([...disk.rows.keys()]),
    });
    const radio = createSimulatedRadio({ clock, phone, transmitters: () => radios });
    const bluetooth = createBluetoothService({ radio, clock, lifecycle });
    const devices = await createDevicesService(storage, bluetooth);
    const cloudDevices: HistoryDependencies['cloudDevices'] = {
      store: createStore(() => ({ list: 'loading' })),
    };
    const platform = { clock, lifecycle };
    const history = createHistoryService({ platform, storage, devices, cloud, cloudDevices });
    devices.connectKnown();
    return { history, devices, cloudDevices, phone };
  }

  function putNearby(unit: SimulatedUnit) {
    const name = `BT-TH-${radios.length}`;
    const radio = createNearbyRadio({ clock, label: name, name, rssi: -60, units: [unit] });
    radios.push(radio);
    return radio;
  }

  return { clock, cloud, disk, start, putNearby };
}

type App = Awaited<ReturnType<ReturnType<typeof createTestHistory>['start']>>;

/** What the History screen would show once it has settled. */
export async function viewOf({ history, devices }: App, id: string, range: Range, date: number) {
  const device = devices.get(id);
  if (!device) throw new Error(`${id} is not in the list.`);
  const views: unknown[] = [];
  const request = { device, range, days: dayBoundaries(range, new Date(date)) };
  const cancel = history.watch(request, (view) => views.push(view));
  await setImmediate();
  cancel();
  return views.at(-1);
}
