import { ApiError } from '@sunberth/core/api/errors';
import { getFirmware, getFirmwareImage, MAX_IMAGE_BYTES } from '@sunberth/core/api/firmware';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../context';
import { findRelease, readImage } from './releases';

export function mountFirmware({ db, serve }: ServerContext): void {
  // Anyone may download, so callers share one copy of an image and one read of it.
  const images = new LRUCache<string, Buffer>({
    maxSize: 4 * MAX_IMAGE_BYTES,
    sizeCalculation: (image) => image.length,
    ignoreFetchAbort: true,
    fetchMethod: (sha256) => readImage(db, sha256),
  });

  serve(getFirmware, async ({ params }) => (await findRelease(db, params.model)) ?? null);

  serve(getFirmwareImage, async ({ params, response }) => {
    const release = await findRelease(db, params.model, params.version);
    const image = release && (await images.fetch(release.sha256));
    if (!image) throw new ApiError('not_found');
    response.type(getFirmwareImage.produces).send(image);
  });
}
