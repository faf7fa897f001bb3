import { MINUTE } from '@sunberth/core/clock';
import type { Outlook } from '@sunberth/core/forecast/outlook';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useClock } from '../../hooks/useClock';
import { useDerived } from '../../hooks/useDerived';
import { useWhileShown } from '../../hooks/useWhileShown';
import type { Group } from '../../services/rigs/rigsService';

export const VERDICT_LOOKS = {
  likely: { icon: 'check-circle', tone: 'battery' },
  tight: { icon: 'alert', tone: 'warning' },
  unlikely: { icon: 'close-octagon', tone: 'fault' },
  learning: { icon: 'weather-night', tone: 'accent' },
  needsCapacity: { icon: 'battery-unknown', tone: 'accent' },
  stale: { icon: 'weather-night', tone: 'muted' },
  working: { icon: 'weather-night', tone: 'muted' },
} as const;

export const verdictOf = (outlook: Outlook | undefined) =>
  outlook?.kind === 'forecast' ? outlook.verdict : (outlook?.kind ?? 'working');

/** Part of a group's outlook, kept in step with its history, its samples and the time. */
export function useOutlook<T>(group: Group, pick: (outlook: Outlook | undefined) => T): T {
  const { tonight, history, rigs, telemetry } = useServices();
  const minute = useClock((now) => now - (now % MINUTE));
  const stale = useDerived(telemetry.store, () => tonight.bankOf(group).stale);
  const entered = useStore(rigs.store, ({ banks }) => banks[group.id]);
  useWhileShown(tonight.store.subscribe, () => tonight.store.getState()[group.id]);

  useEffect(() => {
    // Stale values give no forecast, so a start from the cache reads no history.
    if (stale) return;
    const refresh = () => void tonight.refresh(group);
    refresh();
    return history.onChange(refresh);
  }, [tonight, history, group, minute, stale, entered]);

  return useDerived(telemetry.store, () => pick(tonight.outlook(group, minute)));
}
