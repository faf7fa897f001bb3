import { SECOND } from '@sunberth/core/clock';
import { Router } from 'express';
import { ensureDevDatabase, startDevServer } from './devServer';
import { freePort } from './freePort';
import { startMetro } from './metro';
import { panelRoutes } from './panel/routes';
import { startWorld } from './world/world';

/** The browser keeps the app's storage by port, so it is the same one whenever that is free. */
const USUAL_PORT = 4780;

const started: { stop(): Promise<unknown> }[] = [];

async function start<Part extends (typeof started)[number]>(starting: Promise<Part>) {
  const part = await starting;
  started.unshift(part);
  return part;
}

let stopping = false;
async function stop(exitCode: number) {
  if (stopping) return;
  stopping = true;
  for (const part of started) await part.stop().catch(console.error);
  process.exit(exitCode);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void stop(0));
process.on('uncaughtException', (error) => {
  console.error(error);
  void stop(1);
});
// npm passes a signal only to the shell that runs this script, and some shells do not pass it on.
const parent = process.ppid;
setInterval(() => process.ppid !== parent && void stop(0), SECOND / 2);

await ensureDevDatabase().catch((error: NodeJS.ErrnoException) => {
  console.error(
    `Sunberth cannot use PostgreSQL: ${error.message || error.code}\n` +
      'Start a PostgreSQL server, and set DATABASE_URL to a user who may create databases:\n' +
      '  DATABASE_URL=postgres://user:password@localhost:5432/sunberth_dev npm run dev',
  );
  return stop(1);
});

const metro = await start(startMetro());
void metro.exited.then(() => stop(1));
const { backend, mailbox } = await start(startDevServer());
const pages = Router();
const world = await start(
  startWorld({
    site: { ...metro.site, pages },
    port: await freePort(Number(process.env.PORT ?? USUAL_PORT)),
    backend,
    // The CU2 is left free, for trying "Add by Wi‑Fi".
    owns: ['cu4', 'controller', 'inverter', 'battery'],
    zone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    historyDays: 35,
    clouds: true,
  }),
);
pages.use(panelRoutes(world, mailbox), metro.site.pages);

console.log(`Sunberth is running at ${world.url}\nPress Ctrl-C to stop it.`);
