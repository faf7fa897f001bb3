import { deleteAccount, login, refresh, register } from '@sunberth/core/api/accounts';
import { listAlarms } from '@sunberth/core/api/alarms';
import { bindDevice, getTelemetry, listDevices } from '@sunberth/core/api/devices';
import { getFirmware } from '@sunberth/core/api/firmware';
import { getHistory } from '@sunberth/core/api/history';
import { setNotificationPref } from '@sunberth/core/api/notifications';
import { MINUTE, SECOND } from '@sunberth/core/clock';
import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { issueCredentials } from '../../server/devices/registry';
import { publishRelease } from '../../server/firmware/releases';
import { createApiCaller } from '../server/apiCaller';
import { outcome } from '../server/outcome';
import { createSettableClock, reporter } from '../server/reporting';
import { startTestServer } from '../server/testServer';
import { makeFirmwareRelease } from '../units/firmwareImage';
import { startMemoryCloud } from './memoryCloud';

const NOON = Date.UTC(2027, 5, 8, 12);
const clock = createSettableClock(NOON);
const report = reporter(clock);

/** Reports the same readings every 30 s, ten times. */
async function reportFiveMinutes(unit, readings) {
  const from = clock.now();
  clock.set(from + 5 * MINUTE);
  await report(
    unit,
    Array.from({ length: 10 }, (_, n) => ({ at: from + n * 30 * SECOND, values: {}, ...readings })),
  );
}

async function startReal() {
  const server = await startTestServer({ clock });
  return {
    ...server,
    publishFirmware: ({ image, release }) => publishRelease(server.db, image, release.notes),
    setFault: (unit, code, on) => reportFiveMinutes(unit, { faults: on ? [code] : [] }),
  };
}

async function startStandIn() {
  const cloud = await startMemoryCloud({ clock });
  const setFault = ({ serial }, code, on) =>
    (on ? cloud.raiseFault : cloud.clearFault)(serial, code);
  return { ...cloud, setFault };
}

describe.each([
  ['the server', startReal],
  ['the in-memory cloud', startStandIn],
])('%s', (_, start) => {
  let backend;
  beforeAll(async () => {
    backend = await start();
    return backend.stop;
  });

  const as = (token) => createApiCaller(backend.url, token);

  async function addOwner() {
    clock.set(NOON);
    const credentials = { email: `${randomUUID()}@example.com`, password: 'twelve volts' };
    const { accessToken, refreshToken } = await as().call(register, { body: credentials });
    const { serial, secret } = await backend.addUnit('CU4');
    const { call } = as(accessToken);
    const { id } = await call(bindDevice, { body: { serial, nickname: 'Camper' } });
    return { credentials, refreshToken, call, unit: { serial, ...as(secret) }, params: { id } };
  }

  test('lets nobody in without the password, and refreshes the tokens of those with it', async () => {
    const { credentials } = await addOwner();
    const guess = as().call(login, { body: { ...credentials, password: 'guess' } });
    expect(await outcome(guess)).toBe('wrong_credentials');
    expect(await outcome(as().call(listDevices, {}))).toBe('unauthorized');
    expect(await outcome(as().call(refresh, { body: { refreshToken: 'x' } }))).toBe(
      'sign_in_ended',
    );

    const first = await as().call(login, { body: credentials });
    const second = await as().call(refresh, { body: first });
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect(await as(second.accessToken).call(listDevices, {})).toHaveLength(1);
  });

  test('binds a serial to no second account', async () => {
    const [owner, other] = [await addOwner(), await addOwner()];
    const bind = ({ call }, { serial }) => call(bindDevice, { body: { serial, nickname: 'Van' } });
    expect(await outcome(bind(other, owner.unit))).toBe('already_bound');
    expect(await outcome(bind(other, issueCredentials('CU4')))).toBe('unknown_serial');
    expect(await outcome(bind(other, { serial: 'CU4-1' }))).toBe('invalid_serial');
    expect(await bind(owner, owner.unit)).toMatchObject({ ...owner.params, nickname: 'Van' });
    expect(await outcome(other.call(getTelemetry, owner))).toBe('unknown_device');
  });

  test('does not let an older sample replace the latest', async () => {
    const { call, unit, params } = await addOwner();
    expect(await call(getTelemetry, { params })).toBeNull();
    clock.set(NOON + MINUTE);
    await report(unit, [{ at: NOON + 50 * SECOND, values: { socPct: 78 }, switches: [true] }]);
    await report(unit, [{ at: NOON + 20 * SECOND, values: { socPct: 77 } }]);

    const telemetry = await call(getTelemetry, { params });
    expect(telemetry).toMatchObject({ values: { socPct: 78 }, switches: [true], ageMs: 10_000 });
    expect(await call(listDevices, {})).toMatchObject([{ telemetry }]);
  });

  test('sums reports into history', async () => {
    const { call, unit, params } = await addOwner();
    const read = () => call(getHistory, { params, query: { metric: 'solarW', range: 'day' } });
    expect((await read()).points).toEqual([]);
    await reportFiveMinutes(unit, { values: { solarW: 600 } });
    await report(unit, [{ at: clock.now(), values: {} }]);

    await expect.poll(read, { timeout: 60_000 }).toMatchObject({
      points: [{ bucketStart: '2027-06-08T12:00:00.000Z', value: 600, recordedS: 300 }],
      days: [{ date: '2027-06-08', kWh: { solar: 0.05 } }],
    });
  });

  test('lists a fault as one alarm, from raised to cleared', async () => {
    const { call, unit, params } = await addOwner();
    const read = () => call(listAlarms, { params, query: {} });
    await backend.setFault(unit, 214, true);
    expect(await read()).toMatchObject([{ code: 214, severity: 'fault', clearedAt: null }]);
    await backend.setFault(unit, 214, false);
    expect(await read()).toMatchObject([{ code: 214, clearedAt: expect.any(String) }]);
  });

  test('serves firmware with no account', async () => {
    const read = () => as().call(getFirmware, { params: { model: 'CU4' } });
    expect(await read()).toBeNull();
    const { image, release } = makeFirmwareRelease({
      model: 'CU4',
      version: '1.5.0',
      sizeBytes: 1024,
    });
    await backend.publishFirmware({ image, release });

    expect(await read()).toEqual(release);
    const download = await fetch(backend.url + release.fileUrl);
    expect(Buffer.from(await download.arrayBuffer())).toEqual(Buffer.from(image));
  });

  test('takes a notification preference only from the device’s owner', async () => {
    const [owner, other] = [await addOwner(), await addOwner()];
    const pref = { deviceId: owner.params.id, enabled: true, alarmSeverityMin: 'fault' };
    const body = { ...pref, pushToken: randomUUID() };
    expect(await owner.call(setNotificationPref, { body })).toMatchObject(pref);
    expect(await outcome(other.call(setNotificationPref, { body }))).toBe('unknown_device');
  });

  test('leaves a deleted account neither access nor its units', async () => {
    const [{ call, credentials, refreshToken, unit }, buyer] = [await addOwner(), await addOwner()];
    expect(await outcome(call(deleteAccount, { body: { password: 'guess' } }))).toBe(
      'wrong_password',
    );
    await call(deleteAccount, { body: credentials });

    expect(await outcome(call(listDevices, {}))).toBe('unauthorized');
    expect(await outcome(as().call(refresh, { body: { refreshToken } }))).toBe('account_deleted');
    const body = { serial: unit.serial, nickname: 'Mine' };
    expect(await outcome(buyer.call(bindDevice, { body }))).toBe('accepted');
  });
});
