import { ApiError } from '@sunberth/core/api/errors';
import type { IncomingMessage } from 'node:http';
import type { z } from 'zod';

const MAX_DEPTH = 8;
/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

function refuseUnsafe(value: unknown, depth: number): void {
  if (typeof value === 'string') {
    if (UNSTORABLE.test(value)) {
      throw new ApiError('invalid_request', 'Text must not hold a NUL or a broken character.');
    }
  } else if (typeof value === 'object' && value !== null) {
    if (depth >= MAX_DEPTH) {
      throw new ApiError('invalid_request', `The body is nested over ${MAX_DEPTH} levels deep.`);
    }
    if (Array.isArray(value)) for (const child of value) refuseUnsafe(child, depth + 1);
    else for (const key in value) refuseUnsafe(value[key as keyof object], depth + 1);
  }
}

/** Gives one part of a request as its schema reads it, or refuses it and names the field. */
export function checkInput(part: string, schema: z.ZodType, value: unknown): unknown {
  refuseUnsafe(value, 0);
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const causes = result.error.issues
    .slice(0, 3)
    .map(({ path, message }) => `${[part, ...path].join('.')}: ${message}`.slice(0, 200));
  throw new ApiError('invalid_request', causes.join('; '));
}

const JSON_IN_UTF8 = /^application\/json\s*(;\s*(charset="?utf-?8"?)?)?$/i;
/** Unlike `toString`, it drops a byte order mark and refuses bytes that are not UTF-8. */
const utf8 = new TextDecoder('utf-8', { fatal: true });

/** Stands in for `express.json`, whose type matching and stream set-up take a tenth of a report's time. */
export const readBody = (request: IncomingMessage, maxBytes: number) =>
  new Promise<unknown>((resolve, reject) => {
    const { 'content-type': type = '', 'content-encoding': encoding = 'identity' } =
      request.headers;
    if (!JSON_IN_UTF8.test(type) || encoding !== 'identity') throw new ApiError('unsupported_body');
    // It sends no further event if the caller left while the credentials were being checked.
    if (request.destroyed) throw new ApiError('malformed_body');

    const chunks: Buffer[] = [];
    let bytes = 0;
    request.on('error', () => reject(new ApiError('malformed_body')));
    request.on('data', (chunk: Buffer) => {
      if (bytes > maxBytes) return;
      bytes += chunk.length;
      if (bytes > maxBytes)
        reject(new ApiError('body_too_large', `The body is over ${maxBytes} bytes.`));
      else chunks.push(chunk);
    });
    request.on('end', () => {
      if (bytes > maxBytes) return;
      try {
        resolve(
          JSON.parse(
            utf8.decode(chunks.length === 1 ? chunks[0] : Buffer.concat(chunks.splice(0))),
          ),
        );
      } catch {
        reject(new ApiError('malformed_body'));
      }
    });
  });
