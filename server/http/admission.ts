import { ApiError } from '@sunberth/core/api/errors';
import { MAX_BODY_BYTES } from '@sunberth/core/api/route';
import { MINUTE, type Clock } from '@sunberth/core/clock';

/** Per process and route. A unit usually calls a route twice a minute, one request at a time. */
export const UNIT_LIMITS = {
  requestsPerMinute: 600,
  openReportsPerUnit: 4,
  openReports: 1024,
  /** Backlogs have a budget of their own, so that they cannot crowd out live samples. */
  openBacklogBytes: 32 * 1024 * 1024,
  /** Each that waits holds a connection, and a busy process accepts new ones slowly. */
  openBacklogs: 128,
};

// Made once: a stack trace would cost more than the rest of a refusal.
const TOO_OFTEN = new ApiError('rate_limited', 'This unit calls too often.', { retryAfterS: 60 });
const TOO_MANY_AT_ONCE = new ApiError('rate_limited', 'Send one report at a time.', {
  retryAfterS: 1,
});
const BUSY = new ApiError('overloaded', 'The server is busy. Send the report again later.', {
  retryAfterS: 5,
});

/**
 * Decides on a unit's request before its body is read, which keeps refusals cheap and memory
 * bounded. Gives the function to call once a request with a body is done.
 */
export function createAdmission(clock: Clock) {
  const requestsThisMinute = new Map<string, number>();
  const openByUnit = new Map<string, number>();
  let minute = 0;
  let openReports = 0;
  let openBacklogs = 0;
  let openBacklogBytes = 0;

  function countRequest(serial: string): number {
    const present = Math.floor(clock.now() / MINUTE);
    if (present !== minute) requestsThisMinute.clear();
    minute = present;
    const count = (requestsThisMinute.get(serial) ?? 0) + 1;
    requestsThisMinute.set(serial, count);
    return count;
  }

  function countOpen(serial: string, backlogBytes: number, change: 1 | -1) {
    const open = (openByUnit.get(serial) ?? 0) + change;
    if (open === 0) openByUnit.delete(serial);
    else openByUnit.set(serial, open);
    if (backlogBytes === 0) openReports += change;
    else openBacklogs += change;
    openBacklogBytes += change * backlogBytes;
  }

  return (serial: string, bodyBytes: number): (() => void) | undefined => {
    if (countRequest(serial) > UNIT_LIMITS.requestsPerMinute) throw TOO_OFTEN;
    if (bodyBytes === 0) return undefined;

    if ((openByUnit.get(serial) ?? 0) >= UNIT_LIMITS.openReportsPerUnit) throw TOO_MANY_AT_ONCE;
    const backlogBytes = bodyBytes > MAX_BODY_BYTES ? bodyBytes : 0;
    const full = backlogBytes
      ? openBacklogs >= UNIT_LIMITS.openBacklogs ||
        openBacklogBytes + backlogBytes > UNIT_LIMITS.openBacklogBytes
      : openReports >= UNIT_LIMITS.openReports;
    if (full) throw BUSY;

    countOpen(serial, backlogBytes, 1);
    return () => countOpen(serial, backlogBytes, -1);
  };
}
