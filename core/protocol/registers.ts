import type { Capability, DeviceType } from '../device';
import { CHARGE_SOURCES, OFF_ON, OUTPUT_PRIORITIES, type SettingKey } from '../profiles/settings';
import { VALUE_SPECS, type ValueKey, type ValueUnit } from '../values';

// The register map of our protocol. Units rely on every number and order here: lists only grow.

export const OWN_ADDRESS = 1;
/** "SB", where a stock unit has its product type. */
export const SIGNATURE = { register: 0x000b, word: 0x5342 };
export const PROTOCOL_VERSION = 1;
/** The longest read whose reply fits one packet of 244 bytes. */
export const MAX_READ = 119;

export const DESCRIPTION = { register: 0x5000, count: 48 };
/** Where the description's texts lie within it, as start and end. */
export const DESCRIPTION_TEXTS = { model: [8, 24], serial: [24, 40], version: [40, 48] } as const;
export const WIRE_TYPES: DeviceType[] = [
  'other',
  'cu2',
  'cu4',
  'inverter',
  'charge_controller',
  'bms',
];
/** By bit. */
export const WIRE_CAPABILITIES: Capability[] = [
  'switches',
  'params_write',
  'history',
  'firmware_ble',
  'wifi',
];

export const CHANNEL_NAMES = { register: 0x5100, each: 12 };

export const SWITCH_STATES = 0x6000;
export const FAULT_SLOTS = { register: 0x6001, count: 16 };
const FIRST_VALUE = 0x6011;
export const SWITCH_COMMANDS = 0x6100;

/** The count of settings, then the system voltage. */
export const SETTINGS_HEADER = 0x7000;
export const SETTING_DESCRIPTORS = { register: 0x7010, each: 7 };
export const SETTING_VALUES = 0x7400;
export const MAX_SETTINGS = 64;

/** What the raw values of each choice mean. A unit says which of them it offers. */
export const WIRE_OPTIONS: Partial<Record<SettingKey, string[]>> = {
  batteryType: ['user', 'flooded', 'sealed', 'gel', 'lithium'],
  chargeSource: CHARGE_SOURCES,
  loadMode: ['duskToDawn', 'manual', 'alwaysOn'],
  outputPriority: OUTPUT_PRIORITIES,
  ecoMode: OFF_ON,
  buzzer: OFF_ON,
};

/** A live value that the unit does not measure. */
export const ABSENT_VALUE = -0x8000_0000;

const SCALES: Record<ValueUnit, number> = {
  '%': 0.1,
  V: 0.001,
  A: 0.01,
  W: 0.1,
  Wh: 1,
  Ah: 0.01,
  Hz: 0.01,
  '°C': 0.1,
  '': 1,
};

const VALUE_ORDER: ValueKey[] = [
  'socPct',
  'batteryV',
  'batteryA',
  'batteryW',
  'batteryTempC',
  'remainingAh',
  'capacityAh',
  'cycles',
  'cellMinV',
  'cellMaxV',
  'cellMinC',
  'cellMaxC',
  'chargeA',
  'chargeStage',
  'solarV',
  'solarA',
  'solarW',
  'alternatorV',
  'alternatorA',
  'alternatorW',
  'shoreW',
  'loadW',
  'acInV',
  'acInHz',
  'acOutV',
  'acOutHz',
  'acOutW',
  'inverterMode',
  'inputSource',
  'deviceTempC',
  'freshTankPct',
  'greyTankPct',
  'blackTankPct',
  'solarTodayWh',
  'chargeTodayWh',
  'loadTodayWh',
  'solarTotalWh',
  'chargeTotalWh',
  'loadTotalWh',
];

/** Each is a signed 32-bit number, high word first. */
export const LIVE_VALUES = VALUE_ORDER.map((key, index) => ({
  key,
  register: FIRST_VALUE + 2 * index,
  scale: SCALES[VALUE_SPECS[key].unit],
}));
