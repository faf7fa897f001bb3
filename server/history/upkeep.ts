import { MAX_BACKLOG_MS } from '@sunberth/core/api/reports';
import { DAY, HOUR } from '@sunberth/core/clock';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/pool';
import { rollUpSome } from './pendingSamples';

/**
 * Every read rolls up what it needs first, so waiting costs no freshness. An hour's samples share
 * one transaction, and their rollups one page.
 */
const ROLL_UP_AFTER_MS = HOUR;
const RAW_RETENTION_MS = MAX_BACKLOG_MS + 5 * DAY;
/** A rollup can depend on a sample up to a day before it, across a gap. */
const CONTEXT_MS = 2 * DAY;
const BLOCKS_PER_DELETION = 5000;

/** Spares what a pending sample still needs, as after a long time with no server running. */
async function deleteSomeBlocks(db: Queryable, before: number): Promise<boolean> {
  const { rowCount } = await db.query(
    `DELETE FROM sample_blocks WHERE (device_id, start) IN (
       SELECT device_id, start FROM sample_blocks b
       WHERE start < $1 AND NOT EXISTS (
         SELECT FROM pending_samples p WHERE p.device_id = b.device_id AND p.at < b.start + $2)
       LIMIT $3 FOR UPDATE SKIP LOCKED)`,
    [before, CONTEXT_MS, BLOCKS_PER_DELETION],
  );
  return rowCount === BLOCKS_PER_DELETION;
}

/** Rolls up the samples that are due, then deletes the raw samples that are past keeping. */
export async function keepHistory({
  db,
  clock,
  stopping,
}: Pick<ServerContext, 'db' | 'clock' | 'stopping'>) {
  const now = clock.now();
  while (!stopping.aborted && (await rollUpSome(db, now - ROLL_UP_AFTER_MS)));
  while (!stopping.aborted && (await deleteSomeBlocks(db, now - RAW_RETENTION_MS)));
}
