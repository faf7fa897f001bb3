import type { ServerContext } from '../context';

export function mountFirmware(_context: ServerContext): void {}
