import {
  getHistoryBuckets,
  getHistoryDays,
  getHistoryStamps,
  MAX_BUCKET_DAYS,
} from '@sunberth/core/api/history';
import { MAX_BACKLOG_MS } from '@sunberth/core/api/reports';
import { DAY } from '@sunberth/core/clock';
import { unpackBuckets } from '@sunberth/core/energy/packing';
import { formatISO } from 'date-fns/formatISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { z } from 'zod';
import type { Device } from '../devices/device';
import type { Archive } from './archive';
import { bookmarkKey } from './shelves';
import type { Download, HistoryDependencies, Source } from './source';

/** UTC days enough to hold 35 whole days in any zone. */
const DAYS_IN_DETAIL = 36;

const FORMAT = {
  version: 1,
  schema: z.object({
    /** The server's stamp for each UTC day when we fetched it. */
    stamps: z.array(z.object({ start: z.number(), stamp: z.number() })),
    /** By the server's clock: when the daily totals before those days were last complete. */
    totalsAt: z.number(),
    syncedAt: z.number().optional(),
  }),
};

/** The server's history of a bound device: five weeks of quarter hours, and daily totals before. */
export function createCloudSource(
  { platform, storage, cloud }: HistoryDependencies,
  archive: Archive,
) {
  const bookmarkOf = (device: Device) => storage.cached(bookmarkKey(device, 'cloud'), FORMAT);

  async function fetchBuckets(id: string, from: number, to: number, signal?: AbortSignal) {
    const request = { params: { id }, query: { from, to }, signal };
    return unpackBuckets((await cloud.call(getHistoryBuckets, request)).packed);
  }

  async function downloadTotals(id: string, from: number, to: number, download: Download) {
    const { device, signal, onNews } = download;
    const zone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
    for (let at = to; at >= from; at = startOfMonth(at).getTime() - 1) {
      const query = { date: formatISO(at, { representation: 'date' }), zone };
      const days = await cloud.call(getHistoryDays, { params: { id }, query, signal });
      await archive.addCloudTotals(
        device,
        days.filter(({ start }) => start < to),
      );
      onNews();
    }
  }

  const source: Source = {
    syncedAt: async (device) => (await bookmarkOf(device).load())?.syncedAt,

    async download(download) {
      const { device, signal, onProgress, onNews } = download;
      if (!device.cloud) return;
      const { id } = device.cloud;
      const bookmark = bookmarkOf(device);
      const mark = (await bookmark.load()) ?? { stamps: [], totalsAt: 0 };
      const now = cloud.serverNow();
      const from = (Math.floor(now / DAY) - DAYS_IN_DETAIL) * DAY;
      const { oldest, days } = await cloud.call(getHistoryStamps, {
        params: { id },
        query: { from },
        signal,
      });

      const fetched = new Map(mark.stamps.map(({ start, stamp }) => [start, stamp]));
      let changed = days.filter(({ start, stamp }) => fetched.get(start) !== stamp);
      const total = changed.length;
      while (changed.length > 0) {
        const starts = changed.map(({ start }) => start);
        // Local days reach into the UTC days on both sides, which the phone may have condensed.
        const end = Math.max(...starts) + 2 * DAY;
        const first = Math.min(...starts.filter((start) => start > end - MAX_BUCKET_DAYS * DAY));
        const begin = first < now - DAY ? first - DAY : first;
        await archive.add(device, 'cloud', await fetchBuckets(id, begin, end, signal));
        if (signal.aborted) return;
        changed = changed.filter(({ start }) => start < first);
        mark.stamps = days.filter((day) => !changed.includes(day));
        await bookmark.save(mark);
        onProgress(1 - changed.length / total);
        onNews();
      }

      // A backlog can have changed any day that was not yet too old for one when we last asked.
      const unsettled = Math.max(oldest ?? Infinity, mark.totalsAt - MAX_BACKLOG_MS);
      if (unsettled < from) await downloadTotals(id, unsettled, from, download);
      if (signal.aborted) return;
      await bookmark.save({ ...mark, totalsAt: now, syncedAt: platform.clock.now() });
    },
  };

  return { ...source, fetchBuckets };
}
