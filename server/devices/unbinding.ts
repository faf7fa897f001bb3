import { MINUTE } from '@sunberth/core/clock';
import pg from 'pg';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/pool';
import { enqueuer } from '../jobs/queue';

const ERASE_JOB = 'eraseDevices';
const erasureSchema = z.object({ deviceIds: z.array(z.int()) });
const queueErasure = enqueuer<z.infer<typeof erasureSchema>>(ERASE_JOB);

/**
 * Ends the bindings that match, inside the caller's transaction, and counts them. Their data is out
 * of reach at once and a job erases it, so this takes no longer after years of history.
 */
export async function unbind(
  db: Queryable,
  by: 'id' | 'serial' | 'account_id',
  value: number | string,
): Promise<number> {
  const { rows } = await db.query<{ id: number }>(
    `DELETE FROM devices WHERE ${by} = $1 RETURNING id`,
    [value],
  );
  if (rows.length === 0) return 0;
  const erasure = { deviceIds: rows.map(({ id }) => id) };
  await queueErasure(db, erasure);
  // Once more, for whatever was being written at this moment.
  await queueErasure(db, erasure, { delayMs: 10 * MINUTE });
  return rows.length;
}

/** Read from the catalogue, so that no feature's table can be forgotten. */
export async function perDeviceTables(db: Queryable): Promise<string[]> {
  const { rows } = await db.query<{ name: string }>(
    `SELECT relname AS name FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
     WHERE attname = 'device_id' AND relkind IN ('r', 'p') AND NOT relispartition
       AND relnamespace = current_schema()::regnamespace
     ORDER BY pg_class.oid`,
  );
  return rows.map(({ name }) => pg.escapeIdentifier(name));
}

export function defineErasure({ db, defineJob }: ServerContext): void {
  defineJob(ERASE_JOB, erasureSchema, async ({ deviceIds }) => {
    const tables = await perDeviceTables(db);
    for (const id of deviceIds) {
      for (const table of tables) await db.query(`DELETE FROM ${table} WHERE device_id = $1`, [id]);
    }
  });
}
