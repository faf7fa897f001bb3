import { HOUR } from '../clock';
import { VALUE_SPECS, type ValueKey, type Values } from '../values';
import type { Flow } from './bucket';

/** The lifetime counter comes first, since a "today" counter can reset unseen inside a gap. */
export const COUNTERS: Partial<Record<Flow, readonly ValueKey[]>> = {
  solar: ['solarTotalWh', 'solarTodayWh'],
  load: ['loadTotalWh', 'loadTodayWh'],
};

/** Some inverters count in steps of 0.1 kWh. */
const COARSEST_STEP_WH = 100;
/** A smaller fall is a unit that lost power and went back to the count it last saved. */
const RESTART_BELOW = 0.9;

const mostWhIn = (ms: number) => (VALUE_SPECS.solarW.max * ms) / HOUR + COARSEST_STEP_WH;

/** The rise of the first counter that neither fell nor leapt further than any device can. */
export function counterRise(
  counters: readonly ValueKey[],
  before: Values,
  after: Values,
  ms: number,
): number | undefined {
  for (const counter of counters) {
    const rise = (after[counter] ?? NaN) - (before[counter] ?? NaN);
    if (rise >= 0 && rise <= mostWhIn(ms)) return rise;
  }
  return undefined;
}

/** A counter that reset or wrapped between two samples has risen by at least what it now shows. */
export function riseSinceRestart(
  counters: readonly ValueKey[],
  before: Values,
  after: Values,
  ms: number,
): number | undefined {
  for (const counter of counters) {
    const count = after[counter] ?? NaN;
    if (count < (before[counter] ?? NaN) * RESTART_BELOW && count <= mostWhIn(ms)) return count;
  }
  return undefined;
}
