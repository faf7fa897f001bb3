import type { DeviceType } from '../device';

/**
 * The model code in an advertised name. Our units advertise `SB-<model>-<4 hex digits>`; a stock
 * radio's name holds no model.
 */
export function modelFromName(name: string | undefined): string | undefined {
  return name?.trim().match(/^SB-(.+)-[0-9A-F]{4}$/)?.[1];
}

const NAME_PREFIXES: [RegExp, DeviceType][] = [
  [/^SB-CU2/, 'cu2'],
  [/^SB-CU4/, 'cu4'],
  [/^(SB-INV|BTRIC|RNGRIU)/, 'inverter'],
  [/^SB-MPPT/, 'charge_controller'],
  [/^(SB-BMS|RNGRBP|RNGC|RNGPRO)/, 'bms'],
];

/** Only a hint for the scan list. What a unit is, is decided by reading it. */
export function typeFromName(name: string | undefined): DeviceType | undefined {
  return NAME_PREFIXES.find(([prefix]) => prefix.test(name ?? ''))?.[1];
}

/** The code of one of our models starts with CU2, CU4, INV, MPPT or BMS. */
export const typeOfModel = (model: string) => typeFromName(`SB-${model}`);
