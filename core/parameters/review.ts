import type { DecimalProblem } from '../decimal';
import type { Setting, SettingKey } from '../profiles/settings';
import {
  chemistriesFor,
  chemistrySchema,
  dependsOnChemistry,
  isLithium,
  type Chemistry,
} from './chemistry';
import { allowedRange, readDraft, type Range } from './field';
import { brokenRules, involves } from './ordering';
import { optionName, rawValuesOf, type Drafts, type RawValues } from './values';

export type Problem =
  | { kind: DecimalProblem | 'range' | 'step' }
  /** Lithium takes only the value `raw` here. */
  | { kind: 'lithium'; raw: number }
  | { kind: 'above' | 'atLeast' | 'below' | 'atMost'; other: Setting; raw: number };

export interface FieldReview {
  setting: Setting;
  range: Range;
  /** What the setting holds after the save. */
  raw: number;
  /** The preset battery type that was just chosen brings its own value. */
  setByType: boolean;
  /** The change is not the owner's: a lithium battery needs it. */
  forLithium?: boolean;
  /** Stands in the way of saving. */
  problem?: Problem;
  /** Is wrong with a value that the unit already holds, and that this save leaves alone. */
  warning?: Problem;
}

export interface Review {
  fields: FieldReview[];
  /** What to hand to `saveSettings`. */
  target: RawValues;
  /** The battery type does not tell the chemistry. */
  asksChemistry: boolean;
  /** The save cannot be checked until the owner has told it. */
  lacksChemistry: boolean;
  /** Some field holds what the unit does not. */
  edited: boolean;
  valid: boolean;
}

interface Battery {
  systemV: number;
  /** The owner's answer, which counts while the battery type does not tell. */
  chemistry?: Chemistry;
}

function readDrafts(settings: Setting[], drafts: Drafts, systemV: number) {
  const edits: RawValues = {};
  const unreadable: Partial<Record<SettingKey, Problem>> = {};
  for (const setting of settings) {
    const draft = drafts[setting.key];
    const raw = draft === undefined ? setting.raw : readDraft(setting, draft, systemV);
    if (typeof raw !== 'number') unreadable[setting.key] = { kind: raw };
    else if (raw !== setting.raw) edits[setting.key] = raw;
  }
  return { edits, unreadable };
}

function readBatteryType(settings: Setting[], drafts: Drafts) {
  const setting = settings.find(({ key }) => key === 'batteryType');
  const held = setting && optionName(setting, setting.raw);
  const chosen = setting?.writable ? (drafts.batteryType ?? held) : held;
  const preset = chemistrySchema.safeParse(chosen).data;
  return { preset, hidden: setting !== undefined && !preset, changes: chosen !== held };
}

/** No equalising, and no compensation, which would raise the voltage in the cold. */
const lithiumValues = ({ absorptionV }: RawValues): RawValues => ({
  equaliseV: absorptionV,
  equaliseMin: 0,
  equaliseIntervalDays: 0,
  tempCompensation: 0,
});

/** For undo, which must not bring back the equalising that a save for lithium turned off. */
export const withoutEqualising = (values: RawValues): RawValues =>
  Object.fromEntries(Object.entries(values).filter(([key]) => !(key in lithiumValues({}))));

/** Names the neighbour that is furthest out, so that one correction settles them all. */
function findOrderProblem(key: SettingKey, values: RawValues, settings: Setting[]) {
  const problems = brokenRules(settings, values).flatMap((rule) => {
    const isHigher = rule.higher === key;
    const other = settings.find((setting) => setting.key === (isHigher ? rule.lower : rule.higher));
    if (!other || !involves(rule, key)) return [];
    const kinds = isHigher ? (['above', 'atLeast'] as const) : (['below', 'atMost'] as const);
    return [{ kind: kinds[rule.mayEqual ? 1 : 0], other, raw: values[other.key] ?? other.raw }];
  });
  const distance = ({ raw }: { raw: number }) => Math.abs(raw - (values[key] ?? raw));
  return problems.sort((a, b) => distance(b) - distance(a))[0];
}

/** Checks a form against the unit's present settings. Typing, undo and files all come through here. */
export function reviewDrafts(settings: Setting[], drafts: Drafts, battery: Battery): Review {
  const type = readBatteryType(settings, drafts);
  const answer = chemistriesFor(battery.systemV).find((offered) => offered === battery.chemistry);
  const chemistry = type.hidden ? answer : type.preset;
  const setByType = (key: SettingKey) => type.changes && !type.hidden && dependsOnChemistry(key);
  const open = settings.filter(({ key, writable }) => writable && !setByType(key));
  const { edits, unreadable } = readDrafts(open, drafts, battery.systemV);

  const held = rawValuesOf(settings);
  const required = isLithium(chemistry) ? lithiumValues({ ...held, ...edits }) : {};
  const governed = open.filter(({ key }) => dependsOnChemistry(key));
  const touchesBattery = type.changes || governed.some(({ key }) => key in edits);
  const target: RawValues = {};
  for (const { key, raw } of governed) {
    // A change of type may reload any value, so those on show are written back after it.
    if (type.changes) target[key] = raw;
    const enforced = type.hidden ? touchesBattery : key === 'equaliseV' && 'absorptionV' in edits;
    if (enforced && (required[key] ?? raw) !== raw) target[key] = required[key];
  }
  Object.assign(target, edits);
  const values = { ...held, ...target };

  function check({ key, step }: Setting, raw: number, { min, max }: Range): Problem | undefined {
    const only = required[key];
    if (only !== undefined && only !== raw) return { kind: 'lithium', raw: only };
    if (raw < min || raw > max) return { kind: 'range' };
    if (raw % step !== 0 && key in edits) return { kind: 'step' };
    return findOrderProblem(key, values, settings);
  }

  const fields = settings.map((setting): FieldReview => {
    const { key } = setting;
    const range = allowedRange(setting, battery.systemV, chemistry);
    const field = { setting, range, raw: values[key] ?? setting.raw, setByType: setByType(key) };
    if (key in unreadable) return { ...field, problem: unreadable[key] };
    if (key in target) {
      const forLithium = !(key in edits) && field.raw !== setting.raw;
      return { ...field, forLithium, problem: check(setting, field.raw, range) };
    }
    // A preset's values are its maker's choice, but one that overcharges was not loaded at all.
    const watched = governed.includes(setting) && (type.hidden || key === 'absorptionV');
    return watched ? { ...field, warning: check(setting, field.raw, range) } : field;
  });

  const lacksChemistry = type.hidden && touchesBattery && !chemistry;
  return {
    fields,
    target,
    asksChemistry: type.hidden,
    lacksChemistry,
    edited: Object.keys({ ...edits, ...unreadable }).length > 0,
    valid: !lacksChemistry && fields.every(({ problem }) => !problem),
  };
}
