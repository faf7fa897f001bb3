import { HOUR, MINUTE } from '@sunberth/core/clock';
import { acLoadW, CIRCUITS, dcLoadW, type Switches } from './loads';
import { clearSky, dayOf, type LocalTime } from './sky';

export const CAPACITY_AH = 300;
const CAPACITY_WH = CAPACITY_AH * 12.8;
const PANEL_PEAK_W = 360;
const INVERTER_IDLE_W = 6;
const INVERTER_EFFICIENCY = 0.9;
/** Above this charge the battery takes less and less of what the panels offer. */
export const ABSORPTION_FROM_PCT = 95;
const PUMP = CIRCUITS.cu4.findIndex(({ name }) => name === 'Water pump');
const PUMP_EMPTIES_TANK_MS = 60 * MINUTE;

/** What the rig carries from one moment to the next. */
export interface Stores {
  socPct: number;
  solarTodayWh: number;
  freshTankPct: number;
}

export interface Power {
  solarW: number;
  /** At the inverter's sockets. */
  acW: number;
  /** All that the loads take from the battery's side, the inverter and its losses included. */
  loadW: number;
  pumping: boolean;
}

export interface Moment extends Stores, Power {
  time: LocalTime;
}

export const USUAL_STORES: Stores = { socPct: 78, solarTodayWh: 0, freshTankPct: 64 };

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

/** `light` is the share of a clear sky's light that reaches the panels. */
export function momentAt(time: LocalTime, stores: Stores, switches: Switches, light = 1): Moment {
  const acW = acLoadW(time);
  const loadW = Math.round(dcLoadW(time, switches) + INVERTER_IDLE_W + acW / INVERTER_EFFICIENCY);
  const accepted = clamp((100 - stores.socPct) / (100 - ABSORPTION_FROM_PCT), 0, 1);
  const offeredW = PANEL_PEAK_W * clearSky(time) * light;
  const solarW = Math.round(Math.min(offeredW, loadW + PANEL_PEAK_W * accepted));
  return { ...stores, time, solarW, acW, loadW, pumping: switches.cu4[PUMP] ?? false };
}

/** The stores after a moment's power has flowed for `ms`. */
export function storesAfter(moment: Moment, ms: number): Stores {
  const { time, solarW, loadW, pumping } = moment;
  const hours = ms / HOUR;
  const sameDay = dayOf(time + ms) === dayOf(time);
  const pumpedPct = pumping ? (100 * ms) / PUMP_EMPTIES_TANK_MS : 0;
  return {
    socPct: clamp(moment.socPct + (100 * (solarW - loadW) * hours) / CAPACITY_WH, 0, 100),
    solarTodayWh: sameDay ? moment.solarTodayWh + solarW * hours : 0,
    freshTankPct: Math.max(0, moment.freshTankPct - pumpedPct),
  };
}
