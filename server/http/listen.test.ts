import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createApp } from './app';
import { listen } from './listen';

test('a connection that never sent a request does not hold up a shutdown', async () => {
  const { url, close } = await listen(createApp({}), { host: '127.0.0.1', port: 0 });
  const silent = connect(Number(new URL(url).port), '127.0.0.1');
  await once(silent, 'connect');
  // Connections are accepted in order, so after this the server holds the silent one.
  await (await fetch(url)).text();

  // With the grace period stopped, nothing else would end it.
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  await Promise.all([close(), once(silent, 'close')]);

  expect(silent.destroyed).toBe(true);
});
