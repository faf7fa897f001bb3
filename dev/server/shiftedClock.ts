import { systemClock } from '@sunberth/core/clock';

/** Real timers, with a date that a test can move on without running the timers in between. */
export function createShiftedClock() {
  let shiftMs = 0;
  return {
    ...systemClock,
    now: () => systemClock.now() + shiftMs,
    shift: (ms: number) => void (shiftMs += ms),
  };
}
