import { describe, expect, it } from 'vitest';
import { inspectUnit } from '../../../dev/units/inspectDump';
import { sampleDump } from '../../../dev/units/sampleDumps';

const inspect = (registers, radioName) =>
  inspectUnit(sampleDump('battery', { registers }), radioName);

describe('a battery', () => {
  it('reads right, leaving out unused slots and bits that are only states', async () => {
    const report = await inspect();
    expect(report).toMatchObject({
      type: 'bms',
      model: 'RBT100LFP12S-G1',
      capabilities: ['history'],
      alarms: [],
    });
    expect(report.values).toEqual({
      socPct: 63,
      batteryV: 13.3,
      batteryA: 5.2,
      remainingAh: 63,
      capacityAh: 100,
      cycles: 12,
      cellMinV: 3.3,
      cellMaxV: 3.4,
      cellMinC: 18,
      cellMaxC: 20,
      batteryTempC: 19,
    });
  });

  it('keeps the sign of frost and of discharge', async () => {
    expect((await inspect({ 5018: [0xfff6], 5042: [0xff74] })).values).toMatchObject({
      cellMinC: -1,
      batteryA: -1.4,
    });
  });

  it('drops the whole reply that makes a cell 22 V, and no other', async () => {
    const { values } = await inspect({ 5002: [220] });
    expect([values.cellMinV, values.cellMaxV, values.batteryV]).toEqual([
      undefined,
      undefined,
      13.3,
    ]);
  });

  it('reads cells in millivolts too', async () => {
    expect((await inspect({ 5001: [3312, 3320, 3305, 3318] })).values).toMatchObject({
      cellMinV: 3.305,
      cellMaxV: 3.32,
    });
  });

  it('shows no charge level above 100 %, and none without a capacity', async () => {
    expect((await inspect({ 5044: [1, 35_000] })).values.socPct).toBe(100);
    expect((await inspect({ 5046: [0, 0] })).values).not.toHaveProperty('socPct');
  });

  it.each([
    ['BT-TH-00A1B2C3    ', 5.2],
    ['RNGRBP123456', 52],
    ['RNGC123456', 52],
    ['RNGPRO125BAT', undefined],
  ])('scales the current of a pack that advertises as %s', async (name, amps) => {
    expect((await inspect({}, name)).values.batteryA).toBe(amps);
  });

  it('tells a protection from a warning', async () => {
    expect((await inspect({ 5106: [0x200e, 0x4004] })).alarms).toMatchObject([
      { key: 'tooColdToCharge', severity: 'fault' },
      { key: 'batteryVoltageLow', severity: 'warning' },
    ]);
  });
});
