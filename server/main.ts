import { describeFailure } from './failure';
import { readSettings } from './settings';
import { startServer } from './startServer';

try {
  const server = await startServer(readSettings(process.env));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.stop());
} catch (error) {
  console.error(`The server cannot start.\n${describeFailure(error)}`);
  process.exitCode = 1;
}
