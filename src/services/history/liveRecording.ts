import { DAY, MINUTE } from '@sunberth/core/clock';
import { BLE_INTERVAL_MS, sampleSchema, type Sample } from '@sunberth/core/device';
import { bucketStart, joinPieces } from '@sunberth/core/energy/bucket';
import { byStart, inOrder } from '@sunberth/core/energy/merge';
import { packBuckets, unpackBuckets } from '@sunberth/core/energy/packing';
import { createRecorder } from '@sunberth/core/energy/recorder';
import { z } from 'zod';
import type { Device } from '../devices/device';
import type { StorageService } from '../storage/storageService';
import type { Archive } from './archive';
import { bookmarkKey } from './shelves';

/** A sample this much older than the last means that the phone's clock was set back. */
const CLOCK_SET_BACK_MS = MINUTE;
/** How long finished buckets wait in memory while the phone refuses to store them. */
const LONGEST_WAIT_MS = 7 * DAY;

const FORMAT = {
  version: 1,
  schema: z.object({ last: sampleSchema, unshelved: z.string().refine(unpackBuckets) }),
};

export type LiveRecording = Awaited<ReturnType<typeof openLiveRecording>>;

/**
 * Records what the phone sees of one device. The last sample is stored with the buckets that lead
 * up to it, so after a restart a counter's rise is neither lost nor counted twice.
 */
export async function openLiveRecording(storage: StorageService, archive: Archive, device: Device) {
  const bookmark = storage.cached(bookmarkKey(device, 'live'), FORMAT);
  const stored = await bookmark.load();
  const pending = byStart(stored ? unpackBuckets(stored.unshelved) : []);
  const recorder = createRecorder();
  let last: Sample | undefined;

  function add({ at, values }: Sample) {
    if (last && at < last.at - CLOCK_SET_BACK_MS) {
      recorder.end();
      for (const { start } of unshelved()) if (start >= bucketStart(at)) pending.delete(start);
    } else if (last && at <= last.at) return;
    last = { at, values };
    recorder.add({ at, values, intervalMs: BLE_INTERVAL_MS });
  }

  function unshelved() {
    for (const piece of recorder.take()) {
      pending.set(piece.start, joinPieces(pending.get(piece.start), piece));
    }
    return inOrder(pending.values());
  }

  if (stored) add(stored.last);
  let saved = last;

  /** Resolves with whether there was anything new. What could not be stored is tried next time. */
  async function save() {
    if (!last || last === saved) return false;
    const { at } = (saved = last);
    const buckets = unshelved();
    const finished = buckets.filter(({ start }) => start < bucketStart(at));
    const shelved =
      (await bookmark.save({ last, unshelved: packBuckets(buckets) })) &&
      finished.length > 0 &&
      (await archive.add(device, 'live', finished).then(
        () => true,
        () => false,
      ));
    for (const { start } of finished) {
      if (shelved || start < at - LONGEST_WAIT_MS) pending.delete(start);
    }
    return true;
  }

  return { add, unshelved, save, lastAt: () => last?.at };
}
