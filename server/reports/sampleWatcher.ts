import type { DeviceType, Sample } from '@sunberth/core/device';
import type { PoolClient } from 'pg';

/** One device's share of a group commit. Both lists are oldest first, and either can be empty. */
export interface DeviceNews {
  deviceId: string;
  type: DeviceType;
  intervalS: number;
  /** Newer than everything stored before, so each is seen exactly once. */
  samples: Sample[];
  /** The rest: overtaken by a newer sample, or sent again. */
  late: Sample[];
}

/**
 * Runs in the transaction that stores the samples, with each device locked. What it writes is
 * committed with them, and no other process works on those devices meanwhile.
 */
export type SampleWatcher = (client: PoolClient, news: DeviceNews[]) => Promise<void>;
