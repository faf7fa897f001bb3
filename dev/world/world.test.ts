import { getTelemetry } from '@sunberth/core/api/devices';
import { getHistoryBuckets } from '@sunberth/core/api/history';
import { unpackBuckets } from '@sunberth/core/energy/packing';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../server/testServer';
import { createBackendClock, serverBackend } from './backend';
import { startWorld } from './world';

const clock = createBackendClock();
let server;
beforeAll(async () => void (server = await startTestServer({ clock })));
afterAll(() => server.stop());

async function start() {
  const world = await startWorld({
    site: { pages: (_request, response) => response.end() },
    backend: serverBackend(server.url, server.db, clock),
    owns: ['cu4'],
    zone: 'Europe/Berlin',
    historyDays: 35,
  });
  onTestFinished(world.stop);
  return { ...world, params: { id: world.owner.deviceId(world.units.cu4) } };
}

test('the server does not discard the part of the past that is older than a backlog', async () => {
  const { units, owner, params } = await start();
  const { start: from, wh } = units.cu4.device.state.log[1];
  const { packed } = await owner.call(getHistoryBuckets, { params, query: { from, to: from + 1 } });
  expect(unpackBuckets(packed)[0].wh.load).toBeCloseTo(wh.load, 1);
});

test('going offline cuts off the phone, but not the units', async () => {
  const { url, phone, units, owner, params } = await start();
  expect((await fetch(`${url}/api/health`)).ok).toBe(true);

  phone.set({ online: false });
  await expect(fetch(`${url}/api/health`)).rejects.toThrow();
  await units.cu4.pin({ socPct: 33 });
  expect((await owner.call(getTelemetry, { params })).values.socPct).toBe(33);
});
