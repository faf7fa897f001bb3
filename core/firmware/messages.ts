import { uint32Bytes, viewOf } from '../bytes';

/** The first byte of each packet. Every message fits 20 bytes; see docs/firmware.md. */
export const FIRMWARE_OP = { begin: 0x20, data: 0x21, seek: 0x22, commit: 0x23, receipt: 0x28 };
export const RECEIPT_STATUSES = ['ok', 'gap', 'wrongModel', 'tooLarge', 'rejected'] as const;
export const RECEIPT_BYTES = 11;
export const CHECKPOINT_BYTES = 4096;
export const DATA_HEADER_BYTES = 4;
/** Begin has room for this much of the SHA-256, and Commit brings the rest. */
const HASH_IN_BEGIN = 14;

/** How much of the image the unit holds. */
export interface Receipt {
  /** That of the request it answers, or 0 when the unit sent it unasked. */
  tag: number;
  status: (typeof RECEIPT_STATUSES)[number];
  offset: number;
  /** Of all the bytes before `offset`. */
  crc: number;
}

export const beginPacket = (tag: number, size: number, sha256: Uint8Array) =>
  Uint8Array.of(FIRMWARE_OP.begin, tag, ...uint32Bytes(size), ...sha256.subarray(0, HASH_IN_BEGIN));

export const seekPacket = (tag: number, offset: number) =>
  Uint8Array.of(FIRMWARE_OP.seek, tag, ...uint32Bytes(offset));

export const commitPacket = (tag: number, sha256: Uint8Array) =>
  Uint8Array.of(FIRMWARE_OP.commit, tag, ...sha256.subarray(HASH_IN_BEGIN));

export function dataPacket(offset: number, bytes: Uint8Array): Uint8Array {
  const packet = new Uint8Array(DATA_HEADER_BYTES + bytes.length);
  packet.set([FIRMWARE_OP.data, offset >>> 16, offset >>> 8, offset]);
  packet.set(bytes, DATA_HEADER_BYTES);
  return packet;
}

/** Undefined for the bulk channel's other traffic. */
export function decodeReceipt(packet: Uint8Array): Receipt | undefined {
  if (packet[0] !== FIRMWARE_OP.receipt || packet.length < RECEIPT_BYTES) return undefined;
  const view = viewOf(packet);
  return {
    tag: view.getUint8(1),
    status: RECEIPT_STATUSES[view.getUint8(2)] ?? 'rejected',
    offset: view.getUint32(3),
    crc: view.getUint32(7),
  };
}
