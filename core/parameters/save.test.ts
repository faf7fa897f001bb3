import { expect, test } from 'vitest';
import { watchOwnUnit, watchStockUnit } from '../../dev/units/watchUnits';
import { WRITE } from '../link/frames';
import { readSettings } from '../profiles/readSettings';
import { saveSettings } from './save';
import { rawValuesOf } from './values';

const USER_TYPE = { registers: { 0xe004: [0] } };

async function save({ clock, unit, requests }, target) {
  const before = await clock.until(readSettings(unit));
  const { outcomes, reading } = await clock.until(saveSettings(unit, before, target));
  return {
    statuses: Object.fromEntries(outcomes.map(({ setting, status }) => [setting.key, status])),
    values: reading && rawValuesOf(reading.settings),
    written: requests.filter(({ fn }) => fn === WRITE).map(({ register }) => register),
  };
}

/** Runs `effect` after the unit has taken a write, and sends what it returns. */
function afterWrites({ device }, effect) {
  const { answer } = device;
  device.answer = (frame) => (frame[1] === WRITE ? effect(answer(frame)) : answer(frame));
}

test('a write that a preset acknowledges and ignores is not reported as saved', async () => {
  const { statuses } = await save(await watchStockUnit('controller'), {
    absorptionV: 142,
    duskV: 7,
  });
  expect(statuses).toEqual({ absorptionV: 'presetType', duskV: 'saved' });
});

test('a battery that dictates the voltage is named as the reason', async () => {
  const inverter = await watchStockUnit('hybridInverter', { registers: { 0xe215: [1] } });
  expect((await save(inverter, { floatV: 135 })).statuses).toEqual({ floatV: 'bmsLinked' });
});

test('a value that leans on one that was ignored is not written', async () => {
  const inverter = await watchStockUnit('hybridInverter', { registers: { 0xe215: [1] } });
  const { statuses, values } = await save(inverter, { floatV: 139, absorptionReturnV: 137 });
  expect(statuses).toEqual({ floatV: 'bmsLinked', absorptionReturnV: 'heldBack' });
  expect(values.absorptionReturnV).toBe(130);
});

test('a refusal keeps the unit’s own reason', async () => {
  expect((await save(await watchOwnUnit(), { capacityAh: 9000 })).statuses).toEqual({
    capacityAh: 'outOfRange',
  });
});

test('a read-only setting, or one that the model lacks, is never written', async () => {
  const inverter = await watchStockUnit('hybridInverter');
  expect((await save(inverter, { outputV: 1200, outputHz: 6000, duskV: 5 })).written).toEqual([]);
});

test('the old voltages are not shown after a change of battery type', async () => {
  const { statuses, values } = await save(await watchStockUnit('controller'), { batteryType: 3 });
  expect(statuses).toEqual({ batteryType: 'saved' });
  expect(values.absorptionV).toBe(142);
});

test('values that a change of type reloads are put back', async () => {
  const controller = await watchStockUnit('controller');
  let writes = 0;
  afterWrites(controller, (reply) => {
    if (writes++ === 0) controller.device.registers.set(0xe009, 139);
    return reply;
  });
  const { statuses, values } = await save(controller, {
    batteryType: 0,
    absorptionV: 142,
    floatV: 138,
  });
  expect(statuses).toEqual({ batteryType: 'saved', absorptionV: 'saved' });
  expect(values).toMatchObject({ absorptionV: 142, floatV: 138 });
});

test('nothing follows a battery type that was not taken', async () => {
  const controller = await watchStockUnit('controller');
  afterWrites(controller, (reply) => (controller.device.registers.set(0xe004, 2), reply));
  const { statuses, written } = await save(controller, { batteryType: 0, absorptionV: 142 });
  expect(statuses).toEqual({ batteryType: 'ignored', absorptionV: 'notSent' });
  expect(written).toEqual([0xe004]);
});

test('a lost acknowledgement is not a failure when the read-back agrees', async () => {
  const controller = await watchStockUnit('controller', USER_TYPE);
  afterWrites(controller, () => undefined);
  expect((await save(controller, { floatV: 136 })).statuses).toEqual({ floatV: 'saved' });
});

test('a write that was lost on the way is not called ignored', async () => {
  const controller = await watchStockUnit('controller', USER_TYPE);
  const { answer } = controller.device;
  controller.device.answer = (frame) => (frame[1] === WRITE ? undefined : answer(frame));
  expect((await save(controller, { floatV: 136 })).statuses).toEqual({ floatV: 'failed' });
});

test('a value that the unit rounds is not reported as saved', async () => {
  const controller = await watchStockUnit('controller', USER_TYPE);
  afterWrites(controller, (reply) => (controller.device.registers.set(0xe009, 135), reply));
  expect((await save(controller, { floatV: 136 })).statuses).toEqual({ floatV: 'altered' });
});

test('a unit that falls silent leaves no value claimed that was not read back', async () => {
  const controller = await watchStockUnit('controller', USER_TYPE);
  let writes = 0;
  afterWrites(controller, (reply) => {
    controller.peripheral.conditions.silent = ++writes === 2;
    return reply;
  });
  expect(
    (await save(controller, { equaliseV: 150, absorptionV: 148, floatV: 139 })).statuses,
  ).toEqual({
    equaliseV: 'saved',
    absorptionV: 'unconfirmed',
    floatV: 'notSent',
  });
});
