import { MAX_REPORT_SAMPLES } from '@sunberth/core/api/reports';
import type { ServerContext } from '../context';
import { createBatcher } from '../database/batcher';
import { prepared, transaction, type Queryable } from '../database/pool';
import type { Binding, CallingUnit } from '../devices/unitAuthentication';
import { mergeBacklogs } from '../history/mergeSamples';
import { inOrder } from './inOrder';
import { encodeSamples, type StoredSample } from './sampleCodec';
import type { DeviceNews, SampleWatcher } from './sampleWatcher';

/** Resolves once the samples are committed, with how many of them have an owner and were kept. */
export type StoreReport = (
  unit: CallingUnit,
  intervalS: number,
  samples: StoredSample[],
) => Promise<number>;

interface Delivery {
  deviceId: number;
  intervalS: number;
  samples: StoredSample[];
}

/** Up to this many samples wait as pending rows. More are worth rolling up at once. */
const MAX_LIVE_SAMPLES = 4;

/** One statement cannot change a row twice, so a device's reports in one group become one. */
function byDevice(deliveries: Delivery[]): Map<number, Delivery> {
  const merged = new Map<number, Delivery>();
  for (const delivery of deliveries) {
    const earlier = merged.get(delivery.deviceId);
    if (!earlier) {
      merged.set(delivery.deviceId, delivery);
      continue;
    }
    const samples = inOrder([...earlier.samples, ...delivery.samples]);
    const newer = samples.at(-1) === earlier.samples.at(-1) ? earlier : delivery;
    merged.set(delivery.deviceId, { ...newer, samples });
  }
  return merged;
}

// Devices are locked in the order of their ids, so that two groups cannot deadlock.
const STORE = `
  WITH reported AS (
    SELECT * FROM unnest($1::int[], $2::int[], $3::bigint[], $4::bytea[])
      AS r (device_id, interval_s, at, sample)
    WHERE (SELECT true FROM devices WHERE id = device_id)
  ), pending AS (
    INSERT INTO pending_samples (device_id, at, received_at, sample)
    SELECT device_id, at, $5::bigint, sample FROM reported WHERE $6 AND sample IS NOT NULL
    ON CONFLICT DO NOTHING
  )
  INSERT INTO device_latest AS l (device_id, interval_s, seen_at, measured_at, sample)
  SELECT DISTINCT ON (device_id)
    device_id, interval_s, to_timestamp($5 / 1000::float8), to_timestamp(at / 1000::float8), sample
  FROM reported ORDER BY device_id, at DESC
  ON CONFLICT (device_id) DO UPDATE SET
    seen_at = greatest(l.seen_at, EXCLUDED.seen_at),
    previous_at = l.measured_at,
    measured_at = greatest(l.measured_at, EXCLUDED.measured_at),
    interval_s = CASE WHEN EXCLUDED.measured_at > l.measured_at OR l.sample IS NULL
      THEN EXCLUDED.interval_s ELSE l.interval_s END,
    sample = CASE WHEN EXCLUDED.measured_at > l.measured_at OR l.sample IS NULL
      THEN EXCLUDED.sample ELSE l.sample END
  RETURNING device_id, coalesce(round(date_part('epoch', previous_at) * 1000), 0)`;

/**
 * Locks each device that is still bound and moves its latest sample on, and for live reports adds
 * the pending rows. Gives those devices, each with the time of the sample that was its latest.
 */
async function storeLatest(
  db: Queryable,
  deliveries: Iterable<Delivery>,
  now: number,
  live: boolean,
) {
  const rows: { deviceId: number; intervalS: number; sample?: StoredSample }[] = [];
  for (const { deviceId, intervalS, samples } of deliveries) {
    if (live && samples.length > 1) {
      for (const sample of samples) rows.push({ deviceId, intervalS, sample });
    } else {
      rows.push({ deviceId, intervalS, sample: samples.at(-1) });
    }
  }
  const stored = await db.query<[deviceId: number, previousAt: number]>({
    ...prepared(STORE),
    rowMode: 'array',
    values: [
      rows.map(({ deviceId }) => deviceId),
      rows.map(({ intervalS }) => intervalS),
      rows.map(({ sample }) => sample?.at),
      rows.map(({ sample }) => sample && encodeSamples([sample])),
      now,
      live,
    ],
  });
  return new Map(stored.rows);
}

function toNews({ deviceId, intervalS, samples }: Delivery, previousAt: number): DeviceNews {
  const late = samples.filter(({ at }) => at <= previousAt);
  return { deviceId, intervalS, samples: samples.slice(late.length), late };
}

export function createReportStore(
  { db: pool, clock }: ServerContext,
  watch: SampleWatcher,
): StoreReport {
  /** Says of each report whether its binding still stood. */
  const commit = (group: Delivery[], live: boolean) =>
    transaction(pool, async (db) => {
      const deliveries = [...byDevice(group).values()];
      const previous = await storeLatest(db, deliveries, clock.now(), live);
      const bound = deliveries.filter(({ deviceId }) => previous.has(deviceId));
      if (!live) await mergeBacklogs(db, bound);
      await watch(
        db,
        bound.map((delivery) => toNews(delivery, previous.get(delivery.deviceId) ?? 0)),
      );
      return group.map(({ deviceId }) => previous.has(deviceId));
    });

  // Two queues, so that a live sample or a read-back never waits behind other units' backlogs.
  const commitLive = createBatcher({
    run: (group: Delivery[]) => commit(group, true),
    lanes: 2,
    fullAt: 500,
    spacingMs: 8,
    maxWaiting: 2048,
  });
  const commitBacklog = createBatcher({
    run: (group: Delivery[]) => commit(group, false),
    lanes: 2,
    fullAt: MAX_REPORT_SAMPLES / 2,
    weigh: ({ samples }) => samples.length,
    maxWaiting: 2048,
  });

  async function storeFor(
    { deviceId, boundAt }: Binding,
    intervalS: number,
    reported: StoredSample[],
  ) {
    const owned = reported.filter(({ at }) => at >= boundAt);
    const samples = owned.length > 1 ? inOrder(owned) : owned;
    const queue = samples.length > MAX_LIVE_SAMPLES ? commitBacklog : commitLive;
    return (await queue({ deviceId, intervalS, samples })) ? owned.length : undefined;
  }

  return async (unit, intervalS, samples) => {
    const kept = unit.binding ? await storeFor(unit.binding, intervalS, samples) : undefined;
    if (kept !== undefined) return kept;
    const present = await unit.refreshBinding();
    return (present && (await storeFor(present, intervalS, samples))) ?? 0;
  };
}
