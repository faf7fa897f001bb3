import { expect, test } from 'vitest';
import { readSettings } from './settings';

const required = {
  DATABASE_URL: 'postgres://sunberth@/sunberth?host=/run/postgresql',
  TOKEN_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://localhost',
  PORT: ' 8080\r',
};

test('every missing setting is named, so no secret has a default', () => {
  expect(() => readSettings({ TOKEN_SECRET: '' })).toThrow(
    Object.keys(required)
      .map((name) => `${name} is not set.`)
      .join('\n'),
  );
});

test.each([
  [
    { DATABASE_URL: 'mysql://user:hunter2@localhost' },
    'DATABASE_URL must be a postgres:// address.',
  ],
  [{ DATABASE_URL: 'postgres://user:a/b@localhost/db' }, 'DATABASE_URL cannot be read.'],
  [{ TOKEN_SECRET: 'hunter2' }, 'TOKEN_SECRET must be at least 32 characters long.'],
  [{ SMTP_URL: 'localhost:25' }, 'SMTP_URL must be an smtp:// or smtps:// address.'],
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ PORT: '70000' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ TLS_KEY_FILE: 'missing.pem' }, 'TLS_KEY_FILE names a file that cannot be read: missing.pem.'],
  [{ TLS_CERT_FILE: 'package.json' }, 'Set both TLS_CERT_FILE and TLS_KEY_FILE.'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list addresses'],
])('%o is refused with its cause', (wrong, cause) => {
  expect(() => readSettings({ ...required, ...wrong })).toThrow(cause);
});

test('plain HTTP does not reach the network unless a proxy is declared', () => {
  expect(readSettings(required)).toMatchObject({ host: '127.0.0.1', port: 8080 });
  expect(() => readSettings({ ...required, HOST: '0.0.0.0' })).toThrow('plain HTTP');
  expect(readSettings({ ...required, TRUST_PROXY: '10.0.0.0/8, loopback' })).toMatchObject({
    host: '0.0.0.0',
    trustedProxies: ['10.0.0.0/8', 'loopback'],
  });
});
