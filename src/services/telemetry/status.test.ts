import { expect, test } from 'vitest';
import { deriveStatus } from './status';

const NOW = 1_000_000;
const reading = (intervalMs, ago) => ({ intervalMs, sample: { at: NOW - ago, values: {} } });
const ble = (ago) => reading(2000, ago);
const cloud = (ago) => reading(30_000, ago);

test.each([
  ['fresh for three Bluetooth intervals', { ble: ble(6000) }, { ble: true }, 'ble', 'ble', false],
  ['stale after them, though connected', { ble: ble(6001) }, { ble: true }, 'ble', 'ble', true],
  [
    'Bluetooth goes before a newer report',
    { ble: ble(1500), cloud: cloud(100) },
    { ble: true, cloud: true },
    'ble',
    'ble',
    false,
  ],
  [
    'fresh for three Wi‑Fi intervals',
    { cloud: cloud(90_000) },
    { cloud: true },
    'wifi',
    'cloud',
    false,
  ],
  [
    'offline once the unit stops reporting',
    { cloud: cloud(90_001) },
    { cloud: true },
    'offline',
    'cloud',
    true,
  ],
  ['offline when the phone is', { cloud: cloud(1000) }, {}, 'offline', 'cloud', false],
  [
    'a change to Wi‑Fi never goes back in time',
    { ble: ble(10_000), cloud: cloud(25_000) },
    { cloud: true },
    'wifi',
    'ble',
    false,
  ],
  ['a clock set back makes nothing fresh', { ble: ble(-60_000) }, {}, 'offline', 'ble', true],
])('%s', (_, readings, paths, connection, source, stale) => {
  const { status } = deriveStatus(readings, paths, NOW);
  expect(status).toEqual({ connection, source, stale, sample: readings[source].sample });
});

test('it says when to look again', () => {
  expect(deriveStatus({ ble: ble(1000) }, { ble: true }, NOW).validUntil).toBe(NOW + 5000);
});
