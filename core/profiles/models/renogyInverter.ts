import { CHARGE_STAGES, INPUT_SOURCES, INVERTER_MODES } from '../../values';
import { coded, faultNumbers, from, range, signed, text, unsigned } from '../fields';
import { block, type Profile } from '../profile';
import { choice, OUTPUT_PRIORITIES } from '../settings';
import { INVERTER_FAULTS, INVERTER_STAGES } from './srne';

/** Renogy inverters and inverter-chargers with the map that starts at 4000. */
export const renogyInverter: Profile = {
  id: 'renogyInverter',
  type: 'inverter',
  addresses: [32],
  signature: from(
    range(4000, 7),
    (inputTenthsV, ...rest) => inputTenthsV <= 3200 && rest.some((word) => word >= 80),
  ),
  model: text(4311, 8),
  family: 'Renogy',
  ownAddress: unsigned(4109),
  marker: 4000,
  blocks: [
    block(4000, 4009, 4006),
    block(4405),
    block(4327, 4332),
    block(4409),
    block(4398, 4401),
    block(4441),
  ],
  values: {
    acInV: unsigned(4000, 0.1),
    acOutV: unsigned(4002, 0.1),
    acOutHz: unsigned(4004, 0.01),
    batteryV: unsigned(4005, 0.1),
    // No capture shows how it writes a temperature below zero.
    deviceTempC: from([4006], (word) => (word < 0x8000 ? word / 10 : undefined)),
    acInHz: unsigned(4009, 0.01),
    socPct: unsigned(4327),
    solarV: unsigned(4329, 0.1),
    solarA: unsigned(4330, 0.1),
    solarW: unsigned(4331),
    chargeStage: coded(4332, CHARGE_STAGES, { ...INVERTER_STAGES, 7: 'disconnected' }),
    inverterMode: coded(4405, INVERTER_MODES, { 4: 'mains', 5: 'inverting' }),
    inputSource: coded(4405, INPUT_SOURCES, { 4: 'mains', 5: 'battery' }),
    acOutW: unsigned(4409),
  },
  faults: [faultNumbers(4398, 4, INVERTER_FAULTS)],
  settings: [choice('outputPriority', 4441, OUTPUT_PRIORITIES)],
  variants: [
    // The current's sign differs by model, and is known only for this one.
    {
      id: 'negativeWhenCharging',
      model: /^RIV4835CSH1S/,
      values: { batteryA: signed(4328, -0.1) },
    },
    {
      id: 'otherOutputLayout',
      model: /^RIV1230PCH/,
      values: { acOutV: undefined, acOutHz: undefined, batteryV: undefined },
    },
  ],
};
