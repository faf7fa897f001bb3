import { pollCommands, postReadBack } from '@sunberth/core/api/commands';
import { sleep, type Clock } from '@sunberth/core/clock';
import { COMMAND_TIMEOUT_MS, type Sample } from '@sunberth/core/device';
import type { ApiCaller } from '../server/apiCaller';

const RETRY_MS = 500;

interface ListenerOptions {
  clock: Clock;
  call: ApiCaller['call'];
  intervalS: number;
  measure: () => Sample;
  setSwitch: (index: number, on: boolean, commandId: string) => void;
  signal: AbortSignal;
}

/** Long-polls for switch commands until `signal` aborts. */
export async function listenForCommands(options: ListenerOptions) {
  const { clock, call, intervalS, measure, setSwitch, signal } = options;

  async function readBack(commandId: string) {
    const { switches = [], ...sample } = measure();
    while (!signal.aborted && clock.now() - sample.at < COMMAND_TIMEOUT_MS) {
      try {
        await call(postReadBack, {
          params: { commandId },
          body: { sentAt: clock.now(), intervalS, samples: [{ ...sample, switches }] },
        });
        return;
      } catch {
        await sleep(clock, RETRY_MS, signal);
      }
    }
  }

  // The cursor moves with each answer that arrives, so no command is heard twice.
  let cursor: number | undefined;
  while (!signal.aborted) {
    const sentAt = clock.now();
    try {
      const answer = await call(pollCommands, { query: { cursor } });
      cursor = answer.cursor;
      for (const { commandId, index, on, runWithinMs } of answer.commands) {
        if (clock.now() - sentAt >= runWithinMs) continue;
        setSwitch(index, on, commandId);
        void readBack(commandId);
      }
    } catch {
      await sleep(clock, RETRY_MS, signal);
    }
  }
}
