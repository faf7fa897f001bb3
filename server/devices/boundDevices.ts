import type { BoundDevice } from '@sunberth/core/api/devices';
import type { ServerContext } from '../context';

type Description = Omit<BoundDevice, 'boundAt' | 'lastSeenAt' | 'telemetry'>;

/** The account's devices in the order of their binding, or only the one with this id. */
export async function readBoundDevices(
  { db }: ServerContext,
  accountId: string,
  id?: number,
): Promise<BoundDevice[]> {
  const { rows } = await db.query<{ description: Description; boundAt: Date }>(
    `SELECT d.bound_at AS "boundAt", json_build_object(
       'id', d.id::text, 'serial', d.serial, 'nickname', d.nickname, 'model', u.model,
       'type', u.type, 'firmwareVersion', u.firmware_version, 'capabilities', u.capabilities,
       'channelNames', u.channel_names) AS description
     FROM devices d JOIN units u USING (serial)
     WHERE d.account_id = $1 AND (d.id = $2 OR $2 IS NULL) ORDER BY d.id`,
    [accountId, id],
  );
  return rows.map((row) => ({
    ...row.description,
    boundAt: row.boundAt.toISOString(),
    lastSeenAt: null,
    telemetry: null,
  }));
}
