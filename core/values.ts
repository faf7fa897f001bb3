export type ValueUnit = '%' | 'V' | 'A' | 'W' | 'Wh' | 'Ah' | 'Hz' | '°C' | '';

interface ValueSpec {
  unit: ValueUnit;
  /** No working device reports a value outside this range. */
  min: number;
  max: number;
}

/** A coded value is an index into its list. Samples store the index, so lists only grow. */
export const CHARGE_STAGES = [
  'off',
  'starting',
  'bulk',
  'equalise',
  'absorption',
  'float',
  'currentLimit',
  'alternatorDirect',
  'lithiumWakeUp',
  'full',
  'disconnected',
] as const;
export const INVERTER_MODES = [
  'off',
  'starting',
  'standby',
  'mains',
  'inverting',
  'switching',
  'batteryWakeUp',
  'fault',
] as const;
export const INPUT_SOURCES = ['battery', 'mains'] as const;

const spec = (unit: ValueUnit, min: number, max: number): ValueSpec => ({ unit, min, max });
const coded = (names: readonly string[]) => spec('', 0, names.length - 1);
const percent = spec('%', 0, 100);
const power = spec('W', 0, 30_000);
const celsius = spec('°C', -60, 150);
const cellVolts = spec('V', 0, 5);
const dailyCounter = spec('Wh', 0, 1_000_000);
const lifetimeCounter = spec('Wh', 0, 2 ** 32 * 100);

/** Every value that a device can report. The server stores one by its place here: add at the end. */
export const VALUE_SPECS = {
  socPct: percent,
  batteryV: spec('V', 0, 80),
  /** Net, positive when charging. */
  batteryA: spec('A', -1000, 1000),
  /** Net, positive when charging. */
  batteryW: spec('W', -30_000, 30_000),
  batteryTempC: celsius,
  remainingAh: spec('Ah', 0, 10_000),
  capacityAh: spec('Ah', 0, 10_000),
  cycles: spec('', 0, 65_535),
  cellMinV: cellVolts,
  cellMaxV: cellVolts,
  cellMinC: celsius,
  cellMaxC: celsius,
  /** A charger's output. */
  chargeA: spec('A', 0, 300),
  chargeStage: coded(CHARGE_STAGES),
  solarV: spec('V', 0, 650),
  solarA: spec('A', 0, 300),
  solarW: power,
  alternatorV: spec('V', 0, 80),
  alternatorA: spec('A', 0, 300),
  alternatorW: power,
  /** Drawn from shore power or the grid. */
  shoreW: power,
  loadW: power,
  acInV: spec('V', 0, 320),
  acInHz: spec('Hz', 0, 80),
  acOutV: spec('V', 0, 320),
  acOutHz: spec('Hz', 0, 80),
  acOutW: power,
  inverterMode: coded(INVERTER_MODES),
  inputSource: coded(INPUT_SOURCES),
  deviceTempC: celsius,
  freshTankPct: percent,
  greyTankPct: percent,
  blackTankPct: percent,
  /** Solar energy alone. A "today" counter resets when the device decides. */
  solarTodayWh: dailyCounter,
  /** All that a charger delivered, whatever its source. */
  chargeTodayWh: dailyCounter,
  loadTodayWh: dailyCounter,
  solarTotalWh: lifetimeCounter,
  chargeTotalWh: lifetimeCounter,
  loadTotalWh: lifetimeCounter,
} satisfies Record<string, ValueSpec>;

export type ValueKey = keyof typeof VALUE_SPECS;
export const VALUE_KEYS = Object.keys(VALUE_SPECS) as ValueKey[];

/** A value that is not reported, or whose meaning is in doubt, is absent. */
export type Values = Partial<Record<ValueKey, number>>;

export function isPlausible(key: ValueKey, value: number): boolean {
  const { min, max } = VALUE_SPECS[key];
  return value >= min && value <= max;
}
