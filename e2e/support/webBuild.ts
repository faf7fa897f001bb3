import { once } from 'node:events';
import path from 'node:path';
import express, { Router } from 'express';
import { spawnExpo } from '../../dev/expoCli';
import type { Site } from '../../dev/world/gateway';

/** `E2E_BUILD` names a build that is at hand. Without it, each run makes a fresh one. */
const { E2E_BUILD: given }: NodeJS.Dict<string> = process.env;
export const WEB_BUILD = path.resolve(given || path.join(import.meta.dirname, '../../dev/dist'));

export default async function exportWebBuild() {
  if (given) return;
  const expo = spawnExpo(
    ['export', '--platform', 'web', '--output-dir', WEB_BUILD],
    ['ignore', 'ignore', 'inherit'],
  );
  await once(expo, 'exit');
  if (expo.exitCode !== 0) throw new Error('The web build failed: see the output above.');
}

export const exportedSite = (): Site => ({
  pages: Router()
    .get('/favicon.ico', (_request, response) => response.sendStatus(204))
    .use(express.static(WEB_BUILD)),
});
