import { SECOND, type Cancel, type Clock } from '@sunberth/core/clock';
import type { Advert, Radio, RadioError } from '@sunberth/core/link/radio';

const STARTS_PER_WINDOW = 5;
const WINDOW_MS = 31 * SECOND;

interface ScanListener {
  onAdvert(advert: Advert): void;
  onError(error: RadioError): void;
}

/**
 * Android refuses a sixth scan in 30 s. So the fifth runs on until another start is allowed, and
 * whoever listens in the meantime joins it.
 */
export function createRationedScan(radio: Radio, clock: Clock) {
  let starts: number[] = [];
  let listener: ScanListener | undefined;
  let running: { stop?: Cancel } | undefined;
  let cancelEnding: Cancel | undefined;

  function start() {
    starts = [...starts, clock.now()].slice(-STARTS_PER_WINDOW);
    const scan: typeof running = {};
    running = scan;
    scan.stop = radio.scan(
      (advert) => listener?.onAdvert(advert),
      (error) => {
        end();
        listener?.onError(error);
      },
    );
  }

  function end() {
    cancelEnding?.();
    running?.stop?.();
    running = undefined;
  }

  return {
    listen(next: ScanListener) {
      listener = next;
      cancelEnding?.();
      if (!running) start();
    },
    leave() {
      listener = undefined;
      cancelEnding?.();
      const nextStartIn = (starts.at(-STARTS_PER_WINDOW) ?? -Infinity) + WINDOW_MS - clock.now();
      if (running && nextStartIn > 0) cancelEnding = clock.after(nextStartIn, end);
      else end();
    },
    end,
  };
}
