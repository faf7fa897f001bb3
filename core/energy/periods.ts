import { addDays } from 'date-fns/addDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';
import { HOUR, SECOND } from '../clock';
import { addEnergy, addTotals, BUCKET_MS, emptyTotals, type Bucket, type Period } from './bucket';

export const rangeSchema = z.enum(['day', 'week', 'month']);
export type Range = z.infer<typeof rangeSchema>;

const MONDAY = 1;

/**
 * The start of each day in the calendar range around `date`, and the end of the last. They are in
 * the zone of `date`: the system's for a `Date`, a named one for a `TZDate`.
 */
export function dayBoundaries(range: Range, date: Date, weekStartsOn = MONDAY): number[] {
  const { before, days } = {
    day: { before: 0, days: 1 },
    week: { before: (date.getDay() - weekStartsOn + 7) % 7, days: 7 },
    month: { before: date.getDate() - 1, days: getDaysInMonth(date) },
  }[range];
  return Array.from({ length: days + 1 }, (_, day) =>
    startOfDay(addDays(date, day - before)).getTime(),
  );
}

/** How finely each range is charted. */
export const RANGE_STEP = { day: 'quarter', week: 'hour', month: 'day' } as const;

/** Cuts days into the steps of a chart. A day of 23 or 25 hours gets as many. */
export function stepBoundaries(range: Range, days: readonly number[]): number[] {
  const stepMs = { quarter: BUCKET_MS, hour: HOUR, day: Infinity }[RANGE_STEP[range]];
  return days.flatMap((start, day) => {
    const steps = [start];
    for (let at = start + stepMs; at < (days[day + 1] ?? start); at += stepMs) steps.push(at);
    return steps;
  });
}

/**
 * One period between each two boundaries, which are at most a day apart, from buckets in order.
 * What the counters rose across a gap counts only for a period that holds the whole gap.
 */
export function groupBuckets(buckets: readonly Bucket[], boundaries: readonly number[]): Period[] {
  const periods = boundaries
    .slice(1)
    .map((end, index): Period => ({ start: boundaries[index] ?? end, end, ...emptyTotals() }));
  let index = 0;
  for (const bucket of buckets) {
    let period = periods[index];
    while (period && bucket.start >= period.end) period = periods[++index];
    if (!period) break;
    if (bucket.start < period.start) continue;
    addTotals(period, bucket);
    if (bucket.gap && bucket.gap.from >= period.start) addEnergy(period.wh, bucket.gap.wh);
  }
  return periods;
}

/** The share of a period, or of as much of it as has passed, that `seconds` make up. */
export function recordedPct(
  seconds: number,
  { start, end }: Pick<Period, 'start' | 'end'>,
  now = Infinity,
): number {
  const ms = Math.min(end, now) - start;
  return ms > 0 ? Math.min(100, (100 * seconds * SECOND) / ms) : 0;
}
