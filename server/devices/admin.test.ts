import { bindDevice, listDevices } from '@sunberth/core/api/devices';
import { postReport } from '@sunberth/core/api/reports';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { createApiCaller } from '../../dev/server/apiCaller';
import { outcome } from '../../dev/server/outcome';
import { startTestServer } from '../../dev/server/testServer';

const server = await startTestServer();
afterAll(server.stop);

const admin = (words, DATABASE_URL = server.database.url) =>
  promisify(execFile)('npm', ['run', '-s', 'admin', '--', ...words], {
    env: { ...process.env, DATABASE_URL },
  }).then(({ stdout }) => JSON.parse(stdout));

test('an added unit can report and be bound, and a released one is free again', async () => {
  const unit = await admin(['device', 'add', '--model', 'CU4']);
  expect(Object.keys(unit)).toEqual(['serial', 'secret']);
  const report = createApiCaller(server.url, unit.secret).call(postReport, {
    body: { sentAt: Date.now(), intervalS: 30, samples: [] },
  });
  expect(await outcome(report)).toBe('accepted');

  const [seller, buyer] = [await server.addAccount(), await server.addAccount()];
  const body = { serial: unit.serial, nickname: 'Camper' };
  await seller.call(bindDevice, { body });
  const released = await admin(['device', 'release', unit.serial.toLowerCase()]);

  expect(released).toEqual({ serial: unit.serial, released: true });
  expect(await seller.call(listDevices, {})).toEqual([]);
  expect(await outcome(buyer.call(bindDevice, { body }))).toBe('accepted');
});

test('the kind of an unfamiliar model is asked for, not guessed', async () => {
  await expect(admin(['device', 'add', '--model', 'X9'])).rejects.toThrow('Say with --type');
});

test('a missing DATABASE_URL is named without a stack trace', async () => {
  await expect(admin(['device', 'add', '--model', 'CU4'], '')).rejects.toMatchObject({
    code: 1,
    stderr: 'DATABASE_URL is not set.\n',
  });
});
