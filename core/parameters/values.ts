import type { Setting, SettingKey, SettingSpec } from '../profiles/settings';

/** Register contents by setting. Every check and comparison uses these whole numbers. */
export type RawValues = Partial<Record<SettingKey, number>>;

/** What stands in the form's fields: text for a number, and the option's name for a choice. */
export type Drafts = Partial<Record<SettingKey, string>>;

export const rawValuesOf = (settings: readonly Pick<Setting, 'key' | 'raw'>[]): RawValues =>
  Object.fromEntries(settings.map(({ key, raw }) => [key, raw]));

/**
 * Names a choice in forms and files: `sealed`, or `afterDusk3` where options share a key.
 * Undefined for a value that the model's table does not list.
 */
export function optionName({ options = [] }: SettingSpec, raw: number): string | undefined {
  const key = options.find((option) => option.raw === raw)?.key;
  return options.filter((option) => option.key === key).length > 1 ? `${key}${raw}` : key;
}
