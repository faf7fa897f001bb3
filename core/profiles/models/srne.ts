import type { DeviceFaultKey } from '../../alarms/deviceFaults';
import { range } from '../fields';
import { setting } from '../settings';

const VOLTAGE_LADDER = [
  'overVoltageV',
  'chargeLimitV',
  'equaliseV',
  'absorptionV',
  'floatV',
  'absorptionReturnV',
  'reconnectV',
  'lowWarningV',
  'cutoffV',
  'dischargeLimitV',
] as const;

export const TENTHS_PER_12V = { scale: 0.1, per12V: true };

/** The ten battery voltages from 0xE005, which chargers and hybrid inverters keep in one order. */
export const voltageLadder = (limits: [number, number]) =>
  VOLTAGE_LADDER.map((key, index) => setting(key, 0xe005 + index, limits, TENTHS_PER_12V));

export const INVERTER_STAGES = {
  0: 'off',
  1: 'bulk',
  2: 'absorption',
  4: 'float',
  6: 'lithiumWakeUp',
} as const;

/** Both inverter maps number their faults alike. Sources disagree on 12 and 59. */
export const INVERTER_FAULTS: Record<number, DeviceFaultKey> = {
  1: 'batteryVoltageLow',
  2: 'batteryOverCurrent',
  3: 'batteryMissing',
  4: 'batteryOverDischarged',
  5: 'batteryOverCurrent',
  6: 'batteryOverVoltage',
  7: 'busOverVoltage',
  8: 'busOverVoltage',
  9: 'solarOverVoltage',
  10: 'solarOverCurrent',
  11: 'solarOverCurrent',
  13: 'bypassOverload',
  14: 'inverterOverload',
  15: 'inverterOverCurrent',
  17: 'outputShortCircuit',
  19: 'deviceTooHot',
  20: 'inverterTooHot',
  21: 'fanFailed',
  22: 'memoryFailed',
  23: 'modelSettingWrong',
  26: 'relayFailed',
  29: 'busUnderVoltage',
  32: 'lowCapacityStop',
  ...Object.fromEntries(range(34, 12).map((number) => [number, 'parallelSetupWrong'])),
  58: 'bmsLinkLost',
  60: 'batteryTooCold',
  61: 'batteryTooHot',
  62: 'batteryOverCurrent',
  63: 'batteryOverDischarged',
  64: 'batteryOverVoltage',
};
