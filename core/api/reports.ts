import { z } from 'zod';
import { DAY, MINUTE } from '../clock';
import { MAX_CHANNELS, sampleSchema } from '../device';
import { knownCapabilitiesSchema } from './devices';
import { defineRoute } from './route';

/** The server discards samples older than this. */
export const MAX_BACKLOG_MS = 30 * DAY;
/** A little over a day at the usual interval. */
export const MAX_REPORT_SAMPLES = 3000;
/** Three of these fill one history bucket, so a sample never holds beyond the next bucket. */
export const MAX_INTERVAL_S = 300;
/** How far a unit's clock may be from the server's, the report's journey included. */
export const CLOCK_TOLERANCE_MS = MINUTE;

const MAX_FAULTS = 64;

/** Stands in for `z.record`, whose copy of each sample costs as much as parsing its JSON. */
const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const reportedSampleSchema = sampleSchema.extend({
  at: z.int(),
  /**
   * The server keeps each plausible number under a name that it knows and drops the rest, so
   * neither a failed sensor nor newer firmware costs the other readings.
   */
  values: z.unknown().refine(isObject, 'Must be an object').meta({ type: 'object' }),
  faults: z.array(z.uint32()).max(MAX_FAULTS).optional(),
});

export const reportSchema = z.object({
  /** The unit's clock as it sends this request, in milliseconds since the Unix epoch. */
  sentAt: z.int(),
  /** The time between the unit's regular samples. */
  intervalS: z.int().min(1).max(MAX_INTERVAL_S),
  /** In any order. A sample is known by its time: a second one with that time is a repeat. */
  samples: z.array(reportedSampleSchema).max(MAX_REPORT_SAMPLES),
  /** Sent after each start and after each change. */
  description: z
    .object({
      firmwareVersion: z.string().min(1).max(32),
      capabilities: knownCapabilitiesSchema,
      channelNames: z.array(z.string().max(60)).max(MAX_CHANNELS),
    })
    .optional(),
});
export type Report = z.infer<typeof reportSchema>;

export const receiptSchema = z.object({
  /** In milliseconds since the Unix epoch, for the unit to set its clock by. */
  serverTime: z.int(),
  /** Samples that are stored, now or earlier. The rest were too old or belong to no owner. */
  kept: z.int(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const postReport = defineRoute({
  method: 'post',
  path: '/unit/reports',
  summary: 'Store a live sample or a backlog. The answer comes once they are committed.',
  access: 'unit',
  body: reportSchema,
  maxBodyBytes: 4 * 1024 * 1024,
  response: receiptSchema,
});
