import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { VictoryAxis, VictoryChart, VictoryLabel } from 'victory-native';
import { axisStyles, ChartLayout } from '../../constants/Charts';
import { useColors } from '../../context/ThemeContext';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../ui/AppText';

interface Props extends PropsWithChildren {
  /** What a screen reader says in place of the picture. */
  summary: string;
  unit: string;
  from: number;
  to: number;
  timeTicks: number[];
  formatTime: (at: number) => string;
  /** The first and the last are the ends of the axis. */
  valueTicks: number[];
  formatValue: (value: number) => string;
  /** These fill the plot exactly, under and over the series. */
  under?: ReactNode;
  over?: ReactNode;
}

const { padding } = ChartLayout;
/** A label this near the end of the time axis would be cut off if it were centred. */
const EDGE = 0.06;

/** The axes of a chart over time. Its children are Victory series, with `x` in milliseconds. */
export function TimeChart(props: Props) {
  const { summary, unit, from, to, timeTicks, valueTicks, under, over, children } = props;
  const axes = axisStyles(useColors());
  const height = useLayout().wide ? ChartLayout.tabletHeight : ChartLayout.height;
  const [width, setWidth] = useState(0);

  function anchorOf({ index }: { index?: number | string }) {
    const along = ((timeTicks[Number(index)] ?? from) - from) / (to - from);
    return along > 1 - EDGE ? 'end' : 'middle';
  }

  return (
    <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={styles.plot}>{under}</View>
      <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill}>
        <AppText variant="small" tone="muted" maxFontSizeMultiplier={1} style={styles.unit}>
          {unit}
        </AppText>
        {width > 0 && (
          <Svg width={width} height={height} aria-hidden>
            <VictoryChart
              standalone={false}
              width={width}
              height={height}
              padding={padding}
              domain={{ x: [from, to], y: [Math.min(...valueTicks), Math.max(...valueTicks)] }}
            >
              <VictoryAxis
                dependentAxis
                crossAxis={false}
                tickValues={valueTicks}
                tickFormat={props.formatValue}
                style={axes.value}
              />
              <VictoryAxis
                orientation="bottom"
                offsetY={padding.bottom}
                tickValues={timeTicks}
                tickFormat={props.formatTime}
                tickLabelComponent={<VictoryLabel textAnchor={anchorOf} />}
                style={axes.time}
              />
              {children}
            </VictoryChart>
          </Svg>
        )}
      </View>
      {over && <View style={styles.plot}>{over}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', ...padding },
  unit: { position: 'absolute', width: padding.left - 7, textAlign: 'right' },
});
