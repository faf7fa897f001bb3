import { chemistrySchema } from '@sunberth/core/parameters/chemistry';
import { SETTING_KINDS, type SettingKey } from '@sunberth/core/profiles/settings';
import { z } from 'zod';

const keySchema = z.enum(Object.keys(SETTING_KINDS) as SettingKey[]);

const settingSchema = z
  .object({
    key: keySchema,
    register: z.int(),
    scale: z.number(),
    min: z.int(),
    max: z.int(),
    step: z.int(),
    options: z.array(z.object({ key: z.string(), raw: z.int() })).optional(),
    per12V: z.boolean(),
    writable: z.boolean(),
    raw: z.int(),
  })
  .transform((setting) => {
    const { group, unit } = SETTING_KINDS[setting.key];
    return { ...setting, group, unit };
  });

/** What the phone keeps about one device's parameters. */
export const recordSchema = z.object({
  /** For looking them up out of range. Nothing is ever written on the strength of it. */
  reading: z
    .object({
      at: z.number(),
      settings: z.array(settingSchema),
      /** Absent while it is in doubt. */
      systemV: z.number().optional(),
    })
    .optional(),
  chemistry: chemistrySchema.optional(),
  /** The values from before the last save. */
  undo: z.partialRecord(keySchema, z.int()).optional(),
});
export type ParametersRecord = z.infer<typeof recordSchema>;
export type StoredReading = NonNullable<ParametersRecord['reading']>;
