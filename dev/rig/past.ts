import { DEVICE_FAULTS } from '@sunberth/core/alarms/deviceFaults';
import { DAY, HOUR, MINUTE } from '@sunberth/core/clock';
import { habitualSwitches, KETTLE_W } from './loads';
import { momentAt, storesAfter, USUAL_STORES, type Moment } from './physics';
import type { UnitId } from './readings';
import { dayOf, throughClouds, toLocalTime } from './sky';

export const PAST_STEP_MS = 5 * MINUTE;
const OUTAGE_DAYS_AGO = 4;

export interface PastMoment extends Moment {
  at: number;
}

/**
 * The rig's last `days` up to `now`, under changing weather and its owner's habits. The main
 * switch was off for all of one day and a little on each side, so nothing was measured then.
 */
export function livePast(now: number, days: number, zone: string): PastMoment[] {
  const outage = (dayOf(toLocalTime(now, zone)) - OUTAGE_DAYS_AGO) * DAY;
  const moments: PastMoment[] = [];
  let stores = USUAL_STORES;
  const start = Math.ceil((now - days * DAY) / PAST_STEP_MS) * PAST_STEP_MS;
  for (let at = start; at < now; at += PAST_STEP_MS) {
    const time = toLocalTime(at, zone);
    if (time > outage - 3 * HOUR && time < outage + DAY + 8 * HOUR) {
      stores = { ...stores, solarTodayWh: 0 };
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
