import type { Report } from '@sunberth/core/api/reports';
import type { Clock } from '@sunberth/core/clock';
import type { Sample } from '@sunberth/core/device';
import type { ApiCaller } from '../server/apiCaller';
import { listenForCommands } from './commandListener';
import { startReporter } from './reporter';

export interface UplinkOptions {
  clock: Clock;
  call: ApiCaller['call'];
  intervalS: number;
  isOnline: () => boolean;
  read: () => Omit<Sample, 'at'>;
  describe: () => Report['description'];
  setSwitch: (index: number, on: boolean, commandId: string) => void;
}

/** The part of a unit's firmware that talks to the server. */
export function startUplink(options: UplinkOptions) {
  const { clock, isOnline, read } = options;
  const stopped = new AbortController();
  const inFlight = new Set<AbortController>();
  const cut = () => inFlight.forEach((request) => request.abort());

  const call: ApiCaller['call'] = async (route, request) => {
    if (stopped.signal.aborted || !isOnline()) throw new Error('The unit has no Wi‑Fi.');
    const line = new AbortController();
    inFlight.add(line);
    try {
      return await options.call(route, { ...request, signal: line.signal });
    } finally {
      inFlight.delete(line);
    }
  };

  // The server knows a sample by its time, so no two may share one.
  let lastAt = 0;
  const measure = () => ({ ...read(), at: (lastAt = Math.max(clock.now(), lastAt + 1)) });

  const reporter = startReporter({ ...options, call, measure });
  const listening = listenForCommands({ ...options, call, measure, signal: stopped.signal });

  return {
    reportNow: reporter.reportNow,
    /** Breaks off the requests under way, as losing the network does. */
    cut,
    async stop() {
      stopped.abort();
      cut();
      await Promise.all([reporter.stop(), listening]);
    },
  };
}
