import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const APP_ROOT = join(import.meta.dirname, '../..');

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line on the phone app, offline. What it builds is only ever inspected. */
export async function runExpo(cwd: string, args: string[]): Promise<void> {
  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    SERVER_URL: 'https://sunberth.invalid',
  };
  await promisify(execFile)(process.execPath, [cli, ...args], { cwd, env, maxBuffer: 2 ** 26 });
}
