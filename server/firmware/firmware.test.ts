import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { getFirmware, getFirmwareImage } from '@sunberth/core/api/firmware';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../dev/server/testServer';
import { makeFirmwareImage, makeFirmwareRelease } from '../../dev/units/firmwareImage';
import { publishRelease, withdrawRelease } from './releases';

const server = await startTestServer();
afterAll(() => server.stop());

const newest = (model) => server.call(getFirmware, { params: { model } });
const publish = (model, version, sizeBytes = 1000) =>
  publishRelease(server.db, makeFirmwareImage({ model, version, sizeBytes }), 'Notes');

test('an image published by the command is served by another process, with no account', async () => {
  const notes = 'Rejoins Wi‑Fi sooner.\nIt’s "quicker" too.';
  const { image, release } = makeFirmwareRelease({ model: 'CU4', version: '1.5.0', notes });
  const folder = await mkdtemp(join(tmpdir(), 'firmware-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = join(folder, 'cu4.bin');
  await writeFile(file, image);

  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/admin/main.ts', 'firmware', 'publish', file, '--notes', notes],
    { env: { ...process.env, DATABASE_URL: server.database.url } },
  );

  expect(JSON.parse(stdout)).toEqual(release);
  expect(await newest('CU4')).toEqual(release);
  const download = await fetch(server.url + release.fileUrl);
  expect(Buffer.from(await download.arrayBuffer()).equals(image)).toBe(true);
});

test('1.9 is not offered over 1.10, whichever was published last', async () => {
  await publish('CU2', '1.10.0');
  await publish('CU2', '1.9.12');
  expect((await newest('CU2')).version).toBe('1.10.0');
});

test('a model with no release is not offered that of another', async () => {
  await publish('BMS100', '2.0.0');
  expect(await newest('BMS200')).toBeNull();
});

test('a published version cannot get another image, though its notes can be corrected', async () => {
  const first = await publish('INV1', '1.0.0');
  await expect(publish('INV1', '1.0.0', 2000)).rejects.toThrow('another image');
  const same = makeFirmwareImage({ model: 'INV1', version: '1.0.0', sizeBytes: 1000 });
  await publishRelease(server.db, same, 'Better notes');
  expect(await newest('INV1')).toEqual({ ...first, notes: 'Better notes' });
});

test('a withdrawn release is neither offered nor served from the cache', async () => {
  await publish('INV2', '1.0.0');
  const params = await publish('INV2', '1.1.0');
  expect((await server.send(getFirmwareImage, { params })).status).toBe(200);

  expect(await withdrawRelease(server.db, 'inv2', '1.1.0')).toBe(true);

  expect((await newest('INV2')).version).toBe('1.0.0');
  expect((await server.send(getFirmwareImage, { params })).status).toBe(404);
});

const good = makeFirmwareImage({ model: 'MPPT1', version: '1.0.0', sizeBytes: 1000 });
test.each([
  ['an empty file', new Uint8Array(), 'Notes', 'header'],
  ['a file with no header', good.subarray(1), 'Notes', 'header'],
  ['a cut image', good.subarray(0, 999), 'Notes', 'cut short'],
  ['a changed byte', good.map((byte, at) => (at === 500 ? ~byte : byte)), 'Notes', 'damaged'],
  ['a bad version', makeFirmwareImage({ model: 'MPPT1', version: 'v2' }), 'Notes', 'version'],
  ['a release with blank notes', good, ' \n', 'notes'],
])('%s is not published', async (_, image, notes, cause) => {
  await expect(publishRelease(server.db, image, notes)).rejects.toThrow(cause);
  expect(await newest('MPPT1')).toBeNull();
});
