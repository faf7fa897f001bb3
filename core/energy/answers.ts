import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import type { History } from '../api/history';
import { FLOWS, type Bucket, type Energy, type Metric } from './bucket';
import {
  dayBoundaries,
  groupBuckets,
  RANGE_STEP,
  recordedPct,
  stepBoundaries,
  type Range,
} from './periods';

/** All that an answer needs of a time zone. Named zones are slow, so it is worth keeping. */
export interface Calendar {
  range: Range;
  /** The boundaries of the days. */
  days: number[];
  /** The boundaries of the chart's steps. */
  steps: number[];
  dates: string[];
}

/** `date` is any day of the range, in the zone that was asked for. */
export function calendarOf(range: Range, date: Date): Calendar {
  const days = dayBoundaries(range, date);
  const ends = days.slice(1);
  const asked = ends.findIndex((end) => date.getTime() < end);
  const dates = ends.map((_, day) =>
    formatISO(addDays(date, day - asked), { representation: 'date' }),
  );
  return { range, days, steps: stepBoundaries(range, days), dates };
}

const iso = (at: number) => new Date(at).toISOString();

function toKWh(wh: Energy): Energy {
  const kWh: Energy = {};
  for (const flow of FLOWS) if (wh[flow] !== undefined) kWh[flow] = wh[flow] / 1000;
  return kWh;
}

/** The answer to `getHistory`, from the calendar's buckets in order. */
export function answerHistory(
  { deviceId, metric, calendar }: { deviceId: string; metric: Metric; calendar: Calendar },
  buckets: readonly Bucket[],
): History {
  const days = groupBuckets(buckets, calendar.days);
  const bucket = RANGE_STEP[calendar.range];
  const steps = bucket === 'day' ? days : groupBuckets(buckets, calendar.steps);
  return {
    from: iso(Math.min(...calendar.days)),
    to: iso(Math.max(...calendar.days)),
    points: steps.flatMap(({ start, metrics }) => {
      const stat = metrics[metric];
      if (!stat) return [];
      const { mean: value, min, max, seconds: recordedS } = stat;
      return { deviceId, metric, bucketStart: iso(start), bucket, value, min, max, recordedS };
    }),
    days: days.map((day, index) => ({
      date: calendar.dates[index] ?? '',
      kWh: toKWh(day.wh),
      recordedPct: recordedPct(day.seconds, day),
    })),
  };
}
