import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const manifest = (folder) => JSON.parse(readFileSync(`${folder}/package.json`, 'utf8'));

// After a change of dependencies: npx vitest run licences --update
test('About names the licence of each library that the app depends on', async () => {
  const names = Object.keys({ ...manifest('.').dependencies, ...manifest('core').dependencies });
  const byLicence = {};
  for (const name of names.filter((name) => !name.startsWith('@sunberth/')).sort()) {
    (byLicence[manifest(`node_modules/${name}`).license] ??= []).push(name);
  }
  expect(byLicence).not.toHaveProperty('undefined');
  await expect(`${JSON.stringify(byLicence, null, 2)}\n`).toMatchFileSnapshot('licences.json');
});
