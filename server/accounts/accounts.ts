import type { Account, AccountChanges, AccountPreferences } from '@sunberth/core/api/accounts';
import { ApiError } from '@sunberth/core/api/errors';
import type { Queryable } from '../database/pool';

const ACCOUNT_COLUMNS = `id, id AS "authSubject", display_name AS "displayName",
  email, email_confirmed AS "emailConfirmed", language AS locale,
  follows_system_language AS "followsSystemLanguage", theme, time_zone AS "timeZone",
  created_at AS "createdAt"`;

type AccountRow = Omit<Account, 'createdAt'> & { createdAt: Date };

function toAccount([row]: AccountRow[]): Account {
  if (!row) throw new ApiError('unauthorized');
  return { ...row, createdAt: row.createdAt.toISOString() };
}

/** A phone can know a zone that is newer than the server's list. */
function ifKnown(timeZone: string | undefined): string | undefined {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return timeZone;
  } catch {
    return undefined;
  }
}

export async function readAccount(db: Queryable, id: string): Promise<Account> {
  const sql = `SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE id = $1`;
  return toAccount((await db.query<AccountRow>(sql, [id])).rows);
}

export async function changeAccount(
  db: Queryable,
  id: string,
  { locale, followsSystemLanguage, theme, timeZone, displayName }: AccountChanges,
): Promise<Account> {
  const { rows } = await db.query<AccountRow>(
    `UPDATE accounts SET
       language = coalesce($2, language),
       follows_system_language = coalesce($3, follows_system_language),
       theme = coalesce($4, theme),
       time_zone = coalesce($5, time_zone),
       display_name = nullif(coalesce($6, display_name), '')
     WHERE id = $1 RETURNING ${ACCOUNT_COLUMNS}`,
    [id, locale, followsSystemLanguage, theme, ifKnown(timeZone), displayName],
  );
  return toAccount(rows);
}

interface NewAccount {
  email: string;
  passwordHash: string;
  createdAt: Date;
  preferences: Partial<AccountPreferences>;
}

export async function insertAccount(
  db: Queryable,
  { email, passwordHash, createdAt, preferences }: NewAccount,
): Promise<Account> {
  const { rows } = await db.query<{ id: string }>(
    `INSERT INTO accounts (email, password_hash, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO NOTHING RETURNING id`,
    [email, passwordHash, createdAt],
  );
  if (!rows[0]) throw new ApiError('email_taken');
  return changeAccount(db, rows[0].id, preferences);
}

export interface Credentials {
  id: string;
  passwordHash: string;
}

export async function findCredentials(db: Queryable, by: 'id' | 'email', value: string) {
  const { rows } = await db.query<Credentials>(
    `SELECT id, password_hash AS "passwordHash" FROM accounts WHERE ${by} = $1`,
    [value],
  );
  return rows[0];
}

/** Locks the account for this transaction, unless its password changed while it was checked. */
export async function lockIfUnchanged(db: Queryable, { id, passwordHash }: Credentials) {
  const { rowCount } = await db.query(
    'SELECT FROM accounts WHERE id = $1 AND password_hash = $2 FOR NO KEY UPDATE',
    [id, passwordHash],
  );
  return rowCount === 1;
}

export async function markConfirmed(db: Queryable, id: string): Promise<void> {
  await db.query('UPDATE accounts SET email_confirmed = true WHERE id = $1', [id]);
}

/** Also ends all that someone who knew the old password could have kept. */
export async function replacePassword(
  db: Queryable,
  { id, passwordHash }: Credentials,
  keptSessionId?: string,
): Promise<void> {
  await db.query('UPDATE accounts SET password_hash = $2 WHERE id = $1', [id, passwordHash]);
  await db.query('DELETE FROM sessions WHERE account_id = $1 AND id IS DISTINCT FROM $2', [
    id,
    keptSessionId,
  ]);
  await db.query('DELETE FROM installer_codes WHERE account_id = $1', [id]);
  await db.query(`DELETE FROM mailed_codes WHERE account_id = $1 AND purpose = 'reset'`, [id]);
}
