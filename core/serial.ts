/** Crockford's base 32, which leaves out the letters that are mistaken for others. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const PREFIX_LENGTH = 3;
/** At five bits each, 75 random bits. */
export const SERIAL_RANDOM_CHARACTERS = 15;
const SERIAL_LENGTH = PREFIX_LENGTH + SERIAL_RANDOM_CHARACTERS + 1;

/** One character from each random byte. */
export const toLegible = (random: Uint8Array) =>
  Array.from(random, (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join('');

/** Undoes what people do when they copy a code: case, spaces, dashes, O for 0, I or L for 1. */
export const fromTyped = (typed: string) =>
  typed
    .toUpperCase()
    .replace(/[\s\u00ad\u200b-\u2015\u2212_.-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');

export const inGroups = (characters: string) => characters.replace(/(.{4})(?=.)/g, '$1-');

/**
 * Horner's rule in GF(32), which catches every wrong character and every swap of two neighbours.
 * A prefix can hold a U, which counts as a V.
 */
function checkCharacter(characters: string): string {
  let sum = 0;
  for (const character of fromTyped(characters).replace(/U/g, 'V')) {
    sum = (sum ^ ALPHABET.indexOf(character)) << 1;
    if (sum & 0b100000) sum ^= 0b100101;
  }
  return ALPHABET.charAt(sum);
}

/** A serial such as `CU4-7K2M-9XQ4-TB6D-R3WH`: the model's prefix, random characters and a check. */
export function issueSerial(model: string, random: Uint8Array): string {
  const prefix = model
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .padEnd(PREFIX_LENGTH, 'X')
    .slice(0, PREFIX_LENGTH);
  const characters = fromTyped(prefix) + toLegible(random.subarray(0, SERIAL_RANDOM_CHARACTERS));
  return format(characters + checkCharacter(characters));
}

/** A model's name starts with a letter, so `INV` stays readable. */
function format(characters: string): string {
  const prefix = characters.slice(0, PREFIX_LENGTH).replace(/^1/, 'I').replace(/^0/, 'O');
  return `${prefix}-${inGroups(characters.slice(PREFIX_LENGTH))}`;
}

/** The serial as the registry holds it, or undefined if it is mistyped. */
export function parseSerial(typed: string): string | undefined {
  const characters = fromTyped(typed);
  const wellFormed =
    characters.length === SERIAL_LENGTH && /^[0-9A-Z]{3}[0-9A-TV-Z]+$/.test(characters);
  return wellFormed && characters.endsWith(checkCharacter(characters.slice(0, -1)))
    ? format(characters)
    : undefined;
}
