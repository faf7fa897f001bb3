import { SECOND } from '@sunberth/core/clock';
import { FRESH_INTERVALS, sampleSchema, type Sample } from '@sunberth/core/device';
import { z } from 'zod';

const readingSchema = z.object({ sample: sampleSchema, intervalMs: z.number() });
type Reading = z.infer<typeof readingSchema>;

/** The latest sample from each path. Their times are by the phone's clock. */
export const readingsSchema = z.object({
  ble: readingSchema.optional(),
  cloud: readingSchema.extend({ serverAt: z.number() }).optional(),
});
export type Readings = z.infer<typeof readingsSchema>;

export type Connection = 'ble' | 'wifi' | 'offline';

/** What a screen shows of a device, whichever path supplied it. */
export interface DeviceStatus {
  connection: Connection;
  sample?: Sample;
  source?: 'ble' | 'cloud';
  /** True too while there is no sample. */
  stale: boolean;
}

/** A sample from the future means that the clock was set back, so its age is unknown. */
const CLOCK_SLACK_MS = 2 * SECOND;

const expiry = ({ sample, intervalMs }: Reading) => sample.at + FRESH_INTERVALS * intervalMs;

export function deriveStatus(
  { ble, cloud }: Readings,
  paths: { ble: boolean; cloud: boolean },
  now: number,
): { status: DeviceStatus; validUntil: number } {
  let validUntil = Infinity;
  function isFresh(reading: Reading | undefined) {
    if (!reading || now > expiry(reading) || reading.sample.at > now + CLOCK_SLACK_MS) return false;
    validUntil = Math.min(validUntil, expiry(reading));
    return true;
  }

  const connection = paths.ble ? 'ble' : paths.cloud && isFresh(cloud) ? 'wifi' : 'offline';
  const newest = ble && (!cloud || ble.sample.at >= cloud.sample.at) ? ble : cloud;
  const shown = paths.ble && isFresh(ble) ? ble : newest;
  if (!shown) return { status: { connection, stale: true }, validUntil };

  // Just after a change to Wi‑Fi the last Bluetooth sample is the newest, and is held to Wi‑Fi's pace.
  const { intervalMs } = connection === 'wifi' && cloud ? cloud : shown;
  const stale = !isFresh({ sample: shown.sample, intervalMs });
  const source = shown === ble ? 'ble' : 'cloud';
  return { status: { connection, sample: shown.sample, source, stale }, validUntil };
}
