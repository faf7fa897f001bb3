import { expect, test } from 'vitest';
import { parseEnergyLog } from './energyLog';

const ZONE = 'Europe/Berlin';
const CLEAN = [
  { at: Date.UTC(2027, 5, 8, 10), values: { solarW: 1250.5, loadW: 80 } },
  { at: Date.UTC(2027, 5, 8, 10, 5), values: { solarW: 900, loadW: 75 } },
];

test.each([
  [
    'as written',
    'time,solarW,loadW\n2027-06-08T12:00:00+02:00,1250.5,80\n2027-06-08T10:05Z,900,75',
  ],
  [
    'saved by a German spreadsheet',
    '\ufeffTime;Solar (W);Load (W)\r\n2027-06-08 12:00;1.250,5;80\r\n;;\r\n2027-06-08 12:05;900;75\r\n',
  ],
  [
    'with a title, units and a total',
    'My log\n\ntime\tloadW\tsolarW\n\tW\tW\n2027-06-08T10:00Z\t80 W\t1,250.5\n2027-06-08T10:05Z\t75\t900\nTotal\t155\t2150.5',
  ],
  [
    'out of order and with a row repeated',
    'time,solarW,loadW\n2027-06-08T10:05Z,900,75\n2027-06-08T10:00Z,1250.5,80\n2027-06-08T10:05Z,900,75',
  ],
])('a log reads the same %s', (_, text) => {
  expect(parseEnergyLog(text, ZONE)).toEqual(CLEAN);
});

test('an empty cell is not read as zero', () => {
  const [sample] = parseEnergyLog('time,solarW,loadW,socPct\n2027-06-08T10:00Z,,80,n/a', ZONE);
  expect(sample.values).toEqual({ loadW: 80 });
});

test.each([
  ['time,solarW\n2027-06-08T10:00Z,1', /columns time, solarW, loadW/],
  ['time,solarW,loadW\n', /no readings/],
  ['time,solarW,loadW\n08/06/2027 10:00,1,2', /Line 2: time "08\/06\/2027 10:00"/],
  ['time,solarW,loadW\n2027-02-30T10:00Z,1,2', /Line 2: time/],
  ['time,solarW,loadW\n2027-10-31 02:30,1,2', /clocks of Europe\/Berlin change/],
  ['time,solarW,loadW\n2027-06-08T10:00Z,1,5,2', /more cells than the header/],
  ['time;solarW;loadW\n2027-06-08T10:00Z;1.250;2', /decimal or thousands/],
  ['time,solarW,loadW\n2027-06-08T10:00Z,sunny,2', /Line 2: solarW "sunny" is not a number/],
  ['time,solarW,loadW\n2027-06-08T10:00Z,1,2\n2027-06-08T10:00Z,3,2', /Line 3: .* same time/],
])('%j is refused with its cause', (text, message) => {
  expect(() => parseEnergyLog(text, ZONE)).toThrow(message);
});

test('an unknown zone is named', () => {
  expect(() => parseEnergyLog('', 'Europe/Atlantis')).toThrow(/"Europe\/Atlantis" is not a time/);
});
