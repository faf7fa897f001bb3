import { MAX_CHANNELS } from '@sunberth/core/device';
import { VALUE_KEYS, VALUE_SPECS } from '@sunberth/core/values';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeSamples, encodeSamples } from './sampleCodec';

const plausible = ({ min, max }) =>
  fc
    .tuple(fc.double({ min, max, noNaN: true }), fc.option(fc.nat(4)))
    // JSON has no negative zero, which adding zero removes.
    .map(([value, decimals]) => (decimals === null ? value : Number(value.toFixed(decimals))) + 0);

const sample = fc.record({
  at: fc.integer({ min: 0, max: Date.UTC(9999, 0) }),
  intervalMs: fc.integer({ min: 1000, max: 300_000 }),
  values: fc.record(
    Object.fromEntries(VALUE_KEYS.map((key) => [key, plausible(VALUE_SPECS[key])])),
    { requiredKeys: [] },
  ),
  switches: fc.option(fc.array(fc.boolean(), { maxLength: MAX_CHANNELS, size: 'max' }), {
    nil: undefined,
  }),
  faults: fc.option(fc.array(fc.integer({ min: 0, max: 2 ** 32 - 1 })), { nil: undefined }),
});

test('no value gains noise, and absent never turns into empty', () => {
  fc.assert(
    fc.property(fc.array(sample), (samples) => {
      expect(decodeSamples(encodeSamples(samples))).toEqual(samples);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('stored values keep their names: the list of values only grows at its end', () => {
  const stored = `socPct batteryV batteryA batteryW batteryTempC remainingAh capacityAh cycles
    cellMinV cellMaxV cellMinC cellMaxC chargeA chargeStage solarV solarA solarW
    alternatorV alternatorA alternatorW shoreW loadW acInV acInHz acOutV acOutHz
    acOutW inverterMode inputSource deviceTempC freshTankPct greyTankPct
    blackTankPct solarTodayWh chargeTodayWh loadTodayWh solarTotalWh chargeTotalWh
    loadTotalWh`.split(/\s+/);
  expect(VALUE_KEYS.slice(0, stored.length)).toEqual(stored);
  expect(VALUE_KEYS.length).toBeLessThanOrEqual(128);
});

test('samples stored in format 1 stay readable', () => {
  expect(
    decodeSamples(
      Buffer.from(
        '018094aff6df34b0ea010401fa5202cd0290555555555555d53f24a0a1a3a6df1c0902c901',
        'hex',
      ),
    ),
  ).toEqual([
    {
      at: Date.UTC(2027, 5, 8, 12),
      intervalMs: 30_000,
      values: { batteryV: 13.27, batteryA: -4.1, solarW: 1 / 3, solarTotalWh: 123_456_789_012 },
      switches: [true, false, false],
      faults: [201],
    },
  ]);
});

test('damaged or newer bytes are refused rather than read as numbers', () => {
  const bytes = encodeSamples([{ at: 1, intervalMs: 30_000, values: { batteryV: 13.2 } }]);
  expect(() => decodeSamples(bytes.subarray(0, -3))).toThrow('cut short');
  expect(() => decodeSamples(Buffer.from([2]))).toThrow('unknown format 2');
});
