import { describe, expect, it, vi } from 'vitest';
import { watchOwnUnit, watchStockUnit } from '../../dev/units/watchUnits';
import { joinWifi, readWifiStatus, scanWifi, wifiCredentialsSchema } from './wifi';

const credentials = {
  ssid: 'Camping Süd ☀ ',
  password: ' pass wörd, and long enough for three packets ',
};

describe('Wi‑Fi set-up', () => {
  it.each(['online', 'wrongPassword', 'noSuchNetwork', 'noInternet'])(
    'hands over name and password unchanged, and reports %s',
    async (outcome) => {
      const router = vi.fn(() => outcome);
      const { clock, unit } = await watchOwnUnit({ joinWifi: router, packetBytes: 20 });
      expect(await clock.until(joinWifi(unit, credentials))).toBe(outcome);
      expect(router.mock.calls).toEqual([[credentials.ssid, credentials.password]]);
      expect(await clock.until(readWifiStatus(unit))).toEqual({
        state: outcome,
        ssid: credentials.ssid,
      });
    },
  );

  it('does not give the outcome of the attempt before', async () => {
    const { clock, unit, device } = await watchOwnUnit({ joinWifi: () => 'online' });
    device.state.wifi = { state: 'wrongPassword', ssid: credentials.ssid };
    expect(await clock.until(joinWifi(unit, credentials))).toBe('online');
  });

  it('gives up on a unit that never finishes joining', async () => {
    const { clock, unit } = await watchOwnUnit({ joinWifi: () => 'joining' });
    await expect(clock.until(joinWifi(unit, credentials))).rejects.toMatchObject({
      failure: 'expired',
    });
  });

  it('lists each visible network once, strongest first', async () => {
    const { clock, unit, device } = await watchOwnUnit();
    const van = { ssid: 'Van', rssi: -40, secured: true };
    const site = { ssid: 'Site', rssi: -62, secured: false };
    device.state.networks = [{ ...site, rssi: -88 }, site, { ...van, ssid: '' }, van];
    expect(await clock.until(scanWifi(unit))).toEqual([van, site]);
  });

  it.each([
    ['', 'password', false],
    ['ü'.repeat(17), 'password', false],
    ['Van', 'short', false],
    ['Van', 'z'.repeat(64), false],
    ['Van', 'a'.repeat(64), true],
    ['Van', '', true],
  ])('counts bytes as Wi‑Fi does: "%s" with "%s"', (ssid, password, valid) => {
    expect(wifiCredentialsSchema.safeParse({ ssid, password }).success).toBe(valid);
  });

  it('is never sent to a stock unit', async () => {
    await expect(joinWifi((await watchStockUnit('controller')).unit, credentials)).rejects.toThrow(
      'does not speak',
    );
  });
});
