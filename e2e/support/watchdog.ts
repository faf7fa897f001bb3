import type { BrowserContext } from '@playwright/test';
import { API_PATH } from '../../dev/world/messages';

/** Gathers what no test may cause: console errors, page errors and requests to another host. */
export function watchForTrouble(context: BrowserContext, origin: string): string[] {
  const trouble: string[] = [];
  const checkHost = (address: string) => {
    const { host } = new URL(address);
    if (host && host !== new URL(origin).host) trouble.push(`Request to ${address}`);
  };
  context.on('request', (request) => checkHost(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
  context.on('weberror', (event) => trouble.push(`Page error: ${event.error().stack}`));
  context.on('console', (message) => {
    // Chromium itself logs each refusal by the server, and each request made while offline.
    const fromChromium = message.location().url.startsWith(`${origin}${API_PATH}/`);
    if (message.type() === 'error' && !fromChromium) {
      trouble.push(`Console error: ${message.text()} (${message.location().url})`);
    }
  });
  return trouble;
}
