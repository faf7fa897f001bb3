import { prepared, type Queryable } from '../database/pool';

export interface OwnedDevice {
  /** The `device_id` of every per-device table. */
  id: number;
  serial: string;
}

/** Another account's device looks the same as none. */
export async function findOwnedDevice(db: Queryable, accountId: string, id: string) {
  if (!/^[1-9]\d{0,9}$/.test(id)) return undefined;
  const { rows } = await db.query<OwnedDevice>(
    prepared('SELECT id, serial FROM devices WHERE id = $1::bigint AND account_id = $2'),
    [id, accountId],
  );
  return rows[0];
}
