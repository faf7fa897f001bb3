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

/** The buckets that start from `from` up to `to`, oldest first. */
type LoadBuckets = (from: number, to: number) => Promise<Bucket[]> | Bucket[];

const iso = (at: number) => new Date(at).toISOString();

function toKWh(wh: Energy): Energy {
  const kWh: Energy = {};
  for (const flow of FLOWS) if (wh[flow] !== undefined) kWh[flow] = wh[flow] / 1000;
  return kWh;
}

/** The answer to `getHistory`. `date` is a day of the range, in the zone that was asked for. */
export async function answerHistory(
  request: { deviceId: string; metric: Metric; range: Range; date: Date },
  load: LoadBuckets,
): Promise<History> {
  const { deviceId, metric, range, date } = request;
  const boundaries = dayBoundaries(range, date);
  const [from, to] = [Math.min(...boundaries), Math.max(...boundaries)];
  const buckets = await load(from, to);
  const days = groupBuckets(buckets, boundaries);
  const bucket = RANGE_STEP[range];
  const steps = bucket === 'day' ? days : groupBuckets(buckets, stepBoundaries(range, boundaries));
  const asked = days.findIndex(({ end }) => date.getTime() < end);
  return {
    from: iso(from),
    to: iso(to),
    points: steps.flatMap(({ start, metrics }) => {
      const stat = metrics[metric];
      if (!stat) return [];
      const { mean: value, min, max, seconds: recordedS } = stat;
      return { deviceId, metric, bucketStart: iso(start), bucket, value, min, max, recordedS };
    }),
    days: days.map((day, index) => ({
      date: formatISO(addDays(date, index - asked), { representation: 'date' }),
      kWh: toKWh(day.wh),
      recordedPct: recordedPct(day.seconds, day),
    })),
  };
}

/** The answer to `getHistoryDays`. */
export async function answerHistoryDays(date: Date, load: LoadBuckets) {
  const boundaries = dayBoundaries('month', date);
  return groupBuckets(await load(Math.min(...boundaries), Math.max(...boundaries)), boundaries);
}
