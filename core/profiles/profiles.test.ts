import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isPlausible } from '../values';
import { decodeSample } from './decode';
import { range, spanOf } from './fields';
import { isInBlock } from './profile';
import { profileOf, PROFILES } from './profiles';
import { liveRegisters, planReads, settingsRegisters } from './readPlan';

const TABLES = PROFILES.flatMap(({ id, variants = [] }) =>
  [[], ...variants.map((variant) => [variant.id])].map((chosen) => [
    [id, ...chosen].join(', '),
    profileOf({ profile: id, variants: chosen }),
  ]),
);

/** They switch off, restart or reset a unit. */
const DANGEROUS = [0xdf00, 0xdf01, 0xdf02, 5222];

it('gives each table an id of its own', () => {
  expect(new Set(PROFILES.map(({ id }) => id)).size).toBe(PROFILES.length);
});

describe.each(TABLES)('the table %s', (_name, profile) => {
  const live = liveRegisters(profile);

  it('has each register that it uses in exactly one block', () => {
    for (const register of [...live, ...settingsRegisters(profile)]) {
      expect(
        profile.blocks.filter((block) => isInBlock(register, block)),
        `register ${register}`,
      ).toHaveLength(1);
    }
  });

  it('has its marker in a live read', () => {
    const polled = planReads(profile, live).flatMap(([whole]) => range(...whole));
    expect(polled).toEqual(expect.arrayContaining(range(profile.marker, 4)));
  });

  it('polls no two reads of one length in a row, and none longer than Modbus allows', () => {
    const lengths = planReads(profile, live).map(([[, count]]) => count);
    expect(
      lengths.filter((length, index) => length === lengths[index - 1] || length > 125),
    ).toEqual([]);
  });

  it('identifies from adjacent registers', () => {
    const { signature, model, version, ownAddress, dailyLog } = profile;
    for (const field of [signature, model, version, ownAddress, dailyLog?.daysRun].filter(
      Boolean,
    )) {
      expect(field.registers).toEqual(range(...spanOf(field)));
    }
  });

  it('has settings with distinct keys and registers, on their steps, and none that is dangerous', () => {
    const { settings } = profile;
    expect(new Set(settings.map(({ key }) => key)).size).toBe(settings.length);
    expect(new Set(settings.map(({ register }) => register)).size).toBe(settings.length);
    expect(settings.filter(({ min, max, step }) => min >= max || min % step || max % step)).toEqual(
      [],
    );
    expect(settings.filter(({ register }) => DANGEROUS.includes(register))).toEqual([]);
    expect(settings.filter(({ per12V }) => per12V && !profile.systemV)).toEqual([]);
  });

  it('makes nothing of registers that were not read, or that the unit lacks', () => {
    expect(decodeSample(profile, new Map())).toEqual({ values: {} });
    expect(decodeSample(profile, new Map(live.map((register) => [register, null])))).toEqual({
      values: {},
    });
  });

  it('lets no implausible value or foreign alarm code through, whatever the registers hold', () => {
    const word = fc.oneof(fc.nat(5), fc.nat(200), fc.nat(0xffff));
    fc.assert(
      fc.property(
        fc.array(word, { minLength: live.length, maxLength: live.length }),
        fc.nat(0xffff),
        (words, mask) => {
          const registers = new Map(live.map((register, index) => [register, words[index] & mask]));
          const { values, faults = [] } = decodeSample(profile, registers);
          expect(Object.entries(values).filter(([key, value]) => !isPlausible(key, value))).toEqual(
            [],
          );
          expect(faults.filter((code) => code >= 900)).toEqual([]);
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });
});
