import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDecimal } from './decimal';

test.each(['14,4', ' 14.4 ', '14.40', '14.4 V', '14,4v', '14.4\u00a0V', '+14.4', '014.4\n'])(
  '%j is not refused or misread',
  (text) => expect(parseDecimal(text, 'V')).toBe(14.4),
);

test.each([
  [',5', 0.5],
  ['14.', 14],
  ['0,125', 0.125],
  ['1200.500', 1200.5],
  ['−5', -5],
  ['- 5,5', -5.5],
  ['-0', 0],
  ['1 200', 1200],
  ['1’200', 1200],
  ['1,200.5', 1200.5],
  ['1.200,5', 1200.5],
  ['1.200.000', 1_200_000],
])('%j, which has one reading, is %d', (text, value) => expect(parseDecimal(text)).toBe(value));

test.each([
  '1e1',
  '14.4.1',
  '14,4,1',
  '14 4',
  '0x10',
  '.',
  '-',
  'V',
  '14.4 A',
  '14.4 mV',
  '1,200,5',
])('%j never becomes a number', (text) => expect(parseDecimal(text, 'V')).toBe('notANumber'));

test.each(['1,200', '1.200', '14.400 V', '-1,200'])('%j is never guessed at', (text) =>
  expect(parseDecimal(text, 'V')).toBe('ambiguous'),
);

test('a blank field is not zero', () => expect(parseDecimal(' \t')).toBe('empty'));

test('a number in tenths reads back the same from each of our languages', () => {
  const formats = ['en', 'de', 'fr', 'es', 'it', 'nl', 'de-CH'].map(
    (locale) => new Intl.NumberFormat(locale, { minimumFractionDigits: 1 }),
  );
  fc.assert(
    fc.property(fc.integer({ min: -1e8, max: 1e8 }), (tenths) =>
      formats.every((format) => parseDecimal(format.format(tenths / 10)) === tenths / 10),
    ),
    { seed: 1 },
  );
});

test('no text gives NaN or an infinity', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789.,-+ eV'), maxLength: 400 });
  fc.assert(
    fc.property(text, (typed) => {
      const result = parseDecimal(typed, 'V');
      return typeof result === 'string' || Number.isFinite(result);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
