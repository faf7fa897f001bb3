import { DAY } from '@sunberth/core/clock';
import type { Bucket, Period } from '@sunberth/core/energy/bucket';
import { byStart, covers, inOrder, mergeSources } from '@sunberth/core/energy/merge';
import { dayBoundaries, groupBuckets } from '@sunberth/core/energy/periods';
import { groups } from 'd3-array';
import type { Device } from '../devices/device';
import type { DevicesService } from '../devices/devicesService';
import { createTurns } from '../turns';
import type { RowKind, Shelves } from './shelves';

/** For all devices together. Android gives the whole app 6 MB. */
const BUDGET_BYTES: Record<RowKind, number> = { quarters: 2_850_000, totals: 900_000 };
/** With this, a phone that is far from its budget need not read its rows to know. */
const LARGEST_ROW_BYTES = 16_000;

/** A daily total is filed under its date, so that it stays that day's in any other zone. */
function dateOf({ start }: Period) {
  const date = new Date(start);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
}

const fuller = (stored: Bucket | undefined, given: Bucket) =>
  stored && !covers(given, stored) ? stored : given;

export type Archive = ReturnType<typeof createArchive>;

/** The history on the phone: quarter hours while there is room for them, then daily totals. */
export function createArchive(shelves: Shelves, devices: Pick<DevicesService, 'get'>) {
  const inTurn = createTurns();

  async function buckets(device: Device, from: number, to: number, unshelved: Bucket[] = []) {
    const [log, cloud, shelved] = await Promise.all([
      shelves.read(device, 'log', from, to),
      shelves.read(device, 'cloud', from, to),
      shelves.read(device, 'live', from, to),
    ]);
    const live = byStart(shelved);
    for (const bucket of unshelved.filter(({ start }) => start >= from && start < to)) {
      live.set(bucket.start, fuller(live.get(bucket.start), bucket));
    }
    return mergeSources([log, cloud, inOrder(live.values())]);
  }

  function shelveTotals(device: Device, days: Period[]) {
    const totals = days
      .filter((day) => day.seconds > 0)
      .map((day) => ({ ...day, start: dateOf(day) }));
    return shelves.revise(device, device.cloud ? 'cloudTotals' : 'totals', totals, fuller);
  }

  /** A bound device's days are summed with and without the cloud, so that one outlasts sign-out. */
  async function condense(deviceId: string, start: number) {
    const device = devices.get(deviceId);
    if (!device) return;
    const days = [start, start + DAY - 1].flatMap((at) => dayBoundaries('day', new Date(at)));
    const [from, to] = [Math.min(...days), Math.max(...days)];
    for (const view of device.cloud ? [device, { ...device, cloud: undefined }] : [device]) {
      await shelveTotals(view, groupBuckets(await buckets(view, from, to), [...new Set(days)]));
    }
  }

  async function keepBudget(kind: RowKind) {
    const rows = (await shelves.rows()).filter((row) => row.kind === kind);
    if (rows.length * LARGEST_ROW_BYTES <= BUDGET_BYTES[kind]) return;
    let excess = (await shelves.bytesOf(rows)) - BUDGET_BYTES[kind];
    for (const [start, oldest] of groups(rows, (row) => row.start).sort(([a], [b]) => a - b)) {
      if (excess <= 0) return;
      const deviceIds = new Set(oldest.map(({ deviceId }) => deviceId));
      if (kind === 'quarters') for (const deviceId of deviceIds) await condense(deviceId, start);
      excess -= await shelves.bytesOf(oldest);
      for (const { key } of oldest) await shelves.remove(key);
    }
  }

  const write = (work: () => Promise<void>) =>
    inTurn(async () => {
      await work();
      await keepBudget('quarters');
      await keepBudget('totals');
    });

  return {
    buckets,

    /** Puts the stored totals in the place of days whose quarter hours have gone. */
    async withTotals(device: Device, days: Period[]): Promise<Period[]> {
      const dates = days.map(dateOf);
      const range = [Math.min(...dates), Math.max(...dates) + DAY] as const;
      const totals = byStart(
        mergeSources([
          await shelves.read(device, 'cloudTotals', ...range),
          await shelves.read(device, 'totals', ...range),
        ]),
      );
      return days.map((day) => {
        const stored = totals.get(dateOf(day));
        return stored && !covers(day, stored) ? { ...day, ...stored, start: day.start } : day;
      });
    },

    /** The device's own log makes other accounts of the same quarter hours needless. */
    add: (device: Device, source: 'log' | 'cloud' | 'live', given: Bucket[]) =>
      write(async () => {
        if (source === 'log') {
          await shelves.revise(device, 'log', given, fuller);
          for (const other of ['cloud', 'live'] as const) {
            await shelves.revise(device, other, given, (stored, logged) =>
              stored && covers(logged, stored) ? undefined : stored,
            );
          }
          return;
        }
        const starts = given.map(({ start }) => start);
        const log = byStart(
          await shelves.read(device, 'log', Math.min(...starts), Math.max(...starts) + 1),
        );
        const needed = given.filter((bucket) => !covers(log.get(bucket.start), bucket));
        await shelves.revise(
          device,
          source,
          needed,
          source === 'live' ? fuller : (_, news) => news,
        );
      }),

    addCloudTotals: (device: Device, days: Period[]) => write(() => shelveTotals(device, days)),

    /** A moment on the oldest day that anything is stored of. */
    async oldest(device: Device): Promise<number> {
      const rows = (await shelves.rows()).filter((row) => row.deviceId === device.id);
      const firstOf = async (kind: RowKind) => {
        const ofKind = rows.filter((row) => row.kind === kind);
        const start = Math.min(...ofKind.map((row) => row.start));
        const first = await Promise.all(
          ofKind.filter((row) => row.start === start).map(({ key }) => shelves.load(key)),
        );
        return Math.min(...first.flat().map((bucket) => bucket.start));
      };
      const date = new Date(await firstOf('totals'));
      const total = new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate());
      return Math.min(await firstOf('quarters'), total.getTime() || Infinity);
    },

    removeFolder: (folder: string) => inTurn(() => shelves.removeFolder(folder)),
  };
}
