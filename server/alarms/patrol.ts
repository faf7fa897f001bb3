import { withEpisode } from '@sunberth/core/alarms/engine';
import { CODES, SILENCE_MS } from '@sunberth/core/alarms/rules';
import { toAlarm } from '@sunberth/core/alarms/texts';
import { MINUTE, SECOND } from '@sunberth/core/clock';
import type { Pool } from 'pg';
import { transaction, type Queryable } from '../database/pool';
import { notify, type NotifyContext } from '../notifications/notify';
import { fromRow, saveAlarms, type AlarmRow } from './storedAlarms';
import { readWatches, saveWatches } from './watches';

export const PATROL_MS = 30 * SECOND;
/** With no patrol for this long, no process was running or none reached the database. */
const DOWNTIME_MS = 2 * MINUTE;
/** When this many owners' units all stop for `CUT_OFF_MS`, it is our network that is down. */
const CUT_OFF_OWNERS = 20;
const CUT_OFF_MS = 6 * MINUTE;
const BATCH = 500;

/** Finds what no report can bring: silent units, and a backlog's alarms that still stand. */
export async function patrol(context: NotifyContext & { db: Pool }): Promise<void> {
  const now = context.clock.now();
  const recently = new Date(now - SILENCE_MS);
  const upSince = await noteUptime(context.db, now);
  if (!upSince) return;

  for (const find of upSince <= recently ? [releaseHeld, raiseSilences] : [releaseHeld]) {
    let found;
    do {
      found = await transaction(context.db, async (db) => {
        const alarms = await find(db, recently);
        await notify(
          context,
          db,
          alarms.map((alarm) => ({ kind: 'raised', deviceId: alarm.deviceId, alarm })),
        );
        return alarms.length;
      });
    } while (found >= BATCH);
  }
}

/** Since when the service has been up, or undefined if another process has just patrolled. */
async function noteUptime(db: Queryable, now: number): Promise<Date | undefined> {
  const { rows } = await db.query<{ up_since: Date }>(
    `UPDATE service_uptime SET checked_at = $1, up_since = CASE
       WHEN checked_at < $2 THEN $1
       WHEN EXISTS (SELECT FROM device_latest WHERE seen_at > $3) THEN up_since
       WHEN $4 <= (
         SELECT count(DISTINCT account_id) FROM device_latest JOIN devices ON id = device_id
         WHERE seen_at > (SELECT max(seen_at) FROM device_latest) - ($1 - $3)
       ) THEN $1
       ELSE up_since END
     WHERE abs(extract(epoch FROM $1 - checked_at)) >= $5
     RETURNING up_since`,
    [
      new Date(now),
      new Date(now - DOWNTIME_MS),
      new Date(now - CUT_OFF_MS),
      CUT_OFF_OWNERS,
      PATROL_MS / 2 / SECOND,
    ],
  );
  return rows[0]?.up_since;
}

async function raiseSilences(db: Queryable, recently: Date) {
  const { rows } = await db.query<{ deviceId: number; measuredAt: Date }>(
    `SELECT device_id AS "deviceId", measured_at AS "measuredAt"
     FROM device_latest l JOIN devices ON id = device_id
     WHERE measured_at < $1 AND NOT EXISTS (
       SELECT FROM alarms WHERE device_id = l.device_id AND code = $2 AND cleared_at IS NULL)
     LIMIT $3 FOR UPDATE OF l SKIP LOCKED`,
    [recently, CODES.noData, BATCH],
  );
  const deviceIds = rows.map(({ deviceId }) => deviceId);
  const known = await readWatches(db, deviceIds);

  const silences = rows.flatMap(({ deviceId, measuredAt }) => {
    const watch = known.get(deviceId)?.watch ?? [];
    // Another patrol can have raised it between our query's start and its lock.
    if (watch.some(({ code }) => code === CODES.noData)) return [];
    const episode = { code: CODES.noData, raisedAt: measuredAt.getTime() };
    return { deviceId, watch: withEpisode(watch, episode), episode };
  });
  const alarms = silences.map(({ deviceId, episode }) => toAlarm(String(deviceId), episode));
  await saveWatches(db, silences);
  await saveAlarms(db, alarms);
  return alarms;
}

async function releaseHeld(db: Queryable, recently: Date) {
  const { rows } = await db.query<AlarmRow>(
    `WITH caught_up AS MATERIALIZED (
       SELECT device_id FROM device_latest
       WHERE measured_at >= $1 AND device_id IN (SELECT device_id FROM alarms WHERE held)
       LIMIT $2 FOR UPDATE SKIP LOCKED
     )
     UPDATE alarms SET held = false WHERE held AND device_id IN (TABLE caught_up) RETURNING *`,
    [recently, BATCH],
  );
  return rows.map(fromRow);
}
