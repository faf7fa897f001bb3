import { SECOND, sleep, systemClock } from '@sunberth/core/clock';
import { Logger as QueueLogger, run, type Runner, type TaskList } from 'graphile-worker';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { createPool, type Queryable } from '../database/pool';

const CONCURRENT_JOBS = 4;
const LONGEST_PAUSE = '10 minutes';
/** Over a week of such pauses. */
const MAX_ATTEMPTS = 1200;

/** Adds a job. In a transaction, the job exists only if that commits. */
export type Enqueue<P> = (
  db: Queryable,
  payload: P,
  options?: { delayMs: number },
) => Promise<void>;

/** A job runs at least once, in any process. One that rejects is retried with growing pauses. */
export type DefineJob = <P>(
  name: string,
  payloadSchema: z.ZodType<P>,
  work: (payload: P) => Promise<void>,
) => Enqueue<P>;

export const enqueuer =
  <P>(name: string): Enqueue<P> =>
  async (db, payload, options) => {
    await db.query(
      `SELECT graphile_worker.add_job($1, $2, run_at => now() + $3 * interval '1 millisecond',
         max_attempts => $4)`,
      [name, JSON.stringify(payload), options?.delayMs ?? 0, MAX_ATTEMPTS],
    );
  };

/** Leaves out the queue's metadata, which holds payloads such as mailed codes. */
export const queueLogger = (log: Logger) =>
  new QueueLogger(() => (level: string, message) => {
    log[level === 'error' || level === 'warning' ? 'warn' : 'debug'](message);
  });

/** The queue itself leaves a killed process's jobs for four hours, and failed ones for up to six. */
export async function hurryJobs(db: Queryable): Promise<void> {
  await db.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs WHERE locked_at < now() - interval '3 minutes'`,
  );
  await db.query(
    `SELECT graphile_worker.reschedule_jobs(array_agg(id), now() + $1::interval)
     FROM graphile_worker.jobs WHERE attempts > 0 AND run_at > now() + $1::interval`,
    [LONGEST_PAUSE],
  );
}

export function createJobQueue(databaseUrl: string, log: Logger) {
  const taskList: TaskList = {};

  const defineJob: DefineJob = (name, payloadSchema, work) => {
    taskList[name] = (payload) => work(payloadSchema.parse(payload));
    return enqueuer(name);
  };

  /** Works on jobs until `stopping`, then finishes those that it has begun. */
  async function work(stopping: AbortSignal) {
    const pgPool = createPool(databaseUrl, log, { max: CONCURRENT_JOBS });
    const stopped = new Promise((resolve) => stopping.addEventListener('abort', resolve));
    // A runner gives up when the database stays away, so another takes its place.
    while (!stopping.aborted) {
      let runner: Runner | undefined;
      try {
        runner = await run({
          pgPool,
          taskList,
          parsedCronItems: [],
          concurrency: CONCURRENT_JOBS,
          noHandleSignals: true,
          logger: queueLogger(log),
        });
        await Promise.race([runner.promise, stopped]);
      } catch (err) {
        log.warn({ err }, 'the job queue stopped');
      }
      await Promise.allSettled([runner?.stop(), runner?.promise]);
      await sleep(systemClock, SECOND, stopping);
    }
    await pgPool.end();
  }

  return { defineJob, work };
}
