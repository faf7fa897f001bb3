import { flowsOf, type Metric, type Period } from '@sunberth/core/energy/bucket';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { VictoryArea, VictoryLine } from 'victory-native';
import { MetricTones, SeriesStyles } from '../../constants/Charts';
import { useColors } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import type { HistoryView } from '../../services/history/views';
import type { Formatter } from '../../services/language/formatter';
import { TimeChart } from '../Chart/TimeChart';
import { AppText } from '../ui/AppText';
import { ReadOut } from './ReadOut';
import { findGaps, roundTicks, sumPeriods, toPoints } from './series';

const middle = ({ start, end }: Period) => (start + end) / 2;

function timeAxis({ range, days }: HistoryView, format: Formatter) {
  if (range === 'week') {
    const formatTime = (at: number) => format.date(at, { weekday: 'short' });
    return { timeTicks: days.map(middle), formatTime };
  }
  if (range === 'month') {
    const formatTime = (at: number) => format.date(at, { day: 'numeric' });
    return {
      timeTicks: days.filter((_, day) => day === 0 || day % 5 === 4).map(middle),
      formatTime,
    };
  }
  const timeTicks = [0, 6, 12, 18].map((hour) => new Date(days[0]?.start ?? 0).setHours(hour));
  return { timeTicks, formatTime: format.time };
}

interface Props {
  view: HistoryView;
  metric: Metric;
  summary: string;
}

/** Power is filled down to zero. A level, such as the charge, has a band from lowest to highest. */
export function HistoryChart({ view, metric, summary }: Props) {
  const { t } = useTranslation('history');
  const colors = useColors();
  const format = useFormat();
  const { start: from, end: to } = sumPeriods(view.days);
  const isPower = flowsOf(metric).length > 0;
  const color = colors[MetricTones[metric]];

  const points = toPoints(view.steps, metric, view.at);
  const isEmpty = points.length === 0;
  const values = points.flatMap(({ mean, min, max }) => (isPower ? [0, mean] : [min, max]));
  const valueTicks =
    metric === 'socPct' || isEmpty
      ? [0, 50, 100]
      : roundTicks(
          values.filter((value) => value !== null),
          isPower ? 5 : metric === 'batteryV' ? 0.1 : 1,
        );

  const along = (ms: number) => `${(100 * ms) / (to - from)}%` as const;
  const gaps = findGaps(isEmpty ? [] : view.steps, metric, view.at).map(({ start, end }) => (
    <View
      key={start}
      testID="chart-gap"
      style={[
        styles.gap,
        { left: along(start - from), width: along(end - start), backgroundColor: colors.line },
      ]}
    />
  ));

  return (
    <TimeChart
      summary={summary}
      unit={isEmpty ? '' : format.quantity(metric, 0).unit}
      from={from}
      to={to}
      {...timeAxis(view, format)}
      valueTicks={valueTicks}
      formatValue={(value) => (isEmpty ? '' : format.quantity(metric, value).number)}
      under={gaps}
      over={
        isEmpty ? (
          <AppText
            aria-hidden
            tone="muted"
            centered
            style={[styles.nothing, { backgroundColor: colors.card }]}
          >
            {t(view.lacksDetail ? 'chart.noDetail' : 'chart.nothing')}
          </AppText>
        ) : (
          <ReadOut key={`${from}-${to}`} view={view} metric={metric} valueTicks={valueTicks} />
        )
      }
    >
      {!isEmpty && (
        <VictoryArea
          data={points}
          y={isPower ? 'mean' : 'max'}
          y0={isPower ? () => 0 : 'min'}
          style={SeriesStyles.band(color)}
        />
      )}
      {!isEmpty && <VictoryLine data={points} y="mean" style={SeriesStyles.line(color)} />}
    </TimeChart>
  );
}

const styles = StyleSheet.create({
  gap: { position: 'absolute', top: 0, bottom: 0, opacity: 0.6 },
  nothing: { margin: 'auto', paddingHorizontal: 10 },
});
