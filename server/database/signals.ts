import { SECOND, sleep, systemClock, type Cancel } from '@sunberth/core/clock';
import pg from 'pg';
import type { Logger } from 'pino';
import { connectionOptions } from './pool';

/** `pg_notify(channel, topic)` wakes the topic's listeners in every process, once it commits. */
export const SIGNAL_CHANNEL = 'sunberth';
const RECONNECT_MS = SECOND / 2;

export interface Signals {
  /**
   * A signal only says "read again". Every listener is also woken after a lost connection, since
   * signals sent meanwhile are gone.
   */
  on(topic: string, listener: () => void): Cancel;
  close(): Promise<void>;
}

/** The process's one LISTEN connection. */
export async function listenForSignals(databaseUrl: string, log: Logger): Promise<Signals> {
  const topics = new Map<string, Set<() => void>>();
  const closing = new AbortController();
  const wake = (topic: string) => [...(topics.get(topic) ?? [])].forEach((listener) => listener());

  async function connect() {
    const client = new pg.Client(connectionOptions(databaseUrl));
    const ended = new Promise((resolve) => client.once('end', resolve));
    client.on('error', (err) => log.warn({ err }, 'lost the listening connection'));
    client.on('notification', ({ payload }) => wake(payload ?? ''));
    try {
      await client.connect();
      await client.query(`LISTEN ${SIGNAL_CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
    return { client, ended };
  }

  let connection = await connect();

  async function stayConnected() {
    while (!closing.signal.aborted) {
      await connection.ended;
      await sleep(systemClock, RECONNECT_MS, closing.signal);
      if (closing.signal.aborted) break;
      const next = await connect().catch(() => undefined);
      if (!next) continue;
      connection = next;
      [...topics.keys()].forEach(wake);
    }
    await connection.client.end();
  }
  const running = stayConnected();

  return {
    on(topic, listener) {
      const listeners = topics.get(topic) ?? new Set();
      topics.set(topic, listeners.add(listener));
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) topics.delete(topic);
      };
    },
    async close() {
      closing.abort();
      await connection.client.end();
      await running;
    },
  };
}
