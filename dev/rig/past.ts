import { DEVICE_FAULTS } from '@sunberth/core/alarms/deviceFaults';
import { DAY, HOUR, MINUTE } from '@sunberth/core/clock';
import { habitualSwitches, KETTLE_W } from './loads';
import { momentAt, storesAfter, USUAL_STORES, type Moment } from './physics';
import type { UnitId } from './readings';
import { dayOf, throughClouds, toLocalTime } from './sky';

export const PAST_STEP_MS = 5 * MINUTE;
const OUTAGE_DAYS_AGO = 4;
const CHARGED = { ...USUAL_STORES, socPct: 90 };

export interface PastMoment extends Moment {
  at: number;
}

/**
 * The rig's last `days` up to `now`, under changing weather and its owner's habits. For all of
 * one day, and a little on each side, it stood in a workshop with its units switched off.
 */
export function livePast(now: number, days: number, zone: string): PastMoment[] {
  const outage = (dayOf(toLocalTime(now, zone)) - OUTAGE_DAYS_AGO) * DAY;
  const moments: PastMoment[] = [];
  let stores = CHARGED;
  const start = Math.ceil((now - days * DAY) / PAST_STEP_MS) * PAST_STEP_MS;
  let time = toLocalTime(start - PAST_STEP_MS, zone);
  for (let at = start; at < now; at += PAST_STEP_MS) {
    // Looking up a zone is slow, and its offset changes only on the hour.
    time = at % HOUR === 0 ? toLocalTime(at, zone) : time + PAST_STEP_MS;
    if (time > outage - 3 * HOUR && time < outage + DAY + 8 * HOUR) {
      stores = CHARGED;
      continue;
    }
    const moment = momentAt(time, stores, habitualSwitches(time), throughClouds(time));
    moments.push({ ...moment, at });
    // The owner keeps the water topped up.
    stores = { ...storesAfter(moment, PAST_STEP_MS), freshTankPct: USUAL_STORES.freshTankPct };
  }
  return moments;
}

/** A week ago the kettle was too much for the inverter. */
export function pastEpisodes(id: UnitId, moments: PastMoment[]) {
  const kettle = moments.filter(({ acW }) => acW >= KETTLE_W).at(-6);
  if (id !== 'inverter' || !kettle) return [];
  const { code } = DEVICE_FAULTS.inverterOverload;
  return [{ code, raisedAt: kettle.at, clearedAt: kettle.at + PAST_STEP_MS }];
}
