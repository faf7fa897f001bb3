import { DAY, MINUTE, SECOND } from '@sunberth/core/clock';
import { toMeter } from '@sunberth/core/forecast/meter';
import { studyNightAhead } from '@sunberth/core/forecast/nightAhead';
import { expect, test, vi } from 'vitest';
import { createHeadlessPlatform } from '../../../dev/phone/headlessPlatform';
import { MODELS } from '../../../dev/rig/models';
import { livePast } from '../../../dev/rig/past';
import { createRigUnit } from '../../../dev/rig/rigUnit';
import { createVirtualClock } from '../../../dev/virtualClock';
import { startServices } from '../startServices';

async function connectControlUnit() {
  const clock = createVirtualClock();
  const past = livePast(clock.now(), 12, 'UTC');
  const unit = createRigUnit('cu4', MODELS.cu4, clock, past);
  unit.sense(past.at(-1));
  const services = await startServices(createHeadlessPlatform({ clock, nearby: [unit] }));
  await clock.until(services.devices.add(unit));
  await clock.advance(10 * SECOND);
  return { ...services, clock, group: { id: unit.serial, deviceIds: [unit.serial] } };
}

test('reading history a few days at a time gives the same study as reading it whole', async () => {
  const { clock, tonight, history, group } = await connectControlUnit();
  const now = clock.now();
  await clock.until(tonight.refresh(group));

  const buckets = await history.buckets(group.id, now - 36 * DAY, now);
  const meters = [toMeter(buckets, tonight.bankOf(group).capacityAh)];
  const whole = studyNightAhead({ meters, witnesses: meters }, new Date(now));
  expect(whole.use).toBeDefined();
  expect(tonight.store.getState()[group.id]).toEqual(whole);
});

test('neither several screens asking nor live samples being saved repeat a study', async () => {
  const { clock, tonight, group } = await connectControlUnit();
  const onStudy = vi.fn();
  tonight.store.subscribe(onStudy);

  await clock.until(Promise.all([tonight.refresh(group), tonight.refresh(group)]));
  await clock.advance(6 * MINUTE);
  await clock.until(tonight.refresh(group));
  expect(onStudy).toHaveBeenCalledTimes(1);
});

test('a change that comes during a study is not missed', async () => {
  const { clock, tonight, group } = await connectControlUnit();
  const first = tonight.refresh(group);
  void tonight.refresh({ ...group, deviceIds: [] });
  await clock.until(first);
  expect(tonight.store.getState()[group.id].recentWh).toEqual([]);
});
