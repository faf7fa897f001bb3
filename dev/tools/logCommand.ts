import { program, type Command } from 'commander';
import { EnergyLogError } from './energyLog';

/** Runs a command that takes a CSV log and its zone. A fault in either ends it with its message. */
export function runLogCommand(script: string, define: (command: Command) => Command) {
  const command = program
    .name(`npm run -s ${script} --`)
    .argument('<file>', 'a CSV file with the columns time, solarW and loadW')
    .requiredOption('--zone <zone>', 'the time zone of its days, such as Europe/Berlin');
  try {
    define(command).parse();
  } catch (error) {
    if (error instanceof EnergyLogError) program.error(error.message);
    throw error;
  }
}
