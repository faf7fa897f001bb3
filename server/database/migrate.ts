import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { PG_MIGRATE_LOCK_ID, runner } from 'node-pg-migrate';
import pg from 'pg';
import type { Logger } from 'pino';
import { queueLogger } from '../jobs/queue';
import { connectionOptions } from './pool';

/** Brings our tables and the job queue's up to date. Processes that start together take turns. */
export async function migrate(databaseUrl: string, log: Logger): Promise<void> {
  const client = new pg.Client(connectionOptions(databaseUrl));
  client.on('error', (err) => log.warn({ err }, 'lost the database while migrating'));
  await client.connect();
  try {
    await client.query('SELECT pg_advisory_lock($1)', [PG_MIGRATE_LOCK_ID]);
    await runMigrations({ connectionString: databaseUrl, logger: queueLogger(log) });
    const applied = await runner({
      dbClient: client,
      dir: fileURLToPath(new URL('../migrations', import.meta.url)),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: (message) => log.debug(message),
    });
    for (const { name } of applied) log.info({ migration: name }, 'migrated');
  } finally {
    await client.end();
  }
}
