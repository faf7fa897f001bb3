import CRC32 from 'crc-32';

export const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const uint32Bytes = (value: number) =>
  [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);

/** `bytes` in pieces of `size`. The last can be shorter. */
export const chunks = (bytes: Uint8Array, size: number) =>
  Array.from({ length: Math.ceil(bytes.length / size) }, (_, index) =>
    bytes.subarray(index * size, (index + 1) * size),
  );

/** `previous` continues the CRC of the bytes before these. */
export const crc32 = (bytes: Uint8Array, previous = 0) => CRC32.buf(bytes, previous) >>> 0;
