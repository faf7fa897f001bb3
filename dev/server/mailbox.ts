import { simpleParser } from 'mailparser';
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  /** Sunberth sends none. */
  html: string | false;
  receivedAt: number;
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailbox(wantedPort = 0) {
  const messages: ReceivedMail[] = [];
  const taken = new Set<ReceivedMail>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  async function open(port: number) {
    const server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onData(stream, { envelope }, done) {
        simpleParser(stream).then(({ subject = '', text = '', html = false }) => {
          for (const { address } of envelope.rcptTo) {
            messages.push({ to: address, subject, text, html, receivedAt: Date.now() });
          }
          arrivals.emit('mail');
          done();
        }, done);
      },
    });
    // A sender that is killed resets its connection.
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
    return server;
  }

  let smtp = await open(wantedPort);
  const { port } = smtp.server.address() as AddressInfo;

  return {
    url: `smtp://127.0.0.1:${port}`,
    /** Oldest first. */
    messages,
    /** The oldest mail to this address that has not been taken yet. Waits for one if need be. */
    take: async (to: string): Promise<ReceivedMail> => {
      for (;;) {
        const mail = messages.find((message) => message.to === to && !taken.has(message));
        if (mail) return (taken.add(mail), mail);
        await once(arrivals, 'mail');
      }
    },
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
    /** Comes back on the same port after `stop`. */
    restart: async () => {
      smtp = await open(port);
    },
  };
}

/** The code in a confirmation or reset mail. */
export const codeIn = (mail: Pick<ReceivedMail, 'text'>) =>
  /\d{4} \d{4}/.exec(mail.text)?.[0] ?? '';
