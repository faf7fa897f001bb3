import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';

const dailyEnergy = (file, zone, interval) =>
  promisify(execFile)(process.execPath, [
    ...['--import', 'tsx', 'dev/tools/dailyEnergy.ts'],
    ...[file, '--zone', zone, '--interval', interval],
  ]);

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
