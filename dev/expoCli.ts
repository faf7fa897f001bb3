import { spawn, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line on the dev entry, with all that would leave this machine turned off. */
export const spawnExpo = (args: string[], stdio: StdioOptions) =>
  spawn(process.execPath, [CLI, ...args], {
    cwd: import.meta.dirname,
    stdio,
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      BROWSER: 'none',
      // Expo watches no files where CI is set.
      CI: undefined,
    },
  });
