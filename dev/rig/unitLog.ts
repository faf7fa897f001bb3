import { bucketStart, type Bucket } from '@sunberth/core/energy/bucket';
import { rollUp, type EnergySample } from '@sunberth/core/energy/recorder';

/** Takes samples in order, and gives each quarter hour once, when it is complete. */
export function createLogWriter() {
  let held: EnergySample[] = [];
  let writtenUntil = -Infinity;

  return (samples: EnergySample[]): Bucket[] => {
    held = held.concat(samples);
    const open = bucketStart(held.at(-1)?.at ?? -Infinity);
    if (open <= writtenUntil) return [];
    const complete = rollUp(held, writtenUntil, open);
    writtenUntil = open;
    held = held.filter((_, index) => (held[index + 1]?.at ?? Infinity) > open);
    return complete;
  };
}
