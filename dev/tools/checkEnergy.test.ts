import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

test('a day that is 0.2 % off fails the check in every way, and a right one in none', () => {
  const folder = mkdtempSync(join(tmpdir(), 'check-energy-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const [log, daily] = [join(folder, 'log.csv'), join(folder, 'daily.csv')];
  const rows = Array.from(
    { length: 2 * 288 },
    (_, step) => `${new Date(Date.UTC(2027, 5, 8, 0, 5 * step)).toISOString()},100,1000`,
  );
  writeFileSync(log, ['time,solarW,loadW', ...rows].join('\n'));
  writeFileSync(
    daily,
    'date,solarKWh,loadKWh,recordedPct\n2027-06-08,2.4,24,100\n2027-06-09,2.4,24.05,100\n',
  );

  const { status, stdout } = spawnSync(process.execPath, [
    ...['--import', 'tsx', 'dev/tools/checkEnergy.ts'],
    ...[log, daily, '--zone', 'UTC', '--interval', '300'],
  ]);

  expect(status).toBe(1);
  expect(String(stdout).match(/2027.*/g)).toEqual(
    Array(3).fill('2027-06-09 loadKWh is 24, not 24.05'),
  );
});
