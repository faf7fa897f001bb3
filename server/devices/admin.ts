import { deviceTypeSchema, type DeviceType } from '@sunberth/core/device';
import { typeOfModel } from '@sunberth/core/link/advertName';
import { parseSerial } from '@sunberth/core/serial';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { runOnDatabase } from '../admin/database';
import { transaction } from '../database/pool';
import { registerUnit } from './registry';
import { unbind } from './unbinding';

function readModel(typed: string): string {
  const model = typed.trim().toUpperCase();
  if (/^[A-Z][A-Z0-9_-]{0,31}$/.test(model)) return model;
  throw new InvalidArgumentError('Use a letter, then up to 31 letters, digits or dashes.');
}

function readSerial(typed: string): string {
  const serial = parseSerial(typed);
  if (serial) return serial;
  throw new InvalidArgumentError('It has a typing mistake.');
}

export function addDeviceCommands(program: Command): void {
  const device = program.command('device').description('the registry of units');

  device
    .command('add')
    .description('register a unit, and print its serial and its secret, which is shown only once')
    .requiredOption('--model <model>', 'the model code, such as CU4', readModel)
    .addOption(
      new Option(
        '--type <type>',
        'needed unless the model starts with CU2, CU4, INV, MPPT or BMS',
      ).choices(deviceTypeSchema.options),
    )
    .action(({ model, type = typeOfModel(model) }: { model: string; type?: DeviceType }) => {
      if (!type) throw new Error(`Say with --type what kind of device ${model} is.`);
      return runOnDatabase((db) => registerUnit(db, { model, type }));
    });

  device
    .command('release')
    .description('free a second-hand unit from its last owner, whose history of it is erased')
    .argument('<serial>', 'the serial on its label', readSerial)
    .action((serial: string) =>
      runOnDatabase(async (pool) => {
        const unit = await pool.query('SELECT FROM units WHERE serial = $1', [serial]);
        if (!unit.rowCount) throw new Error(`No unit has the serial ${serial}.`);
        const count = await transaction(pool, (db) => unbind(db, 'serial', serial));
        return { serial, released: count > 0 };
      }),
    );
}
