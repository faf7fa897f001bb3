import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { describe, expect, it } from 'vitest';
import { chunks } from '../bytes';
import { crc16 } from './crc16';
import { encodeRequest, readRequest, sealFrame, wordsToBytes, WRITE } from './frames';
import { createReplyReader } from './replyReader';

const hex = (text) => Uint8Array.from(Buffer.from(text.replaceAll(' ', ''), 'hex'));
const reply = (address, words) => sealFrame([address, 3, 2 * words.length, ...wordsToBytes(words)]);
const join = (...parts) => Uint8Array.from(parts.flatMap((part) => [...part]));

function repliesIn(notifications, request) {
  const read = createReplyReader(request);
  return notifications.flatMap((bytes) => read(bytes) ?? []);
}

describe('frames', () => {
  it('matches the published CRC vectors', () => {
    expect(crc16(Buffer.from('123456789'))).toBe(0x4b37);
    expect(encodeRequest(readRequest(1, 0, 10))).toEqual(hex('01 03 00 00 00 0a c5 cd'));
  });

  it('decodes 73 bytes that arrive as 20 + 20 + 20 + 13 once', () => {
    const words = Array.from({ length: 34 }, (_, index) => index * 1000);
    const pieces = chunks(reply(16, words), 20);
    expect(pieces.map(({ length }) => length)).toEqual([20, 20, 20, 13]);
    expect(repliesIn(pieces, readRequest(16, 0x100, 34))).toEqual([{ address: 16, words }]);
  });

  it('finds either of two frames in one notification', () => {
    const write = { address: 1, fn: WRITE, register: 0xe004, operand: 1 };
    const both = join(reply(1, [1, 400]), encodeRequest(write));
    expect(repliesIn([both], readRequest(1, 0, 2))).toEqual([{ address: 1, words: [1, 400] }]);
    expect(repliesIn([both], write)).toEqual([{ address: 1, words: [0xe004, 1] }]);
  });

  it('never takes a late one-register reply for the live block', () => {
    expect(repliesIn([hex('ff 03 02 00 00 91 90')], readRequest(255, 0x100, 34))).toEqual([]);
  });

  it('takes a reply from another address only when 255 was asked', () => {
    expect(repliesIn([reply(49, [7])], readRequest(48, 5043, 1))).toEqual([]);
    expect(repliesIn([sealFrame([48, 0x83, 2])], readRequest(255, 0, 1))).toEqual([
      { address: 48, words: [], exception: 2 },
    ]);
  });

  it('does not mistake data that looks like an exception for one', () => {
    const frame = sealFrame([1, 3, 8, ...sealFrame([1, 0x83, 2]), 0, 0, 0]);
    const [found] = repliesIn(chunks(frame, 1), readRequest(1, 0, 4));
    expect(found.words).toHaveLength(4);
  });

  it('drops a cut frame whose CRC the next frame happens to complete', () => {
    const cut = hex('a1 03 1c 00 00 00');
    const next = reply(0xa1, [0x6184, 0xb9e3, ...Array(9).fill(0), 0xf0d7, 0xcd00, 0xb4a7, 0x20c7]);
    const stream = join(cut, next);
    expect(crc16(stream.slice(0, 33))).toBe(0);
    expect(repliesIn([stream], readRequest(0xa1, 0, 14))).toEqual([]);
  });

  it('keeps a reply that has noise on either side', () => {
    const stream = join([0, 0xff], reply(16, [133]), [0, 0, 0]);
    expect(repliesIn([stream], readRequest(16, 0x101, 1))).toEqual([{ address: 16, words: [133] }]);
  });

  it('gives no wrong value and misses no intact reply in 100,000 damaged streams', () => {
    const generator = xoroshiro128plus(2027);
    const int = (min, max) => unsafeUniformIntDistribution(min, max, generator);
    const randomWords = (count) => Array.from({ length: count }, () => int(0, 1) * int(0, 0xffff));
    const tally = { wrong: 0, missed: 0, decoded: 0, dropped: 0 };

    for (let run = 0; run < 100_000; run++) {
      const address = int(1, 247);
      const words = randomWords(int(1, 35));
      const whole = reply(address, words);
      const frame = whole.slice(0, int(0, 3) === 0 ? int(0, whole.length - 1) : undefined);
      for (let flips = int(0, 1) * int(1, 3); flips > 0; flips--) {
        frame[int(0, whole.length - 1)] ^= 1 << int(0, 7);
      }
      const foreign = () =>
        int(0, 2) === 0 ? reply(address, randomWords(words.length + int(1, 3))) : [];
      const stream = join(foreign(), frame, foreign());

      const asked = int(0, 3) === 0 ? 255 : address;
      const found = repliesIn(chunks(stream, int(4, 80)), readRequest(asked, 0, words.length));
      if (found.length > 1 || found.some((each) => each.words.join() !== words.join()))
        tally.wrong++;
      else if (found.length === 1) tally.decoded++;
      else if (frame.join() === whole.join()) tally.missed++;
      else tally.dropped++;
    }

    expect(tally).toMatchObject({ wrong: 0, missed: 0 });
    expect(Math.min(tally.decoded, tally.dropped)).toBeGreaterThan(30_000);
  });
});
