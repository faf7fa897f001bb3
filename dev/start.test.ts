import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from './server/testDatabase';
import { sampleDump } from './units/sampleDumps';

async function runDev({ reachable }) {
  const database = await createTestDatabase();
  await database.setReachable(reachable);
  const env = { ...process.env, DATABASE_URL: database.url, PORT: '0', NODE_ENV: undefined };
  const npm = spawn('npm', ['run', '-s', 'dev'], { env });
  // Every process that it starts holds its output open, so this waits for the last of them.
  const allGone = once(npm, 'close');
  onTestFinished(async () => {
    npm.kill();
    await database.drop();
  });
  let output = '';
  for (const stream of [npm.stdout, npm.stderr]) stream.on('data', (text) => (output += text));
  return { npm, allGone, output: () => output };
}

test('with no database to reach, it says what to set and ends', async () => {
  const { allGone, output } = await runDev({ reachable: false });
  expect(await allGone).toEqual([1, null]);
  expect(output()).toContain('set DATABASE_URL');
});

test('it serves the panel, outlives a bad dump, and leaves no process when stopped', async () => {
  const { npm, allGone, output } = await runDev({ reachable: true });
  await expect.poll(output, { timeout: 100_000 }).toContain('running at');
  const [url] = /http:\/\/127\S+/.exec(output());
  const load = (text) =>
    fetch(`${url}/panel/actions`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ type: 'dump', label: 'rover.json', text }),
    });

  expect((await load('{"units": 1}')).status).toBe(400);
  await load(JSON.stringify({ units: [sampleDump('controller')] }));
  const { radios } = await (await fetch(`${url}/panel/state`)).json();
  expect(radios.slice(5)).toMatchObject([{ label: 'rover.json' }]);

  npm.kill('SIGTERM');
  await allGone;
});
