import { Command } from 'commander';
import { addDeviceCommands } from '../devices/admin';
import { describeFailure } from '../failure';
import { addFirmwareCommands } from '../firmware/admin';

const program = new Command('admin').description('Manage the database at DATABASE_URL');
addDeviceCommands(program);
addFirmwareCommands(program);

await program.parseAsync().catch((error: unknown) => program.error(describeFailure(error)));
