import { TZDate } from '@date-fns/tz';
import { range } from 'd3-array';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { asPackLog, glance } from '../../dev/forecast/packs';
import { BANK_VOLTS, steadyBucket } from '../../dev/forecast/seasons';
import { DAY, HOUR } from '../clock';
import { BUCKET_MS } from '../energy/bucket';
import { toMeter } from './meter';
import { studyNightAhead } from './nightAhead';
import { forecastUse } from './nightUse';
import { judgeNight } from './outlook';

const MIDNIGHT = Date.UTC(2027, 5, 8);
const NOW = MIDNIGHT + 20 * HOUR;
/** 25 Wh a point, so a night of 50 W from 20:00 to 06:00 takes 20 points. */
const bank = { stale: false, capacityAh: 200, batteryV: BANK_VOLTS, batteryW: -50, reservePct: 20 };

const record = (nights, powers = () => ({})) =>
  range(NOW - nights * DAY, NOW, BUCKET_MS).map((at) => {
    const hour = (at % DAY) / HOUR;
    const nightsAgo = Math.ceil((NOW - at) / DAY);
    return steadyBucket(at, {
      loadW: 50,
      solarW: hour >= 6 && hour < 18 ? 200 : 0,
      ...powers(nightsAgo, hour),
    });
  });
const studyOf = (meters, witnesses = meters, now = NOW) =>
  studyNightAhead({ meters, witnesses }, new TZDate(now, 'UTC'));
const study = (buckets) => studyOf([toMeter(buckets)]);

test('the charge at dawn follows from past nights, not from the kettle that is on now', () => {
  const outlook = judgeNight(study(record(14)), { ...bank, socPct: 68, batteryW: -1500 }, NOW);
  expect(outlook).toMatchObject({
    verdict: 'likely',
    enoughFor: 14,
    recentNights: 14,
    saveW: undefined,
  });
  expect(outlook.dawn).toEqual({ at: MIDNIGHT + 30 * HOUR, pct: 48, lowPct: 48, highPct: 48 });
  expect(outlook.withoutSunMs).toBe(DAY);
  expect(outlook.record).toMatchObject({ mornings: 9, held: 9, typicalMissPct: 0 });
});

test('the time with no sun ends where the chart meets the reserve', () => {
  // 800 Wh a night, half of it by 22:00, and 1,500 Wh a day.
  const night = study(record(14, (_, hour) => (hour >= 20 && hour < 22 ? { loadW: 200 } : {})));
  const hoursOn = (wh) =>
    judgeNight(night, { ...bank, socPct: 20 + wh / 25 }, NOW).withoutSunMs / HOUR;
  expect([0, 300, 750, 800 + 750].map(hoursOn)).toEqual(
    [0, 1.5, 9, 22].map((hours) => expect.closeTo(hours)),
  );
});

test('by day, the time with no sun does not count on the afternoon’s', () => {
  const noon = MIDNIGHT + 12 * HOUR;
  const night = studyOf([toMeter(record(14))], [], noon);
  expect(judgeNight(night, { ...bank, socPct: 32 }, noon).withoutSunMs / HOUR).toBeCloseTo(6);
});

test('saving the watts that it names turns a tight night into a likely one', () => {
  const night = study(record(20, (ago) => ({ loadW: ago % 5 === 0 ? 70 : 50 })));
  const tight = judgeNight(night, { ...bank, socPct: 42 }, NOW);
  expect(tight.verdict).toBe('tight');
  const withSaving = (watts) =>
    judgeNight(night, { ...bank, socPct: 42 + (watts * 10) / 25 }, NOW).verdict;
  expect(withSaving(tight.saveW)).toBe('likely');
  expect(withSaving(tight.saveW - 2)).toBe('tight');
  expect(judgeNight(night, { ...bank, socPct: 35 }, NOW).verdict).toBe('unlikely');
});

test.each([
  ['on shore power', { shoreW: 30 }],
  ['on the road', { alternatorW: 30 }],
])('nights %s are left out', (_, supply) => {
  expect(study(record(8, (ago) => (ago <= 3 ? supply : {}))).recentWh).toEqual(Array(5).fill(500));
});

test('a night is left out when only another device of the rig saw the engine', () => {
  const meter = toMeter(record(6));
  const charger = toMeter([steadyBucket(NOW - DAY + HOUR, { alternatorW: 400 })]);
  expect(studyOf([meter], [meter, charger]).recentWh).toHaveLength(5);
});

test('a night with a long gap is left out, and a short gap does not make a night look thrifty', () => {
  const without = (ms) =>
    record(6).filter(({ start }) => start < NOW - DAY || start >= NOW - DAY + ms);
  expect(study(without(2 * HOUR)).recentWh).toHaveLength(5);
  expect(study(without(HOUR / 2)).recentWh.at(-1)).toBeCloseTo(500);
});

/** Five nights of looks, each given as the hour from midnight, the charge and the net power. */
const glances = (...looks) =>
  range(-5, 0).flatMap((day) =>
    looks.map(([hour, pct, watts]) => glance(MIDNIGHT + day * DAY + hour * HOUR, pct, watts)),
  );
const studyGlances = (...looks) => studyOf([toMeter(glances(...looks), bank.capacityAh)]);

