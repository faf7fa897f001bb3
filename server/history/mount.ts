import {
  getHistory,
  getHistoryBuckets,
  getHistoryDays,
  getHistoryStamps,
} from '@sunberth/core/api/history';
import { DAY, SECOND } from '@sunberth/core/clock';
import { answerHistory } from '@sunberth/core/energy/answers';
import { BUCKET_MS, METRICS, type Metric } from '@sunberth/core/energy/bucket';
import { packBuckets } from '@sunberth/core/energy/packing';
import { groupBuckets } from '@sunberth/core/energy/periods';
import { LONGEST_GAP_MS } from '@sunberth/core/energy/recorder';
import type { ServerContext } from '../context';
import { findCalendar } from './calendar';
import { rollUpDevice } from './pendingSamples';
import { sumRollups } from './rollups';
import { keepHistory } from './upkeep';

/** The edges of the buckets that start from `from` up to `to`. */
function bucketBoundaries(from: number, to: number): number[] {
  const first = Math.ceil(from / BUCKET_MS);
  const length = Math.ceil(to / BUCKET_MS) - first + 1;
  return Array.from({ length }, (_, index) => (first + index) * BUCKET_MS);
}

export function mountHistory(context: ServerContext): void {
  const { serve, db, clock, every } = context;

  /** A sample bears on the bucket before it, and on the next sample's across a gap. */
  const bringUpToDate = (deviceId: number, from: number, to: number) =>
    rollUpDevice(db, deviceId, from - LONGEST_GAP_MS, to + BUCKET_MS);

  async function read(deviceId: number, boundaries: number[], metrics: readonly Metric[]) {
    await bringUpToDate(deviceId, Math.min(...boundaries), Math.max(...boundaries));
    return sumRollups(db, deviceId, boundaries, metrics);
  }

  serve(getHistory, async ({ device, query: { metric, ...query } }) => {
    const calendar = findCalendar(query, clock.now());
    const buckets = await read(device.id, calendar.steps, [metric]);
    return answerHistory({ deviceId: String(device.id), metric, calendar }, buckets);
  });

  serve(getHistoryDays, async ({ device, query }) => {
    const { days } = findCalendar({ ...query, range: 'month' }, clock.now());
    return groupBuckets(await read(device.id, days, METRICS), days);
  });

  serve(getHistoryBuckets, async ({ device, query }) => ({
    packed: packBuckets(await read(device.id, bucketBoundaries(query.from, query.to), METRICS)),
  }));

  serve(getHistoryStamps, async ({ device, query }) => {
    await bringUpToDate(device.id, 0, clock.now());
    const first = await db.query<{ start: number | null }>(
      'SELECT min(start)::float8 AS start FROM rollups WHERE device_id = $1',
      [device.id],
    );
    const days = await db.query<{ start: number; stamp: number }>(
      `SELECT (start - start % $3)::float8 AS start, sum(stamp)::float8 AS stamp
       FROM rollups WHERE device_id = $1 AND start >= $2 GROUP BY 1 ORDER BY 1`,
      [device.id, query.from, DAY],
    );
    return { oldest: first.rows[0]?.start ?? null, days: days.rows };
  });

  every(10 * SECOND, 'keeping history', () => keepHistory(context));
}
