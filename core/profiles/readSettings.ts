import { speaksOurProtocol, type Unit } from '../link/unit';
import { readOwnSettings } from '../protocol/ownSettings';
import { decodeField } from './fields';
import type { RefusalReason } from './profile';
import { profileOf } from './profiles';
import { settingsRegisters } from './readPlan';
import type { SettingsReading } from './settings';

export async function readSettings(unit: Unit): Promise<SettingsReading> {
  if (speaksOurProtocol(unit.identity)) return readOwnSettings(unit);
  const profile = profileOf(unit.identity);
  const { systemV, bmsLinked, values } = profile;
  const registers = await unit.readAll(settingsRegisters(profile), 'command');
  return {
    settings: profile.settings.flatMap((spec) => {
      const raw = registers.get(spec.register);
      return typeof raw === 'number' ? { ...spec, raw } : [];
    }),
    ...judgeSystemVoltage(
      systemV && decodeField(systemV, registers),
      values.batteryV && decodeField(values.batteryV, registers),
    ),
    bmsLinked: (bmsLinked && decodeField(bmsLinked, registers)) ?? false,
  };
}

export const SYSTEM_VOLTAGES = [12, 24, 36, 48];
/** Where a working 12 V bank can stand. The ranges of larger banks overlap. */
const BANK_V = { middle: 13, spread: 3 };

/** Sure when the stated and the measured voltage agree, or when just one is known and is clear. */
function judgeSystemVoltage(stated = 0, batteryV = 0) {
  const misfit = (nominal: number) => Math.abs((batteryV * 12) / nominal - BANK_V.middle);
  const fitting = SYSTEM_VOLTAGES.filter((nominal) => misfit(nominal) <= BANK_V.spread);
  if (SYSTEM_VOLTAGES.includes(stated)) {
    return { systemV: stated, systemVInDoubt: fitting.length > 0 && !fitting.includes(stated) };
  }
  const likeliest = SYSTEM_VOLTAGES.reduce((best, next) =>
    misfit(next) < misfit(best) ? next : best,
  );
  return { systemV: likeliest, systemVInDoubt: fitting.length !== 1 };
}

/** What the code of a `RefusalError` means on this unit. */
export function refusalReason({ identity }: Pick<Unit, 'identity'>, code: number): RefusalReason {
  return profileOf(identity).refusals?.[code] ?? (code <= 2 ? 'unsupported' : 'failed');
}
