import { activeEpisodes, type Watch } from '@sunberth/core/alarms/engine';
import type { Levels } from '@sunberth/core/alarms/levels';
import { toAlarm } from '@sunberth/core/alarms/texts';
import type { AlarmStatus, ChosenLevels } from '@sunberth/core/api/alarms';
import type { Queryable } from '../database/pool';

interface LevelsRow {
  levels: Levels | null;
  levels_chosen_at: Date | null;
}

const chosenIn = ({ levels, levels_chosen_at }: LevelsRow): ChosenLevels | null =>
  levels && levels_chosen_at && { levels, chosenAt: levels_chosen_at.toISOString() };

export async function readStatus(db: Queryable, accountId: string): Promise<AlarmStatus[]> {
  const { rows } = await db.query<
    LevelsRow & { id: string; watch: Watch | null; measured_at: Date | null }
  >(
    `SELECT id::text, watch, levels, levels_chosen_at, measured_at FROM devices
     LEFT JOIN alarm_watches w ON w.device_id = id
     LEFT JOIN device_latest l ON l.device_id = id
     WHERE account_id = $1`,
    [accountId],
  );
  return rows.map((row) => ({
    deviceId: row.id,
    active: activeEpisodes(row.watch ?? []).map((episode) => toAlarm(row.id, episode)),
    judgedAt: row.measured_at?.toISOString() ?? null,
    chosen: chosenIn(row),
  }));
}

/** A choice that was made offline loses to one that another phone has made since. */
export async function saveLevels(db: Queryable, deviceId: number, chosen: ChosenLevels) {
  const { rows } = await db.query<LevelsRow>(
    `INSERT INTO alarm_watches AS w (device_id, levels, levels_chosen_at) VALUES ($1, $2, $3)
     ON CONFLICT (device_id) DO UPDATE SET
       levels = CASE WHEN w.levels_chosen_at > $3 THEN w.levels ELSE $2 END,
       levels_chosen_at = greatest(w.levels_chosen_at, $3)
     RETURNING levels, levels_chosen_at`,
    [deviceId, chosen.levels, chosen.chosenAt],
  );
  return rows.map(chosenIn)[0] ?? chosen;
}
