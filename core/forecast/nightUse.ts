import { ascending, mean, median, quantileSorted, sum } from 'd3-array';

/** What was known of one evening when its forecast was due. */
export interface Evening {
  /** The load since the morning. */
  dayWh?: number;
  lastHourWh?: number;
}

export interface Night extends Evening {
  /** When it ended. */
  until: number;
  usedWh: number;
}

export interface UseForecast {
  wh: number;
  /** Eight nights in ten should fall between these. */
  lowWh: number;
  highWh: number;
}

export const NIGHTS_NEEDED = 5;
export const RECENT_NIGHTS = 14;
/** How much of an unusual day is assumed to carry into its night, and how sure that is. */
const CARRY_OVER = { assumed: 1 / 4, spread: 1 / 4 };
/** Fewer misses than this cannot mark off a tenth on either side. */
const MISSES_NEEDED = 9;
const EARLY_SPREAD = 1.3;

/** For a few numbers, sorting is several times quicker than d3's `quantile`. */
const quantile = (few: number[], share: number) => quantileSorted([...few].sort(ascending), share);

/** Follows a change of habit within days, yet is not thrown by one odd night. */
function usual(nights: Night[], key: keyof Night) {
  const amounts = nights.map((night) => night[key]).filter((amount) => amount !== undefined);
  return mean([1, 3, RECENT_NIGHTS], (count) => quantile(amounts.slice(-count), 0.5)) ?? 0;
}

/** How unusual the day has been, as the logarithm of a factor between a half and two. */
function surprise(nights: Night[], evening: Evening) {
  const factors = (['dayWh', 'lastHourWh'] as const).map((key) => {
    const [today, normal] = [evening[key], usual(nights, key)];
    return today === undefined || !normal ? 1 : Math.min(2, Math.max(0.5, today / normal));
  });
  return mean(factors, Math.log) ?? 0;
}

/** The slope of past nights' excess over their days' surprise, held near the assumed one until they show otherwise. */
function carryOver(past: { surprise: number; excess: number }[]) {
  const doubt = (mean(past, ({ excess }) => excess ** 2) || 1) / CARRY_OVER.spread ** 2;
  const slope =
    (sum(past, (night) => night.surprise * night.excess) + doubt * CARRY_OVER.assumed) /
    (sum(past, (night) => night.surprise ** 2) + doubt);
  return Math.min(1, Math.max(0, slope));
}

function withRange(wh: number, misses: number[]): UseForecast {
  const known =
    misses.length < MISSES_NEEDED ? [...misses, 1 / EARLY_SPREAD, EARLY_SPREAD] : misses;
  // The next miss falls below the k-th of n with a chance of k / (n + 1), not (k - 1) / (n - 1).
  const tail = Math.max(0, (0.1 * (known.length + 1) - 1) / (known.length - 1));
  return {
    wh,
    lowWh: wh * Math.min(1, quantile(known, tail) ?? 1),
    highWh: wh * Math.max(1, quantile(known, 1 - tail) ?? 1),
  };
}

/** Goes through the nights in order, forecasting each from those before it alone. */
function replay(nights: Night[]) {
  const past: { surprise: number; excess: number; usedWh: number; use: UseForecast }[] = [];

  function foresee(before: Night[], evening: Evening) {
    const signs = { usualWh: usual(before, 'usedWh'), surprise: surprise(before, evening) };
    const wh = signs.usualWh * Math.exp(carryOver(past) * signs.surprise);
    return {
      ...signs,
      use: withRange(
        wh,
        past.map(({ usedWh, use }) => usedWh / use.wh),
      ),
    };
  }

  for (const [index, night] of nights.entries()) {
    if (index === 0) continue;
    const foreseen = foresee(nights.slice(0, index), night);
    past.push({
      ...foreseen,
      usedWh: night.usedWh,
      excess: Math.log(night.usedWh / foreseen.usualWh),
    });
  }
  return { past, foresee };
}

/** Tonight's use from the nights before it, oldest first. */
export function forecastUse(nights: Night[], evening: Evening): UseForecast | undefined {
  return nights.length < NIGHTS_NEEDED ? undefined : replay(nights).foresee(nights, evening).use;
}

export function scoreForecasts(nights: Night[]) {
  const scored = replay(nights)
    .past.slice(NIGHTS_NEEDED - 1)
    .slice(-RECENT_NIGHTS);
  return {
    mornings: scored.length,
    held: scored.filter(({ usedWh, use }) => usedWh >= use.lowWh && usedWh <= use.highWh).length,
    typicalMissWh: median(scored, ({ usedWh, use }) => Math.abs(usedWh - use.wh)) ?? 0,
  };
}
