import { setImmediate } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { createBatcher } from './batcher';

const limits = { lanes: 1, fullAt: 100, maxWaiting: 100 };
const outcomes = async (calls) =>
  (await Promise.allSettled(calls)).map(({ value, reason }) => value ?? reason.code);

test('items that come together share a batch, and each gets its own result', async () => {
  const run = vi.fn(async (items) => items.map((item) => item * 10));
  const submit = createBatcher({ ...limits, run, fullAt: 5, weigh: (item) => item });

  expect(await Promise.all([1, 2, 3, 9, 4].map(submit))).toEqual([10, 20, 30, 90, 40]);
  expect(run.mock.calls.flat()).toEqual([[1, 2, 3], [9], [4]]);
});

test('one bad item does not fail the others in its batch', async () => {
  const submit = createBatcher({
    ...limits,
    run: async (items) => (items.includes(3) ? Promise.reject({ code: 'bad' }) : items),
  });

  expect(await outcomes([1, 2, 3, 4, 5].map(submit))).toEqual([1, 2, 'bad', 4, 5]);
});

test('a database that is away is not asked again for each item', async () => {
  const run = vi.fn().mockRejectedValue(Object.assign(new Error(), { code: 'ECONNREFUSED' }));
  const submit = createBatcher({ ...limits, run });

  expect(await outcomes([1, 2].map(submit))).toEqual(['ECONNREFUSED', 'ECONNREFUSED']);
  expect(run).toHaveBeenCalledOnce();
});

test('the queue does not grow without bound behind a stalled batch', async () => {
  let resume;
  const stall = new Promise((resolve) => (resume = resolve));
  const submit = createBatcher({
    ...limits,
    maxWaiting: 2,
    run: (items) => stall.then(() => items),
  });

  const first = submit(1);
  await setImmediate();
  const all = outcomes([first, ...[2, 3, 4].map(submit)]);
  resume();

  expect(await all).toEqual([1, 2, 3, 'overloaded']);
  expect(await submit(5)).toBe(5);
});
