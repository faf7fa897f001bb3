import { SECOND } from '@sunberth/core/clock';
import { hash } from 'node:crypto';
import pg from 'pg';
import type { Logger } from 'pino';

/** The pool, or one connection inside a transaction. */
export type Queryable = Pick<pg.ClientBase, 'query'>;

export const connectionOptions = (databaseUrl: string): pg.ClientConfig => ({
  connectionString: databaseUrl,
  application_name: 'sunberth',
  connectionTimeoutMillis: 5 * SECOND,
  // A process that drops off the network would otherwise keep its locks for hours.
  idle_in_transaction_session_timeout: 30 * SECOND,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10 * SECOND,
});

export function createPool(databaseUrl: string, log: Logger, options: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({ ...connectionOptions(databaseUrl), ...options });
  // Unheard, either event would end the process. A busy connection's query reports its own error.
  pool.on('error', (err) => log.warn({ err }, 'lost an idle database connection'));
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

/** For a statement on a busy path: each connection parses and plans it once. */
export const prepared = (text: string) => ({ name: hash('sha1', text), text });

/** Commits if `work` resolves, and rolls back if it rejects. */
export async function transaction<T>(
  pool: pg.Pool,
  work: (db: Queryable) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  let broken = false;
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    broken = isDatabaseUnavailable(error);
    if (!broken) await client.query('ROLLBACK').catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

/** Connection, login, rollback, resources, operator, read-only standby, closed or missing database. */
const PASSING_SQL_STATES = /^(08|28|40|53|57|25006|55000|3D000)/;
const NETWORK_ERRORS = /^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)/;
/** pg gives these no code. */
const DRIVER_MESSAGES =
  /^(Connection terminated|timeout exp|timeout exc|Query read timeout|Client )/;

/** Whether the same request can succeed once the database is back. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return PASSING_SQL_STATES.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  // Such as ENOENT, since a database that stops takes its socket file away.
  if ('syscall' in error && error.syscall === 'connect') return true;
  return 'code' in error
    ? NETWORK_ERRORS.test(String(error.code))
    : DRIVER_MESSAGES.test(error.message);
}

/** A write lost a race with a sign-out, an unbinding or an account's deletion. */
export const refersToDeletedRow = (error: unknown) =>
  error instanceof pg.DatabaseError && error.code === '23503';
