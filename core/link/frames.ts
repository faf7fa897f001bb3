import { crc16 } from './crc16';

export const READ = 0x03;
export const WRITE = 0x06;
export const EXCEPTION_FLAG = 0x80;
/** "Whoever is there". The reply comes from this address or from the unit's own. */
export const ANY_ADDRESS = 255;

export interface Request {
  address: number;
  fn: typeof READ | typeof WRITE;
  register: number;
  /** How many registers to read, or the value to write. */
  operand: number;
}

export interface Reply {
  address: number;
  /** The registers read, or the echo of a write. An exception has none. */
  words: number[];
  exception?: number;
}

export type Read = (register: number, count: number) => Promise<number[]>;

export const readRequest = (address: number, register: number, count: number): Request => ({
  address,
  fn: READ,
  register,
  operand: count,
});

export const wordsToBytes = (words: readonly number[]) =>
  words.flatMap((word) => [word >>> 8, word & 0xff]);

export const bytesToWords = (bytes: ArrayLike<number>) =>
  Array.from(
    { length: Math.ceil(bytes.length / 2) },
    (_, index) => ((bytes[2 * index] ?? 0) << 8) | (bytes[2 * index + 1] ?? 0),
  );

/** Appends the CRC, low byte first. */
export function sealFrame(bytes: readonly number[]): Uint8Array {
  const crc = crc16(bytes);
  return Uint8Array.from([...bytes, crc & 0xff, crc >>> 8]);
}

export const encodeRequest = ({ address, fn, register, operand }: Request) =>
  sealFrame([address, fn, ...wordsToBytes([register, operand])]);
