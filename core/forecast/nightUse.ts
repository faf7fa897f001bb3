import { max, mean, median, sum } from 'd3-array';
import { quantile } from './quantile';

/** What was known of one evening when its forecast was due. */
export interface Evening {
  /** The load since the morning. */
  dayWh?: number;
  lastHourWh?: number;
  /** What the night would take if the steady part of the last two hours' load went on. */
  steadyWh?: number;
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

/** How a night turned out against its usual use, as a logarithm, and its forecast, as a factor. */
interface Lesson {
  surprise: number;
  excess: number;
  miss: number;
}

type Replayed = Night & { use: UseForecast; lesson?: Lesson };

export const NIGHTS_NEEDED = 5;
export const RECENT_NIGHTS = 14;
/** How much of an unusual day is assumed to carry into its night, and how sure that is. */
const CARRY_OVER = { assumed: 1 / 4, spread: 1 / 4 };
/** Fewer misses than this cannot mark off a tenth on either side. */
const MISSES_NEEDED = 9;
const EARLY_SPREAD = 1.3;
/** This many times the use is another way of life, and no mere change of weather or habit. */
const FAR_BUSIER = 3;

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
function carryOver(past: Lesson[]) {
  const doubt = (mean(past, ({ excess }) => excess ** 2) || 1) / CARRY_OVER.spread ** 2;
  const slope =
    (sum(past, (night) => night.surprise * night.excess) + doubt * CARRY_OVER.assumed) /
    (sum(past, (night) => night.surprise ** 2) + doubt);
  return Math.min(1, Math.max(0, slope));
}

function withRange(wh: number, misses: number[], mostWh: number): UseForecast {
  const known =
    misses.length < MISSES_NEEDED ? [...misses, 1 / EARLY_SPREAD, EARLY_SPREAD] : misses;
  // The next miss falls below the k-th of n with a chance of k / (n + 1), not (k - 1) / (n - 1).
  const tail = Math.max(0, (0.1 * (known.length + 1) - 1) / (known.length - 1));
  return {
    wh,
    lowWh: wh * Math.min(1, quantile(known, tail) ?? 1),
    // The miss of a trip's first night, as a factor, would put its later nights out of all reach.
    highWh: Math.min(
      wh * Math.max(1, quantile(known, 1 - tail) ?? 1),
      EARLY_SPREAD * Math.max(wh, mostWh),
    ),
  };
}

/** Nights in storage say nothing of one on a trip. With no load meter, last night is a sign too. */
function isFarQuieter(night: Night, { steadyWh = 0, dayWh }: Evening, lastNightWh = 0) {
  return (
    steadyWh > FAR_BUSIER * Math.max(night.steadyWh ?? 0, night.usedWh) ||
    (dayWh === undefined && lastNightWh > FAR_BUSIER * night.usedWh)
  );
}

function foreseeFrom(nights: Replayed[], evening: Evening) {
  const lessons = nights.map(({ lesson }) => lesson).filter((lesson) => lesson !== undefined);
  const signs = { usualWh: usual(nights, 'usedWh'), surprise: surprise(nights, evening) };
  const wh = signs.usualWh * Math.exp(carryOver(lessons) * signs.surprise);
  const misses = lessons.map(({ miss }) => miss);
  return { use: withRange(wh, misses, max(nights, ({ usedWh }) => usedWh) ?? 0), signs };
}

function foresee(nights: Replayed[], evening: Evening) {
  const alike = nights.filter((night) => !isFarQuieter(night, evening, nights.at(-1)?.usedWh));
  if (alike.length > 0) return foreseeFrom(alike, evening);
  // Nothing like this evening is on record, so its load may well last all night.
  const { use } = foreseeFrom(nights, evening);
  return { use: { ...use, highWh: (evening.steadyWh ?? 0) * EARLY_SPREAD }, signs: undefined };
}

/** Goes through the nights in order, forecasting each from those before it alone. */
function replay(nights: Night[]) {
  const past: Replayed[] = [];
  for (const night of nights) {
    const { use, signs } = foresee(past, night);
    const lesson = signs && {
      surprise: signs.surprise,
      excess: Math.log(night.usedWh / signs.usualWh),
      miss: night.usedWh / use.wh,
    };
    past.push({ use, lesson, ...night });
  }
  return past;
}

/** Tonight's use from the nights before it, oldest first. */
export function forecastUse(nights: Night[], evening: Evening): UseForecast | undefined {
  return nights.length < NIGHTS_NEEDED ? undefined : foresee(replay(nights), evening).use;
}

export function scoreForecasts(nights: Night[]) {
  const scored = replay(nights).slice(NIGHTS_NEEDED).slice(-RECENT_NIGHTS);
  return {
    mornings: scored.length,
    held: scored.filter(({ usedWh, use }) => usedWh >= use.lowWh && usedWh <= use.highWh).length,
    typicalMissWh: median(scored, ({ usedWh, use }) => Math.abs(usedWh - use.wh)) ?? 0,
  };
}
