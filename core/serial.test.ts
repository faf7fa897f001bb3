import fc from 'fast-check';
import { expect, test } from 'vitest';
import { issueSerial, parseSerial, SERIAL_RANDOM_CHARACTERS } from './serial';

const length = { minLength: SERIAL_RANDOM_CHARACTERS, maxLength: SERIAL_RANDOM_CHARACTERS };
const serials = fc
  .tuple(fc.constantFrom('CU2', 'CU4', 'INV2000', 'MPPT40', 'SOLAR', 'B'), fc.uint8Array(length))
  .map(([model, random]) => issueSerial(model, random));
const forEverySerial = (check) => fc.assert(fc.property(serials, check), { seed: 1, numRuns: 50 });

test('a serial starts with its model and comes in groups of four', () => {
  expect(issueSerial('INV2000', new Uint8Array(15).fill(7))).toMatch(/^INV-7777-7777-7777-777\w$/);
});

test('a serial typed as people type it is not refused', () => {
  forEverySerial((serial) => {
    const variants = [
      serial,
      serial.toLowerCase(),
      ` ${serial.replaceAll('-', ' ')}\n`,
      serial.replaceAll('-', ''),
      serial.replaceAll('-', '\u00a0–\u200b'),
      serial.replaceAll('0', 'O'),
      serial.replaceAll('1', 'l'),
    ];
    expect(variants.map(parseSerial)).toEqual(variants.map(() => serial));
  });
});

test('no wrong, swapped, missing or doubled character goes unnoticed', () => {
  forEverySerial((serial) => {
    const plain = serial.replaceAll('-', '');
    const slips = [];
    for (let at = 3; at < plain.length; at++) {
      const [before, after] = [plain.slice(0, at), plain.slice(at + 1)];
      for (const wrong of '0123456789ABCDEFGHJKMNPQRSTUVWXYZ?') slips.push(before + wrong + after);
      slips.push(before + after, before + plain[at].repeat(2) + after);
      slips.push(before + after.slice(0, 1) + plain[at] + after.slice(1));
    }
    expect(slips.filter((slip) => slip !== plain && parseSerial(slip))).toEqual([]);
  });
});

test('a CU4 serial typed as CU2 is named as mistyped', () => {
  expect(parseSerial(issueSerial('CU4', new Uint8Array(15)).replace('4', '2'))).toBeUndefined();
});
