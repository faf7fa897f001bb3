import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Duplex } from 'node:stream';
import express, { type RequestHandler } from 'express';
import { WebSocketServer, type WebSocket } from 'ws';
import { forward } from './forward';
import { API_PATH, PHONE_SOCKET_PATH } from './messages';
import { onChange, type PhoneStore } from './phoneConditions';

/** Serves the app's own files. */
export interface Site {
  pages: RequestHandler;
  upgrade?: (request: IncomingMessage, socket: Duplex) => void;
}

interface GatewayOptions {
  port: number;
  site: Site;
  phone: PhoneStore;
  backendUrl: string | undefined;
  onPhone: (socket: WebSocket) => void;
}

/** The one origin that the browser talks to: the app's files, the radio and the internet. */
export async function startGateway({ port, site, phone, backendUrl, onPhone }: GatewayOptions) {
  const internet: RequestHandler = (request, response) => {
    const cut = () => void response.destroy();
    if (!backendUrl || !phone.getState().online) return cut();
    response.on(
      'close',
      onChange(phone, ({ online }) => online, cut),
    );
    forward(backendUrl, request, response);
  };

  const server = createServer(express().use(API_PATH, internet).use(site.pages));
  const phoneSockets = new WebSocketServer({ noServer: true });
  const upgraded = new Set<Duplex>();
  server.on('upgrade', (request, socket, head) => {
    upgraded.add(socket.on('close', () => upgraded.delete(socket)));
    if (request.url === PHONE_SOCKET_PATH)
      phoneSockets.handleUpgrade(request, socket, head, onPhone);
    else if (site.upgrade) site.upgrade(request, socket);
    else socket.destroy();
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      upgraded.forEach((socket) => socket.destroy());
      await once(server, 'close');
    },
  };
}
