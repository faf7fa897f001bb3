import { describe, expect, it } from 'vitest';
import { sampleUnit } from '../../dev/units/sampleDumps';
import { losing, stored, watchFor } from '../../dev/units/watchUnits';
import { MINUTE, SECOND } from '../clock';
import { bytesToWords, sealFrame } from './frames';

const readsOf = ({ requests }, register, count) =>
  requests.filter((each) => each.register === register && each.operand === count);

describe('what a unit lacks', () => {
  it.each([
    ['refuses', false, 0],
    ['ignores', true, 1],
  ])(
    'falls back to 34 registers when a controller %s 35, and remembers',
    async (_how, silentWhenUnknown, rechecks) => {
      const device = sampleUnit('controller', { without: [0x122], silentWhenUnknown });
      const first = await watchFor(MINUTE, [device]);
      expect(first.latest(16)).toMatchObject({ values: { batteryV: 13.3 }, faults: [] });
      expect(readsOf(first, 0x100, 35)).toHaveLength(silentWhenUnknown ? 5 : 1);

      const next = await watchFor(10, [device], { known: stored(first) });
      expect(next.samples).toHaveLength(1);
      await next.clock.advance(MINUTE);
      expect(readsOf(next, 0x100, 35)).toHaveLength(rechecks);
    },
  );

  it('does not call a controller healthy because only the length of the read was refused', async () => {
    const device = sampleUnit('controller', { registers: { 0x122: [1] } });
    const tooMany = sealFrame([16, 0x83, 3]);
    const answer = (frame) => (bytesToWords(frame)[2] > 34 ? tooMany : device.answer(frame));
    expect((await watchFor(5 * SECOND, [{ answer }])).latest(16).faults).toEqual([102]);
  });

  it.each([false, true])(
    'reads round registers that are missing inside a block (silently: %s)',
    async (silentWhenUnknown) => {
      const whole = await watchFor(SECOND, [sampleUnit('hybridInverter')]);
      const without = [0x105, 0x10d, 0x21d, 0xf033];
      const holed = sampleUnit('hybridInverter', { without, silentWhenUnknown });
      const { samples, latest } = await watchFor(2 * MINUTE, [holed]);
      expect(latest(1).values).toEqual(whole.latest(1).values);
      for (const { values } of samples) expect(latest(1).values).toMatchObject(values);
    },
  );

  it('shows first values in seconds, however many blocks a unit ignores', async () => {
    const without = [4009, 4327, 4332, 4398, 4405];
    const device = sampleUnit('renogyInverter', { without, silentWhenUnknown: true });
    const { clock, latest } = await watchFor(8 * SECOND, [device]);
    expect(latest(32).values.acOutV).toBe(119.5);
    await clock.advance(MINUTE);
    expect(latest(32).values.acOutW).toBe(115);
  });

  it('does not ask again for an optional block, and carries on with the rest', async () => {
    const watch = await watchFor(MINUTE, [sampleUnit('renogyInverter', { without: [4327] })]);
    expect(readsOf(watch, 4327, 6)).toHaveLength(1);
    expect(watch.latest(32).values.acOutW).toBe(115);
    expect(watch.latest(32).values).not.toHaveProperty('socPct');
  });

  it('leaves a block that timed out unknown, not 0 or half, and reads it again', async () => {
    const lost = new Set();
    const { clock, latest } = await watchFor(5 * SECOND, [
      losing(sampleUnit('hybridInverter', { registers: { 0x232: [25] } }), lost),
    ]);
    lost.add(0x232).add(0x204);
    await clock.advance(MINUTE);
    expect(latest(1).values.acOutV).toBe(230);
    expect(latest(1).values).not.toHaveProperty('acOutW');
    expect(latest(1)).not.toHaveProperty('faults');

    lost.clear();
    await clock.advance(10 * SECOND);
    expect(latest(1)).toMatchObject({ values: { acOutW: 200 }, faults: [] });
  });

  it('does not halve a sum because the second phase’s first replies were lost', async () => {
    const lost = new Set([0x232]);
    const device = sampleUnit('hybridInverter', { registers: { 0x232: [25] } });
    const { clock, samples } = await watchFor(5 * SECOND, [losing(device, lost)]);
    lost.clear();
    await clock.advance(10 * SECOND);
    expect(new Set(samples.map(({ values }) => values.acOutW))).toEqual(new Set([undefined, 200]));
  });

  it('gets back a block that only a bad signal had hidden', async () => {
    const known = stored(await watchFor(MINUTE, [losing(sampleUnit('battery'), new Set([5106]))]));
    expect(known[0].lacks).toEqual({ '5106+2': 'ignored' });
    const { latest } = await watchFor(MINUTE, [sampleUnit('battery')], { known });
    expect(latest(48).faults).toEqual([]);
  });
});
