import { mean, median, quantile } from 'd3-array';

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
/** How much of an unusual day carries into its night. */
const CARRY_OVER = 1 / 4;
/** Fewer misses than this cannot mark off a tenth on either side. */
const MISSES_NEEDED = 9;
const EARLY_SPREAD = 1.3;

/** Follows a change of habit within days, yet is not thrown by one odd night. */
function usual(amounts: number[]) {
  return mean([1, 3, RECENT_NIGHTS], (count) => median(amounts.slice(-count))) ?? 0;
}

function expectedWh(nights: Night[], evening: Evening) {
  const surprises = (['dayWh', 'lastHourWh'] as const).map((key) => {
    const normal = usual(nights.flatMap((night) => night[key] ?? []));
    const today = evening[key];
    return today === undefined || !normal
      ? 0
      : Math.log(Math.min(2, Math.max(0.5, today / normal)));
  });
  return usual(nights.map((night) => night.usedWh)) * Math.exp(CARRY_OVER * (mean(surprises) ?? 0));
}

/** Each night's use as a multiple of what the nights before it would have forecast. */
const pastMisses = (nights: Night[]) =>
  nights
    .slice(1)
    .map((night, index) => night.usedWh / expectedWh(nights.slice(0, index + 1), night));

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

/** Tonight's use from the nights before it, oldest first. */
export function forecastUse(nights: Night[], evening: Evening): UseForecast | undefined {
  if (nights.length < NIGHTS_NEEDED) return undefined;
  return withRange(expectedWh(nights, evening), pastMisses(nights));
}

/** How the recent nights were forecast, each from the nights before it alone. */
export function scoreForecasts(nights: Night[]) {
  const misses = pastMisses(nights);
  const scores = nights
    .map((night, index) => {
      const forecast = withRange(
        expectedWh(nights.slice(0, index), night),
        misses.slice(0, index - 1),
      );
      const held = night.usedWh >= forecast.lowWh && night.usedWh <= forecast.highWh;
      return { held, missWh: Math.abs(night.usedWh - forecast.wh) };
    })
    .slice(NIGHTS_NEEDED)
    .slice(-RECENT_NIGHTS);
  return {
    mornings: scores.length,
    held: scores.filter((score) => score.held).length,
    typicalMissWh: median(scores, (score) => score.missWh) ?? 0,
  };
}
