import {
  bindForOwner,
  createInstallerCode,
  INSTALLER_CODE_LENGTH,
  withdrawInstallerCodes,
} from '@sunberth/core/api/devices';
import { ApiError } from '@sunberth/core/api/errors';
import { DAY, HOUR } from '@sunberth/core/clock';
import { fromTyped, inGroups, toLegible } from '@sunberth/core/serial';
import { randomBytes } from 'node:crypto';
import type { ServerContext } from '../context';
import { transaction, type Queryable } from '../database/pool';
import { countAttempt, limitFailures } from '../http/rateLimit';
import { keyedHash } from '../keyedHash';
import { bind, bindingLimits, checkSerial, lockAccount } from './binding';

/** Long enough to leave the vehicle at a workshop over a weekend. */
const CODE_LIFETIME_MS = 3 * DAY;

export function serveInstallerCodes(context: ServerContext): void {
  const { serve, clock, settings, db: pool } = context;
  const hashOf = (code: string) => keyedHash(settings, 'installer', fromTyped(code));

  async function findCode(db: Queryable, code: string) {
    const { rows } = await db.query<{ accountId: string; usedFor: number | null }>(
      `SELECT account_id AS "accountId", used_for AS "usedFor" FROM installer_codes
       WHERE code_hash = $1 AND expires_at > $2`,
      [hashOf(code), new Date(clock.now())],
    );
    if (!rows[0]) throw new ApiError('invalid_installer_code');
    return rows[0];
  }

  serve(createInstallerCode, async ({ user: { accountId } }) => {
    await countAttempt(context, { key: `installer code ${accountId}`, max: 30, perMs: HOUR });
    const code = inGroups(toLegible(randomBytes(INSTALLER_CODE_LENGTH)));
    const expiresAt = new Date(clock.now() + CODE_LIFETIME_MS);
    await pool.query(
      'INSERT INTO installer_codes (code_hash, account_id, expires_at) VALUES ($1, $2, $3)',
      [hashOf(code), accountId, expiresAt],
    );
    return { code, expiresAt: expiresAt.toISOString() };
  });

  serve(withdrawInstallerCodes, async ({ user }) => {
    await pool.query('DELETE FROM installer_codes WHERE account_id = $1', [user.accountId]);
  });

  serve(bindForOwner, ({ user, request, body: { code, nickname, serial: typed } }) =>
    limitFailures(context, bindingLimits(user, request), () =>
      transaction(pool, async (db) => {
        const serial = checkSerial(typed);
        // Read again under the owner's lock, so that two uses of one code take turns.
        await lockAccount(db, (await findCode(db, code)).accountId);
        const { accountId, usedFor } = await findCode(db, code);
        if (usedFor !== null) {
          const repeat = await db.query('SELECT FROM devices WHERE id = $1 AND serial = $2', [
            usedFor,
            serial,
          ]);
          if (repeat.rowCount) return;
          throw new ApiError('invalid_installer_code');
        }
        const id = await bind(db, { accountId, serial, nickname, boundAt: new Date(clock.now()) });
        await db.query('UPDATE installer_codes SET used_for = $2 WHERE code_hash = $1', [
          hashOf(code),
          id,
        ]);
      }),
    ),
  );
}
