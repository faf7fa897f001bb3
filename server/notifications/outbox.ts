import { ApiError } from '@sunberth/core/api/errors';
import { OUTBOX_PAGE, type Notice, type PushMessage } from '@sunberth/core/api/notifications';
import { DAY } from '@sunberth/core/clock';
import type { User } from '../accounts/sessions';
import { fromRow, type AlarmRow } from '../alarms/storedAlarms';
import type { Queryable } from '../database/pool';
import { SIGNAL_CHANNEL } from '../database/signals';

const KEPT_MS = 7 * DAY;

export const outboxTopic = (accountId: string) => `outbox:${accountId}`;

/** Writes nothing for an account that has never registered a phone. */
export async function appendMessages(
  db: Queryable,
  accountId: string,
  notices: Notice[],
  now: number,
): Promise<void> {
  await db.query(
    `WITH outbox AS (
       UPDATE outboxes SET last_number = last_number + jsonb_array_length($2)
       WHERE account_id = $1
       RETURNING last_number - jsonb_array_length($2) AS base, pg_notify($4, $5)
     )
     INSERT INTO outbox_messages (account_id, number, device_id, kind, code, raised_at, written_at)
     SELECT $1, base + place, (notice->>'deviceId')::integer, notice->>'kind',
       (notice#>>'{alarm,code}')::integer, (notice#>>'{alarm,raisedAt}')::timestamptz, $3
     FROM outbox, jsonb_array_elements($2) WITH ORDINALITY AS given (notice, place)`,
    [accountId, JSON.stringify(notices), new Date(now), SIGNAL_CHANNEL, outboxTopic(accountId)],
  );
}

/** Each message holds its alarm as it stands now, so that a late reader learns that it is over. */
export async function readMessages(db: Queryable, accountId: string, cursor: number) {
  const { rows } = await db.query<
    AlarmRow & Pick<PushMessage, 'kind' | 'nickname'> & { number: number }
  >(
    `SELECT number, kind, nickname, device_id, code, raised_at, cleared_at, value
     FROM outbox_messages m JOIN devices ON id = device_id
     LEFT JOIN alarms USING (device_id, raised_at, code)
     WHERE m.account_id = $1 AND number > $2 ORDER BY number LIMIT $3`,
    [accountId, cursor, OUTBOX_PAGE],
  );
  const messages = rows.map(({ kind, nickname, number, ...row }): PushMessage => {
    const about = { id: `${row.device_id}-${number}`, deviceId: String(row.device_id), nickname };
    return kind === 'test' ? { ...about, kind } : { ...about, kind, alarm: fromRow(row) };
  });
  const last = rows.at(-1);
  return last && { messages, cursor: last.number };
}

/** A sign-in has one token. A new one starts at the outbox's present end. */
export async function saveToken(db: Queryable, user: User, token: string): Promise<void> {
  await db.query(
    `WITH outbox AS (
       INSERT INTO outboxes AS o (account_id)
       SELECT id FROM accounts WHERE id = $1 FOR KEY SHARE
       ON CONFLICT (account_id) DO UPDATE SET last_number = o.last_number
       RETURNING last_number
     )
     INSERT INTO push_tokens AS t (session_id, token, starts_after)
     SELECT $2, $3, last_number FROM outbox
     ON CONFLICT (session_id) DO UPDATE SET token = $3, starts_after = excluded.starts_after
     WHERE t.token <> $3`,
    [user.accountId, user.sessionId, token],
  );
}

/** Where this phone reads on from. */
export async function checkCursor(db: Queryable, user: User, token: string, cursor: number) {
  // A cursor lies past the end once the database has been restored from a backup.
  const { rows } = await db.query<{ cursor: number }>(
    `SELECT least(greatest(starts_after, $4::bigint), last_number)::integer AS cursor
     FROM push_tokens, outboxes WHERE session_id = $1 AND token = $2 AND account_id = $3`,
    [user.sessionId, token, user.accountId, cursor],
  );
  if (!rows[0]) throw new ApiError('not_found');
  return rows[0].cursor;
}

export const pruneMessages = (db: Queryable, now: number) =>
  db.query('DELETE FROM outbox_messages WHERE written_at < $1', [new Date(now - KEPT_MS)]);
