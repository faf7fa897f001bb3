import type { Pool } from 'pg';
import { prepared, transaction, type Queryable } from '../database/pool';
import { decodeSamples } from '../reports/sampleCodec';
import { mergeSamples } from './mergeSamples';

/** About 25 ms of work, which is how long their reports and this process's requests must wait. */
const DEVICES_PER_STEP = 60;

/** One transaction takes the rows and merges them, so a kill neither loses nor doubles any. */
async function mergePending(db: Queryable, lockedIds: number[]): Promise<void> {
  const { rows } = await db.query<{ deviceId: number; samples: Buffer }>(
    `WITH taken AS (DELETE FROM pending_samples WHERE device_id = ANY($1) RETURNING *)
     SELECT device_id AS "deviceId", string_agg(sample, '' ORDER BY at) AS samples
     FROM taken GROUP BY device_id`,
    [lockedIds],
  );
  await mergeSamples(
    db,
    rows.map((row) => ({ ...row, samples: decodeSamples(row.samples) })),
  );
}

/** Makes the device's rollups hold every acknowledged sample from `from` up to `to`. */
export async function rollUpDevice(pool: Pool, deviceId: number, from: number, to: number) {
  const pending = await pool.query({
    ...prepared(
      'SELECT FROM pending_samples WHERE device_id = $1 AND at >= $2 AND at < $3 ORDER BY at LIMIT 1',
    ),
    values: [deviceId, from, to],
  });
  if (!pending.rowCount) return;
  await transaction(pool, async (db) => {
    await db.query('SELECT FROM device_latest WHERE device_id = $1 FOR UPDATE', [deviceId]);
    await mergePending(db, [deviceId]);
  });
}

/**
 * Rolls up some of the devices with a sample that has waited since `receivedBy`, and says whether
 * there were any. Processes that run this together take different devices.
 */
export const rollUpSome = (pool: Pool, receivedBy: number): Promise<boolean> =>
  transaction(pool, async (db) => {
    const { rows } = await db.query<{ id: number }>(
      `SELECT device_id AS id FROM device_latest WHERE device_id = ANY(ARRAY(
         SELECT device_id FROM pending_samples WHERE received_at <= $1
         ORDER BY received_at LIMIT 10 * $2))
       LIMIT $2 FOR UPDATE SKIP LOCKED`,
      [receivedBy, DEVICES_PER_STEP],
    );
    if (rows.length > 0)
      await mergePending(
        db,
        rows.map(({ id }) => id),
      );
    return rows.length > 0;
  });
