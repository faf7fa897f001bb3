import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../clock';
import { BUCKET_MS, joinPieces } from './bucket';
import { groupBuckets } from './periods';
import { createRecorder, rollUp } from './recorder';

const MIDNIGHT = Date.UTC(2027, 5, 8);
const sample = (minute, values, intervalMs = MINUTE) => ({
  at: MIDNIGHT + minute * MINUTE,
  intervalMs,
  values,
});
const everyMinute = (from, to, valuesAt) =>
  Array.from({ length: to - from + 1 }, (_, step) => sample(from + step, valuesAt(from + step)));
const days = (samples) =>
  groupBuckets(
    rollUp(samples),
    [0, 1, 2].map((day) => MIDNIGHT + day * DAY),
  );

describe('without a counter', () => {
  test('a sample holds until the next, and is split where a bucket ends', () => {
    const [first, second] = rollUp([
      sample(10, { solarW: 600 }, 5 * MINUTE),
      sample(20, { solarW: 60 }, MINUTE),
    ]);
    expect(first).toMatchObject({ start: MIDNIGHT, seconds: 300, wh: { solar: 50 } });
    expect(second.wh.solar).toBeCloseTo(53);
    expect(second.metrics.solarW).toEqual({ mean: 397.5, min: 60, max: 600, seconds: 480 });
  });

  test('nothing is summed across a gap', () => {
    const [day] = days([sample(0, { loadW: 1000 }), sample(600, { loadW: 1000 })]);
    expect(day.wh.load).toBeCloseTo(100);
    expect(day.seconds).toBe(360);
  });

  test('charging does not cancel discharging', () => {
    const [bucket] = rollUp(
      everyMinute(0, 15, (minute) => ({ batteryV: 12, batteryA: minute < 5 ? 20 : -10 })),
    );
    expect(bucket.wh).toEqual({ batteryIn: 20, batteryOut: 20 });
    expect(bucket.metrics.batteryW.mean).toBe(0);
  });

  test('a value that is not reported does not count as zero', () => {
    const [bucket] = rollUp(everyMinute(0, 15, (minute) => (minute < 5 ? { socPct: 80 } : {})));
    expect(bucket.metrics).toEqual({ socPct: { mean: 80, min: 80, max: 80, seconds: 300 } });
    expect(bucket.wh).toEqual({});
  });

  test('a repeated or older sample adds nothing', () => {
    const samples = everyMinute(0, 20, () => ({ acOutW: 300 }));
    expect(rollUp([...samples, samples[20], samples[3]])).toEqual(rollUp(samples));
    expect(rollUp(samples)[0].wh.load).toBe(75);
  });
});

describe('with a counter', () => {
  test('the counter wins over the power', () => {
    const [day] = days(
      everyMinute(0, 1440, (minute) => ({ solarW: 100, solarTotalWh: 2 * minute })),
    );
    expect(day.wh.solar).toBeCloseTo(2880);
    expect(day.metrics.solarW.mean).toBe(100);
  });

  test.each([
    ['00:07', 7],
    ['dawn', 352],
  ])('a reset at %s gives no spike and no negative day', (_, resetMinute) => {
    const samples = everyMinute(0, 2880, (minute) => ({
      loadW: 60,
      loadTodayWh: (minute - resetMinute + 1440) % 1440,
    }));
    for (const day of days(samples)) expect(day.wh.load).toBeCloseTo(1440);
    for (const bucket of rollUp(samples).slice(0, -1)) expect(bucket.wh.load).toBeCloseTo(15);
  });

  test.each([2 ** 16, 2 ** 32])('a wrap at %i loses nothing', (size) => {
    const [day] = days(
      everyMinute(0, 1440, (minute) => ({
        solarW: 120,
        solarTotalWh: (size - 1001 + 2 * minute) % size,
      })),
    );
    expect(day.wh.solar).toBeCloseTo(2880);
  });

  test('a lifetime counter that reads zero once gives no spike', () => {
    const [day] = days(
      everyMinute(0, 1440, (minute) => ({
        solarW: 60,
        solarTotalWh: minute === 700 ? 0 : 900_000 + minute,
      })),
    );
    expect(day.wh.solar).toBeCloseTo(1440);
  });

  test('a rise across a gap counts for the day, and for none of its hours', () => {
    const samples = [
      sample(480, { solarW: 100, solarTodayWh: 50 }),
      sample(1080, { solarW: 0, solarTodayWh: 2050 }),
    ];
    expect(days(samples)[0].wh.solar).toBeCloseTo(2000);
    const hours = Array.from({ length: 25 }, (_, hour) => MIDNIGHT + hour * HOUR);
    const hourly = groupBuckets(rollUp(samples), hours).map(({ wh }) => wh.solar ?? 0);
    expect(Math.max(...hourly)).toBeCloseTo(5);
  });

  test('a gap inside one bucket counts its rise once', () => {
    const [bucket] = rollUp([
      sample(1, { solarW: 600, solarTodayWh: 50 }),
      sample(11, { solarW: 0, solarTodayWh: 60 }),
    ]);
    expect(bucket.wh.solar).toBeCloseTo(10);
    expect(bucket.gap).toBeUndefined();
  });

  test('a rise across midnight is given to neither day', () => {
    const [before, after] = days([
      sample(1200, { loadW: 0, loadTotalWh: 1000 }),
      sample(1900, { loadW: 0, loadTotalWh: 1700 }),
    ]);
    expect([before.wh.load, after.wh.load]).toEqual([0, 0]);
  });

  test('a reset inside a gap keeps what was counted since', () => {
    const [day] = days([
      sample(240, { solarW: 0, solarTodayWh: 2400 }),
      sample(720, { solarW: 0, solarTodayWh: 900 }),
    ]);
    expect(day.wh.solar).toBe(900);
  });

  test('a counter that slips back in a power cut is not taken for a reset', () => {
    const [day] = days([
      sample(240, { solarW: 0, solarTotalWh: 50_000 }),
      sample(720, { solarW: 0, solarTotalWh: 49_900 }),
    ]);
    expect(day.wh.solar).toBe(0);
  });
});

