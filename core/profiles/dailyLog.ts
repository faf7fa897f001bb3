import { RefusalError } from '../link/errors';
import type { Unit } from '../link/unit';
import { isPlausible } from '../values';
import { spanOf } from './fields';
import type { DailyLogTable, DayTotals } from './profile';
import { profileOf } from './profiles';

/** One of the device's own days. They have no dates, and on a charger they follow daylight. */
export interface DeviceDay extends DayTotals {
  daysAgo: number;
}

/** Counted from the newest day in the log. */
interface DaySpan {
  skip: number;
  count: number;
}

export interface DailyLog {
  /** Rises by one with each new day, on units that count them. */
  daysRun?: number;
  firstDaysAgo: 0 | 1;
  /** How many days it can hold by now. */
  length: number;
  /** Newest first. Days that hold no record are left out. */
  read(span: DaySpan, signal?: AbortSignal): AsyncIterable<DeviceDay>;
}

/** Undefined for a unit that keeps no daily log. */
export async function openDailyLog(unit: Unit): Promise<DailyLog | undefined> {
  const table = profileOf(unit.identity).dailyLog;
  if (!table) return undefined;
  const { firstDaysAgo, capacity } = table;
  const daysRun = table.daysRun?.decode(
    ...(await unit.read(...spanOf(table.daysRun), 'background')),
  );
  const length = Math.min(Math.max(daysRun ?? capacity, 1), capacity);

  async function* read({ skip, count }: DaySpan, signal?: AbortSignal) {
    const end = firstDaysAgo + Math.min(skip + count, length);
    try {
      for (let daysAgo = firstDaysAgo + skip; daysAgo < end && !signal?.aborted; daysAgo++) {
        const totals = table && (await readDay(unit, table, daysAgo));
        if (totals) yield { ...totals, daysAgo };
      }
    } catch (error) {
      // A refusal is the end of the log: some models keep fewer days than they have run.
      if (!(error instanceof RefusalError)) throw error;
    }
  }
  return { daysRun, firstDaysAgo, length, read };
}

async function readDay(unit: Unit, table: DailyLogTable, daysAgo: number) {
  const words: number[] = [];
  for (const [register, count] of table.reads(daysAgo)) {
    words.push(...(await unit.read(register, count, 'background')));
  }
  const totals = table.decode(words);
  return totals && isPlausibleDay(totals) ? totals : undefined;
}

const isPlausibleDay = ({ solarWh = 0, chargeWh = 0, loadWh = 0, peakW = 0 }: DayTotals) =>
  isPlausible('chargeTodayWh', Math.max(solarWh, chargeWh, loadWh)) && isPlausible('solarW', peakW);
