import { bisectLeft } from 'd3-array';
import { HOUR, SECOND } from '../clock';
import { BUCKET_MS, type Bucket, type Metric } from '../energy/bucket';

const WELL_RECORDED = 0.9;

type Amount = (bucket: Bucket) => number | undefined;
type Total = (from: number, to: number) => number;

/** From shore power and the engine. */
export const outsideWh = ({ wh }: Bucket) => (wh.shore ?? 0) + (wh.alternator ?? 0);

/** What left the battery, or would have with no shore power or engine. */
function neededWh(bucket: Bucket) {
  const { batteryOut = 0, load = 0, solar = 0 } = bucket.wh;
  return outsideWh(bucket) > 0 ? Math.max(batteryOut, load - solar) : batteryOut;
}

/** What left the battery, less what entered it. */
const drainedWh: Amount = ({ metrics: { batteryW } }) =>
  batteryW && (-batteryW.mean * batteryW.seconds * SECOND) / HOUR;

export type Meter = ReturnType<typeof toMeter>;

/**
 * One device's history, from buckets in order. A forecast reads thousands of stretches, so each is
 * the difference of two running totals. Their ends lie on quarter hours.
 */
export function toMeter(buckets: readonly Bucket[], capacityAh?: number) {
  const starts = buckets.map(({ start }) => start);
  const first = starts[0] ?? 0;
  const quartersBefore = (at: number) => Math.max(0, Math.ceil((at - first) / BUCKET_MS));

  function runningTotals(amount: Amount) {
    const running: number[] = [];
    let total = 0;
    for (const bucket of buckets) {
      while (first + running.length * BUCKET_MS <= bucket.start) running.push(total);
      total += amount(bucket) || 0;
    }
    return (at: number) => running[quartersBefore(at)] ?? total;
  }

  /** Summed when first asked for, since most devices of a rig are asked only one thing. */
  function totalOf(amount: Amount): Total {
    let before: ((at: number) => number) | undefined;
    return (from, to) => {
      before ??= runningTotals(amount);
      return before(to) - before(from);
    };
  }

  const secondsOf = (metric: Metric) => totalOf(({ metrics }) => metrics[metric]?.seconds);
  const batterySeconds = secondsOf('batteryW');

  /** Known only for a well-recorded stretch, whose small gaps are filled at its mean rate. */
  function energyOf(amount: Amount, seconds: Total) {
    const energy = totalOf(amount);
    return (from: number, to: number) => {
      const share = (seconds(from, to) * SECOND) / (to - from);
      return share >= WELL_RECORDED ? energy(from, to) / share : undefined;
    };
  }

  function meanOf(metric: Metric, seconds = secondsOf(metric)) {
    const weighted = totalOf(({ metrics: { [metric]: stat } }) => stat && stat.mean * stat.seconds);
    return (from: number, to: number) => {
      const recorded = seconds(from, to);
      return recorded > 0 ? weighted(from, to) / recorded : undefined;
    };
  }

  return {
    /** Of the battery whose charge it records. */
    capacityAh,
    loadWh: energyOf(({ wh }) => wh.load, secondsOf('loadW')),
    neededWh: energyOf(neededWh, batterySeconds),
    drainedWh: energyOf(drainedWh, batterySeconds),
    outsideWh: totalOf(outsideWh),
    batteryW: meanOf('batteryW', batterySeconds),
    batteryV: meanOf('batteryV'),
    /** The battery's state in each quarter hour that has one. */
    readings: (from: number, to: number) =>
      buckets
        .slice(bisectLeft(starts, from), bisectLeft(starts, to))
        .flatMap(({ start: at, metrics: { socPct, batteryV, batteryW } }) =>
          socPct && batteryV
            ? { at, pct: socPct.mean, volts: batteryV.mean, watts: batteryW?.mean ?? 0 }
            : [],
        ),
  };
}
