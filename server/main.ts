import { SECOND } from '@sunberth/core/clock';
import { describeFailure } from './failure';
import { readSettings } from './settings';
import { startServer } from './startServer';

/** Connections to a database that has fallen silent never close. Unfinished jobs run again. */
const SHUTDOWN_LIMIT_MS = 25 * SECOND;

try {
  const { context, stop } = await startServer(readSettings(process.env));
  const giveUp = () => {
    context.log.error('the shutdown took too long');
    process.exit(1);
  };
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(giveUp, SHUTDOWN_LIMIT_MS).unref();
      void stop();
    });
  }
} catch (error) {
  console.error(`The server cannot start.\n${describeFailure(error)}`);
  process.exitCode = 1;
}
