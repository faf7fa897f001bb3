import { openDailyLog, type DeviceDay } from '@sunberth/core/profiles/dailyLog';
import { z } from 'zod';
import type { Device } from '../devices/device';
import { deviceFolder, NotStoredError } from './shelves';
import type { HistoryDependencies, Source } from './source';

const MOST_DAYS = 1100;
const DAYS_PER_WRITE = 14;

const figure = z.number().nullish();
/** Solar, charge and load in Wh, and the peak in W. A list is a third the size of an object. */
const daySchema = z.tuple([figure, figure, figure, figure]);

const FORMAT = {
  version: 1,
  schema: z.object({
    readAt: z.number(),
    daysRun: z.number().optional(),
    /** By days ago. Null is a day not read yet, and 0 one that the device has no record of. */
    days: z.array(z.union([daySchema, z.literal(0)]).nullish()),
  }),
};

/** A stock unit's days as it counts them itself, newest first, as they stood at `readAt`. */
export interface OwnDays {
  readAt: number;
  days: DeviceDay[];
}

/** The daily log of a stock unit. Its days have no dates, so they stay apart from the buckets. */
export function createDailyLogSource({
  platform: { clock },
  storage,
  devices,
}: HistoryDependencies) {
  const recordOf = ({ id }: Device) => storage.cached(`${deviceFolder(id)}ownDays`, FORMAT);

  const source: Source = {
    syncedAt: async (device) => (await recordOf(device).load())?.readAt,

    async download({ device, signal, onProgress, onNews }) {
      const unit = devices.unit(device.id);
      const log = unit && (await openDailyLog(unit));
      if (!log) return;
      const { daysRun, firstDaysAgo, length } = log;
      const record = recordOf(device);
      const stored = await record.load();
      const readAt = clock.now();

      // Only the count of days run tells how far the stored days have moved. The newest of them
      // was still running, so it is read again.
      const moved = (daysRun ?? NaN) - (stored?.daysRun ?? NaN);
      const kept = stored && moved >= 0 ? [...Array<null>(moved + 1), ...stored.days.slice(1)] : [];
      const days = kept.slice(0, MOST_DAYS);
      const missing = Array.from({ length }, (_, position) => position).filter(
        (position) => (days[firstDaysAgo + position] ?? null) === null,
      );

      for (const [done, position] of missing.entries()) {
        days[firstDaysAgo + position] = 0;
        for await (const day of log.read({ skip: position, count: 1 }, signal)) {
          days[day.daysAgo] = [day.solarWh, day.chargeWh, day.loadWh, day.peakW];
        }
        onProgress((done + 1) / missing.length);
        if ((done + 1) % DAYS_PER_WRITE > 0 && done + 1 < missing.length) continue;
        // If a new day began meanwhile, some of these days were read one place along.
        if ((await openDailyLog(unit))?.daysRun !== daysRun || signal.aborted) return;
        if (!(await record.save({ readAt, daysRun, days }))) throw new NotStoredError();
        onNews();
      }
    },
  };

  async function ownDays(device: Device): Promise<OwnDays | undefined> {
    const stored = await recordOf(device).load();
    if (!stored) return undefined;
    const days = stored.days.flatMap((day, daysAgo) => {
      if (!day) return [];
      const [solarWh, chargeWh, loadWh, peakW] = day.map((value) => value ?? undefined);
      return { daysAgo, solarWh, chargeWh, loadWh, peakW };
    });
    return days.length > 0 ? { readAt: stored.readAt, days } : undefined;
  }

  return { ...source, ownDays };
}
