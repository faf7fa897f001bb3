import { ApiError, readError } from '@sunberth/core/api/errors';
import { fillPath } from '@sunberth/core/api/path';
import type { Route, RouteRequest, RouteResponse } from '@sunberth/core/api/route';

interface LooseRequest {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  signal?: AbortSignal;
}

export type ApiCaller = ReturnType<typeof createApiCaller>;

/** Calls a server with one bearer token, and with none of the app's refreshing or time-outs. */
export function createApiCaller(serverUrl: string, token?: string) {
  /** The raw answer, whatever its status. */
  const send = (route: Route, { params, query, body, signal }: LooseRequest = {}) => {
    const url = new URL(fillPath(route, params), serverUrl);
    for (const [name, value] of Object.entries(query ?? {})) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    return fetch(url, {
      method: route.method.toUpperCase(),
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
      signal,
    });
  };

  /** The checked answer. Rejects with an `ApiError`. */
  const call = async <R extends Route>(
    route: R,
    request: RouteRequest<R> & { signal?: AbortSignal },
  ) => {
    const response = await send(route, request);
    if (!response.ok) {
      const error = readError(await response.json(), response.headers.get('retry-after'));
      throw error ?? new ApiError('bad_response');
    }
    return route.response?.parse(await response.json()) as RouteResponse<R>;
  };

  return { send, call };
}
