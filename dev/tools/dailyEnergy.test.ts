import { execFile } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import Papa from 'papaparse';
import { expect, onTestFinished, test } from 'vitest';

const LOGS = process.env.ENERGY_LOGS ?? '../shared/energy';

const dailyEnergy = (file, zone, interval) =>
  promisify(execFile)(process.execPath, [
    ...['--import', 'tsx', 'dev/tools/dailyEnergy.ts'],
    ...[file, '--zone', zone, '--interval', interval],
  ]);
const table = (csv) => Papa.parse(csv.trim(), { header: true, dynamicTyping: true }).data;

test('a day of 25 hours is printed whole, and a partial day with its share', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'daily-energy-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const rows = Array.from(
    { length: 29 },
    (_, hour) => `${new Date(Date.UTC(2027, 9, 30, 22 + hour)).toISOString()},100,1000`,
  );
  writeFileSync(join(folder, 'log.csv'), ['time,solarW,loadW', ...rows].join('\n'));
  const { stdout } = await dailyEnergy(join(folder, 'log.csv'), 'Europe/Berlin', '3600');
  expect(stdout.split('\n')).toEqual([
    'date,solarKWh,loadKWh,recordedPct',
    '2027-10-31,2.5000,25.0000,100.0',
    '2027-11-01,0.6000,6.0000,25.0',
    '',
  ]);
});

test('a missing file ends with its name and no stack trace', async () => {
  const { code, stderr } = await dailyEnergy('absent.csv', 'UTC', '300').catch((error) => error);
  expect(code).toBe(1);
  expect(stderr).toMatch(/^Cannot read absent\.csv[^\n]*\n$/);
});

test.runIf(existsSync(LOGS))('every day of the real log is within 0.1 %', async () => {
  const { stdout } = await dailyEnergy(join(LOGS, 'home-5min.csv'), 'Africa/Johannesburg', '300');
  const printed = new Map(table(stdout).map((day) => [day.date, day]));
  const expected = table(readFileSync(join(LOGS, 'home-daily.csv'), 'utf8'));
  expect(expected.length).toBeGreaterThan(400);
  for (const day of expected) {
    for (const column of ['solarKWh', 'loadKWh', 'recordedPct']) {
      const miss = Math.abs(printed.get(day.date)[column] - day[column]);
      expect(miss, `${day.date} ${column}`).toBeLessThanOrEqual(day[column] / 1000);
    }
  }
});
