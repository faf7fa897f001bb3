import { ApiError } from '@sunberth/core/api/errors';
import { CLOCK_TOLERANCE_MS, MAX_BACKLOG_MS, type Report } from '@sunberth/core/api/reports';
import { SECOND } from '@sunberth/core/clock';
import { isPlausible, VALUE_KEYS, type ValueKey, type Values } from '@sunberth/core/values';
import type { StoredSample } from './sampleCodec';

const KNOWN_KEYS = new Set<string>(VALUE_KEYS);
const isValueKey = (key: string): key is ValueKey => KNOWN_KEYS.has(key);

const isReading = (key: string, value: unknown) =>
  typeof value === 'number' && isValueKey(key) && isPlausible(key, value);

/** Copies only when there is something to drop. */
function plausibleValues(reported: Record<string, unknown>): Values {
  for (const key in reported) {
    if (isReading(key, reported[key])) continue;
    return Object.fromEntries(Object.entries(reported).filter((entry) => isReading(...entry)));
  }
  return reported;
}

function refuseClock(cause: string, serverTime: number): never {
  throw new ApiError('clock_wrong', `${cause} Set the unit's clock to serverTime.`, {
    fields: { serverTime },
  });
}

/** What may be stored of a report. It is refused whole if its times cannot be trusted. */
export function acceptedSamples(report: Report, now: number): StoredSample[] {
  if (Math.abs(report.sentAt - now) > CLOCK_TOLERANCE_MS) {
    refuseClock('sentAt is not the present time.', now);
  }
  const intervalMs = report.intervalS * SECOND;
  const accepted: StoredSample[] = [];
  for (const { at, values, switches, faults } of report.samples) {
    if (at > now + CLOCK_TOLERANCE_MS) refuseClock('A sample lies in the future.', now);
    if (at < now - MAX_BACKLOG_MS) continue;
    accepted.push({ at, intervalMs, values: plausibleValues(values), switches, faults });
  }
  return accepted;
}
