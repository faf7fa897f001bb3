import { getFirmware } from '@sunberth/core/api/firmware';
import pg from 'pg';
import { hashPassword } from '../server/accounts/passwords';
import { connectionOptions } from '../server/database/pool';
import { readSettings } from '../server/settings';
import { startServer } from '../server/startServer';
import { MODELS } from './rig/models';
import { createApiCaller } from './server/apiCaller';
import { startMailbox } from './server/mailbox';
import { DEV_DATABASE_URL, maintain } from './server/testDatabase';
import { serverEnvironment } from './server/testServer';
import { makeFirmwareRelease } from './units/firmwareImage';
import { createBackendClock, serverBackend } from './world/backend';
import { TEST_LOGIN } from './world/owner';

const NO_SUCH_DATABASE = '3D000';
const databaseUrl = String(DEV_DATABASE_URL);

const RELEASES = [
  [MODELS.cu4.model, 'Steadier tank readings while driving. Rejoins Wi‑Fi sooner.'],
  [MODELS.controller.model, 'Finds the panels’ best working point faster under passing clouds.'],
] as const;

/** Rejects if the dev database can be neither opened nor made. */
export async function ensureDevDatabase() {
  const client = new pg.Client(connectionOptions(databaseUrl));
  try {
    await client.connect();
    await client.end();
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error;
    const name = pg.escapeIdentifier(client.database ?? '');
    await maintain(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  }
}

/** The real server on the dev database, with a stand-in mailbox and newer firmware to install. */
export async function startDevServer() {
  const mailbox = await startMailbox();
  const clock = createBackendClock();
  const settings = readSettings(serverEnvironment(databaseUrl, mailbox.url));
  const { url, context, stop } = await startServer(settings, { clock });
  const backend = serverBackend(url, context.db, clock);

  // The login on the panel must work, whatever the last run did to it.
  await context.db.query('DELETE FROM rate_limits');
  await context.db.query('UPDATE accounts SET password_hash = $2 WHERE email = $1', [
    TEST_LOGIN.email,
    await hashPassword(TEST_LOGIN.password),
  ]);

  for (const [model, notes] of RELEASES) {
    if (await createApiCaller(url).call(getFirmware, { params: { model } })) continue;
    await backend.publishFirmware(makeFirmwareRelease({ model, version: '1.5.0', notes }));
  }
  return { backend, mailbox, stop: () => stop().then(mailbox.stop) };
}
