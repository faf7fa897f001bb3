import { CHARGE_STAGES } from '../../values';
import { coded, faultBits, long, unsigned } from '../fields';
import type { Profile } from '../profile';
import { choice, LOAD_MODES, setting } from '../settings';
import { charger, CHARGER_FAULTS, CHARGER_STAGES, chargerDailyLog } from './charger';

const FAULTS = {
  ...CHARGER_FAULTS,
  3: 'loadShortCircuit',
  4: 'loadOverload',
  8: 'solarShortCircuit',
  10: 'solarReverseCurrent',
  11: 'solarWorkingPointHigh',
  13: 'reverseProtectionFailed',
  14: 'chargeSwitchFailed',
  15: 'fanFailed',
} as const;

/** SRNE ML, Renogy Rover, Wanderer and Adventurer, and Rich Solar controllers. */
export const controller: Profile = {
  ...charger,
  id: 'controller',
  modelPattern: /^(?!RBC)./,
  values: {
    ...charger.values,
    loadW: unsigned(0x0106),
    solarW: unsigned(0x0109),
    solarTodayWh: charger.values.chargeTodayWh,
    loadTodayWh: unsigned(0x0114),
    solarTotalWh: charger.values.chargeTotalWh,
    loadTotalWh: long(0x011e, 0x011f),
    chargeStage: coded(0x0120, CHARGE_STAGES, CHARGER_STAGES),
  },
  // The maker has moved the table between the two registers, and only 0x0122 has one meaning.
  faults: [faultBits(0x0121, {}, 16), faultBits(0x0122, FAULTS)],
  settings: [
    ...charger.settings,
    choice('loadMode', 0xe01d, LOAD_MODES),
    setting('duskDelayMin', 0xe01e, [0, 60]),
    setting('duskV', 0xe01f, [1, 40]),
  ],
  dailyLog: chargerDailyLog(({ chargeWh, ...day }) => ({ ...day, solarWh: chargeWh })),
  variants: [
    {
      id: 'renogy',
      model: /^RNG-CTRL/,
      faults: [faultBits(0x0121, FAULTS), faultBits(0x0122, FAULTS)],
    },
  ],
};
