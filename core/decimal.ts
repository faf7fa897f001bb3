export type DecimalProblem =
  | 'empty'
  | 'notANumber'
  /** Such as "1,200", which is 1.2 to some people and 1200 to others. */
  | 'ambiguous';

const MAX_LENGTH = 40;
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN = /^(\d*)[.,]?(\d*)$/;
const GROUPED = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/**
 * Reads a number as people type it, whatever their language: with a point or a comma, and with or
 * without the field's `unit` after it.
 */
export function parseDecimal(text: string, unit = ''): number | DecimalProblem {
  const typed = text.trim().toLowerCase();
  if (typed === '') return 'empty';
  if (typed.length > MAX_LENGTH) return 'notANumber';

  const suffix = unit.toLowerCase();
  const signed = typed.endsWith(suffix) ? typed.slice(0, typed.length - suffix.length) : typed;
  const digits = signed.replace(/^[+\-−–]/, '').trim();
  if (AMBIGUOUS.test(digits)) return 'ambiguous';

  const parts = PLAIN.exec(digits) ?? GROUPED.exec(digits);
  if (!parts || !/\d/.test(digits)) return 'notANumber';
  const size = Number(`0${parts[1]?.replace(/\D/g, '')}.${parts.at(-1) ?? ''}0`);
  return /^[-−–]/.test(signed) && size > 0 ? -size : size;
}
