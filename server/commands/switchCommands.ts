import { ApiError } from '@sunberth/core/api/errors';
import { DAY } from '@sunberth/core/clock';
import type { Pool } from 'pg';
import { prepared, transaction, type Queryable } from '../database/pool';
import { SIGNAL_CHANNEL } from '../database/signals';
import type { OwnedDevice } from '../devices/ownership';
import { toTelemetry } from '../reports/latest';

export const commandTopic = (serial: string) => `command:${serial}`;
export const readBackTopic = (serial: string) => `read-back:${serial}`;

interface Command {
  commandId: string;
  index: number;
  on: boolean;
  expiresAt: number;
}

export interface OpenCommand extends Command {
  serial: string;
  issuedAt: number;
}

/** Stores the command and wakes the unit's poll. A repeat changes nothing. */
export const issueCommand = (pool: Pool, device: OwnedDevice, command: Command, now: number) =>
  transaction(pool, async (db) => {
    // Under the device's lock, commands commit in the order of their cursors, so a poll skips none.
    const { rows } = await db.query<{ sample: Buffer | null }>(
      prepared('SELECT sample FROM device_latest WHERE device_id = $1 FOR UPDATE'),
      [device.id],
    );
    const channels = toTelemetry(device.id, rows[0]?.sample, now)?.switches?.length;
    if (command.index >= (channels ?? 0)) throw new ApiError('unknown_channel');

    await db.query(
      prepared(`INSERT INTO switch_commands (device_id, id, channel, state, expires_at, issued_at)
       SELECT $1, $2, $3, $4, $5, greatest($6, max(issued_at) + 1)
       FROM switch_commands WHERE device_id = $1
       ON CONFLICT DO NOTHING RETURNING pg_notify('${SIGNAL_CHANNEL}', $7)`),
      [
        device.id,
        command.commandId,
        command.index,
        command.on,
        command.expiresAt,
        now,
        commandTopic(device.serial),
      ],
    );
  });

/** For each unit, the commands of its present owner that are neither answered nor expired. */
export async function readOpenCommands(db: Queryable, serials: string[], now: number) {
  const { rows } = await db.query<OpenCommand>(
    prepared(`SELECT serial, c.id AS "commandId", channel AS index, state AS on,
       issued_at::float8 AS "issuedAt", expires_at::float8 AS "expiresAt"
     FROM devices d JOIN switch_commands c ON c.device_id = d.id
     WHERE serial = ANY($1) AND expires_at > $2 AND read_back IS NULL ORDER BY issued_at`),
    [serials, now],
  );
  return serials.map((serial) => rows.filter((row) => row.serial === serial));
}

export async function saveReadBack(
  db: Queryable,
  serial: string,
  commandId: string,
  sample: Buffer,
) {
  await db.query(
    prepared(`UPDATE switch_commands SET read_back = $3
     WHERE device_id = (SELECT id FROM devices WHERE serial = $1) AND id = $2 AND read_back IS NULL
     RETURNING pg_notify('${SIGNAL_CHANNEL}', $4)`),
    [serial, commandId, sample, readBackTopic(serial)],
  );
}

export async function findReadBack(
  db: Queryable,
  deviceId: number,
  commandId: string,
  now: number,
) {
  const { rows } = await db.query<{ sample: Buffer | null }>(
    prepared('SELECT read_back AS sample FROM switch_commands WHERE device_id = $1 AND id = $2'),
    [deviceId, commandId],
  );
  return toTelemetry(deviceId, rows[0]?.sample, now) ?? undefined;
}

export async function forgetOldCommands(db: Queryable, now: number): Promise<void> {
  await db.query('DELETE FROM switch_commands WHERE expires_at < $1', [now - DAY]);
}
