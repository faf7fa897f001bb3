import { sleep } from '@sunberth/core/clock';
import { expect, test } from 'vitest';
import { createHeadlessPlatform } from '../../../dev/phone/headlessPlatform';
import { makeFirmwareRelease } from '../../../dev/units/firmwareImage';
import { createVirtualClock } from '../../../dev/virtualClock';
import { createImageFiles } from './imageFiles';

const { image, release } = makeFirmwareRelease({ model: 'CU4', version: '1.5.0', sizeBytes: 1000 });

/** A server that sends `body` 100 bytes at a time. */
function phoneWithServer({ body = image, pauseMs = 10 } = {}) {
  const clock = createVirtualClock();
  const stored = new Map();
  const traffic = { bytes: 0 };
  const downloads = {
    async fetch(_url, name, { signal, onProgress }) {
      for (let sent = 100; sent <= body.length; sent += 100) {
        await sleep(clock, pauseMs, signal);
        signal.throwIfAborted();
        traffic.bytes += 100;
        onProgress(sent);
      }
      stored.set(name, body.slice());
    },
    read: async (name) => stored.get(name),
    remove: async (name) => stored.delete(name),
    names: async () => [...stored.keys()],
  };
  const files = createImageFiles(createHeadlessPlatform({ clock, downloads }));
  const watch = { signal: new AbortController().signal, onProgress() {} };
  return { files, stored, traffic, load: () => clock.until(files.load(release, watch)) };
}

test('an image is fetched again only if it has rotted on the phone', async () => {
  const { stored, traffic, load } = phoneWithServer();
  await load();
  await load();
  expect(traffic.bytes).toBe(1000);

  [...stored.values()][0][500] ^= 1;
  expect((await load()).bytes).toEqual(image);
});

test.each([
  ['cut short', image.subarray(0, 900)],
  ['far too long', new Uint8Array(100_000)],
])('a download that is %s is neither kept nor read to its end', async (_, body) => {
  const { stored, traffic, load } = phoneWithServer({ body });
  await expect(load()).rejects.toMatchObject({ failure: 'damagedDownload' });
  expect(stored.size).toBe(0);
  expect(traffic.bytes).toBeLessThanOrEqual(1100);
});

test('a download is given up when it stands still, but not for being slow', async () => {
  await expect(phoneWithServer({ pauseMs: 15_000 }).load()).resolves.toBeDefined();
  await expect(phoneWithServer({ pauseMs: 25_000 }).load()).rejects.toMatchObject({
    failure: 'download',
  });
});

test('images of earlier releases do not pile up', async () => {
  const { files, stored, load } = phoneWithServer();
  await load();
  expect(await files.keepOnly([release])).toEqual([release]);
  expect(await files.keepOnly([{ ...release, sha256: '0'.repeat(64) }])).toEqual([]);
  expect(stored.size).toBe(0);
});
