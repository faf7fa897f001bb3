import { createClock } from '@sinonjs/fake-timers';
import type { Clock } from '@sunberth/core/clock';

export interface VirtualClock extends Clock {
  /** Moves time on, running each timer that falls due and the promises that it settles. */
  advance(ms: number): Promise<void>;
  /** Moves time on, timer by timer, until `work` settles. */
  until<T>(work: Promise<T>): Promise<T>;
  pendingTimers(): number;
}

export function createVirtualClock(start = Date.UTC(2027, 5, 8, 12)): VirtualClock {
  const timers = createClock(start, Infinity);
  return {
    now: () => timers.now,
    after(ms, run) {
      const timer = timers.setTimeout(run, ms);
      return () => timers.clearTimeout(timer);
    },
    async advance(ms) {
      await timers.tickAsync(ms);
    },
    async until(work) {
      let settled = false;
      const settle = () => (settled = true);
      work.then(settle, settle);
      await timers.tickAsync(0);
      while (!settled) {
        if (timers.countTimers() === 0) throw new Error('The work waits on no timer.');
        await timers.nextAsync();
      }
      return work;
    },
    pendingTimers: () => timers.countTimers(),
  };
}
