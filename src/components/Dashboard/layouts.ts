import type { DeviceType } from '@sunberth/core/device';
import type { ValueKey } from '@sunberth/core/values';

export interface DashboardLayout {
  /** The head of the main card: the flow round the battery, or one large figure. */
  hero: { flow: ValueKey[] } | { figure: ValueKey };
  /** The figures under it. */
  stats: ValueKey[];
  /** Rows above the buttons. Whatever else the device reports is listed below them. */
  rows: ValueKey[];
}

export const TANKS = ['freshTankPct', 'greyTankPct', 'blackTankPct'] as const;

const controlUnit: DashboardLayout = {
  hero: { flow: ['socPct', 'solarW', 'alternatorW', 'shoreW', 'loadW'] },
  stats: ['batteryV', 'batteryA'],
  rows: [],
};

export const LAYOUTS: Record<Exclude<DeviceType, 'other'>, DashboardLayout> = {
  cu2: controlUnit,
  cu4: controlUnit,
  inverter: {
    hero: { figure: 'acOutW' },
    stats: ['acOutV', 'acOutHz'],
    rows: ['inputSource', 'inverterMode'],
  },
  charge_controller: {
    hero: { flow: ['socPct', 'solarW', 'alternatorW', 'loadW'] },
    stats: ['solarV', 'solarA', 'chargeTodayWh'],
    rows: ['chargeStage', 'batteryV', 'chargeA'],
  },
  bms: {
    hero: { flow: ['socPct'] },
    stats: ['batteryV', 'batteryA'],
    rows: ['cellMinV', 'cellMaxV', 'batteryTempC', 'cellMinC', 'cellMaxC'],
  },
};

export const placedKeys = ({ hero, stats, rows }: DashboardLayout): ValueKey[] => [
  ...('flow' in hero ? hero.flow : [hero.figure]),
  ...stats,
  ...rows,
  ...TANKS,
];
