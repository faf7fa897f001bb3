import { MINUTE } from '@sunberth/core/clock';
import { WRITE } from '@sunberth/core/link/frames';
import { rawValuesOf } from '@sunberth/core/parameters/values';
import { expect, test } from 'vitest';
import { createHeadlessPlatform } from '../../../dev/phone/headlessPlatform';
import { sampleUnit } from '../../../dev/units/sampleDumps';
import { createVirtualClock } from '../../../dev/virtualClock';
import { createNearbyRadio } from '../../../dev/world/nearbyRadio';
import { createPhoneStore } from '../../../dev/world/phoneConditions';
import { startServices } from '../startServices';

async function openController() {
  const clock = createVirtualClock();
  const device = sampleUnit('controller', { registers: { 0xe004: [0] } });
  const radio = createNearbyRadio({
    clock,
    label: '',
    name: 'BT-TH-1',
    rssi: -60,
    units: [device],
  });
  const phone = createPhoneStore();
  const platform = createHeadlessPlatform({ clock, phone, nearby: [radio] });
  const { devices, parameters } = await startServices(platform);
  const { deviceId: id } = await clock.until(devices.add(radio));
  const load = () => clock.until(parameters.load(id));
  const state = () => parameters.store.getState()[id];
  const save = (target) => clock.until(parameters.save(id, state().reading, target));
  await load();
  return { clock, device, radio, phone, platform, devices, parameters, id, load, state, save };
}

test('nothing is written if the panel changed a value since it was reviewed', async () => {
  const { device, save } = await openController();
  device.registers.set(0xe008, 138);
  expect(await save({ floatV: 139 })).toBe('changedMeanwhile');
  expect(device.registers.get(0xe009)).toBe(138);
});

test('undo after a cut and a retry does not stop at the half-saved state', async () => {
  const { clock, device, radio, load, state, save } = await openController();
  const { answer } = device;
  device.answer = (frame) => {
    if (frame[1] !== WRITE) return answer(frame);
    device.answer = answer;
    answer(frame);
    radio.drop();
  };
  await save({ absorptionV: 142, floatV: 136 });
  expect(state().reading).toBeUndefined();

  await clock.advance(MINUTE);
  await load();
  await save({ absorptionV: 142 });
  expect(rawValuesOf(state().reading.settings)).toMatchObject({ absorptionV: 142, floatV: 136 });
  expect(state().undo).toEqual({ absorptionV: 144, floatV: 138 });
});

test('a save that changes nothing does not use up the undo', async () => {
  const { state, save } = await openController();
  await save({ batteryType: 3 });
  await save({ absorptionV: 140 });
  expect(state().undo).toMatchObject({ batteryType: 0, absorptionV: 144 });
});

test('chemistry and undo are not lost on a restart, nor kept for a forgotten device', async () => {
  const { radio, platform, parameters, id, save } = await openController();
  parameters.setChemistry(id, 'gel');
  await save({ floatV: 136 });
  radio.set({ inRange: false });

  const restarted = await startServices(platform);
  await restarted.parameters.load(id);
  expect(restarted.parameters.store.getState()[id]).toMatchObject({
    freshness: 'old',
    reading: { systemV: 12 },
    chemistry: 'gel',
    undo: { floatV: 138 },
  });
  restarted.devices.forget(id);
  expect(await restarted.storage.keys('parameters')).toEqual([]);
});

test('the file dialog does not cost the link, though it puts the app in the background', async () => {
  const { clock, radio, phone, platform, parameters } = await openController();
  let closeDialog;
  platform.files.pick = () => new Promise((resolve) => (closeDialog = resolve));
  const picking = parameters.pickFile({});
  phone.setState({ foreground: false });
  await clock.advance(5 * MINUTE);
  expect(radio.isConnected()).toBe(true);

  closeDialog('cancelled');
  await picking;
  await clock.advance(5 * MINUTE);
  expect(radio.isConnected()).toBe(false);
});
