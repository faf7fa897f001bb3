import { toAlarm } from '@sunberth/core/alarms/texts';
import type { Alarm } from '@sunberth/core/api/alarms';
import type { Queryable } from '../database/pool';

export interface AlarmRow {
  device_id: number;
  code: number;
  raised_at: Date;
  cleared_at: Date | null;
  value: number | null;
}

export const fromRow = (row: AlarmRow): Alarm =>
  toAlarm(String(row.device_id), {
    code: row.code,
    raisedAt: row.raised_at.getTime(),
    clearedAt: row.cleared_at?.getTime(),
    value: row.value ?? undefined,
  });

const GIVEN = `jsonb_to_recordset($1) AS given ("deviceId" integer, code integer,
  "raisedAt" timestamptz, "clearedAt" timestamptz, value float8, held boolean, "reachMs" integer)`;

/** Adds the alarms that are new, and clears those that are known. */
export async function saveAlarms(db: Queryable, alarms: (Alarm & { held?: boolean })[]) {
  if (alarms.length === 0) return;
  await db.query(
    `INSERT INTO alarms (device_id, code, raised_at, cleared_at, value, held)
     SELECT "deviceId", code, "raisedAt", "clearedAt", value, held IS TRUE FROM ${GIVEN}
     ON CONFLICT (device_id, raised_at, code)
     DO UPDATE SET cleared_at = excluded.cleared_at, held = excluded.held`,
    [JSON.stringify(alarms)],
  );
}

/**
 * Adds finished alarms that were found in overtaken samples. One that starts within `reachMs` of
 * a known alarm only prolongs it, so repeats and split backlogs make no second row.
 */
export async function saveLateAlarms(db: Queryable, alarms: (Alarm & { reachMs: number })[]) {
  if (alarms.length === 0) return;
  const touching = `a.device_id = "deviceId" AND a.code = given.code AND a.raised_at <= "clearedAt"
    AND coalesce(a.cleared_at, 'infinity') >= "raisedAt" - "reachMs" * interval '1 millisecond'`;
  await db.query(
    `WITH prolonged AS (
       UPDATE alarms a SET cleared_at = "clearedAt" FROM ${GIVEN}
       WHERE ${touching} AND a.cleared_at < "clearedAt"
     )
     INSERT INTO alarms (device_id, code, raised_at, cleared_at, value)
     SELECT "deviceId", code, "raisedAt", "clearedAt", value FROM ${GIVEN}
     WHERE NOT EXISTS (SELECT FROM alarms a WHERE ${touching})`,
    [JSON.stringify(alarms)],
  );
}

/** Newest first, starting after the alarm whose id is `before`. */
export async function readAlarms(db: Queryable, deviceId: number, limit: number, before?: string) {
  const [raisedAt, code = 0] = before?.split('-').map(Number) ?? [];
  const { rows } = await db.query<AlarmRow>(
    `SELECT * FROM alarms WHERE device_id = $1 AND (raised_at, code) < ($2, $3)
     ORDER BY raised_at DESC, code DESC LIMIT $4`,
    [deviceId, raisedAt === undefined ? 'infinity' : new Date(raisedAt), code, limit],
  );
  return rows.map(fromRow);
}
