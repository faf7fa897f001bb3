import type { Metric } from '@sunberth/core/energy/bucket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { ChartLayout, MetricTones } from '../../constants/Charts';
import { Layout } from '../../constants/Layout';
import { useColors } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import type { HistoryView } from '../../services/history/views';
import { AppText } from '../ui/AppText';
import { sumPeriods } from './series';
import { useHistoryTexts } from './useHistoryTexts';

interface Props {
  view: HistoryView;
  metric: Metric;
  valueTicks: number[];
}

const percent = (fraction: number) => `${100 * fraction}%` as const;

function Marker({ view, metric, valueTicks, touched }: Props & { touched: number }) {
  const { t } = useTranslation('history');
  const colors = useColors();
  const format = useFormat();
  const { stepName } = useHistoryTexts(view.at);
  const { start: from, end: to } = sumPeriods(view.days);
  const at = Math.min(from + touched * (to - from), view.at, to - 1);
  const step = view.steps.find(({ end }) => at < end);
  if (!step) return null;

  const stat = step.metrics[metric];
  const along = ((step.start + step.end) / 2 - from) / (to - from);
  const [low, high] = [Math.min(...valueTicks), Math.max(...valueTicks)];
  const [mean, min, max] = [stat?.mean, stat?.min, stat?.max].map((value) =>
    format.value(metric, value),
  );
  const dot = { backgroundColor: colors[MetricTones[metric]], borderColor: colors.card };

  return (
    <>
      <View style={[styles.line, { left: percent(along), backgroundColor: colors.muted }]}>
        {stat && (
          <View style={[styles.dot, dot, { bottom: percent((stat.mean - low) / (high - low)) }]} />
        )}
      </View>
      <View
        testID="read-out"
        // It keeps to the other side, where neither the finger nor the point is.
        style={[
          styles.label,
          along > 0.5 ? { left: 0 } : { right: 0 },
          { backgroundColor: colors.text },
        ]}
      >
        <AppText variant="small" tone="card">
          {stepName(view.range, step)}
        </AppText>
        <AppText variant="figure" tone="card">
          {stat ? mean : t('noData')}
        </AppText>
        {min !== max && (
          <AppText variant="small" tone="card">
            {t('chart.span', { min, max })}
          </AppText>
        )}
      </View>
    </>
  );
}

/** Shows the step under the finger, and keeps it when the finger lifts. */
export function ReadOut(props: Props) {
  const [width, setWidth] = useState(1);
  const [touched, setTouched] = useState<number>();
  const follow = ({ nativeEvent }: GestureResponderEvent) =>
    setTouched(nativeEvent.locationX / width);

  return (
    <>
      {touched !== undefined && <Marker {...props} touched={touched} />}
      <View
        aria-hidden
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        // The page took the gesture, so the finger came to scroll.
        onResponderTerminate={() => setTouched(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  dot: {
    position: 'absolute',
    left: -5.5,
    width: 12,
    height: 12,
    marginBottom: -6,
    borderRadius: 6,
    borderWidth: 2,
  },
  label: {
    position: 'absolute',
    top: -ChartLayout.padding.top - 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: Layout.fieldRadius,
    userSelect: 'none',
  },
});
