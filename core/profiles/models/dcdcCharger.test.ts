import { describe, expect, it } from 'vitest';
import { inspectUnit } from '../../../dev/units/inspectDump';
import { sampleDump } from '../../../dev/units/sampleDumps';
import { CHARGE_STAGES } from '../../values';

describe('a DC-DC charger', () => {
  it('never counts the alternator as load or as solar', async () => {
    const { values, parameters } = await inspectUnit(sampleDump('dcdc'));
    expect(values).toEqual({
      socPct: 64,
      batteryV: 13.4,
      chargeA: 30,
      deviceTempC: 31,
      batteryTempC: 25,
      alternatorV: 13.9,
      alternatorA: 22.3,
      alternatorW: 310,
      solarV: 20,
      solarA: 5.5,
      solarW: 110,
      chargeStage: CHARGE_STAGES.indexOf('alternatorDirect'),
      chargeTodayWh: 666,
      chargeTotalWh: 70_000,
    });
    expect(parameters.chargeCurrentA).toBe(30);
    expect(parameters).not.toHaveProperty('loadMode');
  });

  it('does not read its fault bits as a controller’s', async () => {
    const { alarms } = await inspectUnit(
      sampleDump('dcdc', { registers: { 0x121: [0x0820] }, without: [0x122] }),
    );
    expect(alarms).toMatchObject([{ key: 'alternatorOverCurrent' }, { code: 214 }]);
  });
});
