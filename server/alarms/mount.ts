import type { ServerContext } from '../context';

export function mountAlarms(_context: ServerContext): void {}
