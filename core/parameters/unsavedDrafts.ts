import type { Setting } from '../profiles/settings';
import { readDraft } from './field';
import type { Drafts } from './values';

/** The drafts that differ from what the unit holds. */
export const unsavedDrafts = (settings: Setting[], drafts: Drafts, systemV: number): Drafts =>
  Object.fromEntries(
    settings.flatMap((setting) => {
      const draft = drafts[setting.key];
      const held = draft === undefined || readDraft(setting, draft, systemV) === setting.raw;
      return held ? [] : [[setting.key, draft] as const];
    }),
  );
