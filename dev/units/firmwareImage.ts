import { createHash } from 'node:crypto';
import { imagePath, type FirmwareRelease } from '@sunberth/core/api/firmware';
import { crc32 } from '@sunberth/core/bytes';
import { IMAGE_LAYOUT, IMAGE_MAGIC } from '@sunberth/core/firmware/image';

interface ImageOptions {
  model: string;
  version: string;
  sizeBytes?: number;
}

/** A valid header over filler. The same options give the same bytes. */
export function makeFirmwareImage({ model, version, sizeBytes = 256 * 1024 }: ImageOptions) {
  const body = createHash('shake128', { outputLength: sizeBytes - IMAGE_LAYOUT.body })
    .update(`${model} ${version}`)
    .digest();
  const image = Buffer.alloc(sizeBytes);
  image.write(IMAGE_MAGIC, IMAGE_LAYOUT.magic);
  image.write(model, IMAGE_LAYOUT.model);
  image.write(version, IMAGE_LAYOUT.version);
  image.writeUInt32BE(sizeBytes, IMAGE_LAYOUT.size);
  image.writeUInt32BE(crc32(body), IMAGE_LAYOUT.crc);
  image.set(body, IMAGE_LAYOUT.body);
  return new Uint8Array(image);
}

/** An image with the release that a server would announce for it. */
export function makeFirmwareRelease(options: ImageOptions & { notes?: string }) {
  const { model, version, notes = 'Rejoins Wi‑Fi sooner.' } = options;
  const image = makeFirmwareImage(options);
  const release: FirmwareRelease = {
    model,
    version,
    notes,
    fileUrl: imagePath(options),
    sha256: createHash('sha256').update(image).digest('hex'),
    sizeBytes: image.length,
  };
  return { image, release };
}
