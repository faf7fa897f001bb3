import type { Sample } from '@sunberth/core/device';
import type { Queryable } from '../database/pool';

/** One device's share of a group commit. Both lists are oldest first, and either can be empty. */
export interface DeviceNews {
  deviceId: number;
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
export type SampleWatcher = (db: Queryable, news: DeviceNews[]) => Promise<void>;
