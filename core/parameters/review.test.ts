import { describe, expect, test } from 'vitest';
import { defaultSettings } from '../../dev/units/ownSettings';
import { watchStockUnit } from '../../dev/units/watchUnits';
import { deviceTypeSchema } from '../device';
import { PROFILES } from '../profiles/profiles';
import { readSettings, SYSTEM_VOLTAGES } from '../profiles/readSettings';
import { readDraft, writeDraft } from './field';
import { reviewDrafts, withoutEqualising } from './review';

async function settingsOf(model, registers) {
  const { clock, unit } = await watchStockUnit(model, { registers });
  return (await clock.until(readSettings(unit))).settings;
}

const sealed = await settingsOf('controller');
const user = await settingsOf('controller', { 0xe004: [0] });
const FLOODED = { systemV: 12, chemistry: 'flooded' };
const LITHIUM = { systemV: 12, chemistry: 'lithium' };

const fieldOf = ({ fields }, key) => fields.find(({ setting }) => setting.key === key);
const problemsOf = ({ fields }) =>
  Object.fromEntries(
    fields.flatMap(({ setting, problem }) => (problem ? [[setting.key, problem.kind]] : [])),
  );

test('no step of any parameter of any profile changes on its way through a field', () => {
  const specs = [
    ...PROFILES.flatMap(({ settings }) => settings),
    ...deviceTypeSchema.options.flatMap(defaultSettings),
  ].filter(({ writable }) => writable);
  const misread = [];
  let steps = 0;
  for (const spec of specs) {
    const { key, min, max, step, options } = spec;
    const raws =
      options?.map(({ raw }) => raw) ??
      Array.from({ length: (max - min) / step + 1 }, (_, index) => min + index * step);
    for (const systemV of spec.unit === 'V' ? SYSTEM_VOLTAGES : [12]) {
      for (const [raw, separator] of raws.flatMap((raw) => [
        [raw, '.'],
        [raw, ','],
      ])) {
        const draft = writeDraft(spec, raw, systemV, separator);
        const { valid, target } = reviewDrafts(
          [{ ...spec, raw: -1 }],
          { [key]: draft },
          { ...FLOODED, systemV },
        );
        if (!valid || target[key] !== raw) misread.push({ key, systemV, draft });
        steps++;
      }
    }
  }
  expect(misread).toEqual([]);
  expect(steps).toBeGreaterThan(30_000);
});

describe('one field', () => {
  test.each([
    ['15.1', 'range'],
    ['-14.4', 'range'],
    ['6567.8', 'range'],
    ['14.45', 'step'],
    ['', 'empty'],
    ['1e1', 'notANumber'],
    ['14.4.1', 'notANumber'],
    ['14,200', 'ambiguous'],
  ])('%j is not saved', (absorptionV, kind) => {
    const review = reviewDrafts(user, { absorptionV }, FLOODED);
    expect(problemsOf(review)).toEqual({ absorptionV: kind });
    expect(review.valid).toBe(false);
  });

  test.each(['14,4', ' 14.4 ', '14.40', '14.4 V'])('%j is no change from 14.4', (absorptionV) => {
    expect(reviewDrafts(user, { absorptionV }, FLOODED).edited).toBe(false);
  });

  test('true volts are not written as they stand on a 24 or 48 V system', () => {
    const at = (systemV, absorptionV) =>
      reviewDrafts(user, { absorptionV }, { ...FLOODED, systemV });
    expect(at(24, '28.4').target).toEqual({ absorptionV: 142 });
    expect(at(48, '56.8').target).toEqual({ absorptionV: 142 });
    expect(problemsOf(at(24, '14.2'))).toEqual({ absorptionV: 'range' });
    expect(problemsOf(at(48, '57'))).toEqual({ absorptionV: 'step' });
  });

  test('a choice that the model does not list is not read as one', () => {
    expect(readDraft(fieldOf(reviewDrafts(user, {}, FLOODED), 'loadMode').setting, '16', 12)).toBe(
      'empty',
    );
  });

  test('a read-only setting never becomes a target', async () => {
    const inverter = await settingsOf('hybridInverter');
    const battery = await settingsOf('battery');
    expect(reviewDrafts(inverter, { outputV: '120', outputHz: '60' }, FLOODED).target).toEqual({});
    expect(reviewDrafts(battery, { chargeLimitV: '14.2' }, FLOODED).target).toEqual({});
  });
});

