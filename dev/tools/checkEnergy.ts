import { program } from 'commander';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import Papa from 'papaparse';
import { z } from 'zod';
import { describeFailure } from '../../server/failure';
import { readEnergyLog } from './energyLog';
import { dailyEnergyFromServer, sentInOrder, sentShuffled, type DailyEnergy } from './serverEnergy';

const TOLERANCE = 0.001;
/** Half of the last digit that each column is written with. */
const ROUNDING = [
  ['solarKWh', 0.00005],
  ['loadKWh', 0.00005],
  ['recordedPct', 0.05],
] as const;

const sum = z.number().nullable();
const daysSchema = z
  .array(z.object({ date: z.iso.date(), solarKWh: sum, loadKWh: sum, recordedPct: sum }))
  .min(1);

function parseDays(csv: string): DailyEnergy[] {
  const { data } = Papa.parse(csv, { header: true, dynamicTyping: true, skipEmptyLines: 'greedy' });
  const days = daysSchema.safeParse(data);
  if (days.success) return days.data;
  const [row = 0, column = 'date'] = days.error.issues[0]?.path ?? [];
  throw new Error(
    `Day ${Number(row) + 1} of the daily sums has no readable ${String(column)}. ` +
      'Write them as daily-energy prints them.',
  );
}

function differences(expected: DailyEnergy[], found: DailyEnergy[]): string[] {
  const byDate = new Map(found.map((day) => [day.date, day]));
  return expected.flatMap((day) =>
    ROUNDING.flatMap(([column, rounding]) => {
      const [wanted, got] = [day[column] ?? 0, byDate.get(day.date)?.[column] ?? 0];
      const matches = Math.abs(got - wanted) <= Math.max(wanted * TOLERANCE, rounding + 1e-9);
      return matches ? [] : `  ${day.date} ${column} is ${Number(got.toFixed(4))}, not ${wanted}`;
    }),
  );
}

async function check(
  log: string,
  daily: string,
  { zone, interval }: { zone: string; interval: string },
) {
  const samples = readEnergyLog(log, zone);
  const expected = parseDays(readFileSync(daily, 'utf8'));

  function compare(way: string, found: DailyEnergy[]) {
    const wrong = differences(expected, found);
    if (wrong.length > 0) process.exitCode = 1;
    const verdict = wrong.length > 0 ? 'differs' : `all ${expected.length} days within 0.1 %`;
    console.log([`${way}: ${verdict}`, ...wrong].join('\n'));
  }

  const command = fileURLToPath(new URL('dailyEnergy.ts', import.meta.url));
  const options = ['--import', 'tsx', command, log, '--zone', zone, '--interval', interval];
  compare('daily-energy', parseDays(execFileSync(process.execPath, options).toString()));

  const wanted = { dates: expected.map(({ date }) => date), zone, intervalS: Number(interval) };
  compare('server, in order', await dailyEnergyFromServer(sentInOrder(samples), wanted));
  compare(
    'server, shuffled and repeated',
    await dailyEnergyFromServer(sentShuffled(samples), wanted),
  );
}

await program
  .name('npm run -s check-energy --')
  .description('Checks a log against its daily sums, through daily-energy and through the server.')
  .argument('<log>', 'a CSV file with the columns time, solarW and loadW')
  .argument('<daily>', 'a CSV file with the columns date, solarKWh, loadKWh and recordedPct')
  .requiredOption('--zone <zone>', 'the time zone of the days, such as Europe/Berlin')
  .requiredOption('--interval <seconds>', 'how often the log has a row, at most 300')
  .action(check)
  .parseAsync()
  .catch((error: unknown) => program.error(describeFailure(error)));
