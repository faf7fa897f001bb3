import type { DeviceType } from '@sunberth/core/device';
import type { Queryable } from '../database/pool';

export interface OwnedDevice {
  /** The `device_id` of every per-device table. */
  id: number;
  serial: string;
  type: DeviceType;
  nickname: string;
  boundAt: Date;
}

/** Another account's device looks the same as none. */
export async function findOwnedDevice(db: Queryable, accountId: string, id: string) {
  if (!/^[1-9]\d{0,9}$/.test(id)) return undefined;
  const { rows } = await db.query<OwnedDevice>(
    `SELECT id, serial, type, nickname, bound_at AS "boundAt"
     FROM devices JOIN units USING (serial) WHERE id = $1::bigint AND account_id = $2`,
    [id, accountId],
  );
  return rows[0];
}
