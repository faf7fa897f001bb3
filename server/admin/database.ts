import type { Pool } from 'pg';
import { migrate } from '../database/migrate';
import { createPool } from '../database/pool';
import { createLog } from '../log';
import { readDatabaseUrl } from '../settings';

/** Runs one command on the migrated database at DATABASE_URL, and prints its result as JSON. */
export async function runOnDatabase(command: (db: Pool) => Promise<unknown>): Promise<void> {
  const databaseUrl = readDatabaseUrl(process.env);
  const log = createLog('warn', process.stderr);
  await migrate(databaseUrl, log);
  const db = createPool(databaseUrl, log, { max: 2 });
  try {
    console.log(JSON.stringify(await command(db)));
  } finally {
    await db.end();
  }
}
