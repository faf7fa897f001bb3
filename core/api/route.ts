import type { z } from 'zod';

/** One route of the backend, declared once for the server, the app and the OpenAPI file. */
export interface Route {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express's form: `/devices/:id/telemetry`. */
  path: string;
  summary: string;
  /** Whose bearer token it takes. */
  access: 'public' | 'user' | 'unit';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without one, the answer is 204. */
  response?: z.ZodType;
}

export const defineRoute = <const R extends Route>(route: R): R => route;

type Part = 'params' | 'query' | 'body';

/** What a caller hands in. */
export type RouteRequest<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };
/** What a handler receives, once it is checked. */
export type CheckedRequest<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };
export type RouteResponse<R extends Route> = R extends { response: infer S extends z.ZodType }
  ? z.output<S>
  : void;
