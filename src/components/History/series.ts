import { SECOND } from '@sunberth/core/clock';
import type { DeviceType } from '@sunberth/core/device';
import {
  addTotals,
  emptyTotals,
  flowsIn,
  flowsOf,
  metricsIn,
  type Flow,
  type Metric,
  type Period,
} from '@sunberth/core/energy/bucket';

interface Point {
  x: number;
  /** Null breaks the line. */
  mean: number | null;
  min: number | null;
  max: number | null;
}

/** Each run of recorded steps spans its whole time, so that even one step shows. */
export function toPoints(steps: Period[], metric: Metric, now: number): Point[] {
  return steps.flatMap(({ start, end: fullEnd, metrics }, index) => {
    const stat = metrics[metric];
    if (!stat) return [];
    const alone = !steps[index - 1]?.metrics[metric];
    const end = alone || now <= start ? fullEnd : Math.min(fullEnd, now);
    const at = (x: number): Point => ({ x, mean: stat.mean, min: stat.min, max: stat.max });
    const gap = { x: end + SECOND, mean: null, min: null, max: null };
    return [
      ...(alone ? [at(start)] : []),
      at((start + end) / 2),
      ...(steps[index + 1]?.metrics[metric] ? [] : [at(end), gap]),
    ];
  });
}

/** The runs of steps that are over and have no record of the metric. */
export function findGaps(steps: Period[], metric: Metric, now: number) {
  const gaps: { start: number; end: number }[] = [];
  for (const { start, end, metrics } of steps) {
    if (metrics[metric] || end > now) continue;
    const last = gaps.at(-1);
    if (last?.end === start) last.end = end;
    else gaps.push({ start, end });
  }
  return gaps;
}

/** Three to five round values that enclose the given ones. */
export function roundTicks(values: number[], finestStep: number): number[] {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const rough = Math.max((high - low) / 3, finestStep);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
  const first = Math.floor(low / step);
  const count = Math.max(3, Math.ceil(high / step) - first + 1);
  return Array.from({ length: count }, (_, index) => (first + index) * step);
}

export function sumPeriods(periods: Period[]): Period {
  const sum = { start: periods[0]?.start ?? 0, end: periods.at(-1)?.end ?? 0, ...emptyTotals() };
  for (const period of periods) addTotals(sum, period);
  return sum;
}

/** The energy to list under a metric: its own, else the battery's, else the first there is. */
export function listedFlows(metric: Metric, days: Period[]): Flow[] {
  const measured = flowsIn(days);
  const battery = flowsOf('batteryW').filter((flow) => measured.includes(flow));
  return [flowsOf(metric), battery].find((flows) => flows.length > 0) ?? measured.slice(0, 1);
}

/** The metric that an owner of this type of device most likely came for. */
export function firstMetric(type: DeviceType, days: Period[]): Metric {
  const usual = type === 'bms' ? 'socPct' : type === 'inverter' ? 'loadW' : 'solarW';
  const recorded = metricsIn(days);
  return recorded.includes(usual) ? usual : (recorded[0] ?? usual);
}
