import { metricsIn, type Metric } from '@sunberth/core/energy/bucket';
import type { Range } from '@sunberth/core/energy/periods';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HistoryView } from '../../services/history/views';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Rule } from '../ui/Rule';
import { Select } from '../ui/Select';
import { Stat, Stats } from '../ui/Stats';
import { HistoryChart } from './HistoryChart';
import { sumPeriods } from './series';
import { useFigures } from './useFigures';
import { useHistoryTexts } from './useHistoryTexts';

interface Props {
  view: HistoryView;
  metric: Metric;
  /** The device has no 15-minute log. */
  seenLiveOnly: boolean;
  onMetric: (metric: Metric) => void;
  onStep: (range: Range, by: -1 | 1) => void;
}

export const ChartCard = memo(function ChartCard({
  view,
  metric,
  seenLiveOnly,
  onMetric,
  onStep,
}: Props) {
  const { t } = useTranslation(['history', 'common']);
  const { range, at: now } = view;
  const whole = sumPeriods(view.days);
  const name = useHistoryTexts(now).rangeName(range, whole);
  const { figures, summary } = useFigures(view, metric);
  const lines = figures.length > 3 ? [figures.slice(0, 2), figures.slice(2)] : [figures];
  const metrics = [...new Set([...metricsIn(view.listed), metric])];
  const note = view.lacksDetail ? t('chart.totalsOnly') : seenLiveOnly && t('chart.liveOnly');

  return (
    <Card>
      <View style={styles.controls}>
        <View style={styles.picker}>
          <Select
            label={t('metric')}
            options={metrics.map((value) => ({ value, label: t(`common:value.${value}`) }))}
            value={metric}
            onChange={onMetric}
          />
        </View>
        <View style={styles.stepper}>
          <IconButton
            icon="chevron-left"
            label={t(`previous.${range}`)}
            disabled={view.oldest >= whole.start}
            onPress={() => onStep(range, -1)}
          />
          <AppText variant="captionStrong" centered aria-live="polite" style={styles.name}>
            {name}
          </AppText>
          <IconButton
            icon="chevron-right"
            label={t(`next.${range}`)}
            disabled={whole.end > now}
            onPress={() => onStep(range, 1)}
          />
        </View>
      </View>
      <HistoryChart view={view} metric={metric} summary={summary} />
      <Rule />
      {lines.map((line, index) => (
        <Stats key={index}>
          {line.map((figure) => (
            <Stat key={figure.label} {...figure} />
          ))}
        </Stats>
      ))}
      {note && (
        <AppText variant="caption" tone="muted" centered>
          {note}
        </AppText>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  picker: { flexGrow: 1, maxWidth: '100%' },
  // Its width does not follow the name, so that the arrows stay put while they are tapped.
  stepper: {
    flexBasis: 176,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginLeft: -6,
    marginRight: -14,
  },
  name: { flex: 1, fontSize: 15, marginHorizontal: -14, pointerEvents: 'none' },
});
