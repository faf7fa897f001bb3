import { crc16 } from '@sunberth/core/link/crc16';
import {
  bytesToWords,
  EXCEPTION_FLAG,
  READ,
  sealFrame,
  wordsToBytes,
  WRITE,
} from '@sunberth/core/link/frames';

export const EXCEPTIONS = { unknownFunction: 1, badAddress: 2, badValue: 3, readOnly: 7 };
const LONGEST_READ = 125;

interface RegisterBank {
  /** The address to answer from, or undefined if the request is not for this unit. */
  replyAddress(asked: number): number | undefined;
  /** A register that the unit lacks is undefined. */
  read(register: number, count: number): (number | undefined)[];
  /** Returns an exception code to refuse. */
  write(register: number, value: number): number | undefined;
  silentWhenUnknown?: boolean;
}

/** A unit's side of the frames: one request in, at most one reply out. */
export function answerFrame(bank: RegisterBank, frame: Uint8Array): Uint8Array | undefined {
  const [asked = 0, fn = 0] = frame;
  const address = bank.replyAddress(asked);
  if (address === undefined || frame.length !== 8 || crc16(frame) !== 0) return undefined;
  const [register = 0, operand = 0] = bytesToWords(frame.subarray(2, 6));

  const refuse = (code: number) =>
    code === EXCEPTIONS.badAddress && bank.silentWhenUnknown
      ? undefined
      : sealFrame([address, fn | EXCEPTION_FLAG, code]);

  if (fn === WRITE) {
    const code = bank.write(register, operand);
    return code ? refuse(code) : sealFrame([address, ...frame.subarray(1, 6)]);
  }
  if (fn !== READ) return refuse(EXCEPTIONS.unknownFunction);
  if (operand < 1 || operand > LONGEST_READ) return refuse(EXCEPTIONS.badValue);
  const words = bank.read(register, operand).filter((word) => word !== undefined);
  if (words.length !== operand) return refuse(EXCEPTIONS.badAddress);
  return sealFrame([address, fn, 2 * operand, ...wordsToBytes(words)]);
}
