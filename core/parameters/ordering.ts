import { trueValue, type Setting, type SettingKey } from '../profiles/settings';
import type { RawValues } from './values';

export interface OrderRule {
  higher: SettingKey;
  lower: SettingKey;
  mayEqual: boolean;
}

/** From the top down: no key is the lower side of a step after it has been a higher one. */
const STEPS: [SettingKey, '>' | '≥', SettingKey][] = [
  ['overVoltageV', '>', 'chargeLimitV'],
  ['chargeLimitV', '≥', 'equaliseV'],
  ['equaliseV', '≥', 'absorptionV'],
  ['absorptionV', '≥', 'floatV'],
  ['floatV', '>', 'absorptionReturnV'],
  ['absorptionReturnV', '>', 'reconnectV'],
  ['reconnectV', '>', 'cutoffV'],
  ['lowWarningV', '>', 'cutoffV'],
  ['cutoffV', '≥', 'dischargeLimitV'],
  ['toBatteryV', '>', 'toMainsV'],
];
const TOP_DOWN = STEPS.map(([higher]) => higher);

const rulesBelow = (higher: SettingKey, from: SettingKey, equalSoFar: boolean): OrderRule[] =>
  STEPS.filter(([key]) => key === from).flatMap(([, sign, lower]) => {
    const mayEqual = equalSoFar && sign === '≥';
    return [{ higher, lower, mayEqual }, ...rulesBelow(higher, lower, mayEqual)];
  });

/** Every pair and not only neighbours, so that the order holds on a model that lacks a step. */
const RULES = TOP_DOWN.flatMap((key) => rulesBelow(key, key, true));

/** The rules that `settings` would break with these `changes`. */
export function brokenRules(settings: readonly Setting[], changes: RawValues = {}): OrderRule[] {
  // A unit of our protocol can give each setting a scale of its own.
  const volts = new Map(
    settings.map((each) => [each.key, trueValue(each, changes[each.key] ?? each.raw, 12)]),
  );
  return RULES.filter(({ higher, lower, mayEqual }) => {
    const [high, low] = [volts.get(higher), volts.get(lower)];
    return high !== undefined && low !== undefined && (mayEqual ? high < low : high <= low);
  });
}

export const involves = (rule: OrderRule, key: SettingKey) =>
  rule.higher === key || rule.lower === key;

/**
 * Raises from the top down, then lowers from the bottom up. Each write then moves away from a
 * neighbour or towards one that has already made room, so the link may drop after any of them.
 */
export function inSafeOrder<C extends { key: SettingKey; from: number; to: number }>(
  changes: readonly C[],
): C[] {
  const depth = ({ key }: C) => (TOP_DOWN.includes(key) ? TOP_DOWN.indexOf(key) : TOP_DOWN.length);
  const ordered = changes.filter(({ key }) => RULES.some((rule) => involves(rule, key)));
  return [
    ...changes.filter((change) => !ordered.includes(change)),
    ...ordered.filter(({ from, to }) => to >= from).sort((a, b) => depth(a) - depth(b)),
    ...ordered.filter(({ from, to }) => to < from).sort((a, b) => depth(b) - depth(a)),
  ];
}
