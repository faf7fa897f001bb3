import { ApiError } from '@sunberth/core/api/errors';
import { HOUR } from '@sunberth/core/clock';
import { parseSerial } from '@sunberth/core/serial';
import type { Request } from 'express';
import type { User } from '../accounts/sessions';
import type { Queryable } from '../database/pool';
import { networkOf, type Limit } from '../http/rateLimit';

const MAX_DEVICES = 1000;

export const bindingLimits = (user: User, request: Request): Limit[] => [
  { key: `bind ${user.accountId}`, max: 20, perMs: HOUR },
  { key: `bind from ${networkOf(request)}`, max: 200, perMs: HOUR },
];

export function checkSerial(typed: string): string {
  const serial = parseSerial(typed);
  if (!serial) throw new ApiError('invalid_serial');
  return serial;
}

/** Holds off the account's deletion and its other bindings until the transaction ends. */
export async function lockAccount(db: Queryable, accountId: string): Promise<void> {
  await db.query('SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE', [accountId]);
}

interface Binding {
  accountId: string;
  serial: string;
  nickname: string;
  boundAt: Date;
}

/** Gives the device's id, inside the caller's transaction. A repeat changes only the nickname. */
export async function bind(
  db: Queryable,
  { accountId, serial, nickname, boundAt }: Binding,
): Promise<number> {
  await lockAccount(db, accountId);
  const unit = await db.query('SELECT FROM units WHERE serial = $1', [serial]);
  if (!unit.rowCount) throw new ApiError('unknown_serial');

  // The unique serial settles a race.
  const { rows } = await db.query<{ id: number }>(
    `INSERT INTO devices (serial, account_id, nickname, bound_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (serial) DO UPDATE SET nickname = $3 WHERE devices.account_id = $2
     RETURNING id`,
    [serial, accountId, nickname, boundAt],
  );
  if (!rows[0]) throw new ApiError('already_bound');

  const surplus = await db.query('SELECT FROM devices WHERE account_id = $1 OFFSET $2', [
    accountId,
    MAX_DEVICES,
  ]);
  if (surplus.rowCount) throw new ApiError('too_many_devices');
  return rows[0].id;
}
