import { writeFile } from 'node:fs/promises';
import { describeApi, OPENAPI_FILE } from './document';

await writeFile(OPENAPI_FILE, `${JSON.stringify(await describeApi(), null, 2)}\n`);
