import type { Watch } from '@sunberth/core/alarms/engine';
import type { Levels } from '@sunberth/core/alarms/levels';
import { prepared, type Queryable } from '../database/pool';

export interface DeviceWatch {
  deviceId: number;
  watch: Watch;
}

/** The caller holds these devices' rows of `device_latest` locked. */
export async function readWatches(db: Queryable, deviceIds: number[]) {
  const { rows } = await db.query<DeviceWatch & { levels: Levels | null }>({
    ...prepared(`SELECT device_id AS "deviceId", watch, levels FROM alarm_watches
           WHERE device_id = ANY($1) AND (watch <> '[]' OR levels IS NOT NULL)`),
    values: [deviceIds],
  });
  return new Map(rows.map((row) => [row.deviceId, row]));
}

export async function saveWatches(db: Queryable, watches: DeviceWatch[]) {
  if (watches.length === 0) return;
  await db.query(
    `INSERT INTO alarm_watches (device_id, watch)
     SELECT * FROM jsonb_to_recordset($1) AS given ("deviceId" integer, watch jsonb)
     ON CONFLICT (device_id) DO UPDATE SET watch = excluded.watch`,
    [JSON.stringify(watches)],
  );
}
