import type { Telemetry } from '@sunberth/core/api/devices';
import { SECOND } from '@sunberth/core/clock';
import { prepared, type Queryable } from '../database/pool';
import { decodeSamples } from './sampleCodec';

export function toTelemetry(
  deviceId: number,
  encoded: Buffer | null | undefined,
  now: number,
): Telemetry | null {
  const sample = encoded && decodeSamples(encoded)[0];
  if (!sample) return null;
  const { at, intervalMs, ...readings } = sample;
  return {
    deviceId: String(deviceId),
    ts: new Date(at).toISOString(),
    ageMs: Math.max(0, now - at),
    intervalS: intervalMs / SECOND,
    source: 'cloud',
    ...readings,
  };
}

export async function readTelemetry(db: Queryable, deviceId: number, now: number) {
  const { rows } = await db.query<{ sample: Buffer | null }>(
    prepared('SELECT sample FROM device_latest WHERE device_id = $1'),
    [deviceId],
  );
  return toTelemetry(deviceId, rows[0]?.sample, now);
}
