import { HOUR, MINUTE } from '@sunberth/core/clock';
import { dayBoundaries, groupBuckets } from '@sunberth/core/energy/periods';
import { rollUp } from '@sunberth/core/energy/recorder';
import { createInstance } from 'i18next';
import Papa from 'papaparse';
import { beforeAll, expect, test, vi } from 'vitest';
import { resources } from '../../assets/locales/resources';
import { toCsvFile } from './csvExport';

/** In Berlin the clocks go back an hour later, so 02:00 comes twice. */
const TWO_O_CLOCK = Date.UTC(2027, 9, 31, 0);

beforeAll(() => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  return vi.unstubAllEnvs;
});

function exported(kind, locale, name = 'Van', at = TWO_O_CLOCK + 23 * HOUR) {
  const buckets = rollUp(
    [0, HOUR].map((ms) => ({
      at: TWO_O_CLOCK + ms,
      intervalMs: 5 * MINUTE,
      values: { batteryW: -1250.4 },
    })),
  );
  const days = groupBuckets(buckets, dayBoundaries('week', new Date(TWO_O_CLOCK)));
  const ownDays = { readAt: TWO_O_CLOCK, days: [{ daysAgo: 1, solarWh: 1240, peakW: 315 }] };
  const i18n = createInstance();
  i18n.init({ resources, lng: locale, initAsync: false, interpolation: { escapeValue: false } });
  return toCsvFile(kind, { at, buckets, days, ownDays }, { name, locale, i18n });
}
const lines = (...request) => exported(...request).text.split('\r\n');

test('a German spreadsheet gets semicolons, decimal commas, UTF-8 and numbers below zero', () => {
  expect(lines('quarters', 'de-DE')).toEqual([
    '\ufeffGerät;Beginn;Zeitzone;Erfasst (%);Geladen (kWh);Entladen (kWh);Batterieleistung: Mittel (W);Batterieleistung: Minimum (W);Batterieleistung: Maximum (W)',
    'Van;2027-10-31 02:00;UTC+02:00;100;0;0,3126;-1250,4;-1250,4;-1250,4',
    'Van;2027-10-31 02:00;UTC+01:00;100;0;0,3126;-1250,4;-1250,4;-1250,4',
  ]);
});

test('a day with no record has empty cells, not zeros', () => {
  expect(lines('days', 'en-GB').slice(-2)).toEqual([
    'Van,2027-10-30,0,,,,,',
    'Van,2027-10-31,2,0,0.6252,-1250.4,-1250.4,-1250.4',
  ]);
  expect(exported('days', 'en-GB').name).toBe('Van Daily totals 2027-10-25 2027-10-31.csv');
});

test('today’s share recorded is of the time that has passed, as on the screen', () => {
  expect(lines('days', 'en-GB', 'Van', TWO_O_CLOCK + 3 * HOUR).at(-1)).toMatch('2027-10-31,10,');
});

test('a Swiss spreadsheet gets semicolons with decimal points', () => {
  expect(lines('ownDays', 'de-CH')[1]).toBe('Van;2027-10-31 02:00;1;1.24;315');
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', ' =1+1', '=1\n+1'])(
  'the nickname %j stays text',
  (name) => {
    const { data } = Papa.parse(exported('days', 'en-GB', name).text, {
      delimiter: ',',
      newline: '\r\n',
    });
    expect(data[1][0]).toBe(`'${name}`);
  },
);

test('a nickname cannot open a cell of its own', () => {
  const name = 'Van";=1+1';
  const { data } = Papa.parse(exported('days', 'de-DE', name).text, { delimiter: ';' });
  expect(data[1].slice(0, 2)).toEqual([name, '2027-10-25']);
});
