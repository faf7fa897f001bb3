import { CHARGE_STAGES, INPUT_SOURCES, INVERTER_MODES, type Values } from '@sunberth/core/values';
import { ABSORPTION_FROM_PCT, CAPACITY_AH, type Moment } from './physics';
import { hourOf } from './sky';

const BATTERY_OHMS = 0.008;

const round = (value: number, digits = 0) => Number(value.toFixed(digits));

/** Coolest at 04:00, warmest at 16:00. */
const cabinC = ({ time }: Moment) => 19 + 5 * Math.sin(((hourOf(time) - 10) / 12) * Math.PI);

/** Lithium iron phosphate: nearly flat, with a knee at each end. */
function packVolts({ socPct, solarW, loadW }: Moment) {
  const resting = 12.9 + 0.0045 * socPct - 1.2 * Math.exp(-socPct / 5);
  const nearlyFull = 0.25 * Math.exp((socPct - 100) / 2);
  return resting + nearlyFull + ((solarW - loadW) / resting) * BATTERY_OHMS;
}

function chargeStage({ solarW, socPct }: Moment) {
  if (solarW === 0) return 'off';
  if (socPct < ABSORPTION_FROM_PCT) return 'bulk';
  return socPct < 99.5 ? 'absorption' : 'float';
}

const terminals = (moment: Moment): Values => ({
  socPct: round(moment.socPct),
  batteryV: round(packVolts(moment), 2),
});

const shunt = (moment: Moment): Values => ({
  ...terminals(moment),
  batteryA: round((moment.solarW - moment.loadW) / packVolts(moment), 1),
  capacityAh: CAPACITY_AH,
  remainingAh: round((CAPACITY_AH * moment.socPct) / 100, 1),
});

const controlUnit = (moment: Moment): Values => ({
  ...shunt(moment),
  solarW: moment.solarW,
  loadW: moment.loadW,
});

/** What each unit's own sensors see of the one rig. */
export const READINGS = {
  cu4: (moment) => ({
    ...controlUnit(moment),
    freshTankPct: round(moment.freshTankPct),
    greyTankPct: round(Math.min(100, 105 - moment.freshTankPct)),
    blackTankPct: 22,
  }),
  cu2: controlUnit,
  controller(moment) {
    const { solarW, solarTodayWh } = moment;
    const solarV = solarW > 0 ? 36 + solarW / 150 : 0;
    return {
      ...terminals(moment),
      solarW,
      solarV: round(solarV, 1),
      solarA: solarV && round(solarW / solarV, 2),
      chargeA: round(solarW / packVolts(moment), 2),
      chargeStage: CHARGE_STAGES.indexOf(chargeStage(moment)),
      solarTodayWh: round(solarTodayWh),
      chargeTodayWh: round(solarTodayWh),
      batteryTempC: round(cabinC(moment), 1),
      deviceTempC: round(cabinC(moment) + solarW / 25, 1),
    };
  },
  inverter: (moment) => ({
    ...terminals(moment),
    acInV: 0,
    acOutV: round(230.4 - moment.acW / 600, 1),
    acOutHz: 50,
    acOutW: moment.acW,
    inverterMode: INVERTER_MODES.indexOf('inverting'),
    inputSource: INPUT_SOURCES.indexOf('battery'),
    deviceTempC: round(cabinC(moment) + 4 + moment.acW / 60, 1),
  }),
  battery: (moment) => ({
    ...shunt(moment),
    cycles: 142,
    cellMinV: round(packVolts(moment) / 4 - 0.004, 3),
    cellMaxV: round(packVolts(moment) / 4 + 0.005, 3),
    cellMinC: round(cabinC(moment) - 0.4, 1),
    cellMaxC: round(cabinC(moment) + 0.6, 1),
    batteryTempC: round(cabinC(moment), 1),
  }),
} satisfies Record<string, (moment: Moment) => Values>;

export type UnitId = keyof typeof READINGS;
export const UNIT_IDS = Object.keys(READINGS) as UnitId[];
