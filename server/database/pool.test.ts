import { getHealth } from '@sunberth/core/api/health';
import { SECOND, systemClock } from '@sunberth/core/clock';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createApiCaller } from '../../dev/server/apiCaller';
import { startDatabaseRelay } from '../../dev/server/databaseRelay';
import { outcome } from '../../dev/server/outcome';
import { reporter } from '../../dev/server/reporting';
import { DEV_DATABASE_URL } from '../../dev/server/testDatabase';
import { startTestServer } from '../../dev/server/testServer';
import { startServer } from '../startServer';
import { isDatabaseUnavailable } from './pool';

test.each([
  ['a stopped database’s missing socket file', 'host', import.meta.dirname],
  ['a refused login', 'user', 'sunberth_no_such_role'],
])('%s counts as an outage, and not as a fault of ours', async (_, name, value) => {
  const url = new URL(DEV_DATABASE_URL);
  url.searchParams.set(name, value);
  await expect(new pg.Client(url.href).connect()).rejects.toSatisfy(isDatabaseUnavailable);
});

test('a database that falls silent does not leave requests hanging', async () => {
  const direct = await startTestServer();
  onTestFinished(direct.stop);
  const relay = await startDatabaseRelay(direct.database.url);
  onTestFinished(relay.stop);
  const { url, stop } = await startServer({ ...direct.settings, databaseUrl: relay.url });
  onTestFinished(stop);
  onTestFinished(relay.recover);
  const unit = createApiCaller(url, (await direct.addDevice(await direct.addAccount())).secret);
  const report = () => reporter(systemClock)(unit, [{ at: Date.now(), values: { socPct: 50 } }]);
  const check = () => unit.call(getHealth, { signal: AbortSignal.timeout(50 * SECOND) });
  const ask = () => Promise.all([outcome(check()), outcome(report())]);
  await ask();

  relay.fallSilent();
  expect(await ask()).toEqual(['unavailable', 'unavailable']);
  relay.recover();
  await expect.poll(ask, { timeout: 60_000 }).toEqual(['accepted', 'accepted']);
});