describe('ordering', () => {
  test('float cannot pass absorption unless that moves too', () => {
    const alone = reviewDrafts(user, { absorptionV: '13.8', floatV: '13.9' }, FLOODED);
    expect(problemsOf(alone)).toEqual({ absorptionV: 'atLeast', floatV: 'atMost' });
    expect(reviewDrafts(user, { absorptionV: '13.9', floatV: '13.9' }, FLOODED).valid).toBe(true);
  });

  test('cutoff cannot equal reconnect, whatever scale each has', () => {
    const settings = defaultSettings('inverter').map((setting) =>
      setting.key === 'reconnectV' ? { ...setting, scale: 0.01, raw: 1200 } : setting,
    );
    expect(problemsOf(reviewDrafts(settings, { cutoffV: '12' }, FLOODED))).toEqual({
      cutoffV: 'below',
    });
  });

  test('a model that lacks a step of the ladder is still held to the order', () => {
    const review = reviewDrafts(
      defaultSettings('cu4'),
      { floatV: '13.2', reconnectV: '13.2' },
      LITHIUM,
    );
    expect(problemsOf(review)).toEqual({ floatV: 'above', reconnectV: 'below' });
  });

  test('an order that the unit already breaks does not block another value', async () => {
    const settings = await settingsOf('controller', { 0xe004: [0], 0xe00c: [110, 122] });
    const review = reviewDrafts(settings, { floatV: '13.6' }, FLOODED);
    expect(review.valid).toBe(true);
    expect(fieldOf(review, 'cutoffV').warning.kind).toBe('below');
  });
});

describe('chemistry', () => {
  test.each([0, 5])('type %i takes no voltage before the chemistry is known', async (type) => {
    const settings = await settingsOf('controller', { 0xe004: [type] });
    const unknown = { systemV: 12 };
    expect(reviewDrafts(settings, { absorptionV: '14.2' }, unknown)).toMatchObject({
      lacksChemistry: true,
      valid: false,
    });
    expect(reviewDrafts(settings, { duskV: '6' }, unknown).valid).toBe(true);
  });

  test('a voltage that suits lead is refused for lithium', () => {
    const drafts = { absorptionV: '14.8', equaliseV: '14.8' };
    expect(reviewDrafts(user, drafts, FLOODED).valid).toBe(true);
    expect(problemsOf(reviewDrafts(user, drafts, LITHIUM)).absorptionV).toBe('range');
  });

  test('a 15-cell bank is not charged like one of 16', async () => {
    const settings = await settingsOf('hybridInverter');
    const valid = (chemistry) =>
      reviewDrafts(settings, { absorptionV: '56.8' }, { systemV: 48, chemistry }).valid;
    expect([valid('lithium16'), valid('lithium15')]).toEqual([true, false]);
  });

  test('lithium cannot be given equalising', () => {
    const drafts = { equaliseV: '14.5', equaliseMin: '60', equaliseIntervalDays: '5' };
    expect(problemsOf(reviewDrafts(user, drafts, LITHIUM))).toEqual({
      equaliseV: 'lithium',
      equaliseMin: 'lithium',
      equaliseIntervalDays: 'lithium',
    });
  });

  test('a save for lithium does not leave the old equalising on', () => {
    expect(reviewDrafts(user, { absorptionV: '14.2' }, LITHIUM)).toMatchObject({
      valid: true,
      target: { equaliseV: 142, equaliseMin: 0, equaliseIntervalDays: 0, tempCompensation: 0 },
    });
  });

  test('a lead preset’s limits are not carried over to lithium unchecked', () => {
    expect(problemsOf(reviewDrafts(sealed, { batteryType: 'user' }, LITHIUM))).toEqual({
      overVoltageV: 'range',
      chargeLimitV: 'range',
    });
  });

  test('undo does not propose the equalising that was turned off', () => {
    const before = { absorptionV: 144, equaliseV: 146, equaliseMin: 120 };
    expect(withoutEqualising(before)).toEqual({ absorptionV: 144 });
  });

  test('a lead voltage that a lithium preset left in place does not go unmarked', async () => {
    const settings = await settingsOf('controller', { 0xe004: [4], 0xe007: [150, 150] });
    const { warning } = fieldOf(reviewDrafts(settings, {}, { systemV: 12 }), 'absorptionV');
    expect(warning).toEqual({ kind: 'range' });
  });

  test('voltages meant for the old type are not written over a new preset', () => {
    const review = reviewDrafts(user, { batteryType: 'lithium', absorptionV: '14.9' }, FLOODED);
    expect(review.target).toEqual({ batteryType: 4 });
  });
});

describe('a 48 V lithium bank', () => {
  test('of 15 cells is not forced to the voltage of 16 by a preset that names no count', async () => {
    const preset = await settingsOf('controller', { 0xe004: [4], 0xe009: [134] });
    expect(problemsOf(reviewDrafts(preset, { absorptionV: '54' }, { systemV: 48 }))).toEqual({});
  });

  test('is not checked by an answer that was given for another system voltage', () => {
    const review = reviewDrafts(user, { floatV: '54' }, { systemV: 48, chemistry: 'lithium' });
    expect(review.lacksChemistry).toBe(true);
  });
});
