import { DAY, HOUR } from './clock';
import type { Values } from './values';

/** Past this, a trickle of current says nothing about the time. */
const LONGEST_MS = 30 * DAY;

/** How long until the battery is full or empty, if its present current went on. */
export function timeAtPresentCurrent({ batteryA, capacityAh, remainingAh, socPct }: Values) {
  if (!batteryA || !capacityAh || socPct === undefined) return undefined;
  const leftAh = remainingAh ?? (capacityAh * socPct) / 100;
  const ms = ((batteryA > 0 ? capacityAh - leftAh : leftAh) / Math.abs(batteryA)) * HOUR;
  return ms > 0 && ms <= LONGEST_MS ? ms : undefined;
}
