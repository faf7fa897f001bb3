import { ApiError } from '@sunberth/core/api/errors';
import { BUCKET_MS, bucketStart } from '@sunberth/core/energy/bucket';
import { rollUp } from '@sunberth/core/energy/recorder';
import type { Queryable } from '../database/pool';
import { inOrder } from '../reports/inOrder';
import type { StoredSample } from '../reports/sampleCodec';
import { deleteRollups, writeRollups, type Rollup } from './rollups';
import { readBlocksAround, writeBlocks, type Block, type Place } from './sampleBlocks';

export interface DeviceSamples {
  deviceId: number;
  /** Oldest first, and each time once. */
  samples: StoredSample[];
}

/** Bounds the memory of one step, however thinly the samples are scattered over a month. */
const BLOCKS_PER_STEP = 200;
/** Twice what the shortest interval gives. */
const MAX_BLOCK_SAMPLES = 1800;

function cutIntoBlocks({ deviceId, samples }: DeviceSamples): Block[] {
  const blocks: Block[] = [];
  let block: Block | undefined;
  for (const sample of samples) {
    const start = bucketStart(sample.at);
    if (block?.start !== start) blocks.push((block = { deviceId, start, samples: [] }));
    block.samples.push(sample);
  }
  return blocks;
}

/** What one device's arrivals change. `stored` holds their blocks, and two more on either side. */
function changesFor(deviceId: number, arrivals: Block[], stored: Block[]) {
  const byStart = new Map(stored.map((block) => [block.start, block]));
  const grown = new Set<Block>();
  for (const arrival of arrivals) {
    const before = byStart.get(arrival.start)?.samples;
    const samples = before ? inOrder([...before, ...arrival.samples]) : arrival.samples;
    if (samples.length === before?.length) continue;
    const block = { ...arrival, samples };
    byStart.set(block.start, block);
    grown.add(block);
  }

  // A new sample ends a counter's step in the bucket before, holds into the bucket after, and
  // shortens the gap before the next block, however far off that is.
  const blocks = [...byStart.values()].sort((a, b) => a.start - b.start);
  const outdated = new Set<number>();
  blocks.forEach((block, index) => {
    if (!grown.has(block)) return;
    const { start } = block;
    outdated
      .add(start - BUCKET_MS)
      .add(start)
      .add(start + BUCKET_MS);
    outdated.add(blocks[index + 1]?.start ?? start);
  });

  const rollups: Rollup[] = [];
  for (const bucket of rollUp(samplesIn(blocks))) {
    if (outdated.delete(bucket.start)) rollups.push({ deviceId, bucket });
  }
  const emptied = [...outdated].map((start): Place => ({ deviceId, start }));
  return { grown: [...grown], rollups, emptied };
}

function* samplesIn(blocks: Block[]) {
  for (const { samples } of blocks) yield* samples;
}

async function mergeBlocks(db: Queryable, arrivals: Block[]): Promise<Block[]> {
  const stored = await readBlocksAround(db, arrivals);
  const changes = [...new Set(arrivals.map(({ deviceId }) => deviceId))].map((id) => {
    const isOwn = ({ deviceId }: Block) => deviceId === id;
    return changesFor(id, arrivals.filter(isOwn), stored.filter(isOwn));
  });
  const grown = changes.flatMap((change) => change.grown);
  if (grown.length === 0) return grown;
  await writeBlocks(db, grown);
  await writeRollups(
    db,
    changes.flatMap(({ rollups }) => rollups),
  );
  await deleteRollups(
    db,
    changes.flatMap(({ emptied }) => emptied),
  );
  return grown;
}

/**
 * Adds samples to their blocks and works out every rollup that they change. The result depends only
 * on which samples are stored, and not on their order or on repeats. The caller holds each device's
 * lock. Gives the number of samples in the fullest block that grew.
 */
export async function mergeSamples(db: Queryable, devices: DeviceSamples[]): Promise<number> {
  const arrivals = devices.flatMap(cutIntoBlocks);
  let fullest = 0;
  while (arrivals.length > 0) {
    const grown = await mergeBlocks(db, arrivals.splice(0, BLOCKS_PER_STEP));
    for (const { samples } of grown) fullest = Math.max(fullest, samples.length);
  }
  return fullest;
}

/** For samples that are not yet acknowledged, and so can still be refused. */
export async function mergeBacklogs(db: Queryable, devices: DeviceSamples[]): Promise<void> {
  if ((await mergeSamples(db, devices)) <= MAX_BLOCK_SAMPLES) return;
  throw new ApiError(
    'invalid_request',
    `A quarter hour holds at most ${MAX_BLOCK_SAMPLES} samples.`,
  );
}
