import { HOUR, MINUTE, SECOND, sleep } from '@sunberth/core/clock';
import type { Bucket } from '@sunberth/core/energy/bucket';
import { createNanoEvents } from 'nanoevents';
import type { Device } from '../devices/device';
import { createArchive } from './archive';
import { createBucketLogSource } from './bucketLogSource';
import { createCloudSource } from './cloudSource';
import { createDailyLogSource } from './dailyLogSource';
import { createDownloads } from './downloads';
import { openLiveRecording, type LiveRecording } from './liveRecording';
import { accountFolder, createShelves, deviceFolder } from './shelves';
import type { HistoryDependencies } from './source';
import { createViewWatcher } from './views';

const SAVE_LIVE_EVERY_MS = MINUTE;
const READ_LOG_EVERY_MS = HOUR;
const FETCH_CLOUD_EVERY_MS = 15 * MINUTE;
/** Lets the first screen settle before history takes its share of the phone. */
const SETTLE_MS = 3 * SECOND;

type ChangeListener = (deviceId: string, reach: 'lastMinutes' | 'past') => void;

/** Tells whether a device's turn has come again, and if so counts it as taken. */
function createPace(everyMs: number) {
  const turns = new Map<string, number>();
  return {
    reset: (deviceId: string) => turns.delete(deviceId),
    isDue(deviceId: string, now: number) {
      const due = Math.abs(now - (turns.get(deviceId) ?? -Infinity)) >= everyMs;
      if (due) turns.set(deviceId, now);
      return due;
    },
  };
}

/** Each device's history, from every source and kept on the phone. It loads nothing until asked. */
export function createHistoryService(services: HistoryDependencies) {
  const { platform, storage, devices, cloud, cloudDevices } = services;
  const events = createNanoEvents<{ change: ChangeListener }>();
  const announce = (deviceId: string) => events.emit('change', deviceId, 'past');
  const onChange = (listener: ChangeListener) => events.on('change', listener);

  const shelves = createShelves(storage, devices, platform.clock);
  const archive = createArchive(shelves, devices);
  const bucketLog = createBucketLogSource(services, archive);
  const dailyLog = createDailyLogSource(services);
  const cloudSource = createCloudSource(services, archive);
  const fromDevice = createDownloads([bucketLog, dailyLog], announce);
  const fromCloud = createDownloads([cloudSource], announce);
  const savePace = createPace(SAVE_LIVE_EVERY_MS);
  const logPace = createPace(READ_LOG_EVERY_MS);
  const cloudPace = createPace(FETCH_CLOUD_EVERY_MS);
  const recordings = new Map<string, Promise<LiveRecording>>();

  function withHistory(deviceId: string) {
    const device = devices.get(deviceId);
    return device?.capabilities.includes('history') ? device : undefined;
  }

  function recordingOf(device: Device) {
    const recording = recordings.get(device.id) ?? openLiveRecording(storage, archive, device);
    recordings.set(device.id, recording);
    return recording;
  }

  async function saveLive(deviceId: string) {
    const recording = await recordings.get(deviceId);
    // A device that is forgotten disconnects first, and must leave nothing behind.
    if (recordings.has(deviceId) && (await recording?.save())) {
      events.emit('change', deviceId, 'lastMinutes');
    }
  }

  async function syncCloud(deviceId: string) {
    const device = withHistory(deviceId);
    if (device?.cloud && cloud.store.getState().signedIn) await fromCloud.start(device);
  }

  async function syncBoundDevices() {
    const now = platform.clock.now();
    const due = devices
      .list()
      .filter(({ id, cloud }) => cloud && withHistory(id) && cloudPace.isDue(id, now));
    if (due.length > 0) await sleep(platform.clock, SETTLE_MS);
    for (const { id } of due) await syncCloud(id);
  }

  async function erase(deviceId: string, folder: string) {
    // Rows that a failure leaves behind are never read, and the next start sweeps them up.
    await archive.removeFolder(folder).catch(() => undefined);
    announce(deviceId);
  }

  devices.events.on('sample', (deviceId, sample) => {
    const device = withHistory(deviceId);
    if (!device) return;
    void recordingOf(device).then((recording) => recording.add(sample));
    if (savePace.isDue(deviceId, sample.at)) platform.clock.after(0, () => void saveLive(deviceId));
    // The log waits for the first sample of a connection, so that it never delays that.
    if (logPace.isDue(deviceId, sample.at)) void fromDevice.start(device);
  });
  devices.events.on('connected', (deviceId) => logPace.reset(deviceId));
  devices.events.on('disconnected', (deviceId) => {
    fromDevice.abort(deviceId);
    void saveLive(deviceId);
  });
  devices.events.on('unbound', (deviceId) => {
    fromCloud.abort(deviceId);
    cloudPace.reset(deviceId);
    void erase(deviceId, accountFolder(deviceId));
  });
  devices.events.on('removed', (deviceId) => {
    recordings.delete(deviceId);
    void erase(deviceId, deviceFolder(deviceId));
  });
  platform.lifecycle.onForeground((foreground) => {
    if (!foreground) for (const deviceId of recordings.keys()) void saveLive(deviceId);
  });
  cloudDevices.store.subscribe(({ list }) => list === 'loaded' && void syncBoundDevices());
  // Listing the rows sweeps up after a sign-out that was cut short, even if no device is left.
  platform.clock.after(SETTLE_MS, () => void shelves.rows().catch(() => undefined));

  return {
    /** How each device's download stands, by path. */
    downloads: { device: fromDevice.store, cloud: fromCloud.store },
    onChange,

    /** Fetches what is new from the device and the cloud, as far as they can be reached. */
    async sync(deviceId: string) {
      const device = withHistory(deviceId);
      const nearby = device && devices.unit(deviceId) ? fromDevice.start(device) : undefined;
      await Promise.all([nearby, syncCloud(deviceId)]);
    },

    /** The buckets that start from `from` up to `to`, oldest first, with every source merged. */
    async buckets(deviceId: string, from: number, to: number): Promise<Bucket[]> {
      const device = devices.get(deviceId);
      if (!device) return [];
      return archive.buckets(device, from, to, (await recordingOf(device)).unshelved());
    },

    watch: createViewWatcher({
      ...{ clock: platform.clock, archive, recordingOf, onChange },
      sources: [bucketLog, dailyLog, cloudSource],
      ownDaysOf: dailyLog.ownDays,
      fetchBuckets: cloudSource.fetchBuckets,
    }),
  };
}
