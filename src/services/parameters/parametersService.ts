import type { Unit } from '@sunberth/core/link/unit';
import type { Chemistry } from '@sunberth/core/parameters/chemistry';
import { saveSettings, type SaveReport } from '@sunberth/core/parameters/save';
import {
  MAX_SETTINGS_FILE_BYTES,
  readSettingsFile,
  writeSettingsFile,
  type FileSubject,
} from '@sunberth/core/parameters/settingsFile';
import { rawValuesOf, type RawValues } from '@sunberth/core/parameters/values';
import { readSettings } from '@sunberth/core/profiles/readSettings';
import type { SettingsReading } from '@sunberth/core/profiles/settings';
import { dequal } from 'dequal/lite';
import { createStore } from 'zustand/vanilla';
import type { BaseServices } from '../baseServices';
import { recordSchema, type ParametersRecord, type StoredReading } from './record';

export interface ParametersState extends ParametersRecord {
  /** Only a `fresh` reading, made on the present link, may be edited. */
  freshness?: 'old' | 'loading' | 'failed' | 'fresh';
}

/** `unreadable` and `changedMeanwhile` mean that nothing was written. */
export type SaveResult = SaveReport | 'unreadable' | 'changedMeanwhile';

type Dependencies = Pick<BaseServices, 'platform' | 'storage' | 'bluetooth' | 'devices'>;

export function createParametersService({ platform, storage, bluetooth, devices }: Dependencies) {
  const store = createStore<Record<string, ParametersState | undefined>>(() => ({}));
  /** Devices whose last save broke off. Its retry is the same save, as far as undo goes. */
  const cutShort = new Set<string>();
  const stateOf = (id: string) => store.getState()[id];
  const recordOf = (id: string) =>
    storage.cached(`parameters.${id}`, { version: 1, schema: recordSchema });

  function show(id: string, change: ParametersState) {
    if (devices.get(id)) store.setState({ [id]: { ...stateOf(id), ...change } });
  }

  async function keep(id: string, change: ParametersState) {
    show(id, change);
    const { freshness, ...record } = stateOf(id) ?? {};
    if (devices.get(id)) await recordOf(id).save(record);
  }

  function adopt(id: string, { settings, systemV, systemVInDoubt }: SettingsReading) {
    const reading = {
      at: platform.clock.now(),
      settings,
      systemV: systemVInDoubt ? undefined : systemV,
    };
    void keep(id, { reading, freshness: devices.unit(id) ? 'fresh' : 'old' });
    return reading;
  }

  /** A system dialog puts the app in the background, which would otherwise close the link. */
  function holdingRadio<T>(work: () => Promise<T>): Promise<T> {
    const release = bluetooth.hold();
    return work().finally(release);
  }

  async function load(id: string) {
    if (!stateOf(id))
      show(id, { freshness: 'old', ...(await recordOf(id).load()), ...stateOf(id) });
    const unit = devices.unit(id);
    if (!unit) return;
    show(id, { freshness: 'loading' });
    const reading = await readSettings(unit).catch(() => undefined);
    if (reading) adopt(id, reading);
    else if (devices.unit(id) === unit) show(id, { freshness: 'failed' });
  }

  async function write(id: string, unit: Unit, before: SettingsReading, target: RawValues) {
    const earlierUndo = stateOf(id)?.undo;
    const atRisk = before.settings.filter(
      ({ key, writable }) => writable && (key in target || 'batteryType' in target),
    );
    // Kept first, so that it is there even if the app is closed midway.
    await keep(id, { undo: { ...rawValuesOf(atRisk), ...(cutShort.has(id) && earlierUndo) } });

    const report = await saveSettings(unit, before, target);
    if (report.reading) {
      cutShort.delete(id);
      if (dequal(report.reading.settings, before.settings)) show(id, { undo: earlierUndo });
      adopt(id, report.reading);
    } else {
      cutShort.add(id);
      // The last reading no longer says what the unit holds.
      await keep(id, { reading: undefined, freshness: devices.unit(id) ? 'failed' : 'old' });
    }
    return report;
  }

  async function save(id: string, reviewed: StoredReading, target: RawValues): Promise<SaveResult> {
    const unit = devices.unit(id);
    const before = unit && (await readSettings(unit).catch(() => undefined));
    if (!unit || !before) return 'unreadable';
    const { settings, systemV } = adopt(id, before);
    const asReviewed = systemV === reviewed.systemV && dequal(settings, reviewed.settings);
    return asReviewed ? write(id, unit, before, target) : 'changedMeanwhile';
  }

  devices.events.on('disconnected', (id) => stateOf(id) && show(id, { freshness: 'old' }));
  devices.events.on('removed', (id) => {
    cutShort.delete(id);
    store.setState({ [id]: undefined });
    void recordOf(id).remove();
  });

  return {
    store,
    /** Shows what the phone has kept, then reads the unit if it is connected. */
    load,
    setChemistry: (id: string, chemistry: Chemistry) => void keep(id, { chemistry }),
    /** Writes only if the unit still holds what the owner `reviewed`. */
    save: (id: string, reviewed: StoredReading, target: RawValues) =>
      holdingRadio(() => save(id, reviewed, target)),

    shareFile: (subject: FileSubject) =>
      holdingRadio(() =>
        platform.files.share({
          name: `${subject.model.replace(/[^\w-]+/g, '-')}-${subject.systemV}V-settings.json`,
          mimeType: 'application/json',
          text: writeSettingsFile(subject),
        }),
      ),

    async pickFile(subject: FileSubject) {
      const file = await holdingRadio(() => platform.files.pick(MAX_SETTINGS_FILE_BYTES));
      if (file === 'cancelled') return undefined;
      return file === 'tooLarge' ? { cause: file } : readSettingsFile(file.bytes, subject);
    },
  };
}
