import { MAILED_CODE_DIGITS } from '@sunberth/core/api/accounts';
import { ApiError } from '@sunberth/core/api/errors';
import { HOUR, MINUTE } from '@sunberth/core/clock';
import { randomInt } from 'node:crypto';
import type { ServerContext } from '../context';
import type { Queryable } from '../database/pool';
import type { Limit } from '../http/rateLimit';
import { keyedHash } from '../keyedHash';
import { markConfirmed } from './accounts';

const CODE_MINUTES = 30;

interface CodeUse {
  accountId: string;
  purpose: 'confirm' | 'reset';
}

export const codeMailLimit = (who: string): Limit => ({ key: `mail ${who}`, max: 5, perMs: HOUR });
export const codeGuessLimit = (who: string): Limit => ({
  key: `code ${who}`,
  max: 10,
  perMs: HOUR,
});

/** Earlier codes stay good, since mail can arrive late and out of order. */
export async function mailCode(
  { clock, settings, queueMail }: ServerContext,
  db: Queryable,
  { accountId, purpose }: CodeUse,
): Promise<void> {
  const digits = String(randomInt(10 ** MAILED_CODE_DIGITS)).padStart(MAILED_CODE_DIGITS, '0');
  const usefulForMs = CODE_MINUTES * MINUTE;
  await db.query(
    `INSERT INTO mailed_codes (account_id, purpose, code_hash, expires_at)
     VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING`,
    [
      accountId,
      purpose,
      keyedHash(settings, accountId, digits),
      new Date(clock.now() + usefulForMs),
    ],
  );
  const code = `${digits.slice(0, 4)} ${digits.slice(4)}`;
  await queueMail(db, {
    accountId,
    usefulForMs,
    evenIfUnconfirmed: true,
    write: (t) => ({
      subject: t(`accountMail:${purpose}.subject`),
      text: t(`accountMail:${purpose}.text`, { code, minutes: CODE_MINUTES }),
    }),
  });
}

/** Uses up every code of that purpose. Whoever has read one has also confirmed the address. */
export async function redeemCode(
  { clock, settings }: ServerContext,
  db: Queryable,
  { accountId, purpose, code }: CodeUse & { code: string },
): Promise<void> {
  // First, so that the account is locked ahead of its codes. A wrong code rolls it back.
  await markConfirmed(db, accountId);
  const { rows } = await db.query<{ matches: boolean }>(
    `DELETE FROM mailed_codes WHERE account_id = $1 AND purpose = $2
     RETURNING code_hash = $3 AND expires_at > $4 AS matches`,
    [accountId, purpose, keyedHash(settings, accountId, code), new Date(clock.now())],
  );
  if (!rows.some(({ matches }) => matches)) throw new ApiError('wrong_code');
}
