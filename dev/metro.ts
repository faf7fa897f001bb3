import { once } from 'node:events';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { setTimeout as delay } from 'node:timers/promises';
import { spawnExpo } from './expoCli';
import { freePort } from './freePort';
import { forward } from './world/forward';
import type { Site } from './world/gateway';

const SET_UP_NOTICES = /^.*Skipping \w+ setup.*\n/gm;

/** Expo's bundler on loopback, with live reload, as a site for the world's origin. */
export async function startMetro() {
  const port = await freePort();
  const origin = `http://localhost:${port}`;
  const expo = spawnExpo(
    ['start', '--web', '--localhost', '--port', String(port)],
    // It holds our output open as well, so whoever waits for that to close also waits for it.
    ['ignore', 'ignore', 'pipe', process.stdout],
  );
  expo.stderr?.on('data', (text: Buffer) =>
    process.stderr.write(text.toString().replace(SET_UP_NOTICES, '')),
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
