import { SECOND } from '@sunberth/core/clock';
import type { Express } from 'express';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { isIPv6, type AddressInfo, type Socket } from 'node:net';
import type { Settings } from '../settings';

const SHUTDOWN_GRACE_MS = 20 * SECOND;

/**
 * Express sets the prototype of every request and response, which makes V8 drop its optimised
 * code. That costs nothing when they are born with the right one.
 */
function messageClasses(app: Express) {
  class IncomingMessage extends http.IncomingMessage {}
  class ServerResponse<R extends http.IncomingMessage> extends http.ServerResponse<R> {}
  Object.setPrototypeOf(IncomingMessage.prototype, app.request);
  Object.setPrototypeOf(ServerResponse.prototype, app.response);
  Object.assign(app, { request: IncomingMessage.prototype, response: ServerResponse.prototype });
  return { IncomingMessage, ServerResponse };
}

export async function listen(
  app: Express,
  { host, port, tls }: Pick<Settings, 'host' | 'port' | 'tls'>,
) {
  const options = {
    ...messageClasses(app),
    // Longer than a unit's 30 s between reports, and than a load balancer's usual 60 s.
    keepAliveTimeout: 75 * SECOND,
    headersTimeout: 20 * SECOND,
    requestTimeout: 120 * SECOND,
  };
  const server = tls
    ? https.createServer({ ...options, ...tls }, app)
    : http.createServer(options, app);
  const sockets = new Set<Socket>();
  server.on('connection', (socket: Socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });
  function closeIdle() {
    server.closeIdleConnections();
    // Node spares a connection that has sent nothing yet, as one that a load balancer holds ready.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  await once(server.listen({ host, port, backlog: 4096 }), 'listening');
  const address = server.address() as AddressInfo;

  return {
    url: `${tls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${address.port}`,
    /** Takes no new connection, and resolves once every accepted request is answered. */
    close: async () => {
      server.prependListener('request', (_, response) => response.setHeader('connection', 'close'));
      const sweep = setInterval(closeIdle, 20);
      const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
