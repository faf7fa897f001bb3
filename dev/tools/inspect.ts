import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { z } from 'zod';
import { inspectDump } from '../units/inspectDump';

const [file] = process.argv.slice(2);
if (!file) {
  console.error('Usage: npm run -s inspect -- FILE');
  process.exit(2);
}

try {
  // npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
  const bytes = await readFile(resolve(String(process.env.INIT_CWD ?? '.'), file));
  const reports = await inspectDump(JSON.parse(new TextDecoder().decode(bytes)));
  console.log(JSON.stringify(reports, null, 2));
} catch (error) {
  const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
  console.error(`${file} could not be read as a register dump.\n${cause}`);
  process.exitCode = 1;
}
