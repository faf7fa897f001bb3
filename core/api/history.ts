import { z } from 'zod';
import { DAY } from '../clock';
import { FLOWS, METRICS, periodSchema } from '../energy/bucket';
import { rangeSchema } from '../energy/periods';
import { deviceParams } from './devices';
import { defineRoute } from './route';

const calendarQuery = z.object({
  /** Any day of the range wanted. Without it, today in `zone`. */
  date: z.iso.date().optional(),
  /** An IANA name, such as `Europe/Berlin`. */
  zone: z.string().min(1).max(64).default('UTC'),
});

const pointSchema = z.object({
  deviceId: z.string(),
  metric: z.enum(METRICS),
  bucketStart: z.iso.datetime(),
  bucket: z.enum(['quarter', 'hour', 'day']),
  /** The mean over the time recorded. */
  value: z.number(),
  min: z.number(),
  max: z.number(),
  recordedS: z.number(),
});

const historySchema = z.object({
  from: z.iso.datetime(),
  to: z.iso.datetime(),
  /** Quarter hours of a day, hours of a week or days of a month. A gap has no points. */
  points: z.array(pointSchema),
  /** Every day of the range. A flow that was not measured that day is absent. */
  days: z.array(
    z.object({
      date: z.iso.date(),
      kWh: z.partialRecord(z.enum(FLOWS), z.number()),
      recordedPct: z.number(),
    }),
  ),
});
export type History = z.infer<typeof historySchema>;

export const getHistory = defineRoute({
  method: 'get',
  path: '/devices/:id/history',
  summary: 'One metric and the daily energy of a calendar day, week (from Monday) or month',
  access: 'user',
  params: deviceParams,
  query: calendarQuery.extend({ metric: z.enum(METRICS), range: rangeSchema }),
  response: historySchema,
});

/** Milliseconds since the Unix epoch. */
const instant = z.coerce.number<number>().int().min(0).max(Date.UTC(9999, 0));

export const getHistoryStamps = defineRoute({
  method: 'get',
  path: '/devices/:id/history/stamps',
  summary: 'For each UTC day that has buckets, a number that changes whenever one of them does',
  access: 'user',
  params: deviceParams,
  /** `from` is a UTC midnight. */
  query: z.object({ from: instant }),
  response: z.object({
    /** The start of the device's oldest bucket, whatever `from` is. */
    oldest: z.int().nullable(),
    days: z.array(z.object({ start: z.int(), stamp: z.number() })),
  }),
});

/** A week in which the clocks go back is longer than seven. */
export const MAX_BUCKET_DAYS = 8;

export const getHistoryBuckets = defineRoute({
  method: 'get',
  path: '/devices/:id/history/buckets',
  summary: `The 15-minute buckets of up to ${MAX_BUCKET_DAYS} days, oldest first`,
  access: 'user',
  params: deviceParams,
  query: z
    .object({ from: instant, to: instant })
    .refine(({ from, to }) => from < to && to - from <= MAX_BUCKET_DAYS * DAY, {
      path: ['to'],
      error: `Must be after "from", by at most ${MAX_BUCKET_DAYS} days`,
    }),
  /** As `packBuckets` writes them, since a phone may fetch weeks of these over a weak signal. */
  response: z.object({ packed: z.string() }),
});

export const getHistoryDays = defineRoute({
  method: 'get',
  path: '/devices/:id/history/days',
  summary: 'Every metric and flow for each day of a calendar month',
  access: 'user',
  params: deviceParams,
  query: calendarQuery,
  response: z.array(periodSchema),
});
