import { HOUR } from '@sunberth/core/clock';
import type { Forecast } from '@sunberth/core/forecast/outlook';
import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import { dequal } from 'dequal/lite';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextStyle } from 'react-native';
import { VictoryArea, VictoryLine } from 'victory-native';
import { SeriesStyles } from '../../constants/Charts';
import { useColors } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { TimeChart } from '../Chart/TimeChart';
import { AppText } from '../ui/AppText';

/** The two ends, and the whole hour nearest the middle where there is room for it. */
function timeTicks(from: number, to: number) {
  const hours = eachHourOfInterval({ start: from, end: to }).map(Number);
  const middle = hours.find((at) => at >= (from + to - HOUR) / 2);
  return middle && to - from >= 3 * HOUR ? [from, middle, to] : [from, to];
}

/** The reserve's label keeps out of the forecast's way, which falls from left to right. */
function labelPlace(path: Forecast['path'], reservePct: number): TextStyle {
  const above = { bottom: `${reservePct}%` } as const;
  const halfway = path[Math.floor(path.length / 2)];
  if (halfway && halfway.pct < reservePct) return { ...above, right: 4 };
  return reservePct < 15 ? { ...above, left: 4 } : { top: `${100 - reservePct}%`, left: 4 };
}

interface Props {
  path: Forecast['path'];
  reservePct: number;
  summary: string;
}

export const NightChart = memo(function NightChart({ path, reservePct, summary }: Props) {
  const { t } = useTranslation('rig');
  const colors = useColors();
  const format = useFormat();
  const [from = 0, to = 0] = [path[0]?.at, path.at(-1)?.at];
  return (
    <TimeChart
      summary={summary}
      unit="%"
      from={from}
      to={to}
      timeTicks={timeTicks(from, to)}
      formatTime={(at) => (at === from ? t('now') : format.time(at))}
      valueTicks={[0, 50, 100]}
      formatValue={(value) => format.number(value)}
      over={
        <AppText
          variant="small"
          tone="warning"
          maxFontSizeMultiplier={1.2}
          style={[styles.reserve, labelPlace(path, reservePct)]}
        >
          {t('reserveLine', { level: format.value('socPct', reservePct) })}
        </AppText>
      }
    >
      <VictoryArea
        data={path}
        x="at"
        y="highPct"
        y0="lowPct"
        style={SeriesStyles.band(colors.battery)}
      />
      <VictoryLine data={path} x="at" y="pct" style={SeriesStyles.dashed(colors.battery)} />
      <VictoryLine
        data={[from, to].map((x) => ({ x, y: reservePct }))}
        style={SeriesStyles.limit(colors.warning)}
      />
    </TimeChart>
  );
}, dequal);

const styles = StyleSheet.create({
  reserve: { position: 'absolute', marginVertical: 2 },
});
