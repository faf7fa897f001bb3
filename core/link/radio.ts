import type { Cancel } from '../clock';

/** A write characteristic and the notify characteristic that answers it. */
export interface BytePipe {
  /** At most `packetBytes` a call. Awaiting it is the flow control; it does not prove delivery. */
  write(bytes: Uint8Array): Promise<void>;
  /** One call per notification. */
  onBytes(listener: (bytes: Uint8Array) => void): Cancel;
}

/** One open Bluetooth connection. Several units can sit behind it. */
export interface RadioLink {
  frames: BytePipe;
  /** Only units that speak our protocol have the bulk characteristics. */
  bulk?: BytePipe;
  /** 20 to 244. */
  packetBytes: number;
  /** A fresh reading in dBm, or undefined when the phone cannot tell. */
  readRssi(): Promise<number | undefined>;
  /** Called once, for a drop and for our own `close`. */
  onClosed(listener: () => void): Cancel;
  close(): Promise<void>;
}

export type RadioFailure =
  | 'unsupported'
  | 'permission'
  | 'off'
  | 'locationOff'
  | 'scanThrottled'
  | 'notPaired'
  /** It did not take the connection: out of range, switched off, or held by another phone. */
  | 'unreachable'
  /** It lacks our characteristics. */
  | 'incompatible'
  | 'dropped';

export class RadioError extends Error {
  constructor(
    readonly failure: RadioFailure,
    options?: ErrorOptions,
  ) {
    super(`Bluetooth failed: ${failure}`, options);
  }
}

export interface Advert {
  /** Known to this phone only. */
  radioId: string;
  name?: string;
  rssi?: number;
}

export type RadioState = 'starting' | 'on' | 'off' | 'permission' | 'unsupported';

/** The phone's Bluetooth. Every failure is a `RadioError`. */
export interface Radio {
  /** Never opens a dialog on Android. On iOS the first use of the radio does. */
  hasPermission(): Promise<boolean>;
  /** Opens the system's dialog where it can still be shown. */
  requestPermission(): Promise<boolean>;
  /** Calls back with the present state, then with each change. */
  onState(listener: (state: RadioState) => void): Cancel;
  /** Reports adverts of our service until cancelled. A new scan ends the one before. */
  scan(onAdvert: (advert: Advert) => void, onError: (error: RadioError) => void): Cancel;
  /** Resolves once the link carries bytes, after the system's pairing dialog if one is needed. */
  connect(radioId: string, signal?: AbortSignal): Promise<RadioLink>;
}
