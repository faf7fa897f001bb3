import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import type { Preferences } from '../services/preferences/preferencesService';

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useStore(useServices().preferences.store, (preferences) => preferences[key]);
}
