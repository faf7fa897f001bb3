import type { Route, RouteRequest, RouteResponse } from '@sunberth/core/api/route';
import type { StoreApi } from 'zustand/vanilla';

export interface CloudState {
  /** Whether we hold tokens that the server has not refused. */
  signedIn: boolean;
  /** False with no network, or when the last request got no answer. */
  reachable: boolean;
}

export interface CloudClient {
  store: StoreApi<CloudState>;
  /** Rejects with an `ApiError`, whose code is `unreachable` when no answer came. */
  call<R extends Route>(
    route: R,
    request: RouteRequest<R> & { signal?: AbortSignal },
  ): Promise<RouteResponse<R>>;
  /** The server's time, estimated from its last answer and never ahead of it. */
  serverNow(): number;
}
