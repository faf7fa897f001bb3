import { ApiError } from '@sunberth/core/api/errors';
import { SECOND } from '@sunberth/core/clock';
import type { Request } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import type { ServerContext } from '../context';
import { keyedHash } from '../keyedHash';

export interface Limit {
  /** What is counted, and for whom. */
  key: string;
  max: number;
  perMs: number;
}

/** The caller's address, or its subnet with IPv6, where one household has billions. */
export const networkOf = (request: Request) => ipKeyGenerator(request.ip ?? '');

async function giveBack({ db, log, settings }: ServerContext, limits: Limit[]) {
  for (const { key } of limits) {
    await db
      .query('UPDATE rate_limits SET attempts = attempts - 1 WHERE key = $1 AND attempts > 0', [
        keyedHash(settings, 'limit', key),
      ])
      .catch((err: unknown) => log.warn({ err }, 'an attempt stays counted'));
  }
}

/**
 * Counts an attempt across all processes, and refuses it at the first limit that it exceeds. A
 * refused one counts nowhere, or it would use up what its caller shares with a whole network.
 */
export async function countAttempt(context: ServerContext, ...limits: Limit[]) {
  const { db, clock, settings } = context;
  const now = clock.now();
  for (const [index, { key, max, perMs }] of limits.entries()) {
    const { rows } = await db.query<{ attempts: number; expiresAt: Date }>(
      `INSERT INTO rate_limits AS r (key, attempts, expires_at) VALUES ($1, 1, $3)
       ON CONFLICT (key) DO UPDATE SET
         attempts = CASE WHEN r.expires_at > $2 THEN r.attempts + 1 ELSE 1 END,
         expires_at = CASE WHEN r.expires_at > $2 THEN r.expires_at ELSE $3 END
       RETURNING attempts, expires_at AS "expiresAt"`,
      [keyedHash(settings, 'limit', key), new Date(now), new Date(now + perMs)],
    );
    const counter = rows[0];
    if (counter && counter.attempts > max) {
      await giveBack(context, limits.slice(0, index + 1));
      const retryAfterS = (counter.expiresAt.getTime() - now) / SECOND;
      throw new ApiError('rate_limited', undefined, { retryAfterS });
    }
  }
}

/**
 * Limits wrong guesses. An attempt is counted first and given back if it succeeds, so that
 * parallel guesses cannot slip past the count.
 */
export async function limitFailures<T>(
  context: ServerContext,
  limits: Limit[],
  attempt: () => Promise<T>,
): Promise<T> {
  await countAttempt(context, ...limits);
  const result = await attempt();
  await giveBack(context, limits);
  return result;
}
