import { ApiError, ERROR_STATUS } from '@sunberth/core/api/errors';
import { SERVER_TIME_HEADER } from '@sunberth/core/api/route';
import type { Clock } from '@sunberth/core/clock';
import { pickLanguage } from '@sunberth/core/languages';
import type { ErrorRequestHandler } from 'express';
import type { ServerResponse } from 'node:http';
import type { Logger } from 'pino';
import { isDatabaseUnavailable, refersToDeletedRow } from '../database/pool';
import { translator } from '../texts';

/** Leaner than Express's `json`, which also negotiates a charset and checks freshness. */
export function answer(response: ServerResponse, clock: Clock, status: number, body?: unknown) {
  const time = clock.now();
  if (body === undefined)
    return void response.writeHead(status, { [SERVER_TIME_HEADER]: time }).end();
  const text = JSON.stringify(body);
  response.writeHead(status, {
    [SERVER_TIME_HEADER]: time,
    'content-type': 'application/json; charset=utf-8',
    'content-length': Buffer.byteLength(text),
    'cache-control': 'no-store',
  });
  response.end(text);
}

function toApiError(err: unknown, log: Logger): ApiError {
  if (err instanceof ApiError) return err;
  if (err instanceof URIError) return new ApiError('invalid_request', 'The path is badly encoded.');
  if (refersToDeletedRow(err)) return new ApiError('not_found');
  if (isDatabaseUnavailable(err)) {
    log.warn({ err }, 'the database is unavailable');
    return new ApiError('unavailable', undefined, { retryAfterS: 5 });
  }
  log.error({ err }, 'a request failed');
  return new ApiError('internal');
}

export const answerErrors =
  (clock: Clock, log: Logger): ErrorRequestHandler =>
  (thrown: unknown, request, response, _next) => {
    const { code, message, details } = toApiError(thrown, log);
    if (response.headersSent) return void response.destroy();
    if (details.retryAfterS) response.setHeader('retry-after', Math.ceil(details.retryAfterS));
    if (code === 'unauthorized') response.setHeader('www-authenticate', 'Bearer');
    const text =
      message === code
        ? translator(pickLanguage(request.acceptsLanguages()))(`errors:${code}`)
        : message;
    answer(response, clock, ERROR_STATUS[code], { ...details.fields, code, message: text });
  };
