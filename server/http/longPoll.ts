import type { ServerResponse } from 'node:http';
import type { ServerContext } from '../context';

interface Poll<T> {
  response: ServerResponse;
  topic: string;
  holdMs: number;
  throughShutdown?: boolean;
  /** Gives undefined while there is nothing to answer with. */
  read: () => Promise<T | undefined>;
}

/**
 * Reads now and on each signal of the topic, until there is an answer. Gives undefined when the
 * time is up, the caller has gone or the server is stopping.
 */
export async function longPoll<T>(
  { clock, signals, stopping, onStopping }: ServerContext,
  { response, topic, holdMs, throughShutdown, read }: Poll<T>,
): Promise<T | undefined> {
  let over = (stopping.aborted && !throughShutdown) || response.destroyed || holdMs <= 0;
  let wake = () => {};
  const end = () => {
    over = true;
    wake();
  };
  const cancels = [signals.on(topic, () => wake()), clock.after(holdMs, end)];
  if (!throughShutdown) cancels.push(onStopping(end));
  response.once('close', end);
  try {
    do {
      // Made before the read, so that a signal during it is not missed.
      const woken = new Promise<void>((resolve) => (wake = resolve));
      const found = await read();
      if (found !== undefined) return found;
      if (!over) await woken;
    } while (!over);
    return undefined;
  } finally {
    response.off('close', end);
    for (const cancel of cancels) cancel();
  }
}
