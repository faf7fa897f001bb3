import { requestConfirmation } from '@sunberth/core/api/accounts';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../dev/server/testServer';
import { hurryJobs } from './queue';

const server = await startTestServer();
afterAll(server.stop);

test('after a long outage of the mail server, mail is neither given up nor held for hours', async () => {
  const { db, mailbox } = server;
  const account = await server.addAccount();
  const count = async (condition) =>
    (await db.query(`SELECT FROM graphile_worker.jobs WHERE ${condition}`)).rowCount;
  await mailbox.stop();
  await account.call(requestConfirmation, {});
  await expect.poll(() => count('last_error IS NOT NULL'), { timeout: 60_000 }).toBe(1);

  // Where thirty failures leave it. A job that is being tried at this moment is skipped.
  const age = `SELECT FROM graphile_worker.reschedule_jobs(
    ARRAY(SELECT id FROM graphile_worker.jobs), now() + interval '6 hours', attempts => 30)`;
  await expect.poll(async () => (await db.query(age)).rowCount, { timeout: 60_000 }).toBe(1);
  await hurryJobs(db);
  expect(await count(`attempts < max_attempts AND run_at <= now() + interval '10 min'`)).toBe(1);
});
