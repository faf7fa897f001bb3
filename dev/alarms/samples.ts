import { CLOUD_INTERVAL_MS, type Sample } from '@sunberth/core/device';
import type { Values } from '@sunberth/core/values';

export type Reading = Values & Pick<Sample, 'faults'>;

/** Samples after `start`. Each stretch is a duration and what the unit measures during it. */
export function samplesAfter(start: number, ...stretches: [number, Reading][]): Sample[] {
  return stretches
    .flatMap(([ms, reading]) => Array<Reading>(Math.ceil(ms / CLOUD_INTERVAL_MS)).fill(reading))
    .map(({ faults = [], ...values }, index) => ({
      at: start + (index + 1) * CLOUD_INTERVAL_MS,
      values: { socPct: 80, ...values },
      faults,
    }));
}
