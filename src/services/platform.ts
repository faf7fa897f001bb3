import type { Cancel, Clock } from '@sunberth/core/clock';
import type { Radio } from '@sunberth/core/link/radio';
import type { PushFactory } from './push/pushService';

export interface KeyValueStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<readonly string[]>;
}

/** One secret in the phone's keychain. */
export interface Vault {
  read(): Promise<string | undefined>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Network {
  /** Calls back with each change. Unknown counts as connected: our own requests decide. */
  onConnected(listener: (connected: boolean) => void): Cancel;
}

export interface Lifecycle {
  /** False in the background and in a background task, but not under a dialog that we opened. */
  isForeground(): boolean;
  onForeground(listener: (foreground: boolean) => void): Cancel;
}

export interface SystemSettings {
  open(page: 'app' | 'bluetooth' | 'location'): Promise<void>;
}

export interface Locale {
  /** The owner's locales, such as `de-AT`, the preferred one first. */
  tags(): string[];
  temperatureUnit(): 'celsius' | 'fahrenheit';
}

export interface AppWindow {
  /** Makes the system's own surfaces, such as the keyboard, follow the app's appearance. */
  applyAppearance(appearance: 'system' | 'light' | 'dark', background: string): void;
}

export interface Splash {
  hide(): void;
}

export type PickedFile = { name: string; bytes: Uint8Array } | 'cancelled' | 'tooLarge';

export interface Files {
  /** Opens the share sheet with a UTF-8 text file. */
  share(file: { name: string; mimeType: string; text: string }): Promise<void>;
  pick(maxBytes: number): Promise<PickedFile>;
}

/** Downloaded files that outlast a restart. */
export interface Downloads {
  /** A failed or aborted download leaves no file behind. */
  fetch(
    url: string,
    name: string,
    options: { signal: AbortSignal; onProgress: (bytes: number) => void },
  ): Promise<void>;
  read(name: string): Promise<Uint8Array | undefined>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
}

export interface Cryptography {
  sha256(bytes: Uint8Array): Promise<Uint8Array>;
  randomUuid(): string;
}

export interface ScreenLock {
  /** Keeps the screen on until cancelled. */
  keepAwake(tag: string): Cancel;
}

/** All that the app needs from the phone. The entry point hands it in. */
export interface Platform {
  clock: Clock;
  build: { serverUrl: string; version: string };
  radio: Radio;
  storage: KeyValueStorage;
  vault: Vault;
  network: Network;
  lifecycle: Lifecycle;
  systemSettings: SystemSettings;
  locale: Locale;
  window: AppWindow;
  splash: Splash;
  files: Files;
  downloads: Downloads;
  crypto: Cryptography;
  screenLock: ScreenLock;
  createPush: PushFactory;
}
