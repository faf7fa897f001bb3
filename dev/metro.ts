import { once } from 'node:events';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout as delay } from 'node:timers/promises';
import { spawnExpo } from './expoCli';
import { freePort } from './freePort';
import { forward } from './world/forward';
import type { Site } from './world/gateway';

/** Expo's bundler on loopback, with live reload, as a site for the world's origin. */
export async function startMetro() {
  const port = await freePort();
  const origin = `http://localhost:${port}`;
  const expo = spawnExpo(
    ['start', '--web', '--localhost', '--port', String(port)],
    ['ignore', 'ignore', 'inherit'],
  );
  const exited = once(expo, 'exit');

  async function whenListening() {
    while (expo.exitCode === null && expo.signalCode === null) {
      if (await fetch(`${origin}/status`).catch(() => undefined)) return;
      await delay(200);
    }
  }
  const listening = whenListening();

  const site: Site = {
    async pages(request, response) {
      await listening;
      forward(origin, request, response);
    },
    upgrade(request, socket) {
      const onward = connect(port, 'localhost');
      const headers = Object.entries(request.headers).map((header) => `${header.join(': ')}\r\n`);
      onward.write(`GET ${request.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
      pipeline(socket, onward, socket, () => {});
    },
  };

  return {
    site,
    exited,
    async stop() {
      expo.kill();
      await exited;
    },
  };
}
