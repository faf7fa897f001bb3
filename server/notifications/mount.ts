import type { ServerContext } from '../context';

export function mountNotifications(_context: ServerContext): void {}
