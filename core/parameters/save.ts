import { RefusalError } from '../link/errors';
import type { Unit } from '../link/unit';
import type { RefusalReason } from '../profiles/profile';
import { readSettings, refusalReason } from '../profiles/readSettings';
import type { Setting, SettingKey, SettingsReading } from '../profiles/settings';
import { dependsOnChemistry } from './chemistry';
import { brokenRules, inSafeOrder } from './ordering';
import { optionName, rawValuesOf, type RawValues } from './values';

export type SaveStatus =
  | 'saved'
  /** Acknowledged and ignored, with the likely reason or with none. */
  | 'presetType'
  | 'bmsLinked'
  | 'ignored'
  /** The unit stored another value than the one written. */
  | 'altered'
  | RefusalReason
  /** Sent, but never read back. */
  | 'unconfirmed'
  | 'notSent'
  /** Not sent, since it is only safe beside a value that the unit does not hold. */
  | 'heldBack';

export interface SaveOutcome {
  /** As it was before the save. */
  setting: Setting;
  raw: number;
  status: SaveStatus;
}

export interface SaveReport {
  outcomes: SaveOutcome[];
  /** Everything read again afterwards, unless the link had gone. */
  reading?: SettingsReading;
}

function whyIgnored(key: SettingKey, { settings, bmsLinked }: SettingsReading): SaveStatus {
  if (!dependsOnChemistry(key)) return 'ignored';
  const type = settings.find((setting) => setting.key === 'batteryType');
  if (type && optionName(type, type.raw) !== 'user') return 'presetType';
  return bmsLinked ? 'bmsLinked' : 'ignored';
}

async function writeAndReadBack(unit: Unit, setting: Setting, raw: number): Promise<SaveStatus> {
  let acknowledged = true;
  try {
    await unit.write(setting.register, raw);
  } catch (error) {
    if (error instanceof RefusalError) return refusalReason(unit, error.code);
    // It may be only the acknowledgement that was lost.
    acknowledged = false;
  }
  const [held] = await unit.read(setting.register, 1, 'command').catch(() => []);
  if (held === undefined) return 'unconfirmed';
  if (held === raw) return 'saved';
  if (held !== setting.raw) return 'altered';
  return acknowledged ? 'ignored' : 'failed';
}

/** Writes what differs from `reading`. Only the table's writable settings can be reached. */
async function writeDifferences(unit: Unit, reading: SettingsReading, target: RawValues) {
  const statuses = new Map<SettingKey, SaveStatus>();
  const saved: RawValues = {};
  const changes = reading.settings
    .map((setting) => {
      const { key, raw } = setting;
      return { setting, key, from: raw, to: target[key] ?? raw };
    })
    .filter(({ setting, from, to }) => setting.writable && to !== from);

  for (const { setting, key, to } of inSafeOrder(changes)) {
    const alreadyBroken = brokenRules(reading.settings, saved);
    const broken = brokenRules(reading.settings, { ...saved, [key]: to });
    if (broken.some((rule) => !alreadyBroken.includes(rule))) {
      statuses.set(key, 'heldBack');
      continue;
    }
    const status = await writeAndReadBack(unit, setting, to);
    statuses.set(key, status === 'ignored' ? whyIgnored(key, reading) : status);
    if (status === 'saved') saved[key] = to;
    // What the unit holds is no longer what the order was planned on.
    if (status === 'unconfirmed' || status === 'altered') break;
  }
  return statuses;
}

/** Takes a unit from `before`, which must be fresh, to the `target` of a valid review. */
export async function saveSettings(
  unit: Unit,
  before: SettingsReading,
  target: RawValues,
): Promise<SaveReport> {
  const readAgain = () => readSettings(unit).catch(() => undefined);
  const typeStatuses = await writeDifferences(unit, before, { batteryType: target.batteryType });
  const typeStatus = typeStatuses.get('batteryType');

  // A new type may have reloaded every value, and the rest was checked against that type alone.
  let start: SettingsReading | undefined = before;
  if (typeStatus) start = typeStatus === 'saved' ? await readAgain() : undefined;
  const rest = start ? await writeDifferences(unit, start, target) : [];
  const statuses = new Map([...typeStatuses, ...rest]);

  const reading = await readAgain();
  const held = rawValuesOf((reading ?? start ?? before).settings);
  const outcomes = before.settings.flatMap((setting): SaveOutcome[] => {
    const { key } = setting;
    const raw = target[key];
    if (raw === undefined) return [];
    let status = statuses.get(key) ?? 'notSent';
    if (held[key] === raw) status = 'saved';
    else if (reading && status === 'saved') status = 'altered';
    return status === 'saved' && raw === setting.raw ? [] : [{ setting, raw, status }];
  });
  return { outcomes, reading };
}
