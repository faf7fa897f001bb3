import { CHARGE_STAGES, INPUT_SOURCES, INVERTER_MODES } from '../../values';
import {
  coded,
  faultNumbers,
  from,
  indexIn,
  long,
  lowByte,
  range,
  signed,
  toSigned,
  unsigned,
} from '../fields';
import { block, type Profile } from '../profile';
import { CHARGE_SOURCES, choice, OFF_ON, OUTPUT_PRIORITIES, setting } from '../settings';
import { INVERTER_FAULTS, INVERTER_STAGES, TENTHS_PER_12V, voltageLadder } from './srne';

type Mode = (typeof INVERTER_MODES)[number];

const LONG_FORM: Mode[] = [
  'starting',
  'standby',
  'starting',
  'starting',
  'mains',
  'inverting',
  'switching',
  'switching',
  'batteryWakeUp',
  'off',
  'fault',
];
const SHORT_FORM: Mode[] = ['starting', 'standby', 'mains', 'inverting'];
const SOURCES: Partial<Record<Mode, 'mains' | 'battery'>> = {
  mains: 'mains',
  inverting: 'battery',
};
const LIVE_OUTPUT_TENTHS_V = 800;

/** No register says which form a unit uses, but one that is still starting has no output yet. */
const fromMode = (decode: (mode: Mode) => number | undefined) =>
  from([0x0210, 0x0216], (state, outputTenthsV) => {
    const mode = (outputTenthsV >= LIVE_OUTPUT_TENTHS_V && SHORT_FORM[state]) || LONG_FORM[state];
    return mode && decode(mode);
  });

/** Watts of an input or phase, and of the second one that larger units have. */
const bothOf = (first: number, second: number) => ({
  ...from([first, second], (watts, moreWatts) => watts + moreWatts),
  optional: [second],
});

/** A missing probe reads exactly 0. */
const hottestOf = (registers: number[]) =>
  from(registers, (...words) => {
    const probes = words.filter(Boolean).map(toSigned);
    return probes.length > 0 ? Math.max(...probes) / 10 : undefined;
  });

const BATTERY_RANGE: [number, number] = [90, 155];

/** SRNE hybrid inverters. They use the controller's addresses with other meanings. */
export const hybridInverter: Profile = {
  id: 'hybridInverter',
  type: 'inverter',
  addresses: [1],
  signature: from([0x000b], (productType) => [3, 4, 5].includes(productType)),
  // Read with the address before it, so that a late one-register reply cannot pass for it.
  model: from([0x001a, 0x001b], (_address, number) => (number ? `SRNE #${number}` : undefined)),
  family: 'SRNE',
  version: from([0x0014], (word) => (word / 100).toFixed(2)),
  ownAddress: from([0x001a], lowByte),
  marker: 0x0100,
  // None is longer than 20, and none spans 0x0211, which some firmware does not answer.
  blocks: [
    block(0x0100, 0x0111, 0x010b),
    block(0x0204, 0x0207),
    block(0x0210),
    block(0x0213, 0x0222, 0x021b),
    block(0x0232),
    block(0xf02f, 0xf03b),
    block(0xe001, 0xe00e),
    block(0xe01b),
    block(0xe022),
    block(0xe204, 0xe210, 0xe20a),
    block(0xe215),
  ],
  values: {
    socPct: unsigned(0x0100),
    batteryV: unsigned(0x0101, 0.1),
    batteryA: signed(0x0102, -0.1),
    batteryTempC: hottestOf([0x0103]),
    solarV: unsigned(0x0107, 0.1),
    solarA: unsigned(0x0108, 0.1),
    solarW: bothOf(0x0109, 0x0111),
    chargeStage: coded(0x010b, CHARGE_STAGES, { ...INVERTER_STAGES, 8: 'full' }),
    inverterMode: fromMode((mode) => indexIn(INVERTER_MODES, mode)),
    inputSource: fromMode((mode) => indexIn(INPUT_SOURCES, SOURCES[mode])),
    acInV: unsigned(0x0213, 0.1),
    acInHz: unsigned(0x0215, 0.01),
    acOutV: unsigned(0x0216, 0.1),
    acOutHz: unsigned(0x0218, 0.01),
    acOutW: bothOf(0x021b, 0x0232),
    deviceTempC: hottestOf(range(0x0220, 3)),
    solarTodayWh: unsigned(0xf02f, 100),
    loadTodayWh: unsigned(0xf030, 100),
    solarTotalWh: long(0xf039, 0xf038, 100),
    loadTotalWh: long(0xf03b, 0xf03a, 100),
  },
  faults: [faultNumbers(0x0204, 4, INVERTER_FAULTS)],
  settings: [
    // Sealed and flooded are the reverse of the controller's. Sources disagree from 7 up.
    choice('batteryType', 0xe004, [
      'user',
      'sealed',
      'flooded',
      'gel',
      'lithium14',
      'lithium15',
      'lithium16',
    ]),
    ...voltageLadder(BATTERY_RANGE),
    setting('chargeCurrentA', 0xe20a, [0, 2000], { scale: 0.1 }),
    // The document says 150 A, but a real unit holds 200 A.
    setting('solarChargeCurrentA', 0xe001, [0, 2000], { scale: 0.1 }),
    setting('mainsChargeCurrentA', 0xe205, [0, 2000], { scale: 0.1 }),
    choice('chargeSource', 0xe20f, CHARGE_SOURCES),
    choice('outputPriority', 0xe204, OUTPUT_PRIORITIES),
    setting('toMainsV', 0xe01b, BATTERY_RANGE, TENTHS_PER_12V),
    setting('toBatteryV', 0xe022, BATTERY_RANGE, TENTHS_PER_12V),
    setting('outputV', 0xe208, [1000, 2640], { scale: 0.1, writable: false }),
    setting('outputHz', 0xe209, [4500, 6500], { scale: 0.01, writable: false }),
    choice('ecoMode', 0xe20c, OFF_ON),
    choice('buzzer', 0xe210, OFF_ON),
  ],
  systemV: unsigned(0xe003),
  bmsLinked: from([0xe215], (link) => link !== 0),
  refusals: { 3: 'outOfRange', 5: 'locked', 7: 'readOnly', 8: 'busy', 9: 'locked', 11: 'locked' },
  dailyLog: {
    firstDaysAgo: 1,
    capacity: 7,
    reads: (daysAgo) => [
      [0xf000 + daysAgo - 1, 1],
      [0xf01c + daysAgo - 1, 1],
    ],
    decode: ([solar = 0, load = 0]) => ({ solarWh: solar * 100, loadWh: load * 100 }),
  },
};
