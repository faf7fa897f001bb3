import type { ServerContext } from '../context';

export function mountHistory(_context: ServerContext): void {}
