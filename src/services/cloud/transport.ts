import { ApiError, readError } from '@sunberth/core/api/errors';
import { fillPath } from '@sunberth/core/api/path';
import { SERVER_TIME_HEADER, type Route, type RouteResponse } from '@sunberth/core/api/route';
import { SECOND, type Clock } from '@sunberth/core/clock';
import axios, { type AxiosResponse } from 'axios';

const TIMEOUT_MS = 10 * SECOND;

interface Request {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  signal?: AbortSignal;
}

interface Dependencies {
  clock: Clock;
  serverUrl: string;
  onReachable: (reachable: boolean) => void;
}

function readAnswer<R extends Route>(route: R, { status, data, headers }: AxiosResponse<unknown>) {
  if (status >= 300) {
    const fallback = status >= 500 ? 'unavailable' : 'bad_response';
    throw readError(data, headers['retry-after']) ?? new ApiError(fallback);
  }
  const checked = route.response?.safeParse(data);
  // A campsite's sign-in page answers 200 to anything, which must not pass for "done".
  if (checked ? !checked.success : status !== 204) throw new ApiError('bad_response');
  return checked?.data as RouteResponse<R>;
}

/** Sends one request and checks its answer. It knows nothing of signing in. */
export function createTransport({ clock, serverUrl, onReachable }: Dependencies) {
  const http = axios.create({ baseURL: serverUrl, validateStatus: null });
  let serverAheadMs = 0;

  async function exchange(route: Route, { params, query, body, signal }: Request, token?: string) {
    // Our own deadline, since iOS takes a time-out as a limit on silence, not on the whole request.
    const controller = new AbortController();
    const abort = () => controller.abort();
    const cancelDeadline = clock.after(TIMEOUT_MS, abort);
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    try {
      return await http.request<unknown>({
        method: route.method,
        url: fillPath(route, params),
        params: query,
        data: body,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
        signal: controller.signal,
      });
    } catch {
      if (!signal?.aborted) onReachable(false);
      throw new ApiError('unreachable');
    } finally {
      cancelDeadline();
      signal?.removeEventListener('abort', abort);
    }
  }

  return {
    send: async <R extends Route>(route: R, request: Request, token?: string) => {
      const answer = await exchange(route, request, token);
      const serverTime = Number(answer.headers[SERVER_TIME_HEADER]);
      const fromOurServer = serverTime > 0;
      // The stamp is older than this moment, so the estimate can only lag.
      if (fromOurServer) serverAheadMs = serverTime - clock.now();
      onReachable(fromOurServer && answer.status !== 503);
      return readAnswer(route, answer);
    },
    serverNow: () => clock.now() + serverAheadMs,
  };
}
