import { BUCKET_MS } from '@sunberth/core/energy/bucket';
import type { Queryable } from '../database/pool';
import { decodeSamples, encodeSamples, type StoredSample } from '../reports/sampleCodec';

/** One quarter hour of one device. */
export interface Place {
  deviceId: number;
  start: number;
}

export interface Block extends Place {
  /** Oldest first. */
  samples: StoredSample[];
}

function joinIntoRuns(places: Place[]) {
  const runs: { deviceId: number; first: number; last: number }[] = [];
  for (const { deviceId, start } of places) {
    const run = runs.at(-1);
    if (run?.deviceId === deviceId && start === run.last + BUCKET_MS) run.last = start;
    else runs.push({ deviceId, first: start, last: start });
  }
  return runs;
}

/** The stored blocks at these places, with the two nearest before and after each. */
export async function readBlocksAround(db: Queryable, places: Place[]): Promise<Block[]> {
  const runs = joinIntoRuns(places);
  const { rows } = await db.query<Place & { samples: Buffer }>(
    `SELECT DISTINCT ON (id, start) id AS "deviceId", start::float8, samples
     FROM unnest($1::int[], $2::bigint[], $3::bigint[]) AS run (id, first, last), LATERAL (
       (SELECT * FROM sample_blocks WHERE device_id = id AND start < first ORDER BY start DESC LIMIT 2)
       UNION ALL
       (SELECT * FROM sample_blocks WHERE device_id = id AND start BETWEEN first AND last)
       UNION ALL
       (SELECT * FROM sample_blocks WHERE device_id = id AND start > last ORDER BY start LIMIT 2)
     ) block`,
    [runs.map((run) => run.deviceId), runs.map((run) => run.first), runs.map((run) => run.last)],
  );
  return rows.map((row) => ({ ...row, samples: decodeSamples(row.samples) }));
}

export async function writeBlocks(db: Queryable, blocks: Block[]): Promise<void> {
  await db.query(
    `INSERT INTO sample_blocks (device_id, start, samples)
     SELECT * FROM unnest($1::int[], $2::bigint[], $3::bytea[])
     ON CONFLICT (device_id, start) DO UPDATE SET samples = EXCLUDED.samples`,
    [
      blocks.map(({ deviceId }) => deviceId),
      blocks.map(({ start }) => start),
      blocks.map(({ samples }) => encodeSamples(samples)),
    ],
  );
}
