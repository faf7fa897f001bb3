import { DAY, HOUR, MINUTE } from '@sunberth/core/clock';
import { groupBuckets } from '@sunberth/core/energy/periods';
import { expect, test, vi } from 'vitest';
import { createTestHistory } from '../../../dev/history/testHistory';
import { sampleUnit } from '../../../dev/units/sampleDumps';

/** The sample battery charges at 5.2 A and 13.3 V. */
const BATTERY_W = 69.16;

async function watching(profile) {
  const world = createTestHistory();
  const unit = sampleUnit(profile);
  const radio = world.putNearby(unit);
  const app = await world.start();
  const from = world.clock.now() - HOUR;
  const { deviceId } = await world.clock.until(app.devices.add(radio));
  const recorded = async ({ history } = app) =>
    groupBuckets(await history.buckets(deviceId, from, from + DAY), [from, from + DAY])[0];
  async function closeAppFor(ms) {
    app.phone.setState({ foreground: false });
    await world.clock.advance(ms);
  }
  return { ...world, ...app, unit, radio, deviceId, recorded, closeAppFor };
}

test('a stock battery gets history from what the phone sees, with no write per sample', async () => {
  const { clock, disk, recorded } = await watching('battery');
  const writes = disk.writes;
  await clock.advance(30 * MINUTE);
  const { seconds, wh } = await recorded();
  expect(seconds).toBeGreaterThan(1790);
  expect(wh.batteryIn).toBeCloseTo((BATTERY_W * seconds) / 3600, 0);
  expect(wh.batteryOut).toBe(0);
  expect(disk.writes - writes).toBeLessThan(35);
});

test('an app that is killed in front loses at most a minute', async () => {
  const { clock, disk, radio, start, recorded, closeAppFor } = await watching('battery');
  await clock.advance(4.5 * MINUTE);
  const atTheKill = new Map(disk.rows);
  await closeAppFor(HOUR);
  disk.rows = atTheKill;
  radio.set({ inRange: false });
  expect((await recorded(await start())).seconds).toBeGreaterThanOrEqual(3.5 * 60);
});

test("a morning and an evening look give the counter's rise once, across a restart", async () => {
  const { clock, unit, start, recorded, closeAppFor } = await watching('controller');
  const LIFETIME_WH_LOW = 0x011d;
  await clock.advance(MINUTE);
  await closeAppFor(8 * HOUR);
  unit.registers.set(LIFETIME_WH_LOW, unit.registers.get(LIFETIME_WH_LOW) + 1500);

  const evening = await start();
  await clock.advance(20 * MINUTE);
  const { seconds, wh } = await recorded(evening);
  expect(wh.solar).toBeCloseTo(1500, 1);
  expect(seconds / 60).toBeCloseTo(21, 0);
});

test('a restart within a quarter hour keeps its first minutes', async () => {
  const { clock, start, recorded, closeAppFor } = await watching('battery');
  await clock.advance(3 * MINUTE);
  await closeAppFor(2 * MINUTE);
  const again = await start();
  await clock.advance(2 * MINUTE);
  expect((await recorded(again)).seconds / 60).toBeCloseTo(5, 0);
});

test('what a full phone could not store is stored once there is room', async () => {
  const { clock, disk, radio, start, recorded, closeAppFor } = await watching('battery');
  disk.full = true;
  await clock.advance(20 * MINUTE);
  disk.full = false;
  await clock.advance(MINUTE);
  await closeAppFor(HOUR);
  radio.set({ inRange: false });
  expect((await recorded(await start())).seconds / 60).toBeCloseTo(21, 0);
});

test('one read that fails does not cost the day that only this phone recorded', async () => {
  const { clock, disk, recorded } = await watching('battery');
  await clock.advance(40 * MINUTE);
  const failing = vi.spyOn(disk.rows, 'get').mockRejectedValueOnce(new Error('busy'));
  await clock.advance(20 * MINUTE);
  expect(failing).toHaveBeenCalled();
  expect((await recorded()).seconds / 60).toBeCloseTo(60, 0);
});

test('a clock that is set back neither stops the recording nor counts a minute twice', async () => {
  const { clock, devices, deviceId, history, radio } = await watching('battery');
  radio.set({ inRange: false });
  const hour = clock.now() - (clock.now() % HOUR) + HOUR;
  for (const [from, to] of [
    [30 * MINUTE, 50 * MINUTE],
    [0, HOUR],
  ]) {
    for (let at = hour + from; at <= hour + to; at += 2000) {
      devices.events.emit('sample', deviceId, { at, values: { batteryW: 100 } });
      await clock.advance(0);
    }
  }
  const buckets = await history.buckets(deviceId, hour, hour + HOUR);
  expect(buckets.map(({ seconds }) => seconds)).toEqual([900, 900, 900, 900]);
});
