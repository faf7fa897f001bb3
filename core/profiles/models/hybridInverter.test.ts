import { describe, expect, it } from 'vitest';
import { inspectUnit } from '../../../dev/units/inspectDump';
import { sampleDump } from '../../../dev/units/sampleDumps';
import { CHARGE_STAGES, INPUT_SOURCES, INVERTER_MODES } from '../../values';
import { hybridInverter } from './hybridInverter';

const inspect = (changes) => inspectUnit(sampleDump('hybridInverter', changes));

describe('a hybrid inverter', () => {
  it('is not read as a controller', async () => {
    const report = await inspect();
    expect(report).toMatchObject({
      type: 'inverter',
      firmwareVersion: '8.18',
      parameters: { absorptionV: 57.6, cutoffV: 48.8, outputV: 230 },
    });
    expect(report.values).toEqual({
      socPct: 55,
      batteryV: 53.1,
      batteryA: 10,
      batteryTempC: 21.5,
      solarV: 180,
      solarA: 3,
      solarW: 750,
      chargeStage: CHARGE_STAGES.indexOf('bulk'),
      inverterMode: INVERTER_MODES.indexOf('inverting'),
      inputSource: INPUT_SOURCES.indexOf('battery'),
      acInV: 0,
      acInHz: 0,
      acOutV: 230,
      acOutHz: 50,
      acOutW: 175,
      deviceTempC: 35.5,
      solarTodayWh: 1300,
      loadTodayWh: 900,
      solarTotalWh: 7_000_000,
      loadTotalWh: 5_297_500,
    });
  });

  it('does not share its name with other models, whose settings files would then fit it', async () => {
    expect((await inspect({ registers: { 0x1b: [35] } })).model).toBe('SRNE #35');
  });

  it('is asked for at most 20 registers at a time', () => {
    expect(hybridInverter.blocks.filter(({ first, last }) => last - first >= 20)).toEqual([]);
  });

  it('reads a unit with one input and one phase that ignores what it lacks', async () => {
    const { values } = await inspect({
      without: [0x10f, 0x110, 0x111, 0x232],
      silentWhenUnknown: true,
    });
    expect(values).toMatchObject({ solarW: 540, acOutW: 175 });
  });

  it.each([
    [2, 1235, 'mains'],
    [2, 0, 'starting'],
    [3, 1200, 'inverting'],
    [4, 2300, 'mains'],
    [10, 0, 'fault'],
    [11, 0, undefined],
  ])('tells the two forms of state %i apart, at an output of %i', async (state, output, mode) => {
    const { values } = await inspect({ registers: { 0x210: [state], 0x216: [output] } });
    expect(INVERTER_MODES[values.inverterMode]).toBe(mode);
  });

  it('reads faults as numbers, not bits, and keeps a disputed one raw', async () => {
    expect((await inspect({ registers: { 0x204: [1, 14, 0, 59] } })).alarms).toMatchObject([
      { key: 'batteryVoltageLow' },
      { key: 'inverterOverload' },
      { key: 'unnamed', code: 759 },
    ]);
  });
});
