import { z } from 'zod';

export const severitySchema = z.enum(['info', 'warning', 'fault']);
export type Severity = z.infer<typeof severitySchema>;
/** From the mildest to the worst. */
export const SEVERITIES = severitySchema.options;

export const severityRank = (severity: Severity) => SEVERITIES.indexOf(severity);

/** One stretch of time in which one thing was wrong. Times are milliseconds since the Unix epoch. */
export const episodeSchema = z.object({
  code: z.int(),
  raisedAt: z.number(),
  clearedAt: z.number().optional(),
  /** The reading that raised it, for the rules that watch one. */
  value: z.number().optional(),
});
export type Episode = z.infer<typeof episodeSchema>;

export const isActive = (episode: Episode) => episode.clearedAt === undefined;

/** Unique within one device. */
export const episodeId = ({ raisedAt, code }: Episode) => `${raisedAt}-${code}`;
