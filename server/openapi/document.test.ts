import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { describeApi, OPENAPI_FILE } from './document';

test('the committed OpenAPI file is not outdated (run `npm run openapi`)', async () => {
  expect(JSON.parse(readFileSync(OPENAPI_FILE, 'utf8'))).toEqual(await describeApi());
});

test('no path has a placeholder that its parameters leave out', async () => {
  for (const [path, operations] of Object.entries((await describeApi()).paths)) {
    const placeholders = [...path.matchAll(/{(\w+)}/g)].map(([, name]) => name);
    for (const { parameters } of Object.values(operations)) {
      const declared = parameters.filter((p) => p.in === 'path' && p.required).map((p) => p.name);
      expect(declared, path).toEqual(placeholders);
    }
  }
});
