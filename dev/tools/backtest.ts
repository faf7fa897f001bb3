import { tz } from '@date-fns/tz';
import { HOUR, MINUTE } from '@sunberth/core/clock';
import { FRESH_INTERVALS } from '@sunberth/core/device';
import { rollUp } from '@sunberth/core/energy/recorder';
import { toMeter } from '@sunberth/core/forecast/meter';
import { forecastUse } from '@sunberth/core/forecast/nightUse';
import { eveningBefore, pastNights } from '@sunberth/core/forecast/pastNights';
import { bisectLeft, bisectRight, median, pairs, sum } from 'd3-array';
import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { setHours } from 'date-fns/setHours';
import { readEnergyLog } from './energyLog';
import { runLogCommand } from './logCommand';

const ISSUE_HOURS = [18, 20, 22];
const DAWN_HOUR = 6;
const LONGEST_SCORED_GAP_MS = 15 * MINUTE;
/** The log's interval is read from its first rows, so that no forecast depends on later ones. */
const INTERVAL_ROWS = 50;

const tenths = (wh: number) => Number(wh.toFixed(1));

function readLoads(file: string, zone: string) {
  const rows = readEnergyLog(file, zone).flatMap(({ at, values: { loadW } }) =>
    loadW === undefined ? [] : { at, values: { loadW } },
  );
  const times = rows.map(({ at }) => at);
  const gaps = pairs(times, (before, after) => after - before);
  const firstIntervalMs = median(gaps.slice(0, INTERVAL_ROWS)) ?? 0;
  // A logger can slow down later, and a row must still hold across any gap that is scored.
  const intervalMs = Math.max(firstIntervalMs, LONGEST_SCORED_GAP_MS / FRESH_INTERVALS);
  const longestGapMs = Math.max(firstIntervalMs, LONGEST_SCORED_GAP_MS);
  const meter = toMeter(rollUp(rows.map((row) => ({ ...row, intervalMs }))));
  return { rows, times, gaps, longestGapMs, meter };
}

function backtest(file: string, { zone }: { zone: string }) {
  const { rows, times, gaps, longestGapMs, meter } = readLoads(file, zone);
  const history = { meters: [meter], witnesses: [] };
  const [start = 0, end = 0] = [times[0], times.at(-1)];
  const scores = [];
  let issued = 0;

  for (const day of eachDayOfInterval({ start, end }, { in: tz(zone) })) {
    const until = setHours(addDays(day, 1), DAWN_HOUR).getTime();
    for (const from of ISSUE_HOURS.map((hour) => setHours(day, hour).getTime())) {
      const use = forecastUse(
        pastNights(history, from, until),
        eveningBefore(history, from, until),
      );
      if (!use || from > end + longestGapMs) continue;
      issued += 1;
      const [loadWh, lowWh, highWh] = [tenths(use.wh), tenths(use.lowWh), tenths(use.highWh)];
      console.log(
        JSON.stringify({ issuedAt: new Date(from), until: new Date(until), loadWh, lowWh, highWh }),
      );

      const latest = bisectRight(times, from) - 1;
      const actual = meter.loadWh(from, until);
      const hasGap = gaps.slice(latest, bisectLeft(times, until)).some((ms) => ms > longestGapMs);
      if (actual === undefined || until > end || hasGap) continue;
      const steady = ((rows[latest]?.values.loadW ?? 0) * (until - from)) / HOUR;
      scores.push({
        error: Math.abs(use.wh - actual),
        steadyError: tenths(Math.abs(steady - actual)),
        held: Number(tenths(actual) >= lowWh && tenths(actual) <= highWh),
      });
    }
  }

  console.error(`${issued} forecasts, ${scores.length} of them for nights with no gap.`);
  if (scores.length === 0) return;
  const ratio = sum(scores, ({ error }) => error) / sum(scores, ({ steadyError }) => steadyError);
  const heldPct = (100 * sum(scores, ({ held }) => held)) / scores.length;
  console.error(
    Number.isFinite(ratio)
      ? `Total error: ${ratio.toFixed(3)} of that of "the latest load continues".`
      : 'The load never changed within a night, so there is no error to compare with.',
  );
  console.error(`The range held on ${heldPct.toFixed(1)} %.`);
}

runLogCommand('backtest', (command) =>
  command
    .description("Runs the app's forecast of the night's load over a CSV log.")
    .action(backtest),
);
