import type { Clock } from '@sunberth/core/clock';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Signals } from './database/signals';
import type { Serve } from './http/serve';
import type { DefineJob } from './jobs/queue';
import type { Lifetime } from './lifetime';
import type { QueueMail } from './mail/mailer';
import type { Settings } from './settings';

/** What each feature is mounted with. */
export interface ServerContext extends Lifetime {
  settings: Settings;
  clock: Clock;
  log: Logger;
  db: Pool;
  signals: Pick<Signals, 'on'>;
  serve: Serve;
  defineJob: DefineJob;
  queueMail: QueueMail;
}
