import { readSettings } from '../../server/settings';
import { startServer, type ServerOptions } from '../../server/startServer';
import { createApiCaller } from './apiCaller';
import { createFixtures, TEST_TOKEN_SECRET } from './fixtures';
import { startMailbox } from './mailbox';
import { createTestDatabase } from './testDatabase';

/** What a server on loopback and a free port needs, in this process or in one of its own. */
export const serverEnvironment = (databaseUrl: string, smtpUrl: string) => ({
  DATABASE_URL: databaseUrl,
  SMTP_URL: smtpUrl,
  TOKEN_SECRET: TEST_TOKEN_SECRET,
  MAIL_FROM: 'Sunberth <no-reply@example.com>',
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'error',
});

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server in this process, with a database and a mailbox of its own. */
export async function startTestServer(
  options: ServerOptions & { environment?: Record<string, string> } = {},
) {
  const database = await createTestDatabase();
  const mailbox = await startMailbox();
  const cleanUp = () => Promise.all([mailbox.stop(), database.drop()]);

  const environment = {
    ...serverEnvironment(database.url, mailbox.url),
    // Test files run side by side, within PostgreSQL's default of 100 connections.
    DATABASE_POOL_SIZE: '5',
    ...options.environment,
  };
  const { url, context, stop } = await startServer(readSettings(environment), options).catch(
    async (error: unknown) => {
      await cleanUp();
      throw error;
    },
  );
  const { db, clock, settings } = context;

  return {
    url,
    db,
    settings,
    context,
    database,
    mailbox,
    ...createApiCaller(url),
    ...createFixtures({ url, db, clock }),
    stop: async () => {
      await stop();
      await cleanUp();
    },
  };
}
