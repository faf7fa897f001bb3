import { describe, expect, it } from 'vitest';
import { inspectUnit } from '../../dev/units/inspectDump';
import { textWords } from '../../dev/units/ownRegisters';
import { createOwnUnit } from '../../dev/units/ownUnit';
import { watchOwnUnit, watchUnits } from '../../dev/units/watchUnits';
import { createVirtualClock } from '../../dev/virtualClock';
import { MINUTE } from '../clock';
import { bytesToWords } from '../link/frames';
import { VALUE_KEYS, VALUE_SPECS } from '../values';
import { DESCRIPTION } from './registers';

/** Connects to a CU4 whose description, and nothing else, passes through `disturb`. */
async function connectDisturbed(disturb) {
  const clock = createVirtualClock();
  const device = createOwnUnit({ clock, type: 'cu4', model: 'CU4', serial: 'CU4-0001' });
  const answer = (frame) => {
    const reply = device.answer(frame);
    const isDescription = bytesToWords(frame)[1] === DESCRIPTION.register;
    conditions.delayMs = 0;
    return isDescription ? disturb(reply, conditions) : reply;
  };
  let conditions = {};
  const watch = watchUnits([{ ...device, answer }], { clock });
  conditions = watch.peripheral.conditions;
  await clock.advance(MINUTE);
  return watch;
}

describe('a unit of our protocol', () => {
  it.each([20, 244])(
    'describes itself, with 16 channels, over %i-byte packets',
    async (packetBytes) => {
      const channelNames = Array.from({ length: 16 }, (_, index) => `Kühlbox ${index}`);
      const { unit, device, latest } = await watchOwnUnit({
        channelNames,
        packetBytes,
        capabilities: ['switches', 'wifi'],
      });
      expect(unit.identity).toEqual({
        address: 1,
        profile: 'sunberth',
        type: 'cu4',
        model: 'CU4',
        serial: device.serial,
        firmwareVersion: '1.4.2',
        capabilities: ['switches', 'wifi'],
        channelNames,
      });
      expect(latest(1).switches).toHaveLength(16);
    },
  );

  it('does not get a late description for its channel names, which are as long', async () => {
    const delays = [2500, 1000];
    const { found } = await connectDisturbed((reply, conditions) => {
      conditions.delayMs = delays.shift();
      return reply;
    });
    expect(found[0].identity.channelNames).toEqual(['Lights', 'Water pump', 'Fridge', 'Roof fan']);
  });

  it.each([
    ['its description was lost', () => undefined],
    ['it fell silent', (_reply, conditions) => void (conditions.silent = true)],
  ])('is not listed a second time, as a stranger, because %s', async (_what, disturb) => {
    const { found, silences } = await connectDisturbed(disturb);
    expect([found.length, silences.length]).toEqual([0, 1]);
  });

  it.each(['min', 'max'])('carries every value at its %s', async (end) => {
    const { clock, unit, device } = await watchOwnUnit({ type: 'bms' });
    const values = Object.fromEntries(
      VALUE_KEYS.map((key) => [key, Math.min(VALUE_SPECS[key][end], 2 ** 31 - 1)]),
    );
    Object.assign(device.state, { values, faults: [214, 10] });
    expect(await clock.until(unit.refresh())).toEqual({
      at: clock.now(),
      values,
      faults: [214, 10],
    });
  });

  it('reports a tank that it does not measure as absent, and an empty one as 0', async () => {
    const { clock, unit, device } = await watchOwnUnit();
    device.state.values = { freshTankPct: 0 };
    expect((await clock.until(unit.refresh())).values).toEqual({ freshTankPct: 0 });
  });

  it('stays readable when newer firmware reports a stage that this app lacks', async () => {
    const { clock, unit, device } = await watchOwnUnit();
    device.state.values = { socPct: 50, chargeStage: 40 };
    expect((await clock.until(unit.refresh())).values).toEqual({ socPct: 50 });
  });

  it('cannot pose as one of the app’s own alarm rules', async () => {
    const { clock, unit, device } = await watchOwnUnit();
    device.state.faults = [903, 201];
    expect((await clock.until(unit.refresh())).faults).toEqual([201]);
  });

  it('is told the time on connecting', async () => {
    const { clock, device } = await watchOwnUnit();
    expect(Math.abs(device.state.clockSetTo - clock.now())).toBeLessThanOrEqual(1000);
  });

  it('is not decoded if it speaks a later version', async () => {
    const description = [2, 2, 0, 0, 0, 0, 0, 0, ...textWords('CU4', 40)];
    expect(
      await inspectUnit({ address: 1, registers: { 11: [0x5342], 0x5000: description } }),
    ).toMatchObject({ type: 'other', capabilities: [] });
  });
});
