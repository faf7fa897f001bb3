import { tz } from '@date-fns/tz';
import { SECOND } from '@sunberth/core/clock';
import { groupBuckets, recordedPct } from '@sunberth/core/energy/periods';
import { rollUp } from '@sunberth/core/energy/recorder';
import { InvalidArgumentError } from 'commander';
import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import Papa from 'papaparse';
import { readEnergyLog } from './energyLog';
import { runLogCommand } from './logCommand';

const LONGEST_INTERVAL_S = 86_400;

function parseInterval(text: string): number {
  const seconds = Number(text);
  if (seconds > 0 && seconds <= LONGEST_INTERVAL_S) return seconds;
  throw new InvalidArgumentError(`Give a number of seconds, at most ${LONGEST_INTERVAL_S}.`);
}

function printDailyEnergy(file: string, { zone, interval }: { zone: string; interval: number }) {
  const samples = readEnergyLog(file, zone);
  const buckets = rollUp(samples.map((sample) => ({ ...sample, intervalMs: interval * SECOND })));
  const inZone = { in: tz(zone) };
  const boundaries = eachDayOfInterval(
    { start: samples[0]?.at ?? 0, end: addDays(samples.at(-1)?.at ?? 0, 1, inZone) },
    inZone,
  ).map(Number);
  const kWh = (wh?: number) => (wh === undefined ? '' : (wh / 1000).toFixed(4));
  const days = groupBuckets(buckets, boundaries).filter((day) => day.seconds > 0);
  const data = days.map((day) => [
    formatISO(day.start, { representation: 'date', ...inZone }),
    kWh(day.wh.solar),
    kWh(day.wh.load),
    recordedPct(day.seconds, day).toFixed(1),
  ]);
  const fields = ['date', 'solarKWh', 'loadKWh', 'recordedPct'];
  console.log(Papa.unparse({ fields, data }, { newline: '\n' }));
}

runLogCommand('daily-energy', (command) =>
  command
    .description("Prints each day's energy in a CSV log, by the app's own rule.")
    .requiredOption('--interval <seconds>', 'how often the log has a row', parseInterval)
    .action(printDailyEnergy),
);
