import { crc32, viewOf } from '../bytes';

export const IMAGE_MAGIC = 'SBFW0001';
/** Where each field of an image's header starts. */
export const IMAGE_LAYOUT = { magic: 0, model: 8, version: 40, size: 56, crc: 60, body: 64 };

/** What an image was built as. It takes only the header, so it works on a partial image too. */
export function readImageLabel(image: Uint8Array): { model: string; version: string } | undefined {
  const { magic, model, version, size, body } = IMAGE_LAYOUT;
  const text = (from: number, to: number) =>
    new TextDecoder().decode(image.subarray(from, to)).replaceAll('\0', '');
  if (image.length < body || text(magic, model) !== IMAGE_MAGIC) return undefined;
  return { model: text(model, version), version: text(version, size) };
}

/** Whether a labelled image is whole, as it left the build. */
export function isImageIntact(image: Uint8Array): boolean {
  const view = viewOf(image);
  return (
    view.getUint32(IMAGE_LAYOUT.size) === image.length &&
    view.getUint32(IMAGE_LAYOUT.crc) === crc32(image.subarray(IMAGE_LAYOUT.body))
  );
}
