import { DAY } from '@sunberth/core/clock';
import type { Bucket } from '@sunberth/core/energy/bucket';
import { byStart, inOrder } from '@sunberth/core/energy/merge';
import { packBuckets, unpackBuckets } from '@sunberth/core/energy/packing';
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
const ROW_KEY = /^history\/([^/]+)\/.*?(\w+)\/(\d+)$/;
const ROW_FORMAT = { version: 1, schema: z.string() };
const ENVELOPE_BYTES = 40;

export const deviceFolder = (deviceId: string) => `${ROOT}${encodeURIComponent(deviceId)}/`;
export const accountFolder = (deviceId: string) => `${deviceFolder(deviceId)}account/`;

/** What came from the account is filed under its binding, so that no later owner can read it. */
function folderOf({ id, cloud }: Device, shelf: Shelf) {
  const owner = SHELVES[shelf].fromAccount ? `${accountFolder(id)}${cloud?.id}/` : deviceFolder(id);
  return `${owner}${shelf}/`;
}

/** Where a source notes how far it has got. */
export const bookmarkKey = (device: Device, shelf: Shelf) => `${folderOf(device, shelf)}bookmark`;

/** The phone refused a write, most likely because its storage is full. */
export class NotStoredError extends Error {}

export interface Row {
  key: string;
  device: Device;
  shelf: Shelf;
  kind: RowKind;
  start: number;
}

export type Shelves = ReturnType<typeof createShelves>;

/** Packed buckets in bounded rows, by device and source. It keeps only their keys in memory. */
export function createShelves(storage: StorageService, devices: Pick<DevicesService, 'get'>) {
  /** The size of each row, once it has been read or written. */
  let listing: Promise<Map<string, number | undefined>> | undefined;
  const sizes = () =>
    (listing ??= storage.keys(ROOT).then(
      (keys) => new Map(keys.filter((key) => ROW_KEY.test(key)).map((key) => [key, undefined])),
      (error: unknown) => {
        listing = undefined;
        throw error;
      },
    ));

  const keyOf = (device: Device, shelf: Shelf, at: number) =>
    `${folderOf(device, shelf)}${Math.floor(at / ROW_SPAN_MS[SHELVES[shelf].kind])}`;

  /** Undefined once its device or its binding has gone. */
  function rowOf(key: string): Row | undefined {
    const [, id = '', name = '', index] = ROW_KEY.exec(key) ?? [];
    const device = devices.get(decodeURIComponent(id));
    if (!device || !(name in SHELVES)) return undefined;
    const shelf = name as Shelf;
    const { kind, fromAccount } = SHELVES[shelf];
    const start = Number(index) * ROW_SPAN_MS[kind];
    const isCurrent = key === keyOf(device, shelf, start) && (device.cloud || !fromAccount);
    return isCurrent ? { key, device, shelf, kind, start } : undefined;
  }

  async function noteSize(key: string, text: string) {
    const bytes = key.length + text.length + ENVELOPE_BYTES;
    (await sizes()).set(key, bytes);
    return bytes;
  }

  const loadText = async (key: string) => (await storage.cached(key, ROW_FORMAT).load()) ?? '';

  async function remove(key: string) {
    (await sizes()).delete(key);
    await storage.cached(key, ROW_FORMAT).remove();
  }

  async function load({ device, shelf, key }: Pick<Row, 'device' | 'shelf' | 'key'>) {
    const known = await sizes();
    if (!known.has(key)) return [];
    const text = await loadText(key);
    try {
      return unpackBuckets(text);
    } catch {
      // Without its bookmark the source is read again from the start, which mends the row.
      if (known.delete(key) && shelf !== 'live') await remove(bookmarkKey(device, shelf));
      return [];
    }
  }

  async function save(key: string, text: string) {
    if (!rowOf(key)) return;
    if (!(await storage.cached(key, ROW_FORMAT).save(text))) throw new NotStoredError();
    await noteSize(key, text);
  }

  return {
    async read(device: Device, shelf: Shelf, from: number, to: number): Promise<Bucket[]> {
      const span = ROW_SPAN_MS[SHELVES[shelf].kind];
      const rows: Promise<Bucket[]>[] = [];
      for (let at = from - (from % span); at < to; at += span) {
        rows.push(load({ device, shelf, key: keyOf(device, shelf, at) }));
      }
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
      const keys = buckets.map(({ start }) => keyOf(device, shelf, start));
      for (const key of new Set(keys)) {
        const row = byStart(await load({ device, shelf, key }));
        let changed = false;
        for (const given of buckets.filter((_, index) => keys[index] === key)) {
          const chosen = choose(row.get(given.start), given);
          changed ||= chosen !== row.get(given.start);
          if (chosen) row.set(given.start, chosen);
          else row.delete(given.start);
        }
        if (!changed) continue;
        await (row.size > 0 ? save(key, packBuckets(inOrder(row.values()))) : remove(key));
      }
    },

    rows: async () => [...(await sizes()).keys()].flatMap((key) => rowOf(key) ?? []),
    bytesOf: async ({ key }: Row) => (await sizes()).get(key) ?? noteSize(key, await loadText(key)),
    load,
    remove,

    async removeFolder(folder: string) {
      const known = await sizes();
      for (const key of known.keys()) if (key.startsWith(folder)) known.delete(key);
      await storage.removeAll(folder);
    },

    /** Removes the rows of devices and bindings that went while the app was being closed. */
    async sweep() {
      for (const key of [...(await sizes()).keys()]) if (!rowOf(key)) await remove(key);
    },
  };
}
