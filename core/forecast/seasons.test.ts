import { median } from 'd3-array';
import { randomLcg } from 'd3-random';
import { expect, test } from 'vitest';
import { BANK_VOLTS, simulateSeason } from '../../dev/forecast/seasons';
import { HOUR } from '../clock';
import { toMeter } from './meter';
import { studyNightAhead } from './nightAhead';
import { judgeNight } from './outlook';

const bank = { stale: false, capacityAh: 400, batteryV: BANK_VOLTS, reservePct: 20 };
const whPerPct = (bank.capacityAh * BANK_VOLTS) / 100;

/** Each evening starts with between none and twice the usual need above the reserve. */
function closeCalls(seed) {
  const days = simulateSeason(seed, new Date(2027, 4, 1).getTime(), 120);
  const meter = toMeter(days.flatMap((day) => day.buckets));
  const random = randomLcg(seed + 1000);
  return days.flatMap(({ noon, onShore }, day) => {
    const now = noon + (6 + 2 * (day % 3)) * HOUR;
    const night = studyNightAhead({ meters: [meter], witnesses: [meter] }, new Date(now));
    if (onShore || !night.use) return [];
    const spareWh = 2 * random() * median(night.recentWh);
    const { verdict } = judgeNight(
      night,
      { ...bank, socPct: bank.reservePct + spareWh / whPerPct },
      now,
    );
    const usedWh = meter.batteryOutWh(now, night.until);
    return { likely: verdict === 'likely', lasted: usedWh <= spareWh };
  });
}

test('through cold snaps and new habits, "likely" is seldom wrong and seldom withheld', async ({
  annotate,
}) => {
  const nights = Array.from({ length: 16 }, (_, seed) => closeCalls(seed + 1)).flat();
  const share = (among, count) => among.filter(count).length / among.length;
  const wrong = share(
    nights.filter((night) => night.likely),
    (night) => !night.lasted,
  );
  const called = share(
    nights.filter((night) => night.lasted),
    (night) => night.likely,
  );
  await annotate(`${nights.length} nights: ${wrong.toFixed(3)} wrong, ${called.toFixed(3)} called`);
  expect(nights.length).toBeGreaterThan(1500);
  expect(wrong).toBeLessThan(0.05);
  expect(called).toBeGreaterThanOrEqual(0.7);
});
