import { DAY, HOUR, SECOND, type Clock } from '@sunberth/core/clock';
import { z } from 'zod';
import type { Switches } from './loads';
import { momentAt, storesAfter, type Moment, type Stores } from './physics';
import { hourOf, throughClouds, toLocalTime } from './sky';

export const rigChangeSchema = z
  .object({
    socPct: z.number().min(0).max(100),
    /** Moves the sun and the owner's habits, but no clock. */
    hour: z.number().min(0).max(24),
    freshTankPct: z.number().min(0).max(100),
  })
  .partial();

interface LiveRigOptions {
  clock: Clock;
  zone: string;
  clouds: boolean;
  stores: Stores;
  switches: () => Switches;
  onMoment: (moment: Moment) => void;
}

/** Runs the rig in step with the clock. */
export function startLiveRig({ clock, zone, clouds, stores, switches, onMoment }: LiveRigOptions) {
  let at = clock.now();
  let moment = momentAt(toLocalTime(at, zone), stores, switches());

  function update({ hour, ...change }: z.infer<typeof rigChangeSchema> = {}) {
    const elapsed = Math.max(0, clock.now() - at);
    at += elapsed;
    const time = moment.time + elapsed;
    const shift = hour === undefined ? 0 : ((hour * HOUR) % DAY) - hourOf(time) * HOUR;
    const light = clouds ? throughClouds(time + shift) : 1;
    const stores = { ...storesAfter(moment, elapsed), ...change };
    moment = momentAt(time + shift, stores, switches(), light);
    onMoment(moment);
  }

  const tick = () => {
    update();
    cancel = clock.after(SECOND, tick);
  };
  let cancel = clock.after(SECOND, tick);
  update();

  return { now: () => moment, set: update, stop: () => cancel() };
}
