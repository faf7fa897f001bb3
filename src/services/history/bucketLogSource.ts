import { HOUR } from '@sunberth/core/clock';
import { BUCKET_MS, type Bucket } from '@sunberth/core/energy/bucket';
import { speaksOurProtocol } from '@sunberth/core/link/unit';
import { readBucketLog } from '@sunberth/core/protocol/bucketLog';
import { z } from 'zod';
import type { Device } from '../devices/device';
import type { Archive } from './archive';
import { bookmarkKey } from './shelves';
import type { HistoryDependencies, Source } from './source';

const BUCKETS_IN_LONGEST_DAY = (25 * HOUR) / BUCKET_MS;
const BUCKETS_PER_WRITE = 3 * BUCKETS_IN_LONGEST_DAY;

const FORMAT = {
  version: 1,
  schema: z.object({
    /** The start of the newest bucket read. */
    newest: z.number(),
    /** What downloads that were cut short left out, newest first. */
    unread: z.array(z.object({ since: z.number(), until: z.number() })),
    syncedAt: z.number().optional(),
  }),
};

/** The 15-minute log of a unit that speaks our protocol. */
export function createBucketLogSource(
  { platform: { clock }, storage, devices }: HistoryDependencies,
  archive: Archive,
): Source {
  const bookmarkOf = (device: Device) => storage.cached(bookmarkKey(device, 'log'), FORMAT);

  return {
    syncedAt: async (device) => (await bookmarkOf(device).load())?.syncedAt,

    async download({ device, signal, onProgress, onNews }) {
      const unit = devices.unit(device.id);
      if (!unit || !speaksOurProtocol(unit.identity)) return;
      const bookmark = bookmarkOf(device);
      const startedAt = clock.now();
      const stored = await bookmark.load();
      // A bookmark from the future was made by a wrong clock, and would hide all that is new.
      const mark = stored && stored.newest <= startedAt ? stored : { newest: 0, unread: [] };
      const unread = [{ since: mark.newest + BUCKET_MS, until: startedAt }, ...mark.unread];

      for (const [index, stretch] of unread.entries()) {
        let batch: Bucket[] = [];
        // A phone that is short of room condenses each batch at once, and needs whole days for that.
        let dayAfter: Bucket[] = [];
        for await (const page of readBucketLog(unit, { ...stretch, signal })) {
          batch.push(...page.buckets);
          onProgress(page.fraction);
          if (batch.length < (page.fraction < 1 ? BUCKETS_PER_WRITE : 1)) continue;
          await archive.add(device, 'log', [...dayAfter, ...batch]);
          if (signal.aborted) return;
          const starts = batch.map(({ start }) => start);
          mark.newest = Math.max(mark.newest, ...starts);
          mark.unread = [{ ...stretch, until: Math.min(...starts) }, ...unread.slice(index + 1)];
          await bookmark.save(mark);
          onNews();
          dayAfter = batch.slice(-BUCKETS_IN_LONGEST_DAY);
          batch = [];
        }
      }
      if (!signal.aborted) await bookmark.save({ ...mark, unread: [], syncedAt: startedAt });
    },
  };
}
