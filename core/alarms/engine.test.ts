import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../clock';
import { runRules, watchSchema } from './engine';
import { DEFAULT_LEVELS } from './levels';
import { CODES } from './rules';

const STEP = 30 * SECOND;

/** Each stretch is a duration and what the device reports during it. */
function samplesOf(...stretches) {
  const samples = [];
  for (const [ms, { faults, ...values }] of stretches) {
    for (let left = ms; left > 0; left -= STEP) {
      samples.push({ at: samples.length * STEP, values, faults });
    }
  }
  return samples;
}

const episodesOf = (...stretches) => runRules([], samplesOf(...stretches), DEFAULT_LEVELS).episodes;
const codesOf = (...stretches) => episodesOf(...stretches).map(({ code }) => code);

describe('battery', () => {
  test.each([2 * SECOND, STEP, 5 * MINUTE])(
    'a charge that wobbles round its level for a day gives one alarm, sampled every %i ms',
    (step) => {
      const wobbles = fc.array(fc.integer({ min: -3, max: 3 }), { maxLength: 500, size: 'max' });
      fc.assert(
        fc.property(wobbles, (rest) => {
          const wobble = [-1, 1, ...rest];
          const samples = Array.from({ length: DAY / step }, (_, index) => ({
            at: index * step,
            values: { socPct: 20 + wobble[index % wobble.length] },
          }));
          const { episodes } = runRules([], samples, DEFAULT_LEVELS);
          expect(episodes.map(({ code, clearedAt }) => [code, clearedAt])).toEqual([
            [CODES.batteryLow, undefined],
          ]);
        }),
        { seed: 6, numRuns: 10, examples: [[[]]] },
      );
    },
  );

  test('one bad reading raises nothing', () => {
    expect(codesOf([HOUR, { socPct: 60 }], [STEP, { socPct: 0 }], [HOUR, { socPct: 60 }])).toEqual(
      [],
    );
  });

  test('one good reading does not split an episode', () => {
    const low = [HOUR, { socPct: 18 }];
    expect(episodesOf(low, [STEP, { socPct: 100 }], low, [HOUR, { socPct: 25 }])).toEqual([
      { code: CODES.batteryLow, value: 18, raisedAt: STEP, clearedAt: 2 * HOUR + STEP },
    ]);
  });

  test('an empty battery is not taken for a missing value', () => {
    expect(codesOf([HOUR, { socPct: 0 }])).toEqual([CODES.batteryLow, CODES.batteryCritical]);
  });

  test('the owner’s levels replace the defaults', () => {
    const samples = samplesOf([HOUR, { socPct: 45 }]);
    const { episodes } = runRules([], samples, { lowPct: 50, criticalPct: 30 });
    expect(episodes).toMatchObject([{ code: CODES.batteryLow }]);
  });
});

test('a missing value neither raises nor clears', () => {
  expect(codesOf([DAY, {}])).toEqual([]);
  expect(codesOf([STEP, { socPct: 5 }], [DAY, {}])).toEqual([]);
  const episodes = episodesOf([HOUR, { socPct: 15, faults: [214] }], [DAY, {}]);
  expect(episodes.map(({ clearedAt }) => clearedAt)).toEqual([undefined, undefined]);
});

test.each([
  ['lithium charged in frost', { cellMinC: -1, batteryA: 8 }, [CODES.coldCharging]],
  ['a pack with one probe', { cellMinV: 3.3, batteryTempC: -4, batteryA: 8 }, [CODES.coldCharging]],
  ['lithium discharged in frost', { cellMinC: -10, batteryA: -8 }, []],
  ['lithium charged at 0 °C', { cellMinC: 0, batteryA: 8 }, []],
  ['a battery of unknown chemistry charged in frost', { batteryTempC: -10, batteryA: 8 }, []],
  ['cells 180 mV apart', { cellMinV: 3.205, cellMaxV: 3.385 }, [CODES.cellBalance]],
  ['cells that tenths of a volt only make look apart', { cellMinV: 3.2, cellMaxV: 3.4 }, []],
  ['cells apart even in tenths of a volt', { cellMinV: 3.1, cellMaxV: 3.4 }, [CODES.cellBalance]],
  ['an empty fresh tank', { freshTankPct: 0, greyTankPct: 0 }, [CODES.freshTankLow]],
  ['a full grey tank', { greyTankPct: 86, blackTankPct: 22 }, [CODES.greyTankFull]],
  ['a full black tank', { freshTankPct: 100, blackTankPct: 100 }, [CODES.blackTankFull]],
])('judges %s', (_, values, codes) => {
  expect(codesOf([HOUR, values])).toEqual(codes);
});

test('water sloshing on the road raises nothing', () => {
  const bends = Array.from({ length: 100 }, (_, i) => [MINUTE, { freshTankPct: i % 2 ? 5 : 60 }]);
  expect(codesOf(...bends)).toEqual([]);
});

test('a device’s fault is raised at once, and its flicker is one episode', () => {
  const on = [STEP, { faults: [303] }];
  const off = [STEP, { faults: [] }];
  expect(episodesOf(on, off, on, off, on, [HOUR, { faults: [] }], on)).toEqual([
    { code: 303, raisedAt: 0, clearedAt: 5 * STEP },
    { code: 303, raisedAt: 5 * STEP + HOUR },
  ]);
});

test('a device cannot raise one of our own codes', () => {
  expect(codesOf([HOUR, { faults: [CODES.noData, -1, 2 ** 40] }])).toEqual([]);
});

test('a steady state, healthy or not, leaves nothing to store', () => {
  for (const socPct of [80, 15]) {
    const samples = samplesOf([HOUR, { socPct, faults: socPct < 20 ? [101] : [] }]);
    const { watch } = runRules([], samples.slice(0, 10), DEFAULT_LEVELS);
    expect(runRules(watch, samples.slice(10), DEFAULT_LEVELS).watch).toBe(watch);
  }
});

test('how samples are batched and stored in between makes no difference', () => {
  const reading = fc.record(
    {
      socPct: fc.integer({ min: 5, max: 30 }),
      freshTankPct: fc.integer({ min: 10, max: 35 }),
      faults: fc.subarray([101, 214]),
    },
    { requiredKeys: [] },
  );
  const stretch = fc.tuple(fc.integer({ min: 1, max: 8 * MINUTE }), reading);
  const byStart = (episodes) => new Map(episodes.map((e) => [`${e.code}-${e.raisedAt}`, e]));

  fc.assert(
    fc.property(
      fc.array(stretch, { minLength: 20, maxLength: 40 }),
      fc.integer({ min: 1, max: 50 }),
      (stretches, size) => {
        const samples = samplesOf(...stretches);
        const episodes = [];
        let watch = [];
        for (let from = 0; from < samples.length; from += size) {
          const outcome = runRules(watch, samples.slice(from, from + size), DEFAULT_LEVELS);
          watch = watchSchema.parse(JSON.parse(JSON.stringify(outcome.watch)));
          episodes.push(...outcome.episodes);
        }
        expect(byStart(episodes)).toEqual(byStart(episodesOf(...stretches)));
      },
    ),
    { seed: 6 },
  );
});
