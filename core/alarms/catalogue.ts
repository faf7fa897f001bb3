import { z } from 'zod';
import type { Sample } from '../device';
import { deviceFault, type DeviceFault } from './deviceFaults';
import type { Severity } from './episode';
import { DEFAULT_LEVELS } from './levels';
import { CODES, RULES } from './rules';

/** What the owner can switch notifications on and off for: our rules, then the devices' faults. */
export const alarmTypeSchema = z.enum([
  'batteryLow',
  'batteryCritical',
  'noData',
  'coldCharging',
  'cellBalance',
  'freshTank',
  'wasteTank',
  'battery',
  'temperature',
  'charging',
  'load',
  'device',
]);
export type AlarmType = z.infer<typeof alarmTypeSchema>;

type RuleKey = keyof typeof CODES;
export type AlarmKey = RuleKey | DeviceFault['key'];

interface AlarmKind {
  key: AlarmKey;
  severity: Severity;
  type: AlarmType;
}

const rule = (key: RuleKey, severity: Severity, type: AlarmType) =>
  [CODES[key], { key, severity, type }] as const;

const RULE_KINDS = new Map<number, AlarmKind>([
  rule('batteryLow', 'warning', 'batteryLow'),
  rule('batteryCritical', 'fault', 'batteryCritical'),
  rule('noData', 'warning', 'noData'),
  rule('coldCharging', 'fault', 'coldCharging'),
  rule('cellBalance', 'warning', 'cellBalance'),
  rule('freshTankLow', 'info', 'freshTank'),
  rule('greyTankFull', 'warning', 'wasteTank'),
  rule('blackTankFull', 'warning', 'wasteTank'),
]);

export const alarmKind = (code: number): AlarmKind => RULE_KINDS.get(code) ?? deviceFault(code);

/** The types that can apply to a device which reports like this. With no sample, all can. */
export const alarmTypesFor = (sample?: Sample): AlarmType[] =>
  alarmTypeSchema.options.filter((type) => {
    const rules = RULES.filter(({ code }) => alarmKind(code).type === type);
    if (!sample || rules.length === 0) return true;
    return rules.some((each) => each.judge(sample, DEFAULT_LEVELS) !== 'unknown');
  });

/** Each type of device fault holds some of the worst severity. */
export const worstSeverityOf = (type: AlarmType): Severity =>
  [...RULE_KINDS.values()].find((kind) => kind.type === type)?.severity ?? 'fault';