describe('for any log', () => {
  const logs = fc
    .array(
      fc.record({
        afterS: fc.oneof(fc.integer({ min: 1, max: 400 }), fc.integer({ min: 1, max: 2000 })),
        intervalS: fc.constantFrom(2, 30, 300),
        loadW: fc.nat(3000),
        riseWh: fc.nat(100),
      }),
      { minLength: 2, maxLength: 40 },
    )
    .map((steps) => {
      let [at, solarTotalWh] = [MIDNIGHT, 0];
      return steps.map(({ afterS, intervalS, loadW, riseWh }, index) => ({
        at: (at += afterS * SECOND),
        intervalMs: intervalS * SECOND,
        values: {
          loadW,
          solarW: index < steps.length - 1 ? loadW : 0,
          solarTotalWh: (solarTotalWh += riseWh),
        },
      }));
    });
  const check = (...parts) => fc.assert(fc.property(logs, ...parts), { seed: 5 });

  test('a day equals the plain sum, or the rise of its counter', () =>
    check((log) => {
      const heldMs = ({ at, intervalMs }, next) =>
        Math.min(3 * intervalMs, (next?.at ?? 1e15) - at);
      const loadWh = log.reduce(
        (sum, held, index) => sum + (held.values.loadW * heldMs(held, log[index + 1])) / HOUR,
        0,
      );
      const [{ wh }] = days(log);
      expect(wh.load).toBeCloseTo(loadWh, 6);
      expect(wh.solar).toBeCloseTo(log.at(-1).values.solarTotalWh - log[0].values.solarTotalWh, 6);
    }));

  test('a bucket needs only its own samples and one on each side', () =>
    check((log) => {
      for (const bucket of rollUp(log)) {
        const [from, to] = [bucket.start, bucket.start + BUCKET_MS];
        const near = log.filter(
          (_, index) => !(log[index + 1]?.at < from) && !(log[index - 1]?.at >= to),
        );
        expect(rollUp(near, from, to)).toEqual([bucket]);
      }
    }));

  test('taking after every sample loses nothing', () =>
    check((log) => {
      const recorder = createRecorder();
      const pieces = log.flatMap((next) => (recorder.add(next), recorder.take()));
      recorder.end();
      const buckets = new Map();
      for (const piece of [...pieces, ...recorder.take()]) {
        buckets.set(piece.start, joinPieces(buckets.get(piece.start), piece));
      }
      const [day] = groupBuckets([...buckets.values()], [MIDNIGHT, MIDNIGHT + DAY]);
      const [whole] = days(log);
      expect(day.seconds).toBeCloseTo(whole.seconds);
      expect(day.wh.solar).toBeCloseTo(whole.wh.solar, 6);
      expect(day.metrics.loadW.mean).toBeCloseTo(whole.metrics.loadW.mean, 6);
    }));
});
