import type { ServerContext } from '../context';

export function mountCommands(_context: ServerContext): void {}
