import { z } from 'zod';

export const LEVEL_MIN_PCT = 5;
/** Leaves room for the clearing level, which lies above. */
export const LEVEL_MAX_PCT = 90;

const level = z.int().min(LEVEL_MIN_PCT).max(LEVEL_MAX_PCT);

/** The states of charge at or below which the battery counts as low, and as critically low. */
export const levelsSchema = z
  .object({ lowPct: level, criticalPct: level })
  .refine(({ lowPct, criticalPct }) => criticalPct < lowPct, {
    path: ['criticalPct'],
    error: 'The critical level must be below the low level',
  });
export type Levels = z.infer<typeof levelsSchema>;

export const DEFAULT_LEVELS: Levels = { lowPct: 20, criticalPct: 10 };
