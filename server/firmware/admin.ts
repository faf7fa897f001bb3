import { readFile, stat } from 'node:fs/promises';
import { MAX_IMAGE_BYTES } from '@sunberth/core/api/firmware';
import type { Command } from 'commander';
import { runOnDatabase } from '../admin/database';
import { publishRelease, withdrawRelease } from './releases';

export function addFirmwareCommands(program: Command): void {
  const firmware = program.command('firmware').description('the releases that phones offer');

  firmware
    .command('publish')
    .description('store an image under the model and version in its header')
    .argument('<file>', 'the image')
    .requiredOption('--notes <text>', 'what owners read before they update')
    .action(async (file: string, { notes }: { notes: string }) => {
      if ((await stat(file)).size > MAX_IMAGE_BYTES) {
        throw new Error(`An image can have at most ${MAX_IMAGE_BYTES} bytes.`);
      }
      const image = await readFile(file);
      await runOnDatabase((db) => publishRelease(db, image, notes));
    });

  firmware
    .command('withdraw')
    .description('stop offering a release; units that run it keep it')
    .argument('<model>')
    .argument('<version>')
    .action((model: string, version: string) =>
      runOnDatabase(async (db) => {
        if (await withdrawRelease(db, model, version)) return { model, version, withdrawn: true };
        throw new Error(`${model} ${version} is not published.`);
      }),
    );
}
