import type { Route } from './route';

/** The route's path with its parameters filled in. */
export function fillPath(route: Route, params: unknown): string {
  const values = params as Record<string, string | number>;
  return route.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(values[name] ?? ''));
}
