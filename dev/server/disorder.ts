import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export type Dice = ReturnType<typeof createDice>;

export function createDice(seed: number) {
  const generator = xoroshiro128plus(seed);
  const below = (limit: number) => unsafeUniformIntDistribution(0, limit - 1, generator);
  const shuffle = <T>(items: readonly T[]): T[] =>
    items
      .map((item) => ({ item, place: below(2 ** 31) }))
      .sort((a, b) => a.place - b.place)
      .map(({ item }) => item);
  return { below, shuffle };
}

/** With a tenth of the items a second time. */
export const withRepeats = <T>(items: readonly T[], dice: Dice): T[] =>
  items.concat(items.filter(() => dice.below(10) === 0));
