import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const { PATH = '', CHROMIUM_PATH }: NodeJS.Dict<string> = process.env;

function findChromium() {
  const found = PATH.split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
    .find((file) => existsSync(file));
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

export const chromiumOptions: LaunchOptions = {
  executablePath: CHROMIUM_PATH || findChromium(),
  args: [
    '--disable-background-networking',
    '--no-proxy-server',
    // Some of Chromium's own requests ignore the first flag. With no names resolved, none leaves.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
};
