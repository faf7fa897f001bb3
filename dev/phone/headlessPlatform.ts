import { hash, randomUUID } from 'node:crypto';
import type { Clock } from '@sunberth/core/clock';
import type { Downloads, KeyValueStorage, Platform, Vault } from '../../src/services/platform';
import { createFakePush } from '../push/fakePush';
import { createPhoneStore, type PhoneStore } from '../world/phoneConditions';
import { createSimulatedRadio, type Transmitter } from '../world/simulatedRadio';
import { phoneSystem } from './phoneSystem';

interface HeadlessOptions extends Partial<Platform> {
  clock: Clock;
  /** The radios in range. More can be added to the list later. */
  nearby?: Transmitter[];
  phone?: PhoneStore;
  /** Without one, every request fails before it opens a connection. */
  serverUrl?: string;
}

const nothing = () => {};
const done = () => Promise.resolve();
const granted = () => Promise.resolve('granted' as const);

function createMemoryStorage(): KeyValueStorage {
  const rows = new Map<string, string>();
  return {
    get: (key) => Promise.resolve(rows.get(key) ?? null),
    set: (key, value) => Promise.resolve(void rows.set(key, value)),
    remove: (key) => Promise.resolve(void rows.delete(key)),
    keys: () => Promise.resolve([...rows.keys()]),
  };
}

function createMemoryVault(): Vault {
  let held: string | undefined;
  return {
    read: () => Promise.resolve(held),
    write: (secret) => Promise.resolve(void (held = secret)),
    clear: () => Promise.resolve((held = undefined)),
  };
}

function createMemoryDownloads(): Downloads {
  const files = new Map<string, Uint8Array>();
  return {
    async fetch(url, name, { signal }) {
      const response = await fetch(url, { signal });
      if (!response.ok) throw new Error(`The download got status ${response.status}.`);
      files.set(name, new Uint8Array(await response.arrayBuffer()));
    },
    read: (name) => Promise.resolve(files.get(name)),
    remove: (name) => Promise.resolve(void files.delete(name)),
    names: () => Promise.resolve([...files.keys()]),
  };
}

/** A phone with no screen, for running the app's real services in Node. Any part can be replaced. */
export function createHeadlessPlatform(options: HeadlessOptions): Platform {
  const { nearby = [], phone = createPhoneStore(), serverUrl = 'offline:', ...parts } = options;
  const tray = {
    permission: granted,
    requestPermission: granted,
    nameChannels: done,
    show: done,
    clear: done,
    onTap: () => nothing,
  };
  return {
    ...phoneSystem(phone),
    build: { serverUrl, version: '0.0.0' },
    radio: createSimulatedRadio({ clock: parts.clock, phone, transmitters: () => nearby }),
    storage: createMemoryStorage(),
    vault: createMemoryVault(),
    downloads: createMemoryDownloads(),
    systemSettings: { open: done },
    locale: { tags: () => ['en-GB'], temperatureUnit: () => 'celsius' },
    window: { applyAppearance: nothing },
    splash: { hide: nothing },
    files: { share: done, pick: () => Promise.resolve('cancelled') },
    crypto: {
      sha256: (bytes) => Promise.resolve(hash('sha256', bytes, 'buffer')),
      randomUuid: randomUUID,
    },
    screenLock: { keepAwake: () => nothing },
    createPush: (context) => createFakePush({ ...context, tray, subscribe: () => nothing }),
    ...parts,
  };
}
