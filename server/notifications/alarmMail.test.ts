import { sendTestAlert } from '@sunberth/core/api/notifications';
import { MINUTE } from '@sunberth/core/clock';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startWatchingServer } from '../../dev/alarms/watchedRig';

let server;
beforeAll(async () => void (server = await startWatchingServer()));
afterAll(() => server.stop());

const mailJobs = (where = 'true') =>
  expect.poll(
    async () => {
      const sql = `SELECT FROM graphile_worker.jobs WHERE task_identifier = 'sendMail' AND ${where}`;
      return (await server.db.query(sql)).rowCount;
    },
    { timeout: 60_000 },
  );
const mailTo = ({ owner }) => server.mailbox.messages.filter(({ to }) => to === owner.email);

test('alarms of one moment are one mail, in the owner’s language and time zone', async () => {
  const rig = await server.addRig({ account: { locale: 'de', timeZone: 'Europe/Berlin' } });
  await rig.live(MINUTE, { socPct: 19, faults: [214] });
  const { subject, text } = await server.mailbox.take(rig.owner.email);
  expect(subject).toBe('Camper: Zu kalt zum Laden');
  expect(text).toMatch(/Störung, Code 214, ausgelöst am 8\. Juni.* 14:00/);
  expect(text).toContain('Der Ladezustand fiel auf 19\u00a0%.');
});

test('no mail goes to an unconfirmed address, or to an owner who turned it off', async () => {
  const rigs = [
    await server.addRig({ account: { confirmed: false } }),
    await server.addRig({ pref: { byMail: false } }),
  ];
  for (const rig of rigs) {
    await rig.live(MINUTE, { faults: [214] });
    expect(await rig.heard()).toHaveLength(1);
  }
  await mailJobs().toBe(0);
  expect(rigs.flatMap(mailTo)).toEqual([]);
});

test('a mail server that is down holds up no push, and gets the mail once when it is back', async () => {
  const rig = await server.addRig();
  await server.mailbox.stop();
  await rig.live(MINUTE, { faults: [214] });
  expect(await rig.heard()).toHaveLength(1);
  await mailJobs('last_error IS NOT NULL').toBe(1);

  await server.mailbox.restart();
  await mailJobs().toBe(0);
  expect(mailTo(rig)).toMatchObject([{ subject: 'Camper: Too cold to charge' }]);
});

test('a nickname with markup and line breaks stays text', async () => {
  const rig = await server.addRig({ nickname: '<b>Van</b>\r\nBcc: other@example.com\r\n\r\n.' });
  await rig.phone.cloud.call(sendTestAlert, { params: rig.params });
  const mail = await server.mailbox.take(rig.owner.email);
  expect(mail).toMatchObject({
    subject: '<b>Van</b> Bcc: other@example.com .: Test alert',
    html: false,
  });
  expect(mail.text).toContain(mail.subject);
  expect(mailTo({ owner: { email: 'other@example.com' } })).toEqual([]);
});
