import { MINUTE } from '@sunberth/core/clock';
import { expect, test } from 'vitest';
import { createHeadlessPlatform } from '../../../dev/phone/headlessPlatform';
import { MODELS } from '../../../dev/rig/models';
import { createRigUnit } from '../../../dev/rig/rigUnit';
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

test('meeting a known unit again after a restart does not rewrite and redraw the list', async () => {
  const clock = createVirtualClock();
  const unit = createRigUnit('cu4', MODELS.cu4, clock);
  const before = await startServices(createHeadlessPlatform({ clock, nearby: [unit] }));
  const { storage } = before.platform;
  await clock.until(before.devices.add(unit));
  await clock.advance(MINUTE);

  const nearby = [createRigUnit('cu4', MODELS.cu4, clock)];
  const { devices } = await startServices(createHeadlessPlatform({ clock, nearby, storage }));
  const stored = devices.get(unit.serial);
  await clock.advance(MINUTE);
  expect(devices.unit(unit.serial)).toBeDefined();
  expect(devices.get(unit.serial)).toBe(stored);
});

test('picking a hub whose first pack was forgotten leads to a device that is in the list', async () => {
  const clock = createVirtualClock();
  const units = [48, 49].map((address) => sampleUnit('battery', { address, answersAt255: false }));
  const hub = createNearbyRadio({ clock, label: 'Hub', name: 'BT-TH-1', rssi: -60, units });
  const { devices } = await startServices(createHeadlessPlatform({ clock, nearby: [hub] }));
  const { deviceId } = await clock.until(devices.add(hub));
  await clock.advance(2 * MINUTE);

  devices.forget(deviceId);
  expect(await devices.add(hub)).toEqual({ deviceId });
  expect(devices.get(deviceId)).toBeDefined();
});

test('a forgotten unit can be added again when the phone has given its radio a new id', async () => {
  const clock = createVirtualClock();
  const unit = createRigUnit('cu4', MODELS.cu4, clock);
  const { devices } = await startServices(createHeadlessPlatform({ clock, nearby: [unit] }));
  await clock.until(devices.add(unit));
  devices.forget(unit.serial);
  await clock.advance(MINUTE);

  unit.radioId = 'paired anew';
  await clock.until(devices.add(unit));
  expect(devices.get(unit.serial).radio.id).toBe('paired anew');
});
