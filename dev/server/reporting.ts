import { postReport, type Report } from '@sunberth/core/api/reports';
import { systemClock, type Clock } from '@sunberth/core/clock';
import type { ApiCaller } from './apiCaller';

/** Stands still until it is set, while its timers run in real time. */
export function createSettableClock(start: number) {
  let now = start;
  return { ...systemClock, now: () => now, set: (to: number) => void (now = to) };
}

/** Reports as a unit whose clock is right. */
export const reporter =
  (clock: Clock) =>
  (unit: Pick<ApiCaller, 'call'>, samples: Report['samples'], rest?: Partial<Report>) =>
    unit.call(postReport, { body: { sentAt: clock.now(), intervalS: 30, samples, ...rest } });
