import type { Severity } from './episode';

type FaultType = 'battery' | 'temperature' | 'charging' | 'load' | 'device';

const entry =
  (severity: Severity) =>
  <T extends FaultType>(code: number, type: T) => ({ code, severity, type });
const info = entry('info');
const warning = entry('warning');
const fault = entry('fault');

/** What a device can report about itself. Units send and store the codes, so they never change. */
export const DEVICE_FAULTS = {
  firmwareUpdated: info(10, 'device'),

  batteryVoltageLow: warning(101, 'battery'),
  batteryOverDischarged: fault(102, 'battery'),
  batteryVoltageHigh: warning(103, 'battery'),
  batteryOverVoltage: fault(104, 'battery'),
  cellVoltageLow: warning(105, 'battery'),
  cellUnderVoltage: fault(106, 'battery'),
  cellVoltageHigh: warning(107, 'battery'),
  cellOverVoltage: fault(108, 'battery'),
  batteryOverCurrent: fault(110, 'battery'),
  chargeOverCurrent: fault(111, 'battery'),
  dischargeOverCurrent: fault(112, 'battery'),
  batteryShortCircuit: fault(113, 'battery'),
  batteryMissing: fault(120, 'battery'),
  lowCapacityStop: fault(121, 'battery'),
  bmsChargeStop: warning(122, 'battery'),
  bmsLinkLost: warning(123, 'battery'),

  deviceTooHot: fault(201, 'temperature'),
  inverterTooHot: fault(202, 'temperature'),
  surroundingsTooHot: warning(203, 'temperature'),
  batteryTooHot: fault(204, 'temperature'),
  batteryTooCold: fault(205, 'temperature'),
  tooHotToDischarge: fault(211, 'temperature'),
  tooColdToDischarge: fault(212, 'temperature'),
  tooHotToCharge: fault(213, 'temperature'),
  tooColdToCharge: fault(214, 'temperature'),
  nearlyTooHotToDischarge: warning(221, 'temperature'),
  nearlyTooColdToDischarge: warning(222, 'temperature'),
  nearlyTooHotToCharge: warning(223, 'temperature'),
  nearlyTooColdToCharge: warning(224, 'temperature'),

  solarOverPower: warning(301, 'charging'),
  solarShortCircuit: fault(302, 'charging'),
  solarOverVoltage: fault(303, 'charging'),
  solarReverseCurrent: fault(304, 'charging'),
  solarWorkingPointHigh: warning(305, 'charging'),
  solarReversed: fault(306, 'charging'),
  solarOverCurrent: fault(307, 'charging'),
  alternatorOverCurrent: fault(320, 'charging'),
  alternatorOverVoltage: fault(321, 'charging'),
  starterReversed: fault(322, 'charging'),

  loadShortCircuit: fault(401, 'load'),
  loadOverload: fault(402, 'load'),
  bypassOverload: fault(410, 'load'),
  inverterOverload: fault(411, 'load'),
  inverterOverCurrent: fault(412, 'load'),
  outputShortCircuit: fault(413, 'load'),

  fanFailed: fault(501, 'device'),
  chargeSwitchFailed: fault(502, 'device'),
  reverseProtectionFailed: fault(503, 'device'),
  relayFailed: fault(504, 'device'),
  memoryFailed: fault(505, 'device'),
  modelSettingWrong: fault(506, 'device'),
  busOverVoltage: fault(507, 'device'),
  busUnderVoltage: fault(508, 'device'),
  parallelSetupWrong: fault(509, 'device'),
};
export type DeviceFaultKey = keyof typeof DEVICE_FAULTS;

/** A fault bit with no known meaning is reported as this plus its bit number. */
export const UNNAMED_BIT_BASE = 600;
/** A fault number with no known meaning is reported as this plus the number, up to 899. */
export const UNNAMED_NUMBER_BASE = 700;

export interface DeviceFault {
  code: number;
  key: DeviceFaultKey | 'unnamed';
  severity: Severity;
  type: FaultType;
}

const byCode = new Map<number, DeviceFault>(
  (Object.keys(DEVICE_FAULTS) as DeviceFaultKey[]).map((key) => [
    DEVICE_FAULTS[key].code,
    { key, ...DEVICE_FAULTS[key] },
  ]),
);

/** Any code has a description, since newer firmware can report one that this app lacks. */
export function deviceFault(code: number): DeviceFault {
  return byCode.get(code) ?? { key: 'unnamed', ...warning(code, 'device') };
}
