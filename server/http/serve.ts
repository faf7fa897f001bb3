import { ApiError } from '@sunberth/core/api/errors';
import {
  MAX_BODY_BYTES,
  type CheckedRequest,
  type Route,
  type RouteResponse,
} from '@sunberth/core/api/route';
import type { Clock } from '@sunberth/core/clock';
import type { IRouter, Request, RequestHandler, Response } from 'express';
import type { User } from '../accounts/sessions';
import type { OwnedDevice } from '../devices/ownership';
import type { CallingUnit } from '../devices/unitAuthentication';
import { createAdmission } from './admission';
import { answer } from './answer';
import { checkInput, readBody } from './input';

const DEVICE_PATH = '/devices/:id';

interface Callers {
  public: unknown;
  user: { user: User };
  unit: { unit: CallingUnit };
}

type Call<R extends Route> = CheckedRequest<R> &
  Callers[R['access']] &
  (R['path'] extends `${typeof DEVICE_PATH}${string}` ? { device: OwnedDevice } : unknown) & {
    request: Request;
    response: Response;
  };

/**
 * Serves a route. Its handler runs once the caller is known and the input is checked, and under
 * `/devices/:id` only for that device's owner. It refuses by throwing an `ApiError`.
 */
export type Serve = <R extends Route>(
  route: R,
  handle: (call: Call<R>) => Promise<RouteResponse<R>> | RouteResponse<R>,
) => void;

type Found<T> = Promise<T | undefined> | T | undefined;

interface Dependencies {
  app: IRouter;
  clock: Clock;
  /** Left off the units' routes, which carry nearly all of the load. */
  middleware: RequestHandler[];
  findUser: (accessToken: string) => Found<User>;
  findUnit: (secret: string) => Found<CallingUnit>;
  findDevice: (user: User, id: string) => Found<OwnedDevice>;
}

async function authenticate<T>(request: Request, find: (token: string) => Found<T>): Promise<T> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const caller = token === undefined ? undefined : await find(token);
  if (!caller) throw new ApiError('unauthorized');
  return caller;
}

export function createServe(dependencies: Dependencies): Serve {
  const { app, clock, middleware, findUser, findUnit, findDevice } = dependencies;

  return <R extends Route>(route: R, handle: (call: Call<R>) => unknown) => {
    const maxBodyBytes = route.body ? (route.maxBodyBytes ?? MAX_BODY_BYTES) : 0;
    const aboutDevice = route.path.startsWith(DEVICE_PATH);
    // Each route has its own, so that a unit's backlog cannot hold up its commands.
    const admit = createAdmission(clock);

    const run: RequestHandler = async (request, response) => {
      const call: Record<string, unknown> = { request, response };
      let leave: (() => void) | undefined;
      if (route.access === 'unit') {
        const unit = (call.unit = await authenticate(request, findUnit));
        const declaredBytes = Number(request.headers['content-length'] ?? Infinity);
        leave = admit(unit.serial, Math.min(declaredBytes, maxBodyBytes));
      }
      if (route.access === 'user') {
        const user = (call.user = await authenticate(request, findUser));
        if (aboutDevice) {
          call.device = await findDevice(user, String(request.params.id));
          if (!call.device) throw new ApiError('unknown_device');
        }
      }

      try {
        const { params, query, body } = route;
        if (params) call.params = checkInput('path', params, request.params);
        if (query) call.query = checkInput('query', query, request.query);
        if (body) call.body = checkInput('body', body, await readBody(request, maxBodyBytes));

        const result = await handle(call as Call<R>);
        if (route.response) answer(response, clock, 200, result);
        else if (!route.produces) answer(response, clock, 204);
      } finally {
        leave?.();
      }
    };

    app.route(route.path)[route.method](...(route.access === 'unit' ? [] : middleware), run);
  };
}
