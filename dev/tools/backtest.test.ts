import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { range } from 'd3-array';
import { expect, onTestFinished, test } from 'vitest';

const REAL_LOG = '../shared/energy/home-5min.csv';

function backtest(file, zone) {
  const args = ['--import', 'tsx', 'dev/tools/backtest.ts', file, '--zone', zone];
  const { stdout, stderr } = spawnSync(process.execPath, args, { encoding: 'utf8' });
  return {
    summary: stderr,
    forecasts: stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  };
}

function backtestRows(rows) {
  const folder = mkdtempSync(join(tmpdir(), 'backtest-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'log.csv'), ['time,solarW,loadW', ...rows].join('\n'));
  return backtest(join(folder, 'log.csv'), 'Europe/Berlin');
}

test('neither a logger that slows down nor nights of no load stop the forecasts', () => {
  const minutes = [...range(0, 60), ...range(60, 10 * 1440, 10)];
  const rows = minutes.map((minute) => {
    const time = new Date(Date.UTC(2027, 0, 1, 0, minute));
    return `${time.toISOString()},0,${time.getUTCHours() === 17 ? 300 : 0}`;
  });
  const { forecasts, summary } = backtestRows(rows);
  expect(forecasts.map(({ loadWh }) => loadWh)).toEqual(Array(5).fill([300, 0, 0]).flat());
  expect(summary).toContain('held on 100.0 %');
});

test('a forecast rests on earlier rows alone, and a night that loses an hour is shorter', () => {
  const change = '2027-03-27T19:00:00.000Z';
  const run = (laterW) => {
    const times = Array.from({ length: 10 * 288 }, (_, row) =>
      new Date(Date.UTC(2027, 2, 20, 0, 5 * row)).toISOString(),
    );
    const rows = times.map((time) => `${time},0,${time < change ? 100 : laterW}`);
    return backtestRows(rows).forecasts.filter(({ issuedAt }) => issuedAt <= change);
  };
  const forecasts = run(100);
  expect(run(3000)).toEqual(forecasts);
  expect(forecasts[0].issuedAt).toBe('2027-03-25T17:00:00.000Z');
  expect(forecasts.at(-1)).toMatchObject({
    issuedAt: change,
    until: '2027-03-28T04:00:00.000Z',
    loadWh: 900,
  });
});

test.runIf(existsSync(REAL_LOG))(
  'on a real house it beats the present load, with an honest range',
  () => {
    const { summary } = backtest(REAL_LOG, 'Africa/Johannesburg');
    expect(Number(/error: ([\d.]+)/.exec(summary)[1])).toBeLessThanOrEqual(0.38);
    const heldPct = Number(/held on ([\d.]+)/.exec(summary)[1]);
    expect(heldPct).toBeGreaterThanOrEqual(75);
    expect(heldPct).toBeLessThanOrEqual(88);
  },
);
