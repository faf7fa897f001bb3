import type { Route } from '@sunberth/core/api/route';
import { readdirSync } from 'node:fs';

const API_FOLDER = new URL('../../core/api/', import.meta.url);

const isRoute = (entry: [string, unknown]): entry is [string, Route] =>
  entry[1] instanceof Object && 'path' in entry[1] && 'access' in entry[1];

/** Every route in `core/api` by its exported name, so that no list has to be kept by hand. */
export async function loadDeclaredRoutes(): Promise<[name: string, Route][]> {
  const files = readdirSync(API_FOLDER).filter((file) => /^\w+\.ts$/.test(file));
  const modules = await Promise.all(
    files.map((file) => import(new URL(file, API_FOLDER).href) as Promise<object>),
  );
  const order = ([, { path, method }]: [string, Route]) => `${path} ${method}`;
  return modules
    .flatMap((module) => Object.entries(module))
    .filter(isRoute)
    .sort((a, b) => (order(a) < order(b) ? -1 : 1));
}
