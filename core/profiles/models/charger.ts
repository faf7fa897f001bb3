import { isPlausible } from '../../values';
import { from, highByte, long, lowByte, text, unsigned } from '../fields';
import { block, type DailyLogTable, type DayTotals, type Profile } from '../profile';
import { choice, setting } from '../settings';
import { voltageLadder } from './srne';

const signMagnitude = (byte: number) => (byte > 0x80 ? 0x80 - byte : byte & 0x7f);

const SYSTEM_V_AUTO = 255;

export const CHARGER_STAGES = {
  0: 'off',
  1: 'starting',
  2: 'bulk',
  3: 'equalise',
  4: 'absorption',
  5: 'float',
  6: 'currentLimit',
} as const;

export const CHARGER_FAULTS = {
  0: 'batteryOverDischarged',
  1: 'batteryOverVoltage',
  2: 'batteryVoltageLow',
  5: 'deviceTooHot',
  6: 'surroundingsTooHot',
  7: 'solarOverPower',
  9: 'solarOverVoltage',
  12: 'solarReversed',
} as const;

/** What the maps of the solar controller and the DC-DC charger have in common. */
export const charger = {
  type: 'charge_controller',
  addresses: [1, 16, 17, 96, 97],
  signature: from([0x000b], (word) => lowByte(word) === 0),
  model: text(0x000c, 8),
  family: 'SRNE',
  version: from([0x0014, 0x0015], (first, second) =>
    [lowByte(first), highByte(second), lowByte(second)].join('.'),
  ),
  ownAddress: from([0x001a], lowByte),
  marker: 0x0100,
  blocks: [
    block(0x0100, 0x0122, 0x0121, 0x011f),
    block(0xe001),
    block(0xe003, 0xe014),
    block(0xe002),
    block(0xe01d, 0xe01f, 0xe01d),
  ],
  values: {
    socPct: from([0x0100], lowByte),
    batteryV: unsigned(0x0101, 0.1),
    chargeA: unsigned(0x0102, 0.01),
    deviceTempC: from([0x0103], (word) => signMagnitude(highByte(word))),
    batteryTempC: from([0x0103], (word) => signMagnitude(lowByte(word))),
    solarV: unsigned(0x0107, 0.1),
    solarA: unsigned(0x0108, 0.01),
    chargeTodayWh: unsigned(0x0113),
    chargeTotalWh: long(0x011c, 0x011d),
  },
  settings: [
    // Some clients write 5 for "user". On one model that means 36 V lithium, so it is not offered.
    choice('batteryType', 0xe004, ['user', 'flooded', 'sealed', 'gel', 'lithium']),
    setting('capacityAh', 0xe002, [0, 0xffff], { writable: false }),
    ...voltageLadder([70, 170]),
    setting('cutoffDelayS', 0xe010, [0, 120]),
    setting('absorptionMin', 0xe012, [10, 300], { step: 10 }),
    setting('equaliseMin', 0xe011, [0, 300], { step: 10 }),
    setting('equaliseIntervalDays', 0xe013, [0, 255], { step: 5 }),
    setting('tempCompensation', 0xe014, [0, 5]),
  ],
  systemV: from([0xe003], (word) =>
    [highByte(word), lowByte(word)].find((volts) => volts !== 0 && volts !== SYSTEM_V_AUTO),
  ),
} satisfies Partial<Profile>;

interface ChargerDay {
  peakW: number;
  chargeWh: number;
  loadWh: number;
}

/** The register is a day's index, and its ten words are those of 0x010B to 0x0114. */
export const chargerDailyLog = (pick: (day: ChargerDay) => DayTotals): DailyLogTable => ({
  firstDaysAgo: 0,
  capacity: 1024,
  daysRun: unsigned(0x0115),
  reads: (daysAgo) => [[0xf000 + daysAgo, 10]],
  decode([, highestTenthsV = 0, , , peakW = 0, , , , chargeWh = 0, loadWh = 0]) {
    const recorded = highestTenthsV > 0 && isPlausible('batteryV', highestTenthsV / 10);
    return recorded ? pick({ peakW, chargeWh, loadWh }) : undefined;
  },
});
