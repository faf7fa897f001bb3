import type { Account } from '@sunberth/core/api/accounts';
import type { BoundDevice } from '@sunberth/core/api/devices';
import type { Clock } from '@sunberth/core/clock';
import type { Sample } from '@sunberth/core/device';
import type { OwnedDevice } from '../../server/devices/ownership';
import type { Serve } from '../../server/http/serve';

export type MemoryUnit = Pick<
  BoundDevice,
  'serial' | 'model' | 'type' | 'firmwareVersion' | 'capabilities' | 'channelNames'
>;

export interface MemoryDevice extends OwnedDevice {
  accountId: string;
  nickname: string;
  boundAt: Date;
  unit: MemoryUnit;
  /** Oldest first. */
  samples: (Sample & { intervalMs: number })[];
}

/** What each part of the in-memory cloud is mounted with. */
export interface Memory {
  clock: Clock;
  serve: Serve;
  /** By account id. */
  accounts: Map<string, { account: Account; password: string }>;
  /** The account id of each sign-in, by session id. */
  sessions: Map<string, string>;
  /** By secret. */
  units: Map<string, MemoryUnit>;
  /** By device id. */
  devices: Map<string, MemoryDevice>;
}
