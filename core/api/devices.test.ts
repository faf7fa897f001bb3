import { expect, test } from 'vitest';
import { listDevices } from './devices';

test('a newer server’s values and capabilities do not cost an older app its device list', () => {
  const ts = '2027-06-08T12:00:00.000Z';
  const telemetry = { deviceId: '1', ts, ageMs: 0, intervalS: 30, source: 'cloud' };
  const [device] = listDevices.response.parse([
    {
      ...{ id: '1', serial: 'CU4-1', model: 'CU4', type: 'cu4', nickname: 'Camper' },
      ...{ firmwareVersion: '2.0.0', channelNames: [], boundAt: ts, lastSeenAt: ts },
      capabilities: ['wifi', 'dimmers'],
      telemetry: { ...telemetry, values: { socPct: 82, windW: 40 } },
    },
  ]);
  expect(device.capabilities).toEqual(['wifi']);
  expect(device.telemetry.values).toStrictEqual({ socPct: 82 });
});
