import { HOUR } from '@sunberth/core/clock';
import type { ServerContext } from '../context';
import { serveAccount } from './accountRoutes';
import type { Sessions } from './sessions';
import { serveSignIn } from './signInRoutes';

export function mountAccounts(context: ServerContext, sessions: Sessions): void {
  const { db, clock, every } = context;
  serveSignIn(context, sessions);
  serveAccount(context, sessions);

  every(HOUR, 'removing what has expired', async () => {
    await sessions.removeExpired();
    for (const table of ['deleted_sessions', 'mailed_codes', 'installer_codes', 'rate_limits']) {
      await db.query(`DELETE FROM ${table} WHERE expires_at < $1`, [new Date(clock.now())]);
    }
  });
}
