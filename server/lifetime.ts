import { sleep, type Cancel, type Clock } from '@sunberth/core/clock';
import { setMaxListeners } from 'node:events';
import type { Logger } from 'pino';

export interface Lifetime {
  /** Aborts when shutdown begins, while accepted requests are still being answered. */
  stopping: AbortSignal;
  /** The same moment, for listeners that come in thousands, which an `AbortSignal` is slow with. */
  onStopping: (listener: () => void) => Cancel;
  /** Runs after the last answer and before the database closes, the latest hook first. */
  onShutdown: (hook: () => Promise<void> | void) => void;
  /** Runs `work` in this process with `ms` between runs. A failed run is logged. */
  every: (ms: number, name: string, work: () => Promise<unknown>) => void;
}

export function createLifetime(clock: Clock, log: Logger) {
  const controller = new AbortController();
  const stopping = controller.signal;
  setMaxListeners(0, stopping);
  const listeners = new Set<() => void>();
  const hooks: (() => Promise<void> | void)[] = [];

  const lifetime: Lifetime = {
    stopping,
    onStopping(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    onShutdown: (hook) => hooks.unshift(hook),
    every(ms, name, work) {
      async function repeat() {
        await sleep(clock, ms, stopping);
        while (!stopping.aborted) {
          await work().catch((err: unknown) => log.warn({ err }, `${name} failed`));
          await sleep(clock, ms, stopping);
        }
      }
      const running = repeat();
      lifetime.onShutdown(() => running);
    },
  };

  async function shutDown() {
    controller.abort();
    listeners.forEach((listener) => listener());
    for (const hook of hooks) {
      try {
        await hook();
      } catch (err) {
        log.error({ err }, 'a shutdown step failed');
      }
    }
  }

  let stopped: Promise<void> | undefined;
  return { lifetime, stop: () => (stopped ??= shutDown()) };
}
