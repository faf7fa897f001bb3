import type { Cancel } from '@sunberth/core/clock';
import type { Sample } from '@sunberth/core/device';
import type { Advert, RadioFailure } from '@sunberth/core/link/radio';
import type { Unit, UnitIdentity } from '@sunberth/core/link/unit';
import type { Emitter } from 'nanoevents';
import type { StoreApi } from 'zustand/vanilla';

/** The likely cause that the owner is told. */
export type BluetoothProblem =
  | RadioFailure
  | 'weakSignal'
  /** The radio connected, but no unit answered behind it. */
  | 'noAnswer';

export interface ScanState {
  phase: 'idle' | 'starting' | 'scanning' | 'done' | 'failed';
  endsAt: number;
  /** Strongest first. */
  adverts: Advert[];
  problem?: BluetoothProblem;
}

export interface LinkState {
  phase: 'connecting' | 'connected' | 'waiting';
  /** Why the last attempt failed. It stays while the next one is connecting. */
  problem?: BluetoothProblem;
}

export interface KnownRadio {
  radioId: string;
  name?: string;
  units: UnitIdentity[];
}

export interface ConnectedUnit {
  radioId: string;
  radioName?: string;
  unit: Unit;
}

export interface BluetoothEvents {
  /** A unit can be used, or its identity changed. It comes before the unit's first sample. */
  unit: (connected: ConnectedUnit) => void;
  sample: (connected: ConnectedUnit, sample: Sample) => void;
  closed: (radioId: string) => void;
}

export interface BluetoothService {
  store: StoreApi<{ scan: ScanState; links: Record<string, LinkState> }>;
  events: Emitter<BluetoothEvents>;
  /** Asks for permission, then scans. A failed scan starts again once its cause is gone. */
  startScan(): void;
  stopScan(): void;
  /** Resolves with the first unit behind the radio, or with why there is none. */
  connect(advert: Advert, signal?: AbortSignal): Promise<ConnectedUnit | BluetoothProblem>;
  /** The radios to stay connected to while the app is in front. One left out is let go. */
  keepConnected(radios: KnownRadio[]): void;
  /** Skips the back-off of one radio, or of all. */
  retryNow(radioId?: string): void;
  /** Keeps the links open in the background until cancelled. */
  hold(): Cancel;
}
