import {
  login,
  logout,
  refresh,
  register,
  requestPasswordReset,
  resetPassword,
} from '@sunberth/core/api/accounts';
import { ApiError } from '@sunberth/core/api/errors';
import { HOUR, MINUTE } from '@sunberth/core/clock';
import { pickLanguage } from '@sunberth/core/languages';
import type { Request } from 'express';
import type { ServerContext } from '../context';
import { transaction, type Queryable } from '../database/pool';
import { countAttempt, limitFailures, networkOf, type Limit } from '../http/rateLimit';
import {
  findCredentials,
  insertAccount,
  lockIfUnchanged,
  readAccount,
  replacePassword,
} from './accounts';
import { codeGuessLimit, codeMailLimit, mailCode, redeemCode } from './mailedCodes';
import { hashPassword, matchesPassword } from './passwords';
import type { Sessions } from './sessions';

/** Generous, since a campsite or a mobile network puts many people behind one address. */
const networkLimit = (action: string, request: Request): Limit => ({
  key: `${action} from ${networkOf(request)}`,
  max: 200,
  perMs: HOUR,
});

/** The narrowest comes first, so that one stranger's guesses cannot lock the owner out. */
const signInLimits = (email: string, request: Request): Limit[] => [
  { key: `sign in ${email} from ${networkOf(request)}`, max: 10, perMs: 15 * MINUTE },
  networkLimit('sign in', request),
  { key: `sign in ${email}`, max: 100, perMs: HOUR },
];

export function serveSignIn(context: ServerContext, sessions: Sessions): void {
  const { serve, clock, db: pool } = context;

  const signIn = async (db: Queryable, accountId: string) => ({
    ...(await sessions.start(db, accountId)),
    account: await readAccount(db, accountId),
  });

  serve(register, async ({ body, request }) => {
    await countAttempt(context, networkLimit('register', request));
    const passwordHash = await hashPassword(body.password);
    return transaction(pool, async (db) => {
      const { id } = await insertAccount(db, {
        email: body.email,
        passwordHash,
        createdAt: new Date(clock.now()),
        preferences: body.preferences ?? { locale: pickLanguage(request.acceptsLanguages()) },
      });
      await mailCode(context, db, { accountId: id, purpose: 'confirm' });
      return signIn(db, id);
    });
  });

  serve(login, ({ body, request }) =>
    limitFailures(context, signInLimits(body.email, request), async () => {
      const credentials = await findCredentials(pool, 'email', body.email);
      const matches = await matchesPassword(credentials?.passwordHash, body.password);
      if (!credentials || !matches) throw new ApiError('wrong_credentials');
      return transaction(pool, async (db) => {
        if (!(await lockIfUnchanged(db, credentials))) throw new ApiError('wrong_credentials');
        return signIn(db, credentials.id);
      });
    }),
  );

  serve(refresh, ({ body }) => sessions.refresh(body.refreshToken));
  serve(logout, ({ body }) => sessions.end(body.refreshToken));

  serve(requestPasswordReset, async ({ body, request }) => {
    await countAttempt(context, networkLimit('mail', request), codeMailLimit(body.email));
    await transaction(pool, async (db) => {
      const account = await findCredentials(db, 'email', body.email);
      if (account) await mailCode(context, db, { accountId: account.id, purpose: 'reset' });
    });
  });

  serve(resetPassword, ({ body: { email, code, newPassword }, request }) =>
    limitFailures(context, [networkLimit('code', request), codeGuessLimit(email)], async () => {
      const passwordHash = await hashPassword(newPassword);
      return transaction(pool, async (db) => {
        const id = (await findCredentials(db, 'email', email))?.id;
        if (!id) throw new ApiError('wrong_code');
        await redeemCode(context, db, { accountId: id, purpose: 'reset', code });
        await replacePassword(db, { id, passwordHash });
        return signIn(db, id);
      });
    }),
  );
}
