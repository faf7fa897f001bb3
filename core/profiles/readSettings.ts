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

/** The commoner first, since 36 and 48 V banks overlap. */
export const SYSTEM_VOLTAGES = [12, 24, 48, 36];
/** Where a working 12 V bank can stand. */
const BANK_V = { min: 10, max: 16 };

/** Sure when the stated and the measured voltage agree, or when just one is known and is clear. */
function judgeSystemVoltage(stated = 0, batteryV = 0) {
  const fitting = SYSTEM_VOLTAGES.filter((nominal) => {
    const per12V = (batteryV * 12) / nominal;
    return per12V >= BANK_V.min && per12V <= BANK_V.max;
  });
  if (SYSTEM_VOLTAGES.includes(stated)) {
    return { systemV: stated, systemVInDoubt: fitting.length > 0 && !fitting.includes(stated) };
  }
  const guess = fitting[0] ?? SYSTEM_VOLTAGES.find((nominal) => nominal >= batteryV) ?? 48;
  return { systemV: guess, systemVInDoubt: fitting.length !== 1 };
}

/** What the code of a `RefusalError` means on this unit. */
export function refusalReason({ identity }: Pick<Unit, 'identity'>, code: number): RefusalReason {
  return profileOf(identity).refusals?.[code] ?? (code <= 2 ? 'unsupported' : 'failed');
}
