import { median, range } from 'd3-array';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { DAY, HOUR } from '../clock';
import { BUCKET_MS, bucketStart } from '../energy/bucket';
import { sumOfAll } from '../sumOfAll';
import { RECENT_NIGHTS } from './nightUse';
import type { RigHistory } from './pastNights';

/** Assumed until the sun has been seen to take over on a few mornings. */
const DEFAULT_HOUR = 7;
const MORNINGS_NEEDED = 3;
/** From 04:00 to 13:00. */
const OFFSETS = range(-3 * HOUR, 6 * HOUR, BUCKET_MS);

function takesOverAt({ meters, witnesses }: RigHistory, at: number) {
  const surplusW = (from: number, to: number) =>
    sumOfAll(meters, (meter) => meter.batteryW(from, to)) ?? NaN;
  return (
    surplusW(at, at + BUCKET_MS) > 0 &&
    surplusW(at, at + HOUR) > 0 &&
    surplusW(at - HOUR, at) < 0 &&
    witnesses.every((witness) => witness.outsideWh(at, at + HOUR) === 0)
  );
}

/** The next time that solar usually takes over. `now` carries the time zone. */
export function nextDawn(history: RigHistory, now: Date): number {
  const dawnOn = (day: Date) => {
    const assumed = setHours(startOfDay(day), DEFAULT_HOUR).getTime();
    const seen = range(1, RECENT_NIGHTS + 1).flatMap(
      (back) => OFFSETS.find((offset) => takesOverAt(history, assumed - back * DAY + offset)) ?? [],
    );
    return bucketStart(assumed + (seen.length < MORNINGS_NEEDED ? 0 : (median(seen) ?? 0)));
  };
  const today = dawnOn(now);
  return today > now.getTime() ? today : dawnOn(addDays(now, 1));
}
