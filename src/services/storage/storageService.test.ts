import { systemClock } from '@sunberth/core/clock';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createHeadlessPlatform } from '../../../dev/phone/headlessPlatform';
import { createStorageService } from './storageService';

const format = { version: 1, schema: z.string() };
function setUp() {
  const disk = createHeadlessPlatform({ clock: systemClock }).storage;
  return { disk, storage: createStorageService(disk) };
}

test.each([
  '{"version":1,"rev',
  '{"version":2,"revision":0,"data":"a"}',
  '{"version":1,"revision":0,"data":7}',
])('the cache entry %s is a miss', async (text) => {
  const { disk, storage } = setUp();
  await disk.set('a', text);
  expect(await storage.cached('a', format).load()).toBeUndefined();
});

test('a durable record that cannot be read is not taken for an empty one', async () => {
  const { disk, storage } = setUp();
  vi.spyOn(disk, 'get').mockRejectedValue(new Error('locked'));
  await expect(storage.durable('a', format).load()).rejects.toThrow('locked');
});

test('a change refused by full storage is shown, and saved once there is room', async () => {
  const { disk, storage } = setUp();
  const record = storage.durable('a', format);
  vi.spyOn(disk, 'set').mockRejectedValueOnce(new Error('full'));
  expect(await record.save('new')).toBe(false);
  expect(storage.store.getState().failing).toBe(true);

  await storage.cached('b', format).save('other');
  expect(await record.load()).toBe('new');
  expect(storage.store.getState().failing).toBe(false);
});
