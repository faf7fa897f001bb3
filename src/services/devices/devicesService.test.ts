import { MINUTE } from '@sunberth/core/clock';
import { expect, test } from 'vitest';
import { createHeadlessPlatform } from '../../../dev/phone/headlessPlatform';
import { sampleUnit } from '../../../dev/units/sampleDumps';
import { createVirtualClock } from '../../../dev/virtualClock';
import { createNearbyRadio } from '../../../dev/world/nearbyRadio';
import { startServices } from '../startServices';
import { deviceName } from './deviceName';

test('a pack forgotten on a hub stays forgotten until the owner picks that hub again', async () => {
  const clock = createVirtualClock();
  const units = [48, 49].map((address) => sampleUnit('battery', { address, answersAt255: false }));
  const hub = createNearbyRadio({ clock, label: 'Hub', name: 'BT-TH-1', rssi: -60, units });
  const { devices, language, storage } = await startServices(
    createHeadlessPlatform({ clock, nearby: [hub] }),
  );
  const names = () => devices.list().map((device) => deviceName(device, language.i18n));

  await clock.until(devices.add(hub));
  await clock.advance(2 * MINUTE);
  expect(names()).toEqual(['Battery', 'Battery 2']);

  const second = devices.list()[1].id;
  devices.forget(second);
  hub.drop();
  await clock.advance(6 * MINUTE);
  expect(names()).toEqual(['Battery']);
  expect(
    (await storage.keys('')).filter((key) => decodeURIComponent(key).includes(second)),
  ).toEqual([]);

  await clock.until(devices.add(hub));
  await clock.advance(2 * MINUTE);
  expect(names()).toEqual(['Battery', 'Battery 2']);
});
