import {
  faultBits,
  from,
  joinWords,
  long,
  range,
  signed,
  text,
  toSigned,
  unsigned,
} from '../fields';
import { block, type Profile } from '../profile';
import { setting } from '../settings';

const SLOTS = 16;

/** A count, then 16 slots of which only that many are in use. */
const overSlots = (
  register: number,
  toValue: (word: number) => number,
  pick: (...values: number[]) => number,
) =>
  from(range(register, 1 + SLOTS), (count, ...slots) => {
    if (count > SLOTS) return NaN;
    return count > 0 ? pick(...slots.slice(0, count).map(toValue)) : undefined;
  });

/** Every capture is in tenths, but some packs are said to give millivolts. */
const cellVolts = (word: number) => (word < 1000 ? word / 10 : word / 1000);
const celsius = (word: number) => toSigned(word) / 10;

/** A full pack can count a little past its learnt capacity. */
const OVERFULL_PCT = 110;

const chargeLevel = from(range(5044, 4), (leftHigh, leftLow, fullHigh, fullLow) => {
  const full = joinWords(fullHigh, fullLow);
  if (full === 0) return undefined;
  const percent = Math.round((1000 * joinWords(leftHigh, leftLow)) / full) / 10;
  return percent > OVERFULL_PCT ? undefined : Math.min(percent, 100);
});

const ANY_VALUE = [0, 0xffff] as const;

/** Renogy smart lithium batteries, alone, chained or on a hub. */
export const battery: Profile = {
  id: 'battery',
  type: 'bms',
  addresses: [48, 49, 33, 247, 34, 35, ...range(50, 6)],
  signature: from(
    range(5042, 6),
    (_amps, tenthsV, _leftHigh, _leftLow, fullHigh) =>
      tenthsV >= 20 && tenthsV <= 800 && fullHigh < 150,
  ),
  model: text(5122, 8),
  family: 'Renogy',
  version: text(5130, 2),
  ownAddress: unsigned(5223),
  marker: 5042,
  // The two blocks of 17 are kept apart, so that a repeated reply cannot pass for the next.
  blocks: [
    block(5000, 5016),
    block(5042, 5048, 5047),
    block(5017, 5033),
    block(5106, 5107),
    block(5049, 5051),
  ],
  values: {
    cellMinV: overSlots(5000, cellVolts, Math.min),
    cellMaxV: overSlots(5000, cellVolts, Math.max),
    cellMinC: overSlots(5017, celsius, Math.min),
    cellMaxC: overSlots(5017, celsius, Math.max),
    batteryTempC: overSlots(
      5017,
      toSigned,
      (...tenths) => Math.round(tenths.reduce((sum, each) => sum + each) / tenths.length) / 10,
    ),
    batteryA: signed(5042, 0.01),
    batteryV: unsigned(5043, 0.1),
    remainingAh: long(5044, 5045, 0.001),
    capacityAh: long(5046, 5047, 0.001),
    socPct: chargeLevel,
    cycles: unsigned(5048),
  },
  // Healthy packs set bits in 5100 to 5105, so those raise nothing.
  faults: [
    faultBits(5106, {
      0: 'batteryShortCircuit',
      1: null,
      2: null,
      3: null,
      4: 'chargeOverCurrent',
      5: 'dischargeOverCurrent',
      6: 'batteryOverVoltage',
      7: 'cellUnderVoltage',
      8: 'cellOverVoltage',
      9: 'chargeOverCurrent',
      10: 'dischargeOverCurrent',
      11: 'tooColdToDischarge',
      12: 'tooHotToDischarge',
      13: 'tooColdToCharge',
      14: 'tooHotToCharge',
      15: 'batteryOverDischarged',
    }),
    faultBits(5107, {
      0: 'cellVoltageLow',
      1: 'cellVoltageHigh',
      2: 'batteryVoltageLow',
      3: 'batteryVoltageHigh',
      4: 'nearlyTooColdToCharge',
      5: 'nearlyTooHotToCharge',
      6: 'nearlyTooColdToDischarge',
      7: 'nearlyTooHotToDischarge',
      8: null,
      11: null,
      13: null,
      14: null,
      15: null,
    }),
  ],
  settings: [
    setting('chargeLimitV', 5049, ANY_VALUE, { scale: 0.1, writable: false }),
    setting('dischargeLimitV', 5050, ANY_VALUE, { scale: 0.1, writable: false }),
    setting('chargeCurrentA', 5051, ANY_VALUE, { scale: 0.01, writable: false }),
  ],
  variants: [
    { id: 'tenthsOfAmps', radioName: /^(RNGRBP|RNGC)/, values: { batteryA: signed(5042, 0.1) } },
    { id: 'cyclesInDoubt', radioName: /^RNGC/, values: { cycles: undefined } },
    // Two clients disagree on its scale by a factor of ten.
    { id: 'ampsInDoubt', radioName: /^RNGPRO/, values: { batteryA: undefined } },
  ],
};
