import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import { APP_ROOT, runExpo } from './runExpo';

const SYSTEMS = ['android', 'ios'] as const;

/** React Native ships no Hermes compiler for Linux on Arm. */
const FORMAT = process.platform === 'linux' && process.arch === 'arm64' ? 'JavaScript' : 'bytecode';

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(SYSTEMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export interface PhoneBundle {
  system: (typeof SYSTEMS)[number];
  format: typeof FORMAT;
  bytes: number;
  /** Each module's path from the repository root, such as `/core/clock.ts`. */
  sources: string[];
}

export async function exportPhoneBundles(): Promise<PhoneBundle[]> {
  const folder = await mkdtemp(join(tmpdir(), 'sunberth-bundles-'));
  const readJson = async (path: string): Promise<unknown> =>
    JSON.parse(await readFile(join(folder, path), 'utf8'));
  try {
    await runExpo(APP_ROOT, [
      ...['export', '--source-maps', '--output-dir', folder],
      ...SYSTEMS.flatMap((system) => ['--platform', system]),
      ...(FORMAT === 'bytecode' ? [] : ['--no-bytecode']),
    ]);
    const { fileMetadata } = metadataSchema.parse(await readJson('metadata.json'));
    return await Promise.all(
      SYSTEMS.map(async (system) => {
        const { bundle } = fileMetadata[system];
        const { size } = await stat(join(folder, bundle));
        const { sources } = sourceMapSchema.parse(await readJson(`${bundle}.map`));
        return { system, format: FORMAT, bytes: size, sources };
      }),
    );
  } finally {
    await rm(folder, { recursive: true });
  }
}
