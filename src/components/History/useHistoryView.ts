import { MINUTE } from '@sunberth/core/clock';
import { dayBoundaries, type Range } from '@sunberth/core/energy/periods';
import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useClock } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';
import type { Device } from '../../services/devices/device';
import type { HistoryView } from '../../services/history/views';

const weekStartsOn = (locale: string) => (/-(US|CA|MX)\b/.test(locale) ? 0 : 1);

/**
 * The range around `date`, kept up to date while the screen is open. The view before stays until
 * the next is ready, so stepping does not flicker.
 */
export function useHistoryView(device: Device, range: Range, date: number) {
  const { history, cloud } = useServices();
  const { locale } = useFormat();
  const minute = useClock((now) => Math.floor(now / MINUTE));
  const [attempt, setAttempt] = useState(0);
  const [view, setView] = useState<HistoryView | 'loading' | 'failed'>('loading');

  useEffect(() => {
    void history.sync(device.id);
    return cloud.store.subscribe(({ reachable }, before) => {
      if (reachable && !before.reachable) void history.sync(device.id);
    });
  }, [history, cloud, device.id, minute, attempt]);

  useEffect(
    () =>
      history.watch(
        { device, range, days: dayBoundaries(range, new Date(date), weekStartsOn(locale)) },
        setView,
      ),
    [history, device, range, date, locale, minute, attempt],
  );

  return { view, retry: () => setAttempt(attempt + 1) };
}
