import type { Levels } from '@sunberth/core/alarms/levels';
import { speaksOurProtocol, type Unit } from '@sunberth/core/link/unit';
import { readAlarmLog } from '@sunberth/core/protocol/alarmLog';
import type { BaseServices } from '../baseServices';
import { createCloudSync } from './cloudSync';
import { withSample, withUnitLog } from './ledger';
import { openLedgers } from './ledgers';

export type AlarmsService = Awaited<ReturnType<typeof createAlarmsService>>;

/** Each device's alarms, from the rules on this phone, the unit's own log and the cloud. */
export async function createAlarmsService(services: BaseServices) {
  const { platform, storage, devices, cloudDevices } = services;
  const deviceIds = devices.list().map(({ id }) => id);
  const ledgers = await openLedgers(storage, deviceIds);
  const sync = createCloudSync(services, ledgers);
  /** What fails is tried again with the next connection, or the next refresh of the device list. */
  const attempt = (work: Promise<void>) => void work.catch(() => {});

  async function readLog(id: string, unit: Unit) {
    if (!speaksOurProtocol(unit.identity)) return;
    const log = await readAlarmLog(unit);
    if (devices.get(id)) ledgers.update(id, (ledger) => withUnitLog(ledger, log));
  }

  devices.events.on('connected', (id, unit) => attempt(readLog(id, unit)));
  devices.events.on('sample', (id, sample) => ledgers.update(id, (was) => withSample(was, sample)));
  devices.events.on('disconnected', ledgers.saveLastHeard);
  devices.events.on('unbound', (id) => ledgers.update(id, ({ cloud, ...own }) => own));
  devices.events.on('removed', ledgers.remove);
  cloudDevices.store.subscribe(({ list }) => list === 'loaded' && attempt(sync.loadStatus()));

  return {
    store: ledgers.store,
    /** Fetches a bound device's newest alarms. Rejects if the server cannot be asked. */
    async refresh(deviceId: string) {
      await Promise.all([sync.loadStatus(), sync.loadPage(deviceId, false)]);
    },
    loadNewest: (deviceId: string) => sync.loadPage(deviceId, false),
    loadOlder: (deviceId: string) => sync.loadPage(deviceId, true),
    /** Takes effect on this phone at once, and reaches the server when it can. */
    setLevels(deviceId: string, levels: Levels) {
      ledgers.update(deviceId, (was) => ({ ...was, levels, unsentSince: platform.clock.now() }));
      attempt(sync.sendLevels(deviceId));
    },
  };
}
