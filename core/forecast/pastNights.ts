import { least, sum } from 'd3-array';
import { DAY, HOUR } from '../clock';
import { sumOfAll } from '../sumOfAll';
import type { Meter } from './meter';
import type { Evening, Night } from './nightUse';

export interface RigHistory {
  /** Those whose figures add up to the whole: one control unit, or every pack of the bank. */
  meters: Meter[];
  /** Every device of the rig, any of which may have seen shore power or the engine. */
  witnesses: Meter[];
}

/** As far back as the phone keeps quarter hours. */
export const LOOK_BACK_DAYS = 35;
/** More than this from shore or engine in the twelve hours before dawn rules a night out. */
const OUTSIDE_WH = 20;

/** The use implied by the fall in charge between an evening and a morning reading. */
function impliedUse(meter: Meter, from: number, until: number) {
  const readingNearest = (at: number, first: number, last: number) => {
    const readings = meter
      .buckets(first, last)
      .flatMap(({ start, metrics }) =>
        metrics.socPct && metrics.batteryV
          ? { at: start, pct: metrics.socPct.mean, volts: metrics.batteryV.mean }
          : [],
      );
    return least(readings, (reading) => Math.abs(reading.at - at));
  };
  const evening = readingNearest(from, until - 13 * HOUR, until - 5 * HOUR);
  const morning = readingNearest(until, until - 2 * HOUR, until + 2 * HOUR);
  if (!evening || !morning || !meter.capacityAh) return undefined;
  const wh = ((evening.pct - morning.pct) / 100) * meter.capacityAh * morning.volts;
  // The charge stops falling at dawn, so a later reading stands for dawn.
  return (wh * (until - from)) / (Math.min(morning.at, until) - evening.at);
}

/** What left the battery. The load stands in where the battery's own flow is not metered. */
export const meteredUse = (meter: Meter, from: number, until: number) =>
  meter.batteryOutWh(from, until) ?? meter.loadWh(from, until);

function hadOutsidePower({ meters, witnesses }: RigHistory, until: number) {
  const seen = witnesses.some(
    (witness) => witness.outsideWh(until - 12 * HOUR, until) > OUTSIDE_WH,
  );
  // A battery cannot tell its sources apart, but one that did not drain in the dark had one.
  const inTheDark = meters.flatMap(
    (meter) => meter.batteryW(until - 8 * HOUR, until - 2 * HOUR) ?? [],
  );
  return seen || (inTheDark.length > 0 && sum(inTheDark) >= 0);
}

export function eveningBefore({ meters }: RigHistory, from: number, until: number): Evening {
  const loadSince = (start: number) => sumOfAll(meters, (meter) => meter.loadWh(start, from));
  return { dayWh: loadSince(until - DAY), lastHourWh: loadSince(from - HOUR) };
}

/** The same stretch on each earlier night that was well recorded and off the grid, oldest first. */
export function pastNights(history: RigHistory, from: number, until: number): Night[] {
  const nights = [];
  for (let back = LOOK_BACK_DAYS * DAY; back > 0; back -= DAY) {
    const [start, end] = [from - back, until - back];
    const usedWh = sumOfAll(
      history.meters,
      (meter) => meteredUse(meter, start, end) ?? impliedUse(meter, start, end),
    );
    if (usedWh === undefined || usedWh <= 0 || hadOutsidePower(history, end)) continue;
    nights.push({ until: end, usedWh, ...eveningBefore(history, start, end) });
  }
  return nights;
}
