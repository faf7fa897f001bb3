import type { Cancel, Clock } from '@sunberth/core/clock';
import { RadioError } from '@sunberth/core/link/radio';

/** The life of one connection, from the first call to its end. What it starts ends with it. */
export interface Attempt {
  hasEnded(): boolean;
  /** Safe to call twice, since a drop is reported by several events in no fixed order. */
  end: () => void;
  /** Calls back at once if it has already ended. */
  onEnd: (listener: () => void) => Cancel;
  /** The library's calls have no time-out of their own, and some are known to hang. */
  within<T>(ms: number, call: () => Promise<T>): Promise<T>;
}

export function createAttempt(clock: Clock): Attempt {
  const listeners = new Set<() => void>();
  let ended = false;

  function onEnd(listener: () => void): Cancel {
    if (ended) listener();
    else listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    hasEnded: () => ended,
    onEnd,
    end() {
      if (ended) return;
      ended = true;
      for (const listener of listeners) listener();
      listeners.clear();
    },
    async within(ms, call) {
      if (ended) throw new RadioError('dropped');
      const cancels: Cancel[] = [];
      try {
        return await new Promise((resolve, reject) => {
          cancels.push(
            clock.after(ms, () => reject(new Error(`Bluetooth gave no answer in ${ms} ms.`))),
            onEnd(() => reject(new RadioError('dropped'))),
          );
          call().then(resolve, reject);
        });
      } finally {
        for (const cancel of cancels) cancel();
      }
    },
  };
}
