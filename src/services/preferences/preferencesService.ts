import { languageSchema } from '@sunberth/core/languages';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { StorageService } from '../storage/storageService';

const preferencesSchema = z.object({
  language: z.union([z.literal('system'), languageSchema]).default('system'),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  temperatureUnit: z.enum(['system', 'celsius', 'fahrenheit']).default('system'),
  keepScreenOn: z.boolean().default(false),
  /** Whether the owner has got past Welcome, with or without an account. */
  welcomed: z.boolean().default(false),
  tourSeen: z.boolean().default(false),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export type PreferencesService = Awaited<ReturnType<typeof createPreferencesService>>;

export async function createPreferencesService(storage: StorageService) {
  const record = storage.durable('preferences', { version: 1, schema: preferencesSchema });
  const defaults = preferencesSchema.parse({});
  const stored = await record.load();
  const store = createStore<Preferences>(() => stored ?? defaults);

  function update(change: Partial<Preferences>) {
    store.setState(change);
    void record.save(store.getState());
  }

  return { store, update, reset: () => update(defaults) };
}
