import { describe, expect, it } from 'vitest';
import { inspectDump, inspectUnit } from '../../dev/units/inspectDump';
import { sampleDump } from '../../dev/units/sampleDumps';
import { replayDump } from '../../dev/units/stockUnit';
import { watchOwnUnit, watchStockUnit } from '../../dev/units/watchUnits';
import { readDump } from './dump';
import { wordsToBytes } from './frames';

const share = async ({ clock, unit }) =>
  JSON.parse(JSON.stringify(await clock.until(readDump(unit))));

describe('a shared dump', () => {
  it.each(['controller', 'dcdc', 'battery', 'hybridInverter', 'renogyInverter'])(
    'replays as the %s that it came from, without its serial',
    async (id) => {
      const watch = await watchStockUnit(id, {
        registers: { 0x18: [1, 2], 0x35: [83], 5110: [12_336] },
      });
      const dump = await share(watch);
      expect(await inspectDump(dump)).toEqual([await inspectUnit(sampleDump(id))]);
      const [{ registers, days }] = replayDump(dump);
      expect([0x18, 0x19, 0x35, 5110].filter((register) => registers.has(register))).toEqual([]);
      expect(days).toEqual(watch.device.days);
    },
  );

  it('does not give away the serial that binds one of our units', async () => {
    const watch = await watchOwnUnit({ radioName: 'SB-CU4-1A2B' });
    const dump = await share(watch);
    const bytes = Buffer.from(wordsToBytes(Object.values(dump.units[0].registers).flat()));
    expect(bytes.includes('Water pump')).toBe(true);
    expect(bytes.includes(watch.device.serial.slice(4, 8))).toBe(false);
    expect(dump.radioName).toBe('SB');
    expect(await inspectDump(dump)).toMatchObject([
      { type: 'cu4', values: { socPct: 78 }, parameters: { absorptionV: 14.4 } },
    ]);
  });
});

describe('inspecting a dump', () => {
  it('does not pass a guess at the system voltage off as known', async () => {
    const unit = sampleDump('controller', { registers: { 0x101: [405] } });
    expect(await inspectUnit(unit)).toMatchObject({
      guessedSystemV: 36,
      parameters: { absorptionV: 43.2 },
    });
  });

  it('does not report an empty hub when two units have one address', async () => {
    const units = [sampleDump('battery'), sampleDump('battery')];
    await expect(inspectDump({ units })).rejects.toThrow('same address');
  });
});
