import type { Sample } from '@sunberth/core/device';
import { VALUE_KEYS, type Values } from '@sunberth/core/values';

export interface StoredSample extends Sample {
  /** How often the unit was reporting when it measured this. */
  intervalMs: number;
}

/** The layout is set out in docs/storage.md. A value is known by its place in `VALUE_KEYS`. */
const FORMAT = 1;
const KEY_IDS = new Map<string, number>(VALUE_KEYS.map((key, id) => [key, id]));

/** Units measure in decimal steps, so nearly every value is a small whole number of one of these. */
const SCALES = [1, 10, 100, 1000];
const AS_DOUBLE = 0x80;

const MOST_BYTES_PER_NUMBER = 9;
const MOST_FIXED_NUMBERS = 6 + VALUE_KEYS.length;

/** Returns the offset after it. Division stands in for shifts, which would cut to 32 bits. */
function writeVarint(bytes: Buffer, offset: number, whole: number): number {
  while (whole > 0x7f) {
    bytes[offset++] = (whole & 0x7f) | 0x80;
    whole = Math.floor(whole / 0x80);
  }
  bytes[offset] = whole;
  return offset + 1;
}

function writeValue(bytes: Buffer, offset: number, id: number, value: number): number {
  const size = Math.abs(value);
  for (let decimals = 0, scale = 1; decimals < SCALES.length; decimals++, scale *= 10) {
    const steps = Math.round(size * scale);
    if (steps / scale !== size) continue;
    bytes[offset] = id;
    return writeVarint(bytes, offset + 1, steps * 8 + (value < 0 ? 4 : 0) + decimals);
  }
  bytes[offset] = id | AS_DOUBLE;
  return bytes.writeDoubleLE(value, offset + 1);
}

function writeSample(bytes: Buffer, offset: number, sample: StoredSample): number {
  const { switches, faults } = sample;
  const values: Record<string, number | undefined> = sample.values;
  bytes[offset++] = FORMAT;
  offset = writeVarint(bytes, offset, sample.at);
  offset = writeVarint(bytes, offset, sample.intervalMs);

  const countOffset = offset++;
  let count = 0;
  for (const key in values) {
    const id = KEY_IDS.get(key);
    const value = values[key];
    if (id === undefined || value === undefined) continue;
    offset = writeValue(bytes, offset, id, value);
    count++;
  }
  bytes[countOffset] = count;

  // The bit above the last channel marks how many there are.
  const states = switches?.reduceRight((bits, on) => bits * 2 + Number(on), 1) ?? 0;
  offset = writeVarint(bytes, offset, states);

  offset = writeVarint(bytes, offset, faults ? faults.length + 1 : 0);
  if (faults) for (const code of faults) offset = writeVarint(bytes, offset, code);
  return offset;
}

let scratch = Buffer.alloc(0);

/**
 * Takes plausible values only. Each decodes to exactly the number that it was, and encoded samples
 * can be joined end to end.
 */
export function encodeSamples(samples: readonly StoredSample[]): Buffer {
  let numbers = 0;
  for (const { faults } of samples) numbers += MOST_FIXED_NUMBERS + (faults?.length ?? 0);
  const room = numbers * MOST_BYTES_PER_NUMBER;
  if (scratch.length < room) scratch = Buffer.alloc(room);

  let offset = 0;
  for (const sample of samples) offset = writeSample(scratch, offset, sample);
  const bytes = Buffer.allocUnsafe(offset);
  scratch.copy(bytes, 0, 0, offset);
  return bytes;
}

export function decodeSamples(bytes: Buffer): StoredSample[] {
  let offset = 0;

  function readByte(): number {
    const byte = bytes[offset++];
    if (byte === undefined) throw new Error('Stored samples are cut short.');
    return byte;
  }

  function readVarint(): number {
    for (let whole = 0, weight = 1; ; weight *= 0x80) {
      const byte = readByte();
      whole += (byte & 0x7f) * weight;
      if (byte <= 0x7f) return whole;
    }
  }

  function readNumber(asDouble: boolean): number {
    if (asDouble) return bytes.readDoubleLE((offset += 8) - 8);
    const packed = readVarint();
    const size = Math.floor(packed / 8) / (SCALES[packed & 3] ?? 1);
    return packed & 4 ? -size : size;
  }

  function readValues(): Values {
    const values: Values = {};
    for (let left = readByte(); left > 0; left--) {
      const tag = readByte();
      const key = VALUE_KEYS[tag & ~AS_DOUBLE];
      const value = readNumber(tag >= AS_DOUBLE);
      // During an upgrade, a newer process can store a value that this one has no name for.
      if (key) values[key] = value;
    }
    return values;
  }

  const samples: StoredSample[] = [];
  while (offset < bytes.length) {
    const format = readByte();
    if (format !== FORMAT) throw new Error(`A stored sample has the unknown format ${format}.`);
    const at = readVarint();
    const intervalMs = readVarint();
    const values = readValues();

    let states = readVarint();
    const switches: boolean[] | undefined = states > 0 ? [] : undefined;
    for (; states > 1; states >>= 1) switches?.push((states & 1) === 1);

    let faultsLeft = readVarint();
    const faults: number[] | undefined = faultsLeft > 0 ? [] : undefined;
    for (; faultsLeft > 1; faultsLeft--) faults?.push(readVarint());

    samples.push({ at, intervalMs, values, switches, faults });
  }
  return samples;
}
