import { getFirmware } from '@sunberth/core/api/firmware';
import pg from 'pg';
import { readSettings } from '../server/settings';
import { startServer } from '../server/startServer';
import { MODELS } from './rig/models';
import { createApiCaller } from './server/apiCaller';
import { startMailbox } from './server/mailbox';
import { DEV_DATABASE_URL, maintain } from './server/testDatabase';
import { serverEnvironment } from './server/testServer';
import { makeFirmwareRelease } from './units/firmwareImage';
import { createBackendClock, serverBackend } from './world/backend';

const RELEASES = [
  [MODELS.cu4.model, 'Steadier tank readings while driving. Rejoins Wi‑Fi sooner.'],
  [MODELS.controller.model, 'Finds the panels’ best working point faster under passing clouds.'],
] as const;

export async function createDevDatabase() {
  const name = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));
  const found = await maintain('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (name && !found.rowCount) {
    await maintain(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

/** The real server on the dev database, with a stand-in mailbox and newer firmware to install. */
export async function startDevServer() {
  const mailbox = await startMailbox();
  const clock = createBackendClock();
  const settings = readSettings(serverEnvironment(DEV_DATABASE_URL, mailbox.url));
  const { url, context, stop } = await startServer(settings, { clock });
  const backend = serverBackend(url, context.db, clock);

  for (const [model, notes] of RELEASES) {
    if (await createApiCaller(url).call(getFirmware, { params: { model } })) continue;
    await backend.publishFirmware(makeFirmwareRelease({ model, version: '1.5.0', notes }));
  }
  return { backend, mailbox, stop: () => stop().then(mailbox.stop) };
}
