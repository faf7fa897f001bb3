import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export type ServerProcess = Awaited<ReturnType<typeof spawnServer>>;

const SERVER_FOLDER = fileURLToPath(new URL('../../server', import.meta.url));

/** The real server in a process of its own, as `npm start -w server` runs it. */
export async function spawnServer(environment: Record<string, string>, cwd = SERVER_FOLDER) {
  const child = spawn(
    process.execPath,
    ['--max-semi-space-size=64', '--import', 'tsx', 'main.ts'],
    {
      cwd,
      env: { ...process.env, ...environment, LOG_LEVEL: 'info' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    exited.then(() => reject(new Error('The server ended before it listened.')), reject);
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line) as { level: number; msg: string; url: string };
      if (entry.msg === 'listening') resolve(entry.url);
      if (entry.level >= 50) console.error(line);
    });
  });

  const end = async (signal: NodeJS.Signals) => {
    child.kill(signal);
    await exited;
    return child.exitCode;
  };
  return { url, pid: child.pid, stop: () => end('SIGTERM'), kill: () => end('SIGKILL') };
}
