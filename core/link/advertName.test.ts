import { expect, it } from 'vitest';
import { modelFromName } from './advertName';

it.each([
  ['SB-CU4-1A2B', 'CU4'],
  ['SB-INV-2000-00FF    ', 'INV-2000'],
  ['BT-TH-00A1B2C3', undefined],
  [undefined, undefined],
])('finds in the name %s the model %s', (name, model) => {
  expect(modelFromName(name)).toBe(model);
});
