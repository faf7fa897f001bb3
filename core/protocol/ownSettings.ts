import type { Read } from '../link/frames';
import type { Unit } from '../link/unit';
import { setBits } from '../profiles/fields';
import {
  setting,
  SETTING_KINDS,
  type Setting,
  type SettingKey,
  type SettingsReading,
} from '../profiles/settings';
import { readTable } from './description';
import {
  MAX_SETTINGS,
  SETTING_DESCRIPTORS,
  SETTING_VALUES,
  SETTINGS_HEADER,
  WIRE_OPTIONS,
} from './registers';

const KEYS = Object.keys(SETTING_KINDS) as SettingKey[];
/** A field refuses 14.405, which some people read as fourteen thousand. */
const TYPABLE_DECIMALS = 2;

/** The settings that a unit of our protocol describes. One that this app cannot name is left out. */
export async function readOwnSettings(unit: Pick<Unit, 'read'>): Promise<SettingsReading> {
  const read: Read = (register, count) => unit.read(register, count, 'command');
  const [stated = 0, systemV = 0] = await read(SETTINGS_HEADER, 2);
  const count = Math.min(stated, MAX_SETTINGS);
  const descriptors = await readTable(read, SETTING_DESCRIPTORS, count);
  const values = count > 0 ? await read(SETTING_VALUES, count) : [];
  return {
    settings: values.flatMap((raw, index) => toSetting(descriptors[index] ?? [], index, raw) ?? []),
    systemV,
    systemVInDoubt: false,
    bmsLinked: false,
  };
}

function toSetting(descriptor: number[], index: number, raw: number): Setting | undefined {
  const [id, flags = 0, decimals = 0, min = 0, max = 0, step = 1, offered = 0] = descriptor;
  const key = KEYS.find((each) => SETTING_KINDS[each].id === id);
  if (!key) return undefined;
  const options = WIRE_OPTIONS[key]
    ?.map((name, value) => ({ key: name, raw: value }))
    .filter((option) => setBits(offered).includes(option.raw));
  const details = {
    scale: 1 / 10 ** decimals,
    step: Math.max(step, 1),
    writable: Boolean(flags & 1) && decimals <= TYPABLE_DECIMALS,
    options,
  };
  return { ...setting(key, SETTING_VALUES + index, [min, max], details), raw };
}
