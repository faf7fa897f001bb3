/** A total is unknown if any part of it is, or if it has no parts. */
export function sumOfAll<T>(items: readonly T[], amountOf: (item: T) => number | undefined) {
  const total = items.reduce((sum, item) => sum + (amountOf(item) ?? NaN), 0);
  return items.length === 0 || Number.isNaN(total) ? undefined : total;
}
