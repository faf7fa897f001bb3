import { MINUTE, SECOND } from '../clock';
import type { Sample } from '../device';
import type { Values } from '../values';
import type { Levels } from './levels';

/** Codes from 900 are ours. Those below are the faults that devices report themselves. */
export const CODES = {
  batteryLow: 901,
  batteryCritical: 902,
  noData: 903,
  coldCharging: 904,
  cellBalance: 905,
  freshTankLow: 906,
  greyTankFull: 907,
  blackTankFull: 908,
} as const;

export const FRESH_TANK_LOW_PCT = 15;
export const WASTE_TANK_FULL_PCT = 85;

/** The server raises "no data" once a unit's newest sample is this old. */
export const SILENCE_MS = 15 * MINUTE;

/** No rule clears faster, so two episodes of one code always lie at least this far apart. */
export const SHORTEST_CLEAR_MS = MINUTE;

/** `near` lies between the raising and the clearing level. */
type Verdict = 'bad' | 'near' | 'fine' | 'unknown';

export interface Rule {
  code: number;
  raiseAfterMs: number;
  clearAfterMs: number;
  judge(sample: Pick<Sample, 'values' | 'faults'>, levels: Levels): Verdict;
  reading?(values: Values): number | undefined;
}

function judgeLow(value: number | undefined, raiseAt: number, clearAt: number): Verdict {
  if (value === undefined) return 'unknown';
  if (value <= raiseAt) return 'bad';
  return value >= clearAt ? 'fine' : 'near';
}

const judgeHigh = (value: number | undefined, raiseAt: number, clearAt: number) =>
  judgeLow(value && -value, -raiseAt, -clearAt);

const BATTERY_RECOVERY_PCT = 5;
const batteryRule = (code: number, level: keyof Levels): Rule => ({
  code,
  raiseAfterMs: 30 * SECOND,
  clearAfterMs: 2 * MINUTE,
  judge: ({ values }, levels) =>
    judgeLow(values.socPct, levels[level], levels[level] + BATTERY_RECOVERY_PCT),
  reading: (values) => values.socPct,
});

/** Water sloshes on the road, so tanks get long delays and a wide band. */
const TANK_DELAYS = { raiseAfterMs: 5 * MINUTE, clearAfterMs: 5 * MINUTE };
const TANK_BAND_PCT = 15;
const wasteTankRule = (code: number, key: 'greyTankPct' | 'blackTankPct'): Rule => ({
  code,
  ...TANK_DELAYS,
  judge: ({ values }) =>
    judgeHigh(values[key], WASTE_TANK_FULL_PCT, WASTE_TANK_FULL_PCT - TANK_BAND_PCT),
  reading: (values) => values[key],
});

/** Only a lithium battery reports cells. Lead-acid may be charged in frost. */
const coldestCellC = ({ cellMinC, cellMinV, batteryTempC }: Values) =>
  cellMinC ?? (cellMinV === undefined ? undefined : batteryTempC);

/** Above what a current sensor shows at rest. */
const CHARGING_A = 0.5;
const THAWED_C = 2;

function judgeColdCharging(values: Values): Verdict {
  const celsius = coldestCellC(values);
  const { batteryA } = values;
  if (celsius === undefined || batteryA === undefined) return 'unknown';
  if (celsius < 0 && batteryA >= CHARGING_A) return 'bad';
  return celsius >= THAWED_C || batteryA <= 0 ? 'fine' : 'near';
}

const COARSE_STEP_MV = 100;

/**
 * The least difference between cells that the readings prove. Stock batteries report tenths of a
 * volt, where 3.3 and 3.4 V can be a millivolt apart.
 */
function provenCellSpreadMv({ cellMinV, cellMaxV }: Values): number | undefined {
  if (cellMinV === undefined || cellMaxV === undefined) return undefined;
  const min = Math.round(cellMinV * 1000);
  const max = Math.round(cellMaxV * 1000);
  const coarse = min % COARSE_STEP_MV === 0 && max % COARSE_STEP_MV === 0;
  return Math.max(0, max - min - (coarse ? COARSE_STEP_MV : 0));
}

export const RULES: readonly Rule[] = [
  batteryRule(CODES.batteryLow, 'lowPct'),
  batteryRule(CODES.batteryCritical, 'criticalPct'),
  {
    code: CODES.coldCharging,
    raiseAfterMs: 30 * SECOND,
    // A passing cloud stops the charge without ending the danger.
    clearAfterMs: 15 * MINUTE,
    judge: ({ values }) => judgeColdCharging(values),
  },
  {
    code: CODES.cellBalance,
    // Healthy cells drift apart for some minutes at the very end of a charge.
    raiseAfterMs: 10 * MINUTE,
    clearAfterMs: 10 * MINUTE,
    judge: ({ values }) => judgeHigh(provenCellSpreadMv(values), 150, 50),
    reading: provenCellSpreadMv,
  },
  {
    code: CODES.freshTankLow,
    ...TANK_DELAYS,
    judge: ({ values }) =>
      judgeLow(values.freshTankPct, FRESH_TANK_LOW_PCT, FRESH_TANK_LOW_PCT + TANK_BAND_PCT),
    reading: (values) => values.freshTankPct,
  },
  wasteTankRule(CODES.greyTankFull, 'greyTankPct'),
  wasteTankRule(CODES.blackTankFull, 'blackTankPct'),
];

export const isDeviceFault = (code: number) => code >= 0 && code < 900;

/** The device has applied its own delay, so its fault is raised at once. */
export const deviceFaultRule = (code: number): Rule => ({
  code,
  raiseAfterMs: 0,
  clearAfterMs: SHORTEST_CLEAR_MS,
  judge({ faults }) {
    if (!faults) return 'unknown';
    return faults.includes(code) ? 'bad' : 'fine';
  },
});

/** Undefined for "no data", which no sample can judge. */
export const ruleFor = (code: number) =>
  isDeviceFault(code) ? deviceFaultRule(code) : RULES.find((rule) => rule.code === code);
