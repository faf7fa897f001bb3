import { least, max, range } from 'd3-array';
import { DAY, HOUR } from '../clock';
import { BUCKET_MS } from '../energy/bucket';
import { sumOfAll } from '../sumOfAll';
import type { Meter } from './meter';
import type { Evening, Night } from './nightUse';
import { quantile } from './quantile';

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
/** A battery on a float charger drifts by less than this. */
const IDLE_W = 2;
/** More than packs in parallel pass between them. */
const CHARGING_W = 10;
/** Nights are compared as factors, so none may be zero. */
const LEAST_WH = 0.01;

/** The use implied by the fall in charge between an evening and a morning reading. */
function impliedUse(meter: Meter, from: number, until: number) {
  const evenings = meter.readings(until - 13 * HOUR, until - 5 * HOUR);
  const chargedAt = max(evenings, ({ at, watts }) => (watts > CHARGING_W ? at : undefined)) ?? 0;
  const evening = least(
    evenings.filter(({ at }) => at > chargedAt),
    ({ at }) => Math.abs(at - from),
  );
  const morning = least(meter.readings(until - 2 * HOUR, until + 2 * HOUR), ({ at }) =>
    Math.abs(at - until),
  );
  if (!evening || !morning || !meter.capacityAh) return undefined;

  const fallWh = ((evening.pct - morning.pct) / 100) * meter.capacityAh * morning.volts;
  // The sun has put some back, at a power that is taken to have risen evenly for an hour or more.
  const sunMs = Math.max(0, morning.at - until) + HOUR;
  const regainedWh = ((Math.max(0, morning.watts) / 2) * sunMs) / HOUR;
  const seenMs = Math.min(morning.at, until) - evening.at;
  // A bedtime reading misses the lights and screens, so the evening hours before it count double.
  const unseenEveningMs = Math.max(0, evening.at - Math.max(from, until - 13 * HOUR));
  return ((fallWh + regainedWh) * (until - from + unseenEveningMs)) / seenMs;
}

/** What the battery had to give. The load stands in where the battery's own flow is not metered. */
export const meteredUse = (meter: Meter, from: number, until: number) =>
  meter.neededWh(from, until) ?? meter.loadWh(from, until);

function hadOutsidePower({ meters, witnesses }: RigHistory, until: number, usedW: number) {
  if (witnesses.some((witness) => witness.outsideWh(until - 12 * HOUR, until) > OUTSIDE_WH)) {
    return true;
  }
  // A battery cannot tell its sources apart, but one that did not drain in the dark had one.
  const inTheDark = (energy: 'drainedWh' | 'loadWh') =>
    sumOfAll(meters, (meter) => (meter[energy](until - 8 * HOUR, until - 2 * HOUR) ?? NaN) / 6);
  const loadW = inTheDark('loadWh');
  const nothingRan = loadW !== undefined && loadW < IDLE_W;
  return !nothingRan && (inTheDark('drainedWh') ?? loadW ?? usedW) < IDLE_W;
}

export function eveningBefore({ meters }: RigHistory, from: number, until: number): Evening {
  const loadSince = (start: number) => sumOfAll(meters, (meter) => meter.loadWh(start, from));
  const quarters = range(from - 2 * HOUR, from, BUCKET_MS)
    .map((at) =>
      sumOfAll(meters, (one) => one.loadWh(at, at + BUCKET_MS) ?? one.neededWh(at, at + BUCKET_MS)),
    )
    .filter((wh) => wh !== undefined);
  // The median leaves out a kettle or a meal.
  const quarterWh = quantile(quarters, 0.5);
  return {
    dayWh: loadSince(until - DAY),
    lastHourWh: loadSince(from - HOUR),
    steadyWh: quarterWh && (quarterWh * (until - from)) / BUCKET_MS,
  };
}

/** The same stretch on each earlier night that was well recorded and off the grid, oldest first. */
export function pastNights(history: RigHistory, from: number, until: number): Night[] {
  const nights = [];
  for (let back = LOOK_BACK_DAYS * DAY; back > 0; back -= DAY) {
    const [start, end] = [from - back, until - back];
    const wh = sumOfAll(
      history.meters,
      (meter) => meteredUse(meter, start, end) ?? impliedUse(meter, start, end),
    );
    if (wh === undefined || hadOutsidePower(history, end, (wh * HOUR) / (end - start))) continue;
    const usedWh = Math.max(LEAST_WH, wh);
    nights.push({ until: end, usedWh, ...eveningBefore(history, start, end) });
  }
  return nights;
}
