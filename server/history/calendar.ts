import { tz } from '@date-fns/tz';
import { ApiError } from '@sunberth/core/api/errors';
import { calendarOf, type Calendar } from '@sunberth/core/energy/answers';
import type { Range } from '@sunberth/core/energy/periods';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { LRUCache } from 'lru-cache';

function officialName(zone: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: zone.trim() }).resolvedOptions().timeZone;
  } catch {
    throw new ApiError('invalid_request', 'query.zone: Not a time zone such as Europe/Berlin');
  }
}

// Zone arithmetic for a month takes longer than the database does to add that month up.
const zones = new LRUCache<string, string>({ max: 1000, memoMethod: officialName });
const calendars = new LRUCache<string, Calendar>({ max: 5000 });

/** The days of the range around `date`, or around today, in a named time zone. */
export function findCalendar(query: { range: Range; date?: string; zone: string }, now: number) {
  const zone = zones.memo(query.zone);
  const date = query.date ?? formatISO(now, { representation: 'date', in: tz(zone) });
  if (!date.startsWith('2')) {
    throw new ApiError('invalid_request', 'query.date: Must be in the years 2000 to 2999');
  }
  const key = `${query.range} ${date} ${zone}`;
  const calendar =
    calendars.get(key) ?? calendarOf(query.range, parseISO(`${date}T12:00`, { in: tz(zone) }));
  calendars.set(key, calendar);
  return calendar;
}
