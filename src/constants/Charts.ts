import type { Metric } from '@sunberth/core/energy/bucket';
import type { Palette, Tone } from './Colors';
import { Fonts } from './Typography';

export const ChartLayout = {
  height: 196,
  tabletHeight: 280,
  /** Room for the unit above, the values to the left and the times below. */
  padding: { top: 26, right: 4, bottom: 26, left: 40 },
} as const;

export const MetricTones: Record<Metric, Tone> = {
  solarW: 'solar',
  loadW: 'load',
  alternatorW: 'accent',
  shoreW: 'accent',
  batteryW: 'battery',
  socPct: 'battery',
  batteryV: 'battery',
  batteryTempC: 'battery',
};

export function axisStyles(colors: Palette) {
  const tickLabels = { fill: colors.muted, fontFamily: Fonts.regular, fontSize: 11, padding: 6 };
  const none = { stroke: 'transparent' };
  return {
    time: { axis: none, grid: none, tickLabels },
    value: { axis: none, grid: { stroke: colors.line, strokeWidth: 1 }, tickLabels },
  };
}

/** The `style` of a Victory series, given its colour. */
export const SeriesStyles = {
  line: (stroke: string) => ({ data: { stroke, strokeWidth: 2, strokeLinejoin: 'round' } }),
  dashed: (stroke: string) => ({ data: { stroke, strokeWidth: 2, strokeDasharray: '5,4' } }),
  limit: (stroke: string) => ({ data: { stroke, strokeWidth: 1, strokeDasharray: '3,4' } }),
  band: (fill: string) => ({ data: { fill, fillOpacity: 0.18, stroke: 'none' } }),
};
