import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectionOptions } from '../../server/database/pool';

const environment: Record<string, string | undefined> = process.env;
export const DEV_DATABASE_URL =
  environment.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/sunberth_dev';

const withDatabase = (name: string) =>
  Object.assign(new URL(DEV_DATABASE_URL), { pathname: `/${name}` }).href;

/** Runs a statement from outside our databases, as making or dropping one needs. */
export async function maintain(sql: string, values?: unknown[]) {
  const client = new pg.Client({
    ...connectionOptions(withDatabase('postgres')),
    application_name: 'sunberth maintenance',
  });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

/** An empty database of its own on the PostgreSQL at DATABASE_URL. Starting a server migrates it. */
export async function createTestDatabase() {
  const name = `sunberth_test_${randomBytes(6).toString('hex')}`;
  await maintain(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);

  const cutConnections = async () => {
    // Only a superuser may end autovacuum's, which also rules out DROP DATABASE's FORCE.
    await maintain(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user',
      [name],
    );
  };
  /** An outage of this database alone, which leaves the others on its server running. */
  const setReachable = async (reachable: boolean) => {
    await maintain(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${reachable}`);
    if (!reachable) await cutConnections();
  };
  return {
    url: withDatabase(name),
    cutConnections,
    setReachable,
    drop: async () => {
      await setReachable(false);
      await maintain(`DROP DATABASE ${name}`);
    },
  };
}
