import { describe, expect, it } from 'vitest';
import { sampleUnit } from '../../dev/units/sampleDumps';
import { createStockUnit } from '../../dev/units/stockUnit';
import { losing, stored, watchFor, watchOwnUnit, watchUnits } from '../../dev/units/watchUnits';
import { MINUTE, SECOND } from '../clock';

describe('a session', () => {
  it('polls every 2 s', async () => {
    const { clock, samples } = await watchOwnUnit();
    await clock.advance(20 * SECOND);
    expect(samples).toHaveLength(11);
  });

  it('starts a known stock unit with its live read', async () => {
    const known = stored(await watchFor(SECOND, [sampleUnit('controller')]));
    const { requests, samples } = await watchFor(10, [sampleUnit('controller')], { known });
    expect(requests).toMatchObject([{ address: 16, register: 0x100, operand: 35 }]);
    expect(samples).toHaveLength(1);
  });

  it('does not take the serial of one of our units from memory', async () => {
    const known = stored(await watchOwnUnit());
    const { unit } = await watchOwnUnit({ known, serial: 'CU4-0000-0000-0000-0001' });
    expect(unit.identity.serial).toBe('CU4-0000-0000-0000-0001');
  });

  it('notices that another kind of unit has taken a known one’s place', async () => {
    const known = stored(await watchFor(SECOND, [sampleUnit('controller')]));
    const { found, latest } = await watchFor(5 * SECOND, [sampleUnit('dcdc', { address: 16 })], {
      known,
    });
    expect(found.map(({ identity }) => identity.profile)).toEqual(['dcdc']);
    expect(latest(16).values).not.toHaveProperty('loadW');
  });

  it('does not demote a known unit because its name was lost on the way', async () => {
    const known = stored(await watchFor(SECOND, [sampleUnit('controller')]));
    const watch = await watchFor(MINUTE, [losing(sampleUnit('controller'), new Set([0x0c]))], {
      known,
    });
    expect(stored(watch)).toEqual(known);
  });

  it('decodes a unit after all that interference made look like a stranger', async () => {
    const lost = new Set([0x0c]);
    const watch = await watchFor(12 * SECOND, [
      losing(sampleUnit('controller', { address: 1, answersAt255: false }), lost),
    ]);
    expect(stored(watch)).toMatchObject([{ type: 'other' }]);
    lost.clear();
    await watch.clock.advance(MINUTE);
    expect(stored(watch)).toMatchObject([{ type: 'charge_controller' }]);
    expect(watch.latest(1).values.batteryV).toBe(13.3);
  });

  it('keeps one unit fresh while others have fallen silent, and takes them back', async () => {
    const pack = (address) => sampleUnit('battery', { address, answersAt255: false });
    const lost = new Set();
    const { clock, samples, latest, silences } = await watchFor(MINUTE, [
      pack(48),
      ...[49, 50, 51].map((address) => losing(pack(address), lost)),
    ]);
    [5000, 5017, 5042, 5106].forEach((register) => lost.add(register));
    await clock.advance(20 * SECOND);
    samples.length = 0;
    await clock.advance(MINUTE);
    expect(
      Math.max(...samples.slice(1).map(({ at }, index) => at - samples[index].at)),
    ).toBeLessThan(6 * SECOND);
    expect(silences).toEqual([]);

    lost.clear();
    await clock.advance(20 * SECOND);
    expect([49, 50, 51].map((address) => latest(address)?.values.batteryV)).toEqual([
      13.3, 13.3, 13.3,
    ]);
  });

  it('reports each long silence once, and recovers from it', async () => {
    const { clock, peripheral, silences, latest } = await watchOwnUnit();
    for (const count of [1, 2]) {
      peripheral.conditions.silent = true;
      await clock.advance(MINUTE);
      expect(silences).toHaveLength(count);
      peripheral.conditions.silent = false;
      await clock.advance(5 * SECOND);
      expect(clock.now() - latest(1).at).toBeLessThanOrEqual(2 * SECOND);
    }
  });

  it('turns no corrupt reply into a sample', async () => {
    const { clock, peripheral, samples } = await watchOwnUnit();
    peripheral.conditions.corrupt = true;
    await clock.advance(MINUTE);
    expect(samples).toHaveLength(1);
  });

  it('polls again only when every pause has ended', async () => {
    const { clock, unit, samples, silences } = await watchOwnUnit();
    const [first, second] = [unit.pausePolling(), unit.pausePolling()];
    first();
    first();
    await clock.advance(MINUTE);
    expect([samples.length, silences.length]).toEqual([1, 0]);
    second();
    await clock.advance(10);
    expect(samples).toHaveLength(2);
  });

  it('writes no register that is not a writable setting', async () => {
    const stranger = createStockUnit({ address: 17, registers: { 0xe008: [1] } });
    const { found, requests } = await watchFor(MINUTE, [sampleUnit('hybridInverter'), stranger]);
    await expect(found[0].write(0xdf00, 0)).rejects.toThrow(RangeError);
    await expect(found[0].write(0xe208, 1200)).rejects.toThrow(RangeError);
    await expect(found[0].write(0xe008, 14.4)).rejects.toThrow(RangeError);
    await expect(found[0].setSwitch(0, true)).rejects.toThrow(RangeError);
    await expect(found[1].write(0xe008, 144)).rejects.toThrow(RangeError);
    expect(requests.filter(({ fn }) => fn !== 3)).toEqual([]);
  });

  it.each([0, 1, 30, 250, 700, 2100, 9000])(
    'leaves no timer and says nothing more after a drop at %i ms',
    async (ms) => {
      const watch = watchUnits([
        sampleUnit('controller'),
        sampleUnit('battery', { answersAt255: false }),
      ]);
      watch.peripheral.conditions.delayMs = 25;
      await watch.clock.advance(ms);
      watch.peripheral.drop();
      const told = () =>
        [watch.found, watch.samples, watch.silences, watch.requests].map(({ length }) => length);
      const before = told();
      await watch.session.searched;
      await watch.clock.advance(0);
      expect(watch.clock.pendingTimers()).toBe(0);
      expect(told()).toEqual(before);
    },
  );
});
