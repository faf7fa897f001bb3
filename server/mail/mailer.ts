import { DAY, SECOND } from '@sunberth/core/clock';
import type { Clock } from '@sunberth/core/clock';
import type { Language } from '@sunberth/core/languages';
import { randomUUID } from 'node:crypto';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Queryable } from '../database/pool';
import type { DefineJob } from '../jobs/queue';
import type { Settings } from '../settings';
import { translator, type Translate } from '../texts';

interface Reader {
  language: Language;
  timeZone: string;
}

interface Mail {
  accountId: string;
  /** Writes it as plain text, with `t` in the account's language. */
  write: (t: Translate, reader: Reader) => { subject: string; text: string };
  /** Other mail goes to confirmed addresses only. */
  evenIfUnconfirmed?: boolean;
  /** How long it is worth retrying. */
  usefulForMs?: number;
}

/** In a transaction, the mail goes out only if that commits. */
export type QueueMail = (db: Queryable, mail: Mail) => Promise<void>;

const queuedMailSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  subject: z.string(),
  text: z.string(),
  expiresAt: z.number(),
});

interface Dependencies {
  settings: Settings;
  clock: Clock;
  db: Queryable;
  defineJob: DefineJob;
}

export function createMailer({ settings, clock, db, defineJob }: Dependencies): QueueMail {
  const transport = createTransport({
    url: settings.smtpUrl,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 20 * SECOND,
  });

  const enqueue = defineJob('sendMail', queuedMailSchema, async (mail) => {
    // The address is read only now, so that a deleted account gets no more mail.
    const { rows } = await db.query<{ email: string }>('SELECT email FROM accounts WHERE id = $1', [
      mail.accountId,
    ]);
    const address = rows[0]?.email;
    if (!address || clock.now() > mail.expiresAt) return;
    const sent = transport.sendMail({
      from: settings.mailFrom,
      to: { name: '', address },
      // The same on a retry, so that a mailbox can tell a repeat.
      messageId: `<${mail.id}@sunberth>`,
      headers: { 'Auto-Submitted': 'auto-generated' },
      subject: mail.subject,
      text: mail.text,
    });
    await sent.catch((error: unknown) => {
      // The queue logs it, and a mail server's refusal quotes the address.
      throw new Error(String(error).replaceAll(address, 'the recipient'));
    });
  });

  return async (db, { accountId, write, evenIfUnconfirmed = false, usefulForMs = 2 * DAY }) => {
    const { rows } = await db.query<Reader>(
      `SELECT language, time_zone AS "timeZone" FROM accounts
       WHERE id = $1 AND (email_confirmed OR $2)`,
      [accountId, evenIfUnconfirmed],
    );
    const reader = rows[0];
    if (!reader) return;
    await enqueue(db, {
      ...write(translator(reader.language), reader),
      id: randomUUID(),
      accountId,
      expiresAt: clock.now() + usefulForMs,
    });
  };
}
