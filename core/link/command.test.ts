import { describe, expect, it } from 'vitest';
import { watchOwnUnit } from '../../dev/units/watchUnits';
import { MINUTE, SECOND } from '../clock';
import { COMMAND_TIMEOUT_MS } from '../device';

const writesIn = (requests) => requests.filter(({ fn }) => fn === 6);

describe('a switch command', () => {
  it('reports the sample with the new state before it resolves', async () => {
    const { clock, unit, latest } = await watchOwnUnit();
    const seen = await clock.until(unit.setSwitch(1, true).then((on) => [on, latest(1).switches]));
    expect(seen).toEqual([true, [false, true, false, false]]);
  });

  it('lets the read-back win over a press on the panel', async () => {
    const { clock, unit, device } = await watchOwnUnit();
    device.events.on('switch', (index) => (device.state.switches[index] = false));
    expect(await clock.until(unit.setSwitch(0, true))).toBe(false);
  });

  it('fails after exactly 5 s of silence, and never runs afterwards', async () => {
    const { clock, unit, device, peripheral } = await watchOwnUnit();
    peripheral.conditions.silent = true;
    await clock.advance(3 * SECOND);
    const start = clock.now();
    await expect(clock.until(unit.setSwitch(2, true))).rejects.toMatchObject({
      failure: 'expired',
    });
    expect(clock.now() - start).toBe(COMMAND_TIMEOUT_MS);

    peripheral.conditions.silent = false;
    await clock.advance(MINUTE);
    expect(device.state.switches[2]).toBe(false);
  });

  it('is confirmed, and not sent twice, when only its acknowledgement is lost', async () => {
    const { clock, unit, peripheral, requests } = await watchOwnUnit();
    peripheral.conditions.corrupt = true;
    const outcome = unit.setSwitch(3, true);
    await clock.advance(10);
    peripheral.conditions.corrupt = false;
    expect(await clock.until(outcome)).toBe(true);
    expect(writesIn(requests)).toHaveLength(1);
  });

  it('still goes out when the unit comes back in time', async () => {
    const { clock, unit, peripheral } = await watchOwnUnit();
    peripheral.conditions.silent = true;
    await clock.advance(4 * SECOND);
    const outcome = unit.setSwitch(0, true);
    await clock.advance(SECOND);
    peripheral.conditions.silent = false;
    expect(await clock.until(outcome)).toBe(true);
  });
});
