import {
  changePassword,
  confirmEmail,
  deleteAccount,
  getAccount,
  requestConfirmation,
  updateAccount,
} from '@sunberth/core/api/accounts';
import { ApiError } from '@sunberth/core/api/errors';
import { MINUTE } from '@sunberth/core/clock';
import type { ServerContext } from '../context';
import { transaction, type Queryable } from '../database/pool';
import { unbind } from '../devices/unbinding';
import { countAttempt, limitFailures } from '../http/rateLimit';
import {
  changeAccount,
  findCredentials,
  lockIfUnchanged,
  readAccount,
  replacePassword,
} from './accounts';
import { codeGuessLimit, codeMailLimit, mailCode, redeemCode } from './mailedCodes';
import { hashPassword, matchesPassword } from './passwords';
import type { Sessions } from './sessions';

export function serveAccount(context: ServerContext, sessions: Sessions): void {
  const { serve, db: pool } = context;

  /** Runs `work` in a transaction if the password is right, since a phone can be picked up. */
  function withPassword(id: string, password: string, work: (db: Queryable) => Promise<void>) {
    const limit = { key: `password ${id}`, max: 10, perMs: 15 * MINUTE };
    return limitFailures(context, [limit], async () => {
      const credentials = await findCredentials(pool, 'id', id);
      const matches = await matchesPassword(credentials?.passwordHash, password);
      if (!credentials || !matches) throw new ApiError('wrong_password');
      await transaction(pool, async (db) => {
        if (!(await lockIfUnchanged(db, credentials))) throw new ApiError('wrong_password');
        await work(db);
      });
    });
  }

  serve(getAccount, ({ user }) => readAccount(pool, user.accountId));
  serve(updateAccount, ({ user, body }) => changeAccount(pool, user.accountId, body));

  serve(requestConfirmation, async ({ user: { accountId } }) => {
    await countAttempt(context, codeMailLimit(accountId));
    await transaction(pool, (db) => mailCode(context, db, { accountId, purpose: 'confirm' }));
  });

  serve(confirmEmail, ({ user: { accountId }, body: { code } }) =>
    limitFailures(context, [codeGuessLimit(accountId)], () =>
      transaction(pool, async (db) => {
        const account = await readAccount(db, accountId);
        // A repeat, after the first answer was lost, finds its code used up.
        if (!account.emailConfirmed) {
          await redeemCode(context, db, { accountId, purpose: 'confirm', code });
        }
        return { ...account, emailConfirmed: true };
      }),
    ),
  );

  serve(changePassword, ({ user: { accountId: id, sessionId }, body }) =>
    withPassword(id, body.password, async (db) => {
      const passwordHash = await hashPassword(body.newPassword);
      await replacePassword(db, { id, passwordHash }, sessionId);
    }),
  );

  serve(deleteAccount, ({ user: { accountId }, body }) =>
    withPassword(accountId, body.password, async (db) => {
      await unbind(db, 'account_id', accountId);
      await sessions.noteDeletion(db, accountId);
      await db.query('DELETE FROM accounts WHERE id = $1', [accountId]);
    }),
  );
}
