import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../platform';

interface Format<T> {
  version: number;
  schema: z.ZodType<T>;
}

export interface StoredRecord<T> {
  /** A missing or damaged record is undefined. */
  load(): Promise<T | undefined>;
  /** Resolves with whether it was written. */
  save(value: T): Promise<boolean>;
  remove(): Promise<boolean>;
}

type Work = () => Promise<unknown>;

const envelopeSchema = z.object({ version: z.int(), revision: z.int(), data: z.unknown() });

function seal<T>({ version }: Format<T>, revision: number, data: T) {
  return JSON.stringify({ version, revision, data });
}

function unseal<T>({ version, schema }: Format<T>, text: string | null) {
  if (text === null) return undefined;
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    if (envelope.version !== version) return undefined;
    return { revision: envelope.revision, data: schema.parse(envelope.data) };
  } catch {
    return undefined;
  }
}

export type StorageService = ReturnType<typeof createStorageService>;

/** Versioned, checked records over the phone's key-value storage. */
export function createStorageService(storage: KeyValueStorage) {
  const store = createStore(() => ({ failing: false }));
  const queues = new Map<string, Promise<boolean>>();
  /** Failed writes of durable records, tried again once another write shows that there is room. */
  const owed = new Map<string, Work>();

  /** Writes to one key run in order, so that an older value never lands last. */
  function write(key: string, work: Work, insist = false): Promise<boolean> {
    owed.delete(key);
    const settle = (written: boolean) => {
      if (queues.get(key) === turn) {
        queues.delete(key);
        if (insist && !written) owed.set(key, work);
      }
      store.setState({ failing: !written || owed.size > 0 });
      if (written) for (const [owedKey, again] of [...owed]) void write(owedKey, again, true);
      return written;
    };
    const turn: Promise<boolean> = Promise.resolve(queues.get(key))
      .then(work)
      .then(
        () => settle(true),
        () => settle(false),
      );
    queues.set(key, turn);
    return turn;
  }

  /** For what the app can do without: one row, and any trouble reading it is a miss. */
  function cached<T>(key: string, format: Format<T>): StoredRecord<T> {
    return {
      async load() {
        await queues.get(key);
        return unseal(format, await storage.get(key).catch(() => null))?.data;
      },
      save: (value) => write(key, () => storage.set(key, seal(format, 0, value))),
      remove: () => write(key, () => storage.remove(key)),
    };
  }

  /**
   * For what the owner made. It is kept twice, and the better copy is written last, so a write
   * that fails midway cannot cost both. `load` rejects if the storage cannot be read, since
   * starting empty would overwrite it.
   */
  function durable<T>(key: string, format: Format<T>): StoredRecord<T> {
    const slots = [key, `${key}.copy`].map((name) => ({ name, revision: 0 }));
    const oldestFirst = () => [...slots].sort((a, b) => a.revision - b.revision);
    const newestRevision = () => Math.max(...slots.map((slot) => slot.revision));

    async function writeBoth(value: T) {
      const revision = newestRevision() + 1;
      const text = seal(format, revision, value);
      for (const slot of oldestFirst()) {
        slot.revision = 0;
        await storage.set(slot.name, text);
        slot.revision = revision;
      }
    }

    return {
      async load() {
        await queues.get(key);
        const texts = await Promise.all(slots.map(({ name }) => storage.get(name)));
        const opened = new Map([...new Set(texts)].map((text) => [text, unseal(format, text)]));
        const copies = texts.map((text) => opened.get(text));
        slots.forEach((slot, index) => (slot.revision = copies[index]?.revision ?? 0));
        return copies.find((copy) => copy?.revision === newestRevision())?.data;
      },
      save: (value) => write(key, () => writeBoth(value), true),
      remove: () => write(key, () => Promise.all(slots.map(({ name }) => storage.remove(name)))),
    };
  }

  async function keys(prefix: string) {
    await Promise.all(queues.values());
    return (await storage.keys()).filter((key) => key.startsWith(prefix));
  }

  async function removeAll(prefix: string) {
    const found = await keys(prefix);
    await Promise.all(found.map((key) => write(key, () => storage.remove(key))));
  }

  return { store, cached, durable, keys, removeAll };
}
