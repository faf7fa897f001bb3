import { describe, expect, it } from 'vitest';
import { inspectUnit } from '../../../dev/units/inspectDump';
import { textWords } from '../../../dev/units/ownRegisters';
import { sampleDump } from '../../../dev/units/sampleDumps';
import { CHARGE_STAGES } from '../../values';

const inspect = (registers) => inspectUnit(sampleDump('controller', { registers }));
const faultsOf = async (registers) => (await inspect(registers)).alarms.map(({ key }) => key);

describe('a charge controller', () => {
  it('reads right', async () => {
    const report = await inspect();
    expect(report).toMatchObject({
      type: 'charge_controller',
      model: 'RNG-CTRL-RVR40',
      firmwareVersion: '1.2.4',
      capabilities: ['params_write', 'history'],
      parameters: { absorptionV: 14.4, floatV: 13.8, cutoffV: 11.1, absorptionMin: 120 },
      alarms: [],
    });
    expect(report.values).toEqual({
      socPct: 82,
      batteryV: 13.3,
      chargeA: 15.1,
      deviceTempC: 27,
      batteryTempC: 25,
      loadW: 20,
      solarV: 18.4,
      solarA: 11.2,
      solarW: 201,
      chargeStage: CHARGE_STAGES.indexOf('bulk'),
      solarTodayWh: 666,
      chargeTodayWh: 666,
      loadTodayWh: 210,
      solarTotalWh: 70_000,
      chargeTotalWh: 70_000,
      loadTotalWh: 12_000,
    });
  });

  it('does not read frost as 129 °C', async () => {
    expect((await inspect({ 0x103: [0x8190] })).values).toMatchObject({
      deviceTempC: -1,
      batteryTempC: -16,
    });
  });

  it('doubles the stored settings on a 24 V bank, but not the live voltage', async () => {
    expect(await inspect({ 0x101: [293] })).toMatchObject({
      values: { batteryV: 29.3 },
      parameters: { absorptionV: 28.8, cutoffDelayS: 5 },
    });
  });

  it('finds faults in either register of a Rover', async () => {
    expect(await faultsOf({ 0x121: [0, 0x21] })).toEqual(['batteryOverDischarged', 'deviceTooHot']);
    expect(await faultsOf({ 0x121: [0x101, 0] })).toEqual([
      'batteryOverDischarged',
      'solarShortCircuit',
    ]);
  });

  it('does not guess at the first fault register of an unknown model', async () => {
    expect(await faultsOf({ 0x0c: textWords('ML2440', 8), 0x121: [0x800, 4] })).toEqual([
      'unnamed',
      'batteryVoltageLow',
    ]);
  });

  it('leaves out a stage that it has no name for, and keeps the rest', async () => {
    const { values } = await inspect({ 0x120: [9] });
    expect([values.chargeStage, values.batteryV]).toEqual([undefined, 13.3]);
  });
});
