import { DAY, sleep, type Clock } from '@sunberth/core/clock';
import type { Bucket } from '@sunberth/core/energy/bucket';
import { byStart, inOrder } from '@sunberth/core/energy/merge';
import { packBuckets, unpackBuckets } from '@sunberth/core/energy/packing';
import { group, range, sum } from 'd3-array';
import { z } from 'zod';
import type { Device } from '../devices/device';
import type { DevicesService } from '../devices/devicesService';
import type { StorageService } from '../storage/storageService';

/** A row holds one UTC day of quarter hours, or 96 daily totals. */
const ROW_SPAN_MS = { quarters: DAY, totals: 96 * DAY };
export type RowKind = keyof typeof ROW_SPAN_MS;

const SHELVES = {
  log: { kind: 'quarters', fromAccount: false },
  live: { kind: 'quarters', fromAccount: false },
  totals: { kind: 'totals', fromAccount: false },
  cloud: { kind: 'quarters', fromAccount: true },
  cloudTotals: { kind: 'totals', fromAccount: true },
} as const;
type Shelf = keyof typeof SHELVES;

const ROOT = 'history/';
const ROW_KEY = /\/(\w+)\/(\d+)$/;
const BOOKMARK = 'bookmark';
const ROW_FORMAT = { version: 1, schema: z.string() };
const ENVELOPE_BYTES = 40;
/** A start's first write measures hundreds of rows, and samples must not wait for that. */
const MEASURED_AT_ONCE = 24;

export const deviceFolder = (deviceId: string) => `${ROOT}${encodeURIComponent(deviceId)}/`;
export const accountFolder = (deviceId: string) => `${deviceFolder(deviceId)}account/`;

/** What came from the account is filed under its binding, so that no later owner can read it. */
const bindingFolder = ({ id, cloud }: Device) => `${accountFolder(id)}${cloud?.id}/`;

const folderOf = (device: Device, shelf: Shelf) =>
  `${SHELVES[shelf].fromAccount ? bindingFolder(device) : deviceFolder(device.id)}${shelf}/`;

/** Where a source notes how far it has got. */
export const bookmarkKey = (device: Device, shelf: Shelf) => folderOf(device, shelf) + BOOKMARK;

/** The phone refused a write, most likely because its storage is full. */
export class NotStoredError extends Error {}

export interface Row {
  key: string;
  deviceId: string;
  kind: RowKind;
  start: number;
  /** Known once it has been read or written. */
  bytes?: number;
}

const isShelf = (name: string): name is Shelf => name in SHELVES;
const deviceIdIn = (key: string) => decodeURIComponent(key.split('/')[1] ?? '');
const sizeOf = (key: string, text: string) => key.length + text.length + ENVELOPE_BYTES;

function rowOf(key: string): Row | undefined {
  const [, shelf = '', index] = ROW_KEY.exec(key) ?? [];
  if (!isShelf(shelf)) return undefined;
  const { kind } = SHELVES[shelf];
  return { key, deviceId: deviceIdIn(key), kind, start: Number(index) * ROW_SPAN_MS[kind] };
}

export type Shelves = ReturnType<typeof createShelves>;

/** Packed buckets in bounded rows, by device and source. It keeps only their keys in memory. */
export function createShelves(
  storage: StorageService,
  devices: Pick<DevicesService, 'get'>,
  clock: Clock,
) {
  const recordOf = (key: string) => storage.cached(key, ROW_FORMAT);

  /** False once its device or its binding has gone. */
  function isCurrent(key: string) {
    const device = devices.get(deviceIdIn(key));
    if (!device) return false;
    return (
      !key.startsWith(accountFolder(device.id)) ||
      (!!device.cloud && key.startsWith(bindingFolder(device)))
    );
  }

  /** Also removes what is left of devices and bindings that went while the app was being closed. */
  async function list() {
    const rows = new Map<string, Row>();
    for (const key of await storage.keys(ROOT)) {
      const row = rowOf(key);
      if (!isCurrent(key)) await recordOf(key).remove();
      else if (row) rows.set(key, row);
    }
    return rows;
  }

  let listing: ReturnType<typeof list> | undefined;
  const known = () =>
    (listing ??= list().catch((error: unknown) => {
      listing = undefined;
      throw error;
    }));

  async function loadText(row: Row) {
    const record = recordOf(row.key);
    // A row that counts as damaged is written over, so one failed read must not decide that.
    const text = (await record.load()) ?? (await record.load()) ?? '';
    row.bytes = sizeOf(row.key, text);
    return text;
  }

  async function remove(key: string) {
    (await known()).delete(key);
    await recordOf(key).remove();
  }

  async function load(key: string) {
    const rows = await known();
    const row = rows.get(key);
    if (!row) return [];
    const text = await loadText(row);
    try {
      return unpackBuckets(text);
    } catch {
      // Without its bookmark the source is read again from the start, which mends the row.
      const bookmark = key.replace(/\d+$/, BOOKMARK);
      if (rows.delete(key) && !bookmark.endsWith(`/live/${BOOKMARK}`)) await remove(bookmark);
      return [];
    }
  }

  async function save(key: string, text: string) {
    const row = rowOf(key);
    if (!row || !isCurrent(key)) return;
    if (!(await recordOf(key).save(text))) throw new NotStoredError();
    (await known()).set(key, { ...row, bytes: sizeOf(key, text) });
  }

  return {
    async read(device: Device, shelf: Shelf, from: number, to: number): Promise<Bucket[]> {
      const span = ROW_SPAN_MS[SHELVES[shelf].kind];
      const folder = folderOf(device, shelf);
      const rows = range(Math.floor(from / span), to / span).map((index) =>
        load(`${folder}${index}`),
      );
      return (await Promise.all(rows)).flat().filter(({ start }) => start >= from && start < to);
    },

    /**
     * Puts what `choose` gives in the place of each bucket, in order. Undefined empties the place.
     * Calls must not overlap.
     */
    async revise(
      device: Device,
      shelf: Shelf,
      buckets: readonly Bucket[],
      choose: (stored: Bucket | undefined, given: Bucket) => Bucket | undefined,
    ) {
      const span = ROW_SPAN_MS[SHELVES[shelf].kind];
      for (const [index, ofRow] of group(buckets, ({ start }) => Math.floor(start / span))) {
        const key = `${folderOf(device, shelf)}${index}`;
        const row = byStart(await load(key));
        let changed = false;
        for (const given of ofRow) {
          const chosen = choose(row.get(given.start), given);
          changed ||= chosen !== row.get(given.start);
          if (chosen) row.set(given.start, chosen);
          else row.delete(given.start);
        }
        if (!changed) continue;
        await (row.size > 0 ? save(key, packBuckets(inOrder(row.values()))) : remove(key));
      }
    },

    rows: async () => [...(await known()).values()],

    async bytesOf(rows: Row[]) {
      for (const [index, row] of rows.filter(({ bytes }) => bytes === undefined).entries()) {
        if (index % MEASURED_AT_ONCE === 0) await sleep(clock, 0);
        await loadText(row);
      }
      return sum(rows, ({ bytes }) => bytes);
    },
    load,
    remove,

    async removeFolder(folder: string) {
      const rows = await known();
      for (const key of rows.keys()) if (key.startsWith(folder)) rows.delete(key);
      await storage.removeAll(folder);
    },
  };
}
