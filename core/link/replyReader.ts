import { crc16 } from './crc16';
import {
  ANY_ADDRESS,
  bytesToWords,
  EXCEPTION_FLAG,
  READ,
  WRITE,
  type Reply,
  type Request,
} from './frames';

const EXCEPTION_BYTES = 5;
const ECHO_BYTES = 8;

/**
 * Finds the reply to one request in a stream of notifications, however they are split or joined.
 * All else is skipped: noise, damaged frames, and frames whose address, function or length do not
 * fit the request.
 */
export function createReplyReader(request: Request): (bytes: Uint8Array) => Reply | undefined {
  let pending: number[] = [];

  return (bytes) => {
    pending = [...pending, ...bytes];
    let start = 0;
    for (; start + EXCEPTION_BYTES <= pending.length; start++) {
      const length = replyLength(request, pending.slice(start, start + 3));
      if (length === undefined) continue;
      if (start + length > pending.length) break;
      const frame = pending.slice(start, start + length);
      if (crc16(frame) !== 0 || isSpliced(frame, pending.slice(start + length))) continue;
      pending = [];
      return decode(frame);
    }
    pending = pending.slice(start);
    return undefined;
  };
}

function replyLength(request: Request, [address, fn, byteCount]: number[]): number | undefined {
  if (address !== request.address && request.address !== ANY_ADDRESS) return undefined;
  if (fn === (request.fn | EXCEPTION_FLAG)) return EXCEPTION_BYTES;
  if (fn !== request.fn) return undefined;
  if (fn !== READ) return ECHO_BYTES;
  return byteCount === 2 * request.operand ? byteCount + 5 : undefined;
}

const isFunction = (byte = 0) => [READ, WRITE].includes(byte & ~EXCEPTION_FLAG);

/**
 * A frame that was cut short and filled up by the next passes the CRC once in 65,536 times. It
 * gives itself away by holding that frame's start, and being followed by its rest.
 */
function isSpliced(frame: number[], after: number[]): boolean {
  if (after.length < 2 || isFunction(after[1])) return false;
  return frame.some(
    (byte, index) => index > 0 && byte === frame[0] && isFunction(frame[index + 1]),
  );
}

function decode([address = 0, fn = 0, ...rest]: number[]): Reply {
  if (fn & EXCEPTION_FLAG) return { address, words: [], exception: rest[0] };
  return { address, words: bytesToWords(rest.slice(fn === READ ? 1 : 0, -2)) };
}
