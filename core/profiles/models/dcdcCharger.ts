import { CHARGE_STAGES } from '../../values';
import { coded, faultBits, from, unsigned } from '../fields';
import type { Profile } from '../profile';
import { setting } from '../settings';
import { charger, CHARGER_FAULTS, CHARGER_STAGES, chargerDailyLog } from './charger';

/** Renogy DC-DC chargers with a solar input. They have no load output. */
export const dcdcCharger: Profile = {
  ...charger,
  id: 'dcdc',
  modelPattern: /^RBC/,
  values: {
    ...charger.values,
    alternatorV: unsigned(0x0104, 0.1),
    alternatorA: unsigned(0x0105, 0.01),
    alternatorW: unsigned(0x0106),
    // The "solar power" register, 0x0109, includes the alternator's.
    solarW: from(
      [0x0107, 0x0108],
      (tenthsV, hundredthsA) => Math.round((tenthsV * hundredthsA) / 100) / 10,
    ),
    chargeStage: coded(0x0120, CHARGE_STAGES, { ...CHARGER_STAGES, 8: 'alternatorDirect' }),
  },
  faults: [
    faultBits(
      0x0121,
      {
        4: 'deviceTooHot',
        5: 'alternatorOverCurrent',
        8: 'alternatorOverVoltage',
        9: 'starterReversed',
        10: 'bmsChargeStop',
        11: 'tooColdToCharge',
      },
      16,
    ),
    faultBits(0x0122, CHARGER_FAULTS),
  ],
  settings: [
    setting('chargeCurrentA', 0xe001, [100, 5000], { scale: 0.01, step: 100 }),
    ...charger.settings,
  ],
  dailyLog: chargerDailyLog(({ chargeWh, peakW }) => ({ chargeWh, peakW })),
};
