import { afterEach, expect, test, vi } from 'vitest';
import configure from '../../app.config';

afterEach(() => vi.unstubAllEnvs());

function serverUrlFrom(setting) {
  vi.stubEnv('SERVER_URL', setting);
  return configure({ config: { name: 'Sunberth', slug: 'sunberth' } }).extra.serverUrl;
}

test.each([
  [' HTTPS://Sunberth.example/ \n', 'https://sunberth.example'],
  ['https://example.com:8443/api/', 'https://example.com:8443/api'],
  ['http://localhost:3000', 'http://localhost:3000'],
])('%j gives an address that a path can be appended to', (setting, address) => {
  expect(serverUrlFrom(setting)).toBe(address);
});

test.each([undefined, ' ', 'sunberth.example', 'http://sunberth.example'])(
  'a build with %j for its server stops, and names the setting',
  (setting) => {
    expect(() => serverUrlFrom(setting)).toThrow(/^SERVER_URL .* https address/);
  },
);
