import { quantileSorted } from 'd3-array';

/** For a few numbers, sorting is several times quicker than d3's `quantile`. It sorts in place. */
export const quantile = (few: number[], share: number) =>
  quantileSorted(
    few.sort((a, b) => a - b),
    share,
  );
