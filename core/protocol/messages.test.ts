import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createMessageReader, toPackets } from './messages';

const message = fc.record({
  opcode: fc.nat(0x1f),
  tag: fc.nat(255),
  body: fc.uint8Array({ maxLength: 300, size: 'max' }),
});
const packetBytes = fc.integer({ min: 20, max: 244 });
const readAll = (packets) => packets.map(createMessageReader()).filter(Boolean);

describe('bulk messages', () => {
  it('arrive whole at every packet size', () => {
    fc.assert(
      fc.property(message, packetBytes, (sent, size) => {
        const packets = toPackets(sent, size);
        expect(packets.filter(({ length }) => length > size)).toEqual([]);
        expect(readAll(packets)).toEqual([sent]);
      }),
      { seed: 1 },
    );
  });

  it('are dropped when a packet is lost or damaged, at no cost to the next', () => {
    fc.assert(
      fc.property(
        message,
        message,
        packetBytes,
        fc.nat(),
        fc.boolean(),
        (first, next, size, place, lose) => {
          const packets = toPackets(first, size);
          const hit = packets[place % packets.length];
          hit[hit.length - 1] ^= 1;
          const damaged = packets.filter((packet) => !lose || packet !== hit);
          expect(readAll([...damaged, ...toPackets(next, size)])).toEqual([next]);
        },
      ),
      { seed: 1 },
    );
  });
});
