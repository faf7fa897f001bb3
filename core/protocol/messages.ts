import { chunks, crc32, uint32Bytes, viewOf } from '../bytes';

/** The first byte of every bulk packet. A reply carries the opcode of its request. */
export const OPCODES = {
  setClock: 0x01,
  logRange: 0x02,
  logPage: 0x03,
  alarmLog: 0x04,
  wifiScan: 0x10,
  wifiJoin: 0x11,
  wifiStatus: 0x12,
};

/** The firmware transfer lays out its own packets. */
export const isFirmwarePacket = ([opcode = 0]: Uint8Array) => opcode >= 0x20 && opcode <= 0x2f;

export interface Message {
  opcode: number;
  /** Pairs a reply with its request, so that several can be under way. */
  tag: number;
  body: Uint8Array;
}

const HEADER_BYTES = 3;
const CRC_BYTES = 4;
const FIRST = 0x01;
const LAST = 0x02;
const MAX_MESSAGE_BYTES = 2048;

/** How long a body can be to fit this many packets. */
export const bodyBytesIn = (packets: number, packetBytes: number) =>
  packets * (packetBytes - HEADER_BYTES) - CRC_BYTES;

const checksum = ({ opcode, tag, body }: Message) => crc32(body, crc32(Uint8Array.of(opcode, tag)));

export function toPackets(message: Message, packetBytes: number): Uint8Array[] {
  const sealed = Uint8Array.from([...message.body, ...uint32Bytes(checksum(message))]);
  return chunks(sealed, packetBytes - HEADER_BYTES).map((piece, index, pieces) => {
    const flags = (index === 0 ? FIRST : 0) | (index === pieces.length - 1 ? LAST : 0);
    return Uint8Array.from([message.opcode, message.tag, flags, ...piece]);
  });
}

/** Takes packets in order, and returns each message that they complete intact. */
export function createMessageReader(): (packet: Uint8Array) => Message | undefined {
  let pending: number[] = [];
  return (packet) => {
    const [opcode = 0, tag = 0, flags = 0] = packet;
    if (flags & FIRST || pending.length > MAX_MESSAGE_BYTES) pending = [];
    pending.push(...packet.subarray(HEADER_BYTES));
    if (!(flags & LAST)) return undefined;

    const sealed = Uint8Array.from(pending.splice(0));
    if (sealed.length < CRC_BYTES) return undefined;
    const message = { opcode, tag, body: sealed.subarray(0, -CRC_BYTES) };
    return viewOf(sealed).getUint32(message.body.length) === checksum(message)
      ? message
      : undefined;
  };
}
