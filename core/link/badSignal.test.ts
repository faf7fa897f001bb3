import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { expect, it } from 'vitest';
import { sampleUnit } from '../../dev/units/sampleDumps';
import { watchStockUnit, watchUnits } from '../../dev/units/watchUnits';
import { MINUTE } from '../clock';

it.each(['controller', 'dcdc', 'battery', 'hybridInverter', 'renogyInverter'])(
  'shows no wrong value of a %s when a fifth of its replies are lost, damaged or late',
  async (id) => {
    const [right] = (await watchStockUnit(id)).samples;
    const generator = xoroshiro128plus(id.length);
    const below = (limit) => unsafeUniformIntDistribution(0, limit - 1, generator);
    const seen = [];

    for (const silentWhenUnknown of [false, true, false, true]) {
      const device = sampleUnit(id, { silentWhenUnknown });
      const answer = (frame) => {
        peripheral.conditions.corrupt = below(15) === 0;
        peripheral.conditions.delayMs = below(15) === 0 ? below(7000) : 60;
        return below(15) === 0 ? undefined : device.answer(frame);
      };
      const { clock, peripheral, samples } = watchUnits([{ answer }]);
      await clock.advance(2 * MINUTE);
      seen.push(...samples);
    }

    expect(seen.length).toBeGreaterThan(30);
    for (const { values } of seen) expect(right.values).toMatchObject(values);
  },
);
