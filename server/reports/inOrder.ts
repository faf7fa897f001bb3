/** Oldest first and each time once. Of two samples with one time, the first listed stays. */
export const inOrder = <S extends { at: number }>(samples: readonly S[]): S[] =>
  [...samples]
    .sort((a, b) => a.at - b.at)
    .filter(({ at }, i, all) => i === 0 || at !== all[i - 1]?.at);
