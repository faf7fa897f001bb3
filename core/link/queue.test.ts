import { describe, expect, it, vi } from 'vitest';
import { createPeripheral } from '../../dev/units/peripheral';
import { sampleUnit } from '../../dev/units/sampleDumps';
import { createVirtualClock } from '../../dev/virtualClock';
import { bytesToWords, readRequest, WRITE } from './frames';
import { createQueue } from './queue';

const SOC = 0x100;
const VOLTS = 0x101;
const setDuskDelay = { address: 16, fn: WRITE, register: 0xe01e, operand: 33 };

function setUp() {
  const clock = createVirtualClock();
  const device = sampleUnit('controller');
  const answer = vi.spyOn(device, 'answer');
  const peripheral = createPeripheral({ clock, units: [device] });
  const link = peripheral.connect();
  const queue = createQueue(link, clock);
  const send = (request, options) =>
    queue
      .send(request, { priority: 'poll', marker: SOC, ...options })
      .catch((error) => error.failure);
  const read = (register, options) => send(readRequest(16, register, 1), options);
  const sent = () => answer.mock.calls.map(([frame]) => bytesToWords(frame)[1]);
  return {
    clock,
    device,
    peripheral,
    conditions: peripheral.conditions,
    link,
    queue,
    send,
    read,
    sent,
  };
}

describe('the request queue', () => {
  it('keeps one request in flight, and lets a command pass polls and background work', async () => {
    const { clock, conditions, read, sent } = setUp();
    conditions.delayMs = 100;
    const order = ['background', 'sweep', 'background', 'poll', 'command', 'command'];
    const all = Promise.all(order.map((priority, index) => read(SOC + index, { priority })));
    await clock.advance(50);
    expect(sent()).toEqual([SOC]);
    await clock.until(all);
    expect(sent().map((register) => register - SOC)).toEqual([0, 4, 5, 3, 2, 1]);
  });

  it('starts no probe between a write and its read-back', async () => {
    const { clock, send, read, sent } = setUp();
    const saved = send(setDuskDelay, { priority: 'command' }).then(() =>
      read(0xe01e, { priority: 'command' }),
    );
    await clock.until(Promise.all([saved, read(SOC, { priority: 'probe' })]));
    expect(sent()).toEqual([0xe01e, 0xe01e, SOC]);
  });

  it('ends a request at once on an exception', async () => {
    const { clock, read } = setUp();
    const start = clock.now();
    expect(await clock.until(read(0x7777))).toMatchObject({ exception: 2 });
    expect(clock.now() - start).toBeLessThan(10);
  });

  it.each([
    ['reply of the same length', SOC],
    ['exception', 0x7777],
  ])('does not let a late %s pass for the next', async (_what, register) => {
    const { clock, conditions, read } = setUp();
    conditions.delayMs = 3000;
    expect(await clock.until(read(register))).toBe('timeout');
    conditions.delayMs = 1500;
    expect(await clock.until(read(VOLTS))).toMatchObject({ words: [133] });
  });

  it('does not let a late poll reply pass for a read that identifies the unit', async () => {
    const { clock, conditions, read } = setUp();
    conditions.delayMs = 3000;
    await clock.until(read(SOC));
    conditions.delayMs = 0;
    expect(await clock.until(read(0x1a, { marker: undefined }))).toMatchObject({ words: [16] });
  });

  it('gives no wrong value, however late replies come', async () => {
    const { clock, device, conditions, read } = setUp();
    let answered = 0;
    for (let step = 0; step < 300; step++) {
      conditions.delayMs = step % 7 === 0 ? (step * 997) % 9000 : 40;
      const register = SOC + (step % 4);
      const { words } = await clock.until(read(register));
      if (!words) continue;
      expect(words).toEqual([device.registers.get(register)]);
      answered++;
    }
    expect(answered).toBeGreaterThan(150);
  });

  it('never sends a command whose deadline passed while it waited', async () => {
    const { clock, conditions, send, read, sent } = setUp();
    conditions.delayMs = 1900;
    void read(SOC);
    const outcome = send(setDuskDelay, { priority: 'command', deadline: clock.now() + 1500 });
    expect(await clock.until(outcome)).toBe('expired');
    await clock.advance(10_000);
    expect(sent()).toEqual([SOC]);
  });

  it('does not send a command so close to its deadline that it could arrive after it', async () => {
    const { clock, send, sent } = setUp();
    expect(await clock.until(send(setDuskDelay, { deadline: clock.now() + 200 }))).toBe('expired');
    expect(sent()).toEqual([]);
  });

  it('closes the link when a command is stuck in the phone, so that it cannot run later', async () => {
    const { clock, link, peripheral, send } = setUp();
    link.frames.write = () => new Promise(() => {});
    await clock.until(send(setDuskDelay));
    expect(peripheral.isConnected()).toBe(false);
  });

  it('does not leave a stuck command in the phone past its deadline', async () => {
    const { clock, link, peripheral, send } = setUp();
    link.frames.write = () => new Promise(() => {});
    void send(setDuskDelay, { deadline: clock.now() + 1100 });
    await clock.advance(1100);
    expect(peripheral.isConnected()).toBe(false);
  });

  it('fails all that waits when closed, and leaves no timer', async () => {
    const { clock, conditions, queue, read } = setUp();
    conditions.silent = true;
    const outcomes = Promise.all([read(SOC), read(VOLTS, { deadline: clock.now() + 5000 })]);
    await clock.advance(10);
    queue.close();
    expect([...(await outcomes), await read(SOC)]).toEqual(['closed', 'closed', 'closed']);
    expect(clock.pendingTimers()).toBe(0);
  });
});
