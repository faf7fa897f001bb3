import { median, range } from 'd3-array';
import { randomLcg } from 'd3-random';
import { expect, test } from 'vitest';
import { asGlances } from '../../dev/forecast/packs';
import { BANK_VOLTS, simulateSeason } from '../../dev/forecast/seasons';
import { HOUR } from '../clock';
import { toMeter } from './meter';
import { studyNightAhead } from './nightAhead';
import { judgeNight } from './outlook';

const bank = { stale: false, capacityAh: 400, batteryV: BANK_VOLTS, reservePct: 20 };
const whPerPct = (bank.capacityAh * BANK_VOLTS) / 100;

/** Each evening starts with between none and twice the usual need above the reserve. */
function closeCalls(seed, { seenAs = (buckets) => buckets, isParked }) {
  const days = simulateSeason(seed, new Date(2027, 4, 1).getTime(), 120, isParked);
  const buckets = days.flatMap((day) => day.buckets);
  const truth = toMeter(buckets);
  const meters = [toMeter(seenAs(buckets, bank.capacityAh, seed), bank.capacityAh)];
  const random = randomLcg(seed + 1000);
  return days.flatMap(({ noon, onShore }, day) => {
    if (onShore || isParked?.(day)) return [];
    const now = noon + (6 + 2 * (day % 3)) * HOUR;
    const night = studyNightAhead({ meters, witnesses: meters }, new Date(now));
    if (!night.use) return [];
    const usedWh = truth.neededWh(now, night.until);
    // Nights in storage are no measure of what a trip needs.
    const spareWh = 2 * random() * (isParked ? usedWh : median(night.recentWh));
    const socPct = bank.reservePct + spareWh / whPerPct;
    const { verdict } = judgeNight(night, { ...bank, socPct }, now);
    return { likely: verdict === 'likely', lasted: usedWh <= spareWh };
  });
}

async function score({ annotate }, seasons, rig = {}) {
  const nights = range(seasons).flatMap((seed) => closeCalls(seed + 1, rig));
  const count = (...keys) => nights.filter((night) => keys.every((key) => night[key])).length;
  const wrong = 1 - count('likely', 'lasted') / count('likely');
  const called = count('likely', 'lasted') / count('lasted');
  await annotate(`${nights.length} nights: ${wrong.toFixed(3)} wrong, ${called.toFixed(3)} called`);
  return { nights: nights.length, wrong, called };
}

test('through cold snaps and new habits, "likely" is seldom wrong and seldom withheld', async (context) => {
  const { nights, wrong, called } = await score(context, 16);
  expect(nights).toBeGreaterThan(1500);
  expect(wrong).toBeLessThan(0.05);
  expect(called).toBeGreaterThanOrEqual(0.7);
});

test.for([
  ['a battery that is seen twice a day', { seenAs: asGlances }],
  ['a camper that is used at weekends', { isParked: (day) => day % 7 < 5 }],
  ['a camper that is used for a week each month', { isParked: (day) => day % 31 < 24 }],
])('"likely" is seldom wrong for %s', async ([, rig], context) => {
  const { wrong, called } = await score(context, 8, rig);
  expect(wrong).toBeLessThan(0.05);
  expect(called).toBeGreaterThan(0.5);
});
