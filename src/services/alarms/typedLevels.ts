import { levelsSchema, type Levels } from '@sunberth/core/alarms/levels';
import { parseDecimal } from '@sunberth/core/decimal';

export type TypedLevels = Record<keyof Levels, string>;
type Problem = 'range' | 'whole' | 'order';

/** The levels that the owner typed, or what is wrong with each field. */
export function readLevels(typed: TypedLevels) {
  const numbers = {
    lowPct: parseDecimal(typed.lowPct, '%'),
    criticalPct: parseDecimal(typed.criticalPct, '%'),
  };
  const levels = levelsSchema.safeParse(numbers).data;
  const problemWith = (key: keyof Levels): Problem | undefined => {
    if (levelsSchema.shape[key].safeParse(numbers[key]).success) return undefined;
    return Number.isInteger(numbers[key]) ? 'range' : 'whole';
  };
  const problems = { lowPct: problemWith('lowPct'), criticalPct: problemWith('criticalPct') };
  if (!levels && !problems.lowPct) problems.criticalPct ??= 'order';
  return { levels, problems };
}
