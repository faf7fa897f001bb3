import { DAY, HOUR, MINUTE, SECOND } from '@sunberth/core/clock';
import { rollUp } from '@sunberth/core/energy/recorder';
import { describe, expect, test } from 'vitest';
import { restlessSamples } from '../../../dev/history/restlessRig';
import { createTestHistory, viewOf } from '../../../dev/history/testHistory';
import { createOwnUnit } from '../../../dev/units/ownUnit';
import { sampleUnit } from '../../../dev/units/sampleDumps';

async function connectedTo(makeUnit) {
  const world = createTestHistory();
  const unit = makeUnit(world.clock);
  const radio = world.putNearby(unit);
  radio.set({ delayMs: 60 });
  const app = await world.start();
  const { deviceId } = await world.clock.until(app.devices.add(radio));
  const download = () => app.history.downloads.device.getState()[deviceId];
  async function until(condition) {
    const startedAt = world.clock.now();
    while (!condition()) await world.clock.advance(100);
    return world.clock.now() - startedAt;
  }
  const finish = () => until(() => download()?.phase === 'done');
  return { ...world, ...app, unit, radio, deviceId, download, until, finish };
}

describe('the 15-minute log', () => {
  const controlUnit = (clock) => {
    const unit = createOwnUnit({ clock, type: 'cu4', model: 'CU4', serial: 'CU4-TEST' });
    unit.state.values = { socPct: 78 };
    unit.state.log = rollUp(restlessSamples(clock.now() - 35 * DAY, clock.now()), 0, clock.now());
    return unit;
  };
  const stored = ({ history, deviceId, unit }) =>
    history.buckets(deviceId, unit.state.log[0].start, unit.state.log.at(-1).start + 1);
  const startsOf = (buckets) => buckets.map(({ start }) => start);

  test('is read unasked, newest first, and after a drop goes on where it was', async () => {
    const rig = await connectedTo(controlUnit);
    const firstPart = await rig.until(() => rig.download()?.percent >= 80);
    const early = startsOf(await stored(rig));
    expect(early.length).toBeGreaterThan(2000);
    expect(early).toEqual(startsOf(rig.unit.state.log).slice(-early.length));

    rig.radio.drop();
    await rig.until(() => !rig.download());
    await rig.until(rig.download);
    expect(await rig.finish()).toBeLessThan(firstPart / 2);
    expect(startsOf(await stored(rig))).toEqual(startsOf(rig.unit.state.log));
  });

  test('is asked only for what is new', async () => {
    const rig = await connectedTo(controlUnit);
    const { clock, unit, radio } = rig;
    const whole = await rig.finish();
    radio.set({ inRange: false });
    await clock.advance(2 * HOUR);
    const end = clock.now() - (clock.now() % HOUR);
    unit.state.log.push(...rollUp(restlessSamples(end - 2 * HOUR, end), 0, end));
    radio.set({ inRange: true });
    await rig.until(rig.download);
    expect(await rig.finish()).toBeLessThan(whole / 5);
    expect((await stored(rig)).map(({ seconds }) => seconds)).toEqual(
      unit.state.log.map(() => 900),
    );
  });

  test('sets nothing in motion when it has nothing new', async () => {
    const rig = await connectedTo(controlUnit);
    await rig.finish();
    const changes = [];
    rig.history.onChange((_, reach) => changes.push(reach));
    await rig.clock.until(rig.history.sync(rig.deviceId));
    expect(changes).not.toContain('past');
  });

  test('is not marked as read while the phone cannot store it', async () => {
    const rig = await connectedTo(controlUnit);
    await rig.until(() => rig.download()?.percent >= 30);
    rig.disk.full = true;
    await rig.clock.advance(MINUTE);
    expect(rig.download()).toEqual({ phase: 'failed', storageFull: true });
    rig.disk.full = false;
    await rig.clock.until(rig.history.sync(rig.deviceId));
    expect(await stored(rig)).toHaveLength(35 * 96);
  });

  test('mends a row that was damaged on the phone', async () => {
    const rig = await connectedTo(controlUnit);
    await rig.finish();
    const [key, text] = [...rig.disk.rows].filter(([name]) => /log\/\d/.test(name))[5];
    rig.disk.rows.set(key, text.slice(0, 200));
    expect(await stored(rig)).toHaveLength(34 * 96);
    await rig.clock.until(rig.history.sync(rig.deviceId));
    expect(await stored(rig)).toHaveLength(35 * 96);
  });

  test('leaves nothing behind when the device is forgotten halfway', async () => {
    const rig = await connectedTo(controlUnit);
    await rig.until(() => rig.download()?.percent >= 50);
    rig.devices.forget(rig.deviceId);
    await rig.clock.advance(MINUTE);
    expect([...rig.disk.rows.keys()].filter((key) => key.startsWith('history'))).toEqual([]);
  });
});

describe("a stock unit's daily log", () => {
  const DAYS_RUN = 0x0115;
  const day = (solarWh) => [126, 144, 2100, 450, 290, 58, 48, 16, solarWh, 210];
  const controller = (days) => () => {
    const unit = sampleUnit('controller');
    unit.days = Array.from({ length: days }, (_, daysAgo) => day(1000 + daysAgo));
    unit.registers.set(DAYS_RUN, days);
    return unit;
  };
  const view = (rig) => viewOf(rig, rig.deviceId, 'week', rig.clock.now());
  const solarDays = async (rig) => (await view(rig)).ownDays.days.map(({ solarWh }) => solarWh);
  const logged = ({ unit }) => unit.days.map((words) => words[8]);

  test('stays out of the dated days', async () => {
    const rig = await connectedTo(controller(3));
    await rig.finish();
    expect(await solarDays(rig)).toEqual([1000, 1001, 1002]);
    expect((await view(rig)).days.every(({ wh }) => !wh.solar)).toBe(true);
  });

  test('moves along with the days, and only those are read', async () => {
    const rig = await connectedTo(controller(200));
    const whole = await rig.finish();
    rig.unit.days.splice(0, 1, day(5), day(700), day(1500));
    rig.unit.registers.set(DAYS_RUN, 202);
    const before = rig.clock.now();
    await rig.clock.until(rig.history.sync(rig.deviceId));
    expect(rig.clock.now() - before).toBeLessThan(whole / 10);
    expect(await solarDays(rig)).toEqual(logged(rig));
  });

  test('lists no day twice when a new one begins during the download', async () => {
    const rig = await connectedTo(controller(60));
    await rig.until(() => rig.download()?.percent >= 30);
    rig.unit.days.unshift(day(1));
    rig.unit.registers.set(DAYS_RUN, 61);
    await rig.finish();
    await rig.clock.until(rig.history.sync(rig.deviceId));
    expect(await solarDays(rig)).toEqual(logged(rig));
  });

  test('starts afresh when the unit was reset', async () => {
    const rig = await connectedTo(controller(30));
    await rig.finish();
    rig.unit.days = [day(40)];
    rig.unit.registers.set(DAYS_RUN, 1);
    await rig.clock.until(rig.history.sync(rig.deviceId));
    expect(await solarDays(rig)).toEqual([40]);
  });

  test('of an inverter begins with yesterday', async () => {
    const rig = await connectedTo(() => sampleUnit('hybridInverter'));
    await rig.clock.advance(30 * SECOND);
    const { days } = (await view(rig)).ownDays;
    expect(days).toHaveLength(7);
    expect(days[0]).toEqual({ daysAgo: 1, solarWh: 4100, loadWh: 3500 });
  });
});
