import { z } from 'zod';
import { trueValue, type Setting } from '../profiles/settings';
import { readDraft } from './field';
import { optionName, type RawValues } from './values';

/** About a hundred times the size of a real one. */
export const MAX_SETTINGS_FILE_BYTES = 64 * 1024;
const FORMAT = 'sunberth-settings';
const VERSION = 1;

const headerSchema = z.object({
  format: z.literal(FORMAT),
  version: z.coerce.number().int().positive(),
});
const fileSchema = headerSchema.extend({
  model: z.string().trim().max(64),
  systemV: z.coerce.number().positive(),
  settings: z
    .record(z.string().max(64), z.union([z.number(), z.string().trim().max(64), z.null()]))
    .refine((settings) => Object.keys(settings).length > 0),
});

export type FileRefusal =
  | { cause: 'tooLarge' | 'damaged' | 'notSettings' | 'newerVersion' }
  | { cause: 'otherModel' | 'otherSystemV'; found: string; expected: string }
  | { cause: 'unknownSetting' | 'badValue'; name: string; found: string };

/** The unit that a file is made from or meant for. */
export interface FileSubject {
  model: string;
  systemV: number;
  settings: Setting[];
}

export function writeSettingsFile({ model, systemV, settings }: FileSubject): string {
  const entries = settings.flatMap((setting) => {
    const { key, raw, options, writable } = setting;
    const value = options ? optionName(setting, raw) : trueValue(setting, raw, systemV);
    return writable && value !== undefined ? [[key, value] as const] : [];
  });
  const file: z.infer<typeof fileSchema> = {
    format: FORMAT,
    version: VERSION,
    model,
    systemV,
    settings: Object.fromEntries(entries),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}

function decode(bytes: Uint8Array): string {
  const text = new TextDecoder().decode(bytes);
  // A phone decodes only UTF-8. The file is ASCII, so Notepad's UTF-16 adds just a mark and zeros.
  return text.startsWith('\uFFFD\uFFFD') ? text.slice(2).replaceAll('\0', '') : text;
}

function parseFile(bytes: Uint8Array): z.infer<typeof fileSchema> | FileRefusal {
  if (bytes.length > MAX_SETTINGS_FILE_BYTES) return { cause: 'tooLarge' };
  const text = decode(bytes);
  if (!text.includes(FORMAT)) return { cause: 'notSettings' };
  try {
    const json: unknown = JSON.parse(text);
    if (headerSchema.parse(json).version > VERSION) return { cause: 'newerVersion' };
    return fileSchema.parse(json);
  } catch {
    return { cause: 'damaged' };
  }
}

/** The file's values, which still have to pass the form's review, or why it cannot be used. */
export function readSettingsFile(
  bytes: Uint8Array,
  { model, systemV, settings }: FileSubject,
): { values: RawValues } | FileRefusal {
  const file = parseFile(bytes);
  if ('cause' in file) return file;
  if (file.model.toUpperCase() !== model.toUpperCase()) {
    return { cause: 'otherModel', found: file.model, expected: model };
  }
  if (file.systemV !== systemV) {
    return { cause: 'otherSystemV', found: String(file.systemV), expected: String(systemV) };
  }

  const values: RawValues = {};
  for (const [name, value] of Object.entries(file.settings)) {
    const found = String(value);
    const setting = settings.find(({ key, writable }) => writable && key === name);
    if (!setting) return { cause: 'unknownSetting', name, found };
    const raw = readDraft(setting, found, systemV);
    if (typeof raw !== 'number') return { cause: 'badValue', name, found };
    values[setting.key] = raw;
  }
  return { values };
}
