import { getHealth } from '@sunberth/core/api/health';
import { MINUTE, SECOND, systemClock, type Clock } from '@sunberth/core/clock';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { createSessions } from './accounts/sessions';
import type { ServerContext } from './context';
import { migrate } from './database/migrate';
import { createPool } from './database/pool';
import { listenForSignals } from './database/signals';
import { findOwnedDevice } from './devices/ownership';
import { createUnitFinder } from './devices/unitAuthentication';
import { mountFeatures } from './features';
import { answerErrors } from './http/answer';
import { createApp, logRequests, refuseUnknownPath } from './http/app';
import { listen } from './http/listen';
import { createServe } from './http/serve';
import { createJobQueue, hurryJobs } from './jobs/queue';
import { createLifetime } from './lifetime';
import { createLog } from './log';
import { createMailer } from './mail/mailer';
import type { Settings } from './settings';

export interface ServerOptions {
  clock?: Clock;
  log?: Logger;
  /** Runs ahead of every route. */
  middleware?: RequestHandler[];
}

export interface RunningServer {
  url: string;
  context: ServerContext;
  /** Finishes what was accepted, then lets go of everything. Safe to call twice. */
  stop: () => Promise<void>;
}

/** Migrates the database, then serves. */
export async function startServer(
  settings: Settings,
  { clock = systemClock, log = createLog(settings.logLevel), middleware = [] }: ServerOptions = {},
): Promise<RunningServer> {
  const { databaseUrl, tokenSecret } = settings;
  await migrate(databaseUrl, log);

  const { lifetime, stop } = createLifetime(clock, log);
  const signals = await listenForSignals(databaseUrl, log);
  const db = createPool(databaseUrl, log, {
    max: settings.databasePoolSize,
    // A database that drops off the network closes nothing. A phone waits no longer than this.
    query_timeout: 10 * SECOND,
  });
  lifetime.onShutdown(() => db.end());
  lifetime.onShutdown(() => signals.close());

  const app = createApp(settings);
  for (const handler of middleware) app.use(handler);
  const sessions = createSessions({ db, clock, tokenSecret });
  const serve = createServe({
    app,
    clock,
    middleware: [helmet(), logRequests(log)],
    findUser: sessions.findUser,
    findUnit: createUnitFinder(db),
    findDevice: (user, id) => findOwnedDevice(db, user.accountId, id),
  });
  const { defineJob, work } = createJobQueue(databaseUrl, log);
  const queueMail = createMailer({ settings, clock, db, defineJob });
  const context = { ...lifetime, settings, clock, log, db, signals, serve, defineJob, queueMail };

  try {
    mountFeatures(context, sessions);
    serve(getHealth, async () => {
      await db.query('SELECT');
      return { status: 'ok' as const };
    });
    app.use(refuseUnknownPath, answerErrors(clock, log));

    const working = work(lifetime.stopping);
    lifetime.onShutdown(() => working);
    lifetime.every(MINUTE, 'hurrying jobs', () => hurryJobs(db));

    const { url, close } = await listen(app, settings);
    lifetime.onShutdown(close);
    log.info({ url }, 'listening');
    return { url, context, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
