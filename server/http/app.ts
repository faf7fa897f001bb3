import { ApiError } from '@sunberth/core/api/errors';
import express, { type Express, type RequestHandler } from 'express';
import type { Logger } from 'pino';
import type { Settings } from '../settings';

export function createApp({ trustedProxies }: Pick<Settings, 'trustedProxies'>): Express {
  const app = express().disable('x-powered-by').disable('etag');
  if (trustedProxies) {
    app.set('trust proxy', trustedProxies);
    // A load balancer asks for /health by itself, so with no forwarded protocol.
    app.use((request, _response, next) => {
      next(
        request.secure || request.path === '/health' ? undefined : new ApiError('https_required'),
      );
    });
  }
  return app;
}

/** Logs the route's pattern. An address, a header or a body could hold a secret. */
export const logRequests =
  (log: Logger): RequestHandler =>
  (request, response, next) => {
    const began = performance.now();
    const { path } = request.route as { path: string };
    response.once('finish', () => {
      const ms = Math.round(performance.now() - began);
      log.info({ method: request.method, route: path, status: response.statusCode, ms }, 'request');
    });
    next();
  };

export const refuseUnknownPath: RequestHandler = (_request, _response, next) =>
  next(new ApiError('not_found'));
