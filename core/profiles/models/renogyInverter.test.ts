import { describe, expect, it } from 'vitest';
import { inspectUnit } from '../../../dev/units/inspectDump';
import { textWords } from '../../../dev/units/ownRegisters';
import { sampleDump } from '../../../dev/units/sampleDumps';
import { CHARGE_STAGES, INPUT_SOURCES, INVERTER_MODES } from '../../values';

const inspect = (changes) => inspectUnit(sampleDump('renogyInverter', changes));

describe('a Renogy inverter', () => {
  it('reads right, with a charging current as positive', async () => {
    expect((await inspect()).values).toEqual({
      acInV: 120,
      acInHz: 59.98,
      acOutV: 119.5,
      acOutHz: 60,
      acOutW: 115,
      socPct: 71,
      batteryV: 52.4,
      batteryA: 20,
      deviceTempC: 41,
      solarV: 80,
      solarA: 5,
      solarW: 400,
      chargeStage: CHARGE_STAGES.indexOf('bulk'),
      inverterMode: INVERTER_MODES.indexOf('mains'),
      inputSource: INPUT_SOURCES.indexOf('mains'),
    });
  });

  it('is recognised without its name, but then the current’s sign is not guessed', async () => {
    const report = await inspect({ without: [4311], silentWhenUnknown: true });
    expect(report).toMatchObject({ type: 'inverter', values: { acOutV: 119.5 } });
    expect(report.values).not.toHaveProperty('batteryA');
  });

  it('leaves out the registers that mean something else on the RIV1230PCH', async () => {
    const { values } = await inspect({
      registers: { 4311: textWords('RIV1230PCH-23S', 8), 4005: [5000] },
    });
    expect([values.acInV, values.acOutV, values.acOutHz, values.batteryV]).toEqual([
      120,
      undefined,
      undefined,
      undefined,
    ]);
  });
});
