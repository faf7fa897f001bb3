import { SECOND } from '../clock';
import { BUCKET_MS, bucketStart, FLOWS, type Bucket, type Energy, type Totals } from './bucket';

type ByStart = ReadonlyMap<number, Bucket>;

export const byStart = (buckets: readonly Bucket[]) =>
  new Map(buckets.map((bucket) => [bucket.start, bucket]));

export const inOrder = (buckets: Iterable<Bucket>) =>
  [...buckets].sort((a, b) => a.start - b.start);

/** Whether one account of a stretch of time recorded at least as much of it as another. */
export const covers = (one: Totals | undefined, other: Totals) =>
  one !== undefined && Math.round(one.seconds) >= Math.round(other.seconds);

interface Gap {
  from: number;
  /** The start of the bucket that it ends in. */
  end: number;
  wh: Energy;
}

/** What is left of a gap's rise, once all that other sources counted in that time is taken off. */
function uncounted(gap: Gap, own: ByStart, best: ByStart, counted: Gap[]): Energy | undefined {
  const first = bucketStart(gap.from);
  const starts: number[] = [];
  for (let start = first; start <= gap.end; start += BUCKET_MS) starts.push(start);
  const replaced = starts.filter((start) => best.get(start) !== own.get(start));
  const overlapping = counted.filter(
    ({ from, end }) => end >= first && bucketStart(from) <= gap.end,
  );
  if (replaced.length === 0 && overlapping.length === 0) return gap.wh;
  if (starts.every((start) => (best.get(start)?.seconds ?? 0) * SECOND >= BUCKET_MS)) {
    return undefined;
  }

  const rest: Energy = {};
  for (const flow of FLOWS) {
    let wh = gap.wh[flow];
    if (wh === undefined) continue;
    for (const start of replaced) {
      wh -= (best.get(start)?.wh[flow] ?? 0) - (own.get(start)?.wh[flow] ?? 0);
    }
    for (const other of overlapping) wh -= other.wh[flow] ?? 0;
    rest[flow] = Math.max(0, wh);
  }
  return rest;
}

/**
 * One history from several sources, the most trusted first. Each quarter hour comes whole from the
 * source that recorded most of it, so nothing counts twice.
 */
export function mergeSources(sources: readonly (readonly Bucket[])[]): Bucket[] {
  const best = new Map<number, Bucket>();
  for (const bucket of sources.flat()) {
    if (!covers(best.get(bucket.start), bucket)) best.set(bucket.start, bucket);
  }

  const gaps = new Map<number, Gap>();
  for (const source of sources) {
    const own = byStart(source);
    const counted = [...gaps.values()];
    for (const { start: end, gap } of source) {
      if (!gap || gaps.has(end)) continue;
      const wh = uncounted({ ...gap, end }, own, best, counted);
      if (wh) gaps.set(end, { from: gap.from, end, wh });
    }
  }

  return inOrder(best.values()).map(({ start, seconds, metrics, wh }): Bucket => {
    const gap = gaps.get(start);
    return { start, seconds, metrics, wh, ...(gap && { gap: { from: gap.from, wh: gap.wh } }) };
  });
}
