import { DAY, HOUR, MINUTE, SECOND } from '@sunberth/core/clock';
import { VALUE_SPECS, type ValueKey, type ValueUnit } from '@sunberth/core/values';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import type { TFunction } from 'i18next';

export interface Quantity {
  number: string;
  unit: string;
}

/** What stands in for a value that is not known. */
export const NO_VALUE = '–';

const DECIMALS: Record<ValueUnit, number> = {
  '%': 0,
  V: 1,
  A: 1,
  W: 0,
  Wh: 0,
  Ah: 1,
  Hz: 1,
  '°C': 0,
  '': 0,
};

const TIME = { hour: 'numeric', minute: '2-digit' } as const;

export type Formatter = ReturnType<typeof createFormatter>;

/** Numbers, units and times as people write them in `locale`, in the phone's time zone. */
export function createFormatter(locale: string, t: TFunction, fahrenheit: boolean) {
  // Making an Intl formatter is slow on Hermes, so each is made once.
  const numberFormats = new Map<string, Intl.NumberFormat>();
  const dateFormats = new Map<string, Intl.DateTimeFormat>();

  function number(value: number, decimals = 0, mostDecimals = decimals) {
    const key = `${decimals}-${mostDecimals}`;
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: mostDecimals };
    const format = numberFormats.get(key) ?? new Intl.NumberFormat(locale, digits);
    numberFormats.set(key, format);
    const size = format.format(Math.abs(value));
    return value < 0 && /[1-9]/.test(size) ? `−${size}` : size;
  }

  function date(at: number, options: Intl.DateTimeFormatOptions) {
    // A formatter keeps the zone that it was made in, and vehicles cross zones.
    const key = JSON.stringify([options, new Date(at).getTimezoneOffset()]);
    const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, options);
    dateFormats.set(key, format);
    return format.format(at);
  }

  const join = ({ number, unit }: Quantity) => (unit ? `${number}\u00a0${unit}` : number);
  const energy = (wh: number): Quantity => ({ number: number(wh / 1000, 2), unit: 'kWh' });
  const time = (at: number) => date(at, { timeStyle: 'short' });

  function quantity(key: ValueKey, value: number | undefined): Quantity {
    const { unit } = VALUE_SPECS[key];
    if (value === undefined) return { number: NO_VALUE, unit: '' };
    if (unit === 'Wh') return energy(value);
    if (unit === '°C' && fahrenheit) return { number: number(value * 1.8 + 32), unit: '°F' };
    // Finer digits show only where the device measured them, and a trickle never reads as 0.0 A.
    if (key === 'cellMinV' || key === 'cellMaxV') return { number: number(value, 1, 3), unit };
    if (unit === 'A' && Math.abs(value) < 1) return { number: number(value, 1, 2), unit };
    return { number: number(value, DECIMALS[unit]), unit };
  }

  function duration(ms: number) {
    const minutes = Math.round(ms / MINUTE);
    if (ms < MINUTE) return t('duration.seconds', { value: Math.floor(ms / SECOND) });
    if (minutes < 60) return t('duration.minutes', { value: minutes });
    if (minutes < 600 && minutes % 60 > 0) {
      return t('duration.hoursMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
    }
    if (ms < 2 * DAY) return t('duration.hours', { value: Math.round(ms / HOUR) });
    return t('duration.days', { value: number(ms / DAY, 0, ms < 10 * DAY ? 1 : 0) });
  }

  function ago(ms: number) {
    if (ms < 5 * SECOND) return t('ago.now');
    if (ms < MINUTE) return t('ago.seconds', { value: Math.floor(ms / SECOND) });
    if (ms < HOUR) return t('ago.minutes', { value: Math.floor(ms / MINUTE) });
    if (ms < DAY) return t('ago.hours', { value: Math.floor(ms / HOUR) });
    return t('ago.days', { count: Math.floor(ms / DAY) });
  }

  /** A moment, as briefly as tells it apart from `now`: "06:12", "Sun 14:05", "2 Jun, 09:31". */
  function moment(at: number, now: number) {
    const daysBack = differenceInCalendarDays(now, at);
    if (daysBack === 0) return time(at);
    if (daysBack > 0 && daysBack < 7) return `${date(at, { weekday: 'short' })} ${time(at)}`;
    const year = isSameYear(at, now) ? undefined : 'numeric';
    return date(at, { day: 'numeric', month: 'short', year, ...TIME });
  }

  return {
    locale,
    number,
    quantity,
    energy,
    join,
    /** A value with its unit, kept on one line. */
    value: (key: ValueKey, value: number | undefined) => join(quantity(key, value)),
    date,
    time,
    day: (at: number) => date(at, { weekday: 'short', day: 'numeric', month: 'short' }),
    moment,
    duration,
    ago,
  };
}
