import {
  emptyTotals,
  FLOWS,
  METRICS,
  type Bucket,
  type Metric,
} from '@sunberth/core/energy/bucket';
import { randomInt } from 'node:crypto';
import { prepared, type Queryable } from '../database/pool';
import type { Place } from './sampleBlocks';

export interface Rollup {
  deviceId: number;
  bucket: Bucket;
}

const snakeCase = (name: string) => name.replace(/[A-Z]/g, '_$&').toLowerCase();

const METRIC_COLUMNS = METRICS.map((metric) => {
  const name = snakeCase(metric);
  return {
    metric,
    mean: `${name}_mean`,
    min: `${name}_min`,
    max: `${name}_max`,
    seconds: `${name}_seconds`,
  };
});
const FLOW_COLUMNS = FLOWS.map((flow) => ({ flow, wh: `${snakeCase(flow)}_wh` }));

const CONTENT_COLUMNS = [
  ...['stamp', 'seconds', 'gap'],
  ...METRIC_COLUMNS.flatMap(({ mean, min, max, seconds }) => [mean, min, max, seconds]),
  ...FLOW_COLUMNS.map(({ wh }) => wh),
];

function toRow({ deviceId, bucket: { start, seconds, metrics, wh, gap } }: Rollup) {
  const row: Record<string, unknown> = {
    device_id: deviceId,
    stamp: randomInt(2 ** 31),
    start,
    seconds,
    gap,
  };
  for (const columns of METRIC_COLUMNS) {
    const stat = metrics[columns.metric];
    if (!stat) continue;
    row[columns.mean] = stat.mean;
    row[columns.min] = stat.min;
    row[columns.max] = stat.max;
    row[columns.seconds] = stat.seconds;
  }
  for (const columns of FLOW_COLUMNS) row[columns.wh] = wh[columns.flow];
  return row;
}

const WRITE = `
  INSERT INTO rollups SELECT * FROM json_populate_recordset(NULL::rollups, $1)
  ON CONFLICT (device_id, start) DO UPDATE
  SET ${CONTENT_COLUMNS.map((column) => `${column} = EXCLUDED.${column}`).join()}`;

export async function writeRollups(db: Queryable, rollups: Rollup[]): Promise<void> {
  await db.query({
    ...prepared(WRITE),
    values: [JSON.stringify(rollups.map(toRow))],
  });
}

export async function deleteRollups(db: Queryable, places: Place[]): Promise<void> {
  await db.query(
    `DELETE FROM rollups
     WHERE (device_id, start) IN (SELECT * FROM unnest($1::int[], $2::bigint[]))`,
    [places.map(({ deviceId }) => deviceId), places.map(({ start }) => start)],
  );
}

type Sums = Record<string, number | null>;

interface SummedRow {
  start: number;
  seconds: number;
  gaps: Pick<Bucket, 'start' | 'gap'>[] | null;
}

function toBuckets(row: SummedRow & Sums): Bucket[] {
  const bucket: Bucket = { start: row.start, seconds: row.seconds, metrics: {}, wh: {} };
  for (const { metric, mean, min, max, seconds } of METRIC_COLUMNS) {
    if (!row[seconds]) continue;
    bucket.metrics[metric] = {
      mean: Number(row[mean]),
      min: Number(row[min]),
      max: Number(row[max]),
      seconds: row[seconds],
    };
  }
  for (const { flow, wh } of FLOW_COLUMNS) {
    if (typeof row[wh] === 'number') bucket.wh[flow] = row[wh];
  }
  const buckets = [bucket];
  for (const { start, gap } of row.gaps?.sort((a, b) => a.start - b.start) ?? []) {
    if (start === bucket.start) bucket.gap = gap;
    else buckets.push({ ...emptyTotals(), start, gap });
  }
  return buckets;
}

/**
 * The rollups between each two boundaries, added up into one bucket so that a month sends 31 rows
 * and not 3,000. Gaps stay apart, for the energy rule to judge. A scan for each period takes half
 * the time of a GROUP BY.
 */
export async function sumRollups(
  db: Queryable,
  deviceId: number,
  boundaries: readonly number[],
  metrics: readonly Metric[],
): Promise<Bucket[]> {
  const sums = [
    ...METRIC_COLUMNS.filter(({ metric }) => metrics.includes(metric)).map(
      ({ mean, min, max, seconds }) =>
        `sum(${mean} * ${seconds}) / sum(${seconds}) AS ${mean}, min(${min}) AS ${min},
         max(${max}) AS ${max}, sum(${seconds}) AS ${seconds}`,
    ),
    ...FLOW_COLUMNS.map(({ wh }) => `sum(${wh}) AS ${wh}`),
  ];
  const { rows } = await db.query<SummedRow & Sums>({
    ...prepared(`
      SELECT begins::float8 AS start, total.*
      FROM unnest($2::bigint[], $3::bigint[]) AS period (begins, ends), LATERAL (
        SELECT sum(seconds) AS seconds, ${sums.join()},
          json_agg(json_build_object('start', start, 'gap', gap))
            FILTER (WHERE gap IS NOT NULL) AS gaps
        FROM rollups WHERE device_id = $1 AND start >= begins AND start < ends
      ) total
      WHERE seconds IS NOT NULL ORDER BY begins`),
    values: [deviceId, boundaries.slice(0, -1), boundaries.slice(1)],
  });
  return rows.flatMap(toBuckets);
}
