export type SettingGroup = 'battery' | 'charging' | 'protection' | 'load' | 'inverter' | 'panel';
export type SettingUnit = 'V' | 'A' | 'Ah' | 'Hz' | '%' | 's' | 'min' | 'd' | 'mV/°C/2V' | '';

const kind = (id: number, group: SettingGroup, unit: SettingUnit = '') => ({ id, group, unit });

/** Every setting that a device can have. `id` names it in our protocol, and never changes. */
export const SETTING_KINDS = {
  batteryType: kind(1, 'battery'),
  capacityAh: kind(2, 'battery', 'Ah'),
  chargeCurrentA: kind(10, 'charging', 'A'),
  solarChargeCurrentA: kind(11, 'charging', 'A'),
  mainsChargeCurrentA: kind(12, 'charging', 'A'),
  chargeLimitV: kind(13, 'charging', 'V'),
  equaliseV: kind(14, 'charging', 'V'),
  absorptionV: kind(15, 'charging', 'V'),
  floatV: kind(16, 'charging', 'V'),
  absorptionReturnV: kind(17, 'charging', 'V'),
  absorptionMin: kind(18, 'charging', 'min'),
  equaliseMin: kind(19, 'charging', 'min'),
  equaliseIntervalDays: kind(20, 'charging', 'd'),
  tempCompensation: kind(21, 'charging', 'mV/°C/2V'),
  chargeSource: kind(22, 'charging'),
  overVoltageV: kind(30, 'protection', 'V'),
  reconnectV: kind(31, 'protection', 'V'),
  lowWarningV: kind(32, 'protection', 'V'),
  cutoffV: kind(33, 'protection', 'V'),
  dischargeLimitV: kind(34, 'protection', 'V'),
  cutoffDelayS: kind(35, 'protection', 's'),
  dischargeCurrentA: kind(36, 'protection', 'A'),
  loadMode: kind(40, 'load'),
  duskDelayMin: kind(41, 'load', 'min'),
  duskV: kind(42, 'load', 'V'),
  outputPriority: kind(50, 'inverter'),
  toMainsV: kind(51, 'inverter', 'V'),
  toBatteryV: kind(52, 'inverter', 'V'),
  outputV: kind(53, 'inverter', 'V'),
  outputHz: kind(54, 'inverter', 'Hz'),
  ecoMode: kind(55, 'inverter'),
  buzzer: kind(60, 'panel'),
  brightnessPct: kind(61, 'panel', '%'),
};
export type SettingKey = keyof typeof SETTING_KINDS;

export const OFF_ON = ['off', 'on'];
export const CHARGE_SOURCES = ['solarFirst', 'mainsFirst', 'solarAndMains', 'solarOnly'];
export const OUTPUT_PRIORITIES = ['solarFirst', 'mainsFirst', 'solarBatteryMains'];
/** `afterDusk` is on for as many hours as its raw value. 16 is a factory test. */
export const LOAD_MODES = [
  'duskToDawn',
  ...Array<string>(14).fill('afterDusk'),
  'manual',
  null,
  'alwaysOn',
];

export interface SettingOption {
  key: string;
  raw: number;
}

/** One setting of one model. `min`, `max` and `step` are in raw register units. */
export interface SettingSpec {
  key: SettingKey;
  group: SettingGroup;
  unit: SettingUnit;
  register: number;
  /** What one raw unit is worth, such as 0.1 for tenths of a volt. */
  scale: number;
  min: number;
  max: number;
  step: number;
  /** Makes it a choice. A unit can hold a raw value that is not listed. */
  options?: SettingOption[];
  /** The register holds the value for a 12 V bank: multiply by system voltage ÷ 12. */
  per12V: boolean;
  writable: boolean;
}

export interface Setting extends SettingSpec {
  raw: number;
}

export interface SettingsReading {
  /** In display order. A setting that this unit lacks is left out. */
  settings: Setting[];
  /** 12, 24, 36 or 48. Only the best guess while in doubt. */
  systemV: number;
  systemVInDoubt: boolean;
  /** A battery dictates the charge voltages, so the unit ignores writes to them. */
  bmsLinked: boolean;
}

/** A raw value in true units, free of binary noise: 144 tenths per 12 V at 24 V is 28.8. */
export function trueValue({ scale, per12V }: SettingSpec, raw: number, systemV: number): number {
  return Number((raw * scale * (per12V ? systemV / 12 : 1)).toFixed(6));
}

type Details = Partial<Pick<SettingSpec, 'scale' | 'step' | 'options' | 'per12V' | 'writable'>>;

export function setting(
  key: SettingKey,
  register: number,
  [min, max]: readonly [number, number],
  details: Details = {},
): SettingSpec {
  const { group, unit } = SETTING_KINDS[key];
  const defaults = { scale: 1, step: 1, per12V: false, writable: true };
  return { key, group, unit, register, min, max, ...defaults, ...details };
}

/** A choice whose options have the raw values 0, 1, 2 and so on. `null` skips a value. */
export function choice(
  key: SettingKey,
  register: number,
  names: readonly (string | null)[],
): SettingSpec {
  const options = names.flatMap((name, raw) => (name ? [{ key: name, raw }] : []));
  return setting(key, register, [0, names.length - 1], { options });
}
