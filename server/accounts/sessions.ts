import type { Tokens } from '@sunberth/core/api/accounts';
import { ApiError } from '@sunberth/core/api/errors';
import { DAY, MINUTE, SECOND, type Clock } from '@sunberth/core/clock';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { randomUUID, subtle } from 'node:crypto';
import { prepared, type Queryable } from '../database/pool';

const LIFETIME_MS = { access: 15 * MINUTE, refresh: 365 * DAY };
type TokenKind = keyof typeof LIFETIME_MS;

export interface User {
  accountId: string;
  sessionId: string;
}

interface Claims {
  sub: string;
  sid: string;
  jti: string;
  /** The refresh token that this one was issued for. */
  parent?: string;
}

interface Dependencies {
  db: Queryable;
  clock: Clock;
  tokenSecret: string;
}

export type Sessions = ReturnType<typeof createSessions>;

export function createSessions({ db, clock, tokenSecret }: Dependencies) {
  // Given the bare secret, jose would import it again for every token.
  const key = subtle.importKey(
    'raw',
    Buffer.from(tokenSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  const now = () => new Date(clock.now());

  const sign = async (kind: TokenKind, claims: Claims) =>
    new SignJWT({ ...claims })
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience(kind)
      .setExpirationTime(new Date(clock.now() + LIFETIME_MS[kind]))
      .sign(await key);

  const verify = async (kind: TokenKind, token: string) =>
    jwtVerify<Claims>(token, await key, {
      algorithms: ['HS256'],
      audience: kind,
      currentDate: now(),
    })
      .then(({ payload }) => payload)
      .catch(() => undefined);

  // Checking a signature takes a trip to another thread, and a phone sends one token many times.
  const verified = new LRUCache<string, Claims & { exp?: number }>({ max: 50_000 });
  async function verifyAccess(token: string) {
    const claims = verified.get(token) ?? (await verify('access', token));
    verified.set(token, claims);
    return (claims?.exp ?? 0) * SECOND > clock.now() ? claims : undefined;
  }

  const issue = async (claims: Claims): Promise<Tokens> => ({
    accessToken: await sign('access', claims),
    refreshToken: await sign('refresh', claims),
  });

  const remove = (sessionId: string) => db.query('DELETE FROM sessions WHERE id = $1', [sessionId]);

  return {
    start: async (db: Queryable, accountId: string) => {
      const claims = { sub: accountId, sid: randomUUID(), jti: randomUUID() };
      await db.query(
        'INSERT INTO sessions (id, account_id, token_id, refreshed_at) VALUES ($1, $2, $3, $4)',
        [claims.sid, accountId, claims.jti, now()],
      );
      return issue(claims);
    },

    /** Asks the database each time, so that signing out ends access at once. */
    findUser: async (accessToken: string): Promise<User | undefined> => {
      const claims = await verifyAccess(accessToken);
      if (!claims) return undefined;
      const { rowCount } = await db.query(prepared('SELECT FROM sessions WHERE id = $1'), [
        claims.sid,
      ]);
      return rowCount ? { accountId: claims.sub, sessionId: claims.sid } : undefined;
    },

    /**
     * A token stays good until a successor is first used, because an answer can be lost on the
     * road. One that turns up after that has been copied, which ends the sign-in.
     */
    refresh: async (refreshToken: string) => {
      const claims = await verify('refresh', refreshToken);
      if (!claims) throw new ApiError('sign_in_ended');
      const { sub, sid, jti, parent } = claims;
      const { rowCount } = await db.query(
        `UPDATE sessions SET token_id = $2, refreshed_at = $4
         WHERE id = $1 AND token_id IN ($2, $3)`,
        [sid, jti, parent, now()],
      );
      if (rowCount) return issue({ sub, sid, jti: randomUUID(), parent: jti });
      await remove(sid);
      const deleted = await db.query('SELECT FROM deleted_sessions WHERE id = $1', [sid]);
      throw new ApiError(deleted.rowCount ? 'account_deleted' : 'sign_in_ended');
    },

    /** Call it in the transaction that deletes the account. */
    noteDeletion: (db: Queryable, accountId: string) =>
      db.query('INSERT INTO deleted_sessions SELECT id, $2 FROM sessions WHERE account_id = $1', [
        accountId,
        new Date(clock.now() + LIFETIME_MS.refresh),
      ]),

    end: async (refreshToken: string) => {
      const claims = await verify('refresh', refreshToken);
      if (claims) await remove(claims.sid);
    },

    removeExpired: () =>
      db.query('DELETE FROM sessions WHERE refreshed_at < $1', [
        new Date(clock.now() - LIFETIME_MS.refresh),
      ]),
  };
}
