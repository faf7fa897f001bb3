import { describe, expect, it } from 'vitest';
import { watchStockUnit } from '../../dev/units/watchUnits';
import { openDailyLog } from './dailyLog';

async function daysOf(id, changes, span = { skip: 0, count: 100 }) {
  const { clock, unit } = await watchStockUnit(id, changes);
  const collect = async () => {
    const days = [];
    for await (const day of (await openDailyLog(unit)).read(span)) days.push(day);
    return days;
  };
  return clock.until(collect());
}

const day = (wh) => [125, 144, 0, 0, 300, 0, 0, 0, wh, 0];

describe('a stock unit’s daily log', () => {
  it('takes a controller’s register as the index of a day', async () => {
    expect(await daysOf('controller', {}, { skip: 0, count: 2 })).toEqual([
      { daysAgo: 0, solarWh: 666, loadWh: 210, peakW: 290 },
      { daysAgo: 1, solarWh: 1240, loadWh: 395, peakW: 315 },
    ]);
  });

  it('resumes where an earlier read ended', async () => {
    expect(await daysOf('controller', {}, { skip: 2, count: 5 })).toMatchObject([
      { daysAgo: 2, solarWh: 300 },
    ]);
  });

  it('reads no further back than the unit has run, or keeps', async () => {
    expect(await daysOf('controller', { registers: { 0x115: [2] } })).toHaveLength(2);
    expect(await daysOf('controller', { registers: { 0x115: [555] } })).toHaveLength(3);
  });

  it('makes no day of blank or erased records, and no solar of a DC-DC charger’s total', async () => {
    const days = [Array(10).fill(0), Array(10).fill(0xffff), day(900)];
    expect(await daysOf('dcdc', { days })).toEqual([{ daysAgo: 2, chargeWh: 900, peakW: 300 }]);
  });

  it('starts a hybrid inverter’s seven days with yesterday', async () => {
    const days = await daysOf('hybridInverter');
    expect([days.length, days[0]]).toEqual([7, { daysAgo: 1, solarWh: 4100, loadWh: 3500 }]);
  });

  it('is absent on a battery', async () => {
    expect(await openDailyLog((await watchStockUnit('battery')).unit)).toBeUndefined();
  });
});
