import { bisectLeft } from 'd3-array';
import { SECOND } from '../clock';
import { BUCKET_MS, type Bucket, type Metric } from '../energy/bucket';

const WELL_RECORDED = 0.9;

export type Meter = ReturnType<typeof toMeter>;

/**
 * One device's history, from buckets in order. A forecast reads thousands of stretches, so each is
 * the difference of two running totals. Their ends lie on quarter hours.
 */
export function toMeter(buckets: readonly Bucket[], capacityAh?: number) {
  const starts = buckets.map(({ start }) => start);
  const first = starts[0] ?? 0;
  const quartersBefore = (at: number) => Math.max(0, Math.ceil((at - first) / BUCKET_MS));

  function totalOf(amount: (bucket: Bucket) => number | undefined) {
    const running: number[] = [];
    let total = 0;
    for (const bucket of buckets) {
      while (first + running.length * BUCKET_MS <= bucket.start) running.push(total);
      total += amount(bucket) || 0;
    }
    const before = (at: number) => running[quartersBefore(at)] ?? total;
    return (from: number, to: number) => before(to) - before(from);
  }

  const secondsOf = (metric: Metric) => totalOf(({ metrics }) => metrics[metric]?.seconds);

  /** Known only for a well-recorded stretch, whose small gaps are filled at its mean rate. */
  function energyOf(flow: 'load' | 'batteryOut', metric: Metric) {
    const [energy, seconds] = [totalOf(({ wh }) => wh[flow]), secondsOf(metric)];
    return (from: number, to: number) => {
      const share = (seconds(from, to) * SECOND) / (to - from);
      return share >= WELL_RECORDED ? energy(from, to) / share : undefined;
    };
  }

  function meanOf(metric: Metric) {
    const weighted = totalOf(({ metrics: { [metric]: stat } }) => stat && stat.mean * stat.seconds);
    const seconds = secondsOf(metric);
    return (from: number, to: number) => {
      const recorded = seconds(from, to);
      return recorded > 0 ? weighted(from, to) / recorded : undefined;
    };
  }

  return {
    /** Of the battery whose charge it records. */
    capacityAh,
    loadWh: energyOf('load', 'loadW'),
    batteryOutWh: energyOf('batteryOut', 'batteryW'),
    /** From shore power and the engine. */
    outsideWh: totalOf(({ wh }) => (wh.shore ?? 0) + (wh.alternator ?? 0)),
    batteryW: meanOf('batteryW'),
    batteryV: meanOf('batteryV'),
    buckets: (from: number, to: number) =>
      buckets.slice(bisectLeft(starts, from), bisectLeft(starts, to)),
  };
}
