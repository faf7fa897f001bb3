import type { BoundDevice } from '@sunberth/core/api/devices';
import type { ServerContext } from '../context';
import { toTelemetry } from '../reports/latest';

interface Row {
  id: number;
  description: Omit<BoundDevice, 'boundAt' | 'lastSeenAt' | 'telemetry'>;
  boundAt: Date;
  seenAt: Date | null;
  sample: Buffer | null;
}

/** The account's devices in the order of their binding, or only the one with this id. */
export async function readBoundDevices(
  { db, clock }: ServerContext,
  accountId: string,
  id?: number,
): Promise<BoundDevice[]> {
  const { rows } = await db.query<Row>(
    `SELECT d.id, d.bound_at AS "boundAt", l.seen_at AS "seenAt", l.sample, json_build_object(
       'id', d.id::text, 'serial', d.serial, 'nickname', d.nickname, 'model', u.model,
       'type', u.type, 'firmwareVersion', u.firmware_version, 'capabilities', u.capabilities,
       'channelNames', u.channel_names) AS description
     FROM devices d JOIN units u USING (serial) LEFT JOIN device_latest l ON l.device_id = d.id
     WHERE d.account_id = $1 AND (d.id = $2 OR $2 IS NULL) ORDER BY d.id`,
    [accountId, id],
  );
  return rows.map((row) => ({
    ...row.description,
    boundAt: row.boundAt.toISOString(),
    lastSeenAt: row.seenAt?.toISOString() ?? null,
    telemetry: toTelemetry(row.id, row.sample, clock.now()),
  }));
}
