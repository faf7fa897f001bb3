import { z } from 'zod';
import { deviceFault, type DeviceFault } from './deviceFaults';
import type { Severity } from './episode';
import { CODES } from './rules';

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
