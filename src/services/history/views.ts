import type { Cancel, Clock } from '@sunberth/core/clock';
import type { Bucket, Period } from '@sunberth/core/energy/bucket';
import { covers, mergeSources } from '@sunberth/core/energy/merge';
import { groupBuckets, stepBoundaries, type Range } from '@sunberth/core/energy/periods';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import type { Device } from '../devices/device';
import type { Archive } from './archive';
import type { OwnDays } from './dailyLogSource';
import type { LiveRecording } from './liveRecording';
import type { Source } from './source';

/** A single day's energy is listed with this many before it, to compare with. */
const DAYS_LISTED_BEFORE = 6;

interface ViewRequest {
  device: Device;
  range: Range;
  /** The boundaries of the range's days. */
  days: number[];
}

/** One day, week or month of a device. */
export interface HistoryView {
  /** When it was put together. */
  at: number;
  range: Range;
  buckets: Bucket[];
  /** The quarter hours, hours or days of the chart. */
  steps: Period[];
  days: Period[];
  /** The days of the bar list. */
  listed: Period[];
  /** Some of the days have totals that the steps no longer show. */
  lacksDetail: boolean;
  ownDays?: OwnDays;
  /** A moment on the oldest day recorded, or Infinity. */
  oldest: number;
  /** The device has no history at all, in this range or another. */
  empty: boolean;
  /** When any source was last heard, or 0. */
  updatedAt: number;
}

interface Dependencies {
  clock: Clock;
  archive: Archive;
  sources: Source[];
  recordingOf: (device: Device) => Promise<LiveRecording>;
  ownDaysOf: (device: Device) => Promise<OwnDays | undefined>;
  fetchBuckets: (cloudId: string, from: number, to: number) => Promise<Bucket[]>;
  onChange: (listener: (deviceId: string) => void) => Cancel;
}

/** Gives the function that watches a range of one device's history. */
export function createViewWatcher(dependencies: Dependencies) {
  const { clock, archive, sources, recordingOf, ownDaysOf, fetchBuckets, onChange } = dependencies;

  async function load(request: ViewRequest, lent: Bucket[] | undefined): Promise<HistoryView> {
    const { device, range, days: boundaries } = request;
    const [from, to] = [Math.min(...boundaries), Math.max(...boundaries)];
    const before = Array.from({ length: range === 'day' ? DAYS_LISTED_BEFORE : 0 }, (_, day) =>
      startOfDay(addDays(from, day - DAYS_LISTED_BEFORE)).getTime(),
    );
    const recording = await recordingOf(device);
    const unshelved = recording.unshelved();
    const [stored, oldestStored, ownDays, heard] = await Promise.all([
      archive.buckets(device, before[0] ?? from, to, unshelved),
      archive.oldest(device),
      ownDaysOf(device),
      Promise.all(sources.map((source) => source.syncedAt(device))),
    ]);

    const buckets = lent ? mergeSources([stored, lent]) : stored;
    const detailed = groupBuckets(buckets, [...before, ...boundaries]);
    const listed = await archive.withTotals(device, detailed);
    const days = listed.slice(before.length);
    const oldest = Math.min(oldestStored, unshelved[0]?.start ?? Infinity);
    return {
      ...{ at: clock.now(), range, days, listed, ownDays, oldest },
      buckets: buckets.filter(({ start, seconds }) => start >= from && seconds > 0),
      steps: range === 'month' ? days : groupBuckets(buckets, stepBoundaries(range, boundaries)),
      lacksDetail:
        range !== 'month' &&
        days.some((day, index) => !covers(detailed[before.length + index], day)),
      empty: oldest === Infinity && !ownDays,
      updatedAt: Math.max(...[...heard, recording.lastAt()].map((at) => at ?? 0)),
    };
  }

  /** Calls back with the view, and again after each change, one load at a time. */
  return function watch(
    request: ViewRequest,
    listener: (view: HistoryView | 'failed') => void,
  ): Cancel {
    const { device, days } = request;
    let state: 'idle' | 'loading' | 'outdated' | 'ended' = 'idle';
    /** Quarter hours that the phone no longer keeps, from the server for as long as this lasts. */
    let lent: Bucket[] | undefined;

    async function borrow(cloudId: string) {
      lent = [];
      // With no answer, the daily totals stay on show.
      lent = await fetchBuckets(cloudId, Math.min(...days), Math.max(...days)).catch(() => []);
      if (lent.length > 0) refresh();
    }

    function show(view: HistoryView | 'failed') {
      if (state === 'ended') return;
      const outdated = state === 'outdated';
      state = 'idle';
      listener(view);
      if (outdated) refresh();
      if (view !== 'failed' && view.lacksDetail && device.cloud && !lent)
        void borrow(device.cloud.id);
    }

    function refresh() {
      if (state === 'loading') state = 'outdated';
      if (state !== 'idle') return;
      state = 'loading';
      load(request, lent).then(show, () => show('failed'));
    }

    refresh();
    const unsubscribe = onChange((deviceId) => deviceId === device.id && refresh());
    return () => {
      state = 'ended';
      unsubscribe();
    };
  };
}
