import {
  DEVICE_FAULTS,
  UNNAMED_BIT_BASE,
  UNNAMED_NUMBER_BASE,
  type DeviceFaultKey,
} from '../alarms/deviceFaults';
import { wordsToBytes } from '../link/frames';

/** Words by register. Null is a register that the unit lacks; one not read this time is absent. */
export type Registers = Map<number, number | null>;

/** How one fact is got from registers. */
export interface Field<T = number> {
  registers: readonly number[];
  /** Those that count as 0 on a unit that lacks them, such as a second solar input. */
  optional?: readonly number[];
  /** Takes the words of `registers`, in their order. */
  decode(...words: number[]): T | undefined;
}

export function decodeField<T>(field: Field<T>, registers: Registers): T | undefined {
  const words: number[] = [];
  for (const register of field.registers) {
    const word = registers.get(register);
    if (word === undefined || (word === null && !field.optional?.includes(register)))
      return undefined;
    words.push(word ?? 0);
  }
  return field.decode(...words);
}

export const range = (first: number, count: number) =>
  Array.from({ length: count }, (_, index) => first + index);

export type Span = readonly [register: number, count: number];

/** The one read that covers these registers. */
export const spanOver = (registers: readonly number[]): Span => [
  Math.min(...registers),
  Math.max(...registers) - Math.min(...registers) + 1,
];

export const spanOf = ({ registers }: Field<unknown>) => spanOver(registers);

export const from = <T>(registers: readonly number[], decode: Field<T>['decode']): Field<T> => ({
  registers,
  decode,
});

export const toSigned = (word: number) => (word << 16) >> 16;
export const highByte = (word: number) => word >>> 8;
export const lowByte = (word: number) => word & 0xff;
export const joinWords = (high: number, low: number) => high * 0x10000 + low;
export const setBits = (word: number) => range(0, 16).filter((bit) => word & (1 << bit));

/** Dividing keeps 144 tenths at exactly 14.4, which multiplying by 0.1 does not. */
export const scaled = (raw: number, scale: number) =>
  (Math.abs(scale) < 1 ? raw / Math.round(1 / scale) : raw * scale) + 0;

export const unsigned = (register: number, scale = 1) =>
  from([register], (word) => scaled(word, scale));

/** Two's complement. A negative scale turns the sign round. */
export const signed = (register: number, scale = 1) =>
  from([register], (word) => scaled(toSigned(word), scale));

export const long = (high: number, low: number, scale = 1) =>
  from([high, low], (highWord, lowWord) => scaled(joinWords(highWord, lowWord), scale));

/** The index in `names` of what the low byte means. An unlisted code gives no value. */
export const coded = <Name extends string>(
  register: number,
  names: readonly Name[],
  meanings: Record<number, NoInfer<Name>>,
) => from([register], (word) => indexIn(names, meanings[lowByte(word)]));

export const indexIn = <Name extends string>(names: readonly Name[], name?: NoInfer<Name>) =>
  name === undefined ? undefined : names.indexOf(name);

/** Padded with NULs or spaces at either end. Anything unprintable means that it is no text. */
export function wordsToText(words: readonly number[]): string | undefined {
  const bytes = Uint8Array.from(wordsToBytes(words));
  const decoded = new TextDecoder().decode(bytes).replaceAll('\0', ' ').trim();
  return /^[ -~\u00a0-\ufffc]+$/.test(decoded) ? decoded : undefined;
}

export const text = (register: number, count: number) =>
  from(range(register, count), (...words) => wordsToText(words));

/**
 * One fault a bit. A bit named `null` is a state, not a fault. An unlisted one gets a raw code,
 * counted on from `firstBit`.
 */
export const faultBits = (
  register: number,
  names: Record<number, DeviceFaultKey | null>,
  firstBit = 0,
) =>
  from([register], (word) =>
    setBits(word).flatMap((bit) => {
      const name = names[bit];
      if (name === null) return [];
      return name ? DEVICE_FAULTS[name].code : UNNAMED_BIT_BASE + firstBit + bit;
    }),
  );

const LAST_UNNAMED_NUMBER = 199;

/** Slots that each hold the number of a fault, or 0. */
export const faultNumbers = (first: number, count: number, names: Record<number, DeviceFaultKey>) =>
  from(range(first, count), (...numbers) =>
    numbers.filter(Boolean).map((number) => {
      const name = names[number];
      return name
        ? DEVICE_FAULTS[name].code
        : UNNAMED_NUMBER_BASE + Math.min(number, LAST_UNNAMED_NUMBER);
    }),
  );
