import type { ServerContext } from '../context';

export function mountReports(_context: ServerContext): void {}
