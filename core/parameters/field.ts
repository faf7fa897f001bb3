import { parseDecimal, type DecimalProblem } from '../decimal';
import { trueValue, type SettingOption, type SettingSpec } from '../profiles/settings';
import { toleratedVolts, type Chemistry } from './chemistry';
import { optionName } from './values';

/** Raw units, both ends included. */
export interface Range {
  min: number;
  max: number;
}

/** Free of binary noise, but not rounded: a value between two raw units stays a fraction. */
const toRaw = (spec: SettingSpec, value: number, systemV: number) =>
  Number((value / trueValue(spec, 1, systemV)).toFixed(6));

/** The model's range, narrowed to what the chemistry tolerates. */
export function allowedRange(spec: SettingSpec, systemV: number, chemistry?: Chemistry): Range {
  const tolerated = chemistry && toleratedVolts(spec.key, chemistry, systemV);
  const [low = spec.min, high = spec.max] = tolerated?.map((v) => toRaw(spec, v, systemV)) ?? [];
  return {
    min: Math.ceil(Math.max(spec.min, low) / spec.step) * spec.step,
    max: Math.floor(Math.min(spec.max, high) / spec.step) * spec.step,
  };
}

/** The raw value that a field's content stands for, before any check of range or step. */
export function readDraft(
  spec: SettingSpec,
  draft: string,
  systemV: number,
): number | DecimalProblem {
  if (spec.options) {
    const isNamed = ({ raw }: SettingOption) =>
      optionName(spec, raw)?.toLowerCase() === draft.toLowerCase();
    return spec.options.find(isNamed)?.raw ?? 'empty';
  }
  const value = parseDecimal(draft, spec.unit);
  return typeof value === 'number' ? toRaw(spec, value, systemV) : value;
}

/** Enough decimals for every step of the setting, and for `raw` if it lies between steps. */
function decimalsOf(spec: SettingSpec, raw: number, systemV: number): number {
  const decimals = (count: number) =>
    String(trueValue(spec, count, systemV)).split('.')[1]?.length ?? 0;
  return Math.max(decimals(spec.step), decimals(raw));
}

/** What a field shows for `raw`. It has no thousands separator, which would be ambiguous. */
export function writeDraft(spec: SettingSpec, raw: number, systemV: number, separator: string) {
  if (spec.options) return optionName(spec, raw) ?? '';
  const digits = trueValue(spec, raw, systemV).toFixed(decimalsOf(spec, raw, systemV));
  return digits.replace('.', separator);
}
