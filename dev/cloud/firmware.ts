import { ApiError } from '@sunberth/core/api/errors';
import {
  getFirmware,
  getFirmwareImage,
  imagePath,
  type FirmwareRelease,
} from '@sunberth/core/api/firmware';
import type { Memory } from './memory';

export function mountFirmware({ serve }: Memory) {
  const newest = new Map<string, FirmwareRelease>();
  const images = new Map<string, Uint8Array>();

  serve(getFirmware, ({ params }) => newest.get(params.model) ?? null);
  serve(getFirmwareImage, ({ params, response }) => {
    const image = images.get(imagePath(params));
    if (!image) throw new ApiError('not_found');
    response.send(Buffer.from(image));
  });

  return {
    /** The last one published counts as the newest. */
    publishFirmware: ({ image, release }: { image: Uint8Array; release: FirmwareRelease }) => {
      newest.set(release.model, release);
      images.set(imagePath(release), image);
    },
  };
}
