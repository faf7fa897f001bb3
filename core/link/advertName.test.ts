import { expect, it } from 'vitest';
import { modelFromName, typeFromName } from './advertName';

it.each([
  ['SB-CU4-1A2B', 'CU4', 'cu4'],
  ['SB-INV-2000-00FF    ', 'INV-2000', 'inverter'],
  ['RNGRBP123456', undefined, 'bms'],
  ['BT-TH-00A1B2C3', undefined, undefined],
  [undefined, undefined, undefined],
])('reads no more into the name %s than it holds', (name, model, type) => {
  expect([modelFromName(name), typeFromName(name)]).toEqual([model, type]);
});
