import { ApiError } from '@sunberth/core/api/errors';
import express, { type Request, type Response } from 'express';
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

function bodyError(error: unknown, maxBytes: number): ApiError {
  const status = error instanceof Error && 'status' in error ? error.status : undefined;
  if (status === 413) return new ApiError('body_too_large', `The body is over ${maxBytes} bytes.`);
  return new ApiError(status === 415 ? 'unsupported_body' : 'malformed_body');
}

export function createBodyReader(maxBytes: number) {
  const parse = express.json({ limit: maxBytes, inflate: false });
  return (request: Request, response: Response) =>
    new Promise<unknown>((resolve, reject) => {
      parse(request, response, (error?: unknown) => {
        if (error) reject(bodyError(error, maxBytes));
        else if (request.body === undefined) reject(new ApiError('unsupported_body'));
        else resolve(request.body);
      });
    });
}