test('an evening and a morning reading of each pack make a night', () => {
  const looks = glances([20, 90, -20], [31.5, 70, -20]);
  const night = studyOf([toMeter(looks, 100), toMeter(looks, 200)]);
  expect(night.until).toBe(MIDNIGHT + 31 * HOUR);
  expect(night.use.wh).toBeCloseTo(0.2 * 300 * BANK_VOLTS);
});

test('sun that came before the morning reading does not make the night look thrifty', () => {
  // 500 Wh went by 06:30, and 375 Wh came back as the sun rose to 300 W.
  expect(studyGlances([20, 90, -50], [32.75, 85, 300]).use.wh).toBeGreaterThanOrEqual(500);
});

test('a reading from before the day’s charging had ended is not taken for the evening', () => {
  const night = [
    [23, 84, -50],
    [31, 68, -50],
  ];
  expect(studyGlances([19, 80, 400], ...night).use).toEqual(studyGlances(...night).use);
});

test('nights on a float charger that only a battery saw are left out', () => {
  expect(studyGlances([20, 100, 0], [31, 99.8, 0]).recentWh).toEqual([]);
  expect(study(asPackLog(record(8, () => ({ shoreW: 49.5 })))).recentWh).toEqual([]);
});

test('a generator on a winter evening does not make the night look thrifty', () => {
  const winter = record(8, (_, hour) => ({
    solarW: hour >= 11 && hour < 15 ? 200 : 0,
    shoreW: hour >= 20 && hour < 22 ? 900 : 0,
  }));
  expect(study(winter)).toMatchObject({ until: MIDNIGHT + 35 * HOUR, use: { wh: 15 * 50 } });
});

test('one pack of a larger bank is not credited with the charge of the others', () => {
  const night = studyOf([toMeter(asPackLog(record(14, () => ({ loadW: 25 }))), 100)]);
  expect(judgeNight(night, { ...bank, socPct: 35 }, NOW)).toMatchObject({
    verdict: 'unlikely',
    dawn: { pct: 15 },
  });
});

test.each([0, 1, 2, 4])('weeks in storage make no night of a trip likely, %i nights in', (done) => {
  const trip = record(30, (ago, hour) =>
    ago > done + Number(hour >= 17 && hour < 20) ? { loadW: 5 } : {},
  );
  for (const buckets of [trip, asPackLog(trip)]) {
    const verdictAt = (socPct) => judgeNight(study(buckets), { ...bank, socPct }, NOW).verdict;
    expect(verdictAt(39)).not.toBe('likely');
    expect(verdictAt(50)).toBe('likely');
  }
});

test('half an hour of cooking is not taken to go on all night', () => {
  const cooked = record(14, (ago, hour) =>
    ago === 1 && hour >= 19.25 && hour < 19.75 ? { loadW: 1500 } : {},
  );
  expect(study(cooked).use.highWh).toBeLessThan(650);
});

test('nights with everything switched off are nights too', () => {
  const night = study(record(8, () => ({ loadW: 0 })));
  expect(judgeNight(night, { ...bank, socPct: 25 }, NOW).verdict).toBe('likely');
});

test('a study from hours ago, or from before the clock was set back, gives no verdict', () => {
  const night = study(record(14));
  for (const now of [NOW + 2 * HOUR, NOW - 2 * HOUR]) {
    expect(judgeNight(night, { ...bank, socPct: 60 }, now)).toBeUndefined();
  }
});

test('after midnight the night ends on the same day, when the sun usually takes over', () => {
  const shaded = record(10, (_, hour) => (hour < 9.5 ? { solarW: 0 } : {}));
  expect(studyOf([toMeter(shaded)], [], MIDNIGHT + 2 * HOUR).until).toBe(MIDNIGHT + 9.5 * HOUR);
});

test('four nights give only the time at this load', () => {
  expect(judgeNight(study(record(4)), { ...bank, socPct: 60 }, NOW)).toEqual({
    kind: 'learning',
    nights: 4,
    socPct: 60,
    atThisLoadMs: 20 * HOUR,
  });
});

test('stale values give nothing, and an unknown capacity is asked for', () => {
  const night = study(record(14));
  expect(judgeNight(night, { ...bank, socPct: 60, stale: true }, NOW)).toEqual({ kind: 'stale' });
  expect(judgeNight(night, { ...bank, socPct: 60, capacityAh: undefined }, NOW)).toEqual({
    kind: 'needsCapacity',
  });
});

test('any past gives an ordered range, in proportion to the size of the home', () => {
  const wh = fc.integer({ min: 1, max: 20_000 });
  const evening = { dayWh: fc.option(wh, { nil: undefined }), lastHourWh: fc.nat(2000) };
  const past = fc.array(fc.record({ usedWh: wh, ...evening }), { minLength: 5, maxLength: 35 });
  const holds = (nights, tonight) => {
    const use = forecastUse(nights, tonight);
    expect([use.lowWh > 0, use.lowWh <= use.wh, use.wh <= use.highWh]).toEqual([true, true, true]);
    const tenfold = forecastUse(
      nights.map((night) => ({ ...night, usedWh: 10 * night.usedWh })),
      tonight,
    );
    expect(tenfold.highWh / use.highWh).toBeCloseTo(10);
  };
  fc.assert(fc.property(past, fc.record(evening), holds), { seed: 7 });
});
