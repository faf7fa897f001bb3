import { z } from 'zod';
import { fillPath } from './path';
import { defineRoute } from './route';

/** Several times the flash of the microcontrollers that such units use. */
export const MAX_IMAGE_BYTES = 8 * 1024 * 1024;

/** It goes into paths and file names, so it holds nothing that needs escaping there. */
const modelSchema = z.string().regex(/^[A-Z0-9][A-Z0-9_-]{0,31}$/);
const versionSchema = z.string().regex(/^(0|[1-9]\d{0,2})(\.(0|[1-9]\d{0,2})){2}$/);

export const firmwareReleaseSchema = z.object({
  model: modelSchema,
  /** major.minor.patch */
  version: versionSchema,
  notes: z.string().min(1).max(4000),
  /** A path on the server that answered. */
  fileUrl: z.string().startsWith('/'),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  sizeBytes: z.int().min(1).max(MAX_IMAGE_BYTES),
});
export type FirmwareRelease = z.infer<typeof firmwareReleaseSchema>;

export const getFirmware = defineRoute({
  method: 'get',
  path: '/firmware/:model',
  summary: 'The newest release for a model by version order, or null if it has none',
  access: 'public',
  params: z.object({ model: modelSchema }),
  response: firmwareReleaseSchema.nullable(),
});

export const getFirmwareImage = defineRoute({
  method: 'get',
  path: '/firmware/:model/:version/image',
  summary: 'The image of one release',
  access: 'public',
  params: z.object({ model: modelSchema, version: versionSchema }),
  produces: 'application/octet-stream',
});

export const imagePath = (release: Pick<FirmwareRelease, 'model' | 'version'>) =>
  fillPath(getFirmwareImage, release);
