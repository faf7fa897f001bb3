import { flowsOf, type Metric } from '@sunberth/core/energy/bucket';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import type { HistoryView } from '../../services/history/views';
import { findGaps, sumPeriods } from './series';
import { useHistoryTexts } from './useHistoryTexts';

/** The figures under the chart, and what a screen reader says in its place. */
export function useFigures({ range, days, steps, at: now }: HistoryView, metric: Metric) {
  const { t } = useTranslation(['history', 'common']);
  const format = useFormat();
  const texts = useHistoryTexts(now);
  const whole = sumPeriods(days);
  const stat = whole.metrics[metric];
  const flows = flowsOf(metric);
  const peak = stat && (-stat.min > stat.max ? stat.min : stat.max);
  const extreme = (label: string, value?: number) => ({
    label,
    value: format.value(metric, value),
  });

  const figures = [
    ...flows.map((flow) => ({
      label: flows.length > 1 ? texts.flowName(flow) : t('figure.total'),
      value: texts.kWh(whole.wh[flow]),
    })),
    ...(flows.length > 0
      ? [extreme(t('figure.peak'), peak)]
      : [extreme(t('figure.lowest'), stat?.min), extreme(t('figure.highest'), stat?.max)]),
    { label: t('figure.recorded'), value: texts.share(stat?.seconds ?? 0, whole) },
  ];

  const highest = stat && steps.find(({ metrics }) => metrics[metric]?.max === stat.max);
  const gaps = findGaps(steps, metric, now).length;
  const sentences = [
    t('chart.summary', {
      metric: t(`common:value.${metric}`),
      range: texts.rangeName(range, whole),
    }),
    ...(stat ? figures.map(({ label, value }) => `${label}: ${value}`) : [t('chart.nothing')]),
    highest && t('chart.highest', { step: texts.stepName(range, highest) }),
    highest && gaps > 0 && t('chart.gaps', { count: gaps }),
  ];
  // A short month can end in a full stop of its own.
  return { figures, summary: `${sentences.filter(Boolean).join('. ')}.`.replaceAll('..', '.') };
}
