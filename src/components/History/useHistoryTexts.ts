import type { Flow, Period } from '@sunberth/core/energy/bucket';
import { recordedPct, type Range } from '@sunberth/core/energy/periods';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { NO_VALUE } from '../../services/language/formatter';

/** Ranges, shares and energies in words, as they stand at `now`. */
export function useHistoryTexts(now: number) {
  const { t } = useTranslation('history');
  const format = useFormat();

  function rangeName(range: Range, { start, end }: Period) {
    const year = isSameYear(end - 1, now) ? undefined : 'numeric';
    const dayAndMonth = { day: 'numeric', month: 'short' } as const;
    if (range === 'month') return format.date(start, { month: 'long', year: 'numeric' });
    if (range === 'day')
      return year ? format.date(start, { ...dayAndMonth, year }) : format.day(start);
    const last = format.date(end - 1, { ...dayAndMonth, year });
    // "7–13 Jun" reads well only where the day comes first.
    return isSameMonth(start, end - 1) && /^\d/.test(last)
      ? `${format.date(start, { day: 'numeric' })}–${last}`
      : `${format.date(start, dayAndMonth)} – ${last}`;
  }

  function stepName(range: Range, { start, end }: Period) {
    if (range === 'month') return format.day(start);
    const times = `${format.time(start)}–${format.time(end)}`;
    return range === 'day' ? times : `${format.date(start, { weekday: 'short' })} ${times}`;
  }

  function share(seconds: number, period: Period) {
    const pct = recordedPct(seconds, period, now);
    return pct > 0 && pct < 1 ? `<\u00a0${format.value('socPct', 1)}` : format.value('socPct', pct);
  }

  return {
    rangeName,
    stepName,
    share,
    kWh: (wh: number | undefined) => (wh === undefined ? NO_VALUE : format.join(format.energy(wh))),
    flowName: (flow: Flow | 'charge') => t(`flow.${flow}`),
  };
}
