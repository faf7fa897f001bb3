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
  /** Where the body can be larger than `MAX_BODY_BYTES`. */
  maxBodyBytes?: number;
  /** Without one, the answer is 204. */
  response?: z.ZodType;
  /** The media type of an answer that is not JSON, which the handler writes itself. */
  produces?: string;
}

export const MAX_BODY_BYTES = 16 * 1024;

/** On every answer: the server's clock, in milliseconds since the Unix epoch. */
export const SERVER_TIME_HEADER = 'server-time';

export const defineRoute = <const R extends Route>(route: R): R => route;

type Part = 'params' | 'query' | 'body';

/** What a caller hands in. */
export type RouteRequest<R extends Route> = { [P in Part & keyof R]: z.input<R[P]> };
/** What a handler receives, once it is checked. */
export type CheckedRequest<R extends Route> = { [P in Part & keyof R]: z.output<R[P]> };
export type RouteResponse<R extends Route> = R extends { response: infer S extends z.ZodType }
  ? z.output<S>
  : void;
