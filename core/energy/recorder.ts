import { HOUR, SECOND } from '../clock';
import { FRESH_INTERVALS } from '../device';
import type { Values } from '../values';
import {
  BUCKET_MS,
  bucketStart,
  FLOW_METRIC,
  FLOWS,
  METRICS,
  type Bucket,
  type Energy,
  type Metric,
} from './bucket';
import { counterRise, COUNTERS, riseSinceRestart } from './counters';

export interface EnergySample {
  at: number;
  /** How often the unit was reporting when it measured this. */
  intervalMs: number;
  values: Values;
}

/** No day is longer, so samples further apart than this have no bearing on each other's energy. */
export const LONGEST_GAP_MS = 26 * HOUR;

export const READ_METRIC: Record<Metric, (values: Values) => number | undefined> = {
  solarW: (values) => values.solarW,
  loadW: (values) => values.loadW ?? values.acOutW,
  alternatorW: (values) => values.alternatorW,
  shoreW: (values) => values.shoreW,
  batteryW: ({ batteryW, batteryV, batteryA }) =>
    batteryW ??
    (batteryV === undefined || batteryA === undefined ? undefined : batteryV * batteryA),
  socPct: (values) => values.socPct,
  batteryV: (values) => values.batteryV,
  batteryTempC: (values) => values.batteryTempC ?? values.cellMaxC,
};

export interface Recorder {
  /** Records the time since the sample before. One that is not later than that is ignored. */
  add(sample: EnergySample): void;
  /** Lets the last sample hold for as long as it may, and forgets it. */
  end(): void;
  /** What was recorded since the last call. Pieces of one bucket add up with `joinPieces`. */
  take(): Bucket[];
}

/** The energy rule. It works in constant memory and allocates only when a bucket is full. */
export function createRecorder(): Recorder {
  const tallies = METRICS.map((metric) => ({
    metric,
    read: READ_METRIC[metric],
    ms: 0,
    sum: 0,
    min: Infinity,
    max: -Infinity,
    meters: FLOWS.filter((flow) => FLOW_METRIC[flow] === metric).map((flow) => ({
      flow,
      sign: flow === 'batteryOut' ? -1 : 1,
      counters: COUNTERS[flow],
      /** The power that the counter implies for the present step, or NaN with no counter. */
      countedW: NaN,
      measured: false,
      wh: 0,
    })),
  }));
  const meters = tallies.flatMap((tally) => tally.meters);

  let done: Bucket[] = [];
  let last: EnergySample | undefined;
  let start = NaN;
  let recordedMs = 0;
  let gap: Bucket['gap'];

  function closeBucket() {
    if (recordedMs === 0 && !gap) return;
    const bucket: Bucket = { start, seconds: recordedMs / SECOND, metrics: {}, wh: {} };
    if (gap) bucket.gap = gap;
    for (const tally of tallies) {
      const { metric, ms, sum, min, max } = tally;
      if (ms > 0) bucket.metrics[metric] = { mean: sum / ms, min, max, seconds: ms / SECOND };
      tally.ms = tally.sum = 0;
      tally.min = Infinity;
      tally.max = -Infinity;
    }
    for (const meter of meters) {
      if (meter.measured) bucket.wh[meter.flow] = Math.max(0, meter.wh);
      meter.measured = false;
      meter.wh = 0;
    }
    done.push(bucket);
    recordedMs = 0;
    gap = undefined;
  }

  function moveTo(at: number) {
    if (at >= start && at < start + BUCKET_MS) return;
    closeBucket();
    start = bucketStart(at);
  }

  function hold({ at, values }: EnergySample, until: number) {
    while (at < until) {
      moveTo(at);
      const ms = Math.min(until, start + BUCKET_MS) - at;
      at += ms;
      recordedMs += ms;
      for (const tally of tallies) {
        const value = tally.read(values);
        if (value !== undefined) {
          tally.ms += ms;
          tally.sum += value * ms;
          if (value < tally.min) tally.min = value;
          if (value > tally.max) tally.max = value;
        }
        for (const meter of tally.meters) {
          const watts = meter.countedW >= 0 ? meter.countedW : (value ?? NaN) * meter.sign;
          if (!Number.isNaN(watts)) meter.measured = true;
          if (watts > 0) meter.wh += (watts * ms) / HOUR;
        }
      }
    }
  }

  const longestHold = (sample: EnergySample) => FRESH_INTERVALS * sample.intervalMs;

  function holdUnanswered(sample: EnergySample) {
    for (const meter of meters) meter.countedW = NaN;
    hold(sample, sample.at + longestHold(sample));
  }

  function step(before: EnergySample, after: EnergySample) {
    const ms = after.at - before.at;
    for (const meter of meters) {
      const rise = meter.counters && counterRise(meter.counters, before.values, after.values, ms);
      meter.countedW = ((rise ?? NaN) * HOUR) / ms;
    }
    hold(before, after.at);
  }

  function crossGap(before: EnergySample, after: EnergySample) {
    holdUnanswered(before);
    const ms = after.at - before.at;
    if (ms > LONGEST_GAP_MS) return;
    moveTo(after.at);
    const wh: Energy = {};
    for (const meter of meters) {
      const { counters, flow } = meter;
      if (!counters) continue;
      const rise =
        counterRise(counters, before.values, after.values, ms) ??
        riseSinceRestart(counters, before.values, after.values, ms);
      if (rise === undefined) continue;
      const heldW = READ_METRIC[FLOW_METRIC[flow]](before.values) ?? 0;
      const rest = rise - (heldW * longestHold(before)) / HOUR;
      if (before.at >= start) {
        meter.wh += rest;
        meter.measured = true;
      } else {
        wh[flow] = rest;
        gap = { from: before.at, wh };
      }
    }
  }

  return {
    add(sample) {
      if (last) {
        if (sample.at <= last.at) return;
        if (sample.at - last.at <= longestHold(last)) step(last, sample);
        else crossGap(last, sample);
      }
      last = sample;
    },
    end() {
      if (last) holdUnanswered(last);
      last = undefined;
    },
    take() {
      closeBucket();
      const buckets = done;
      done = [];
      return buckets;
    },
  };
}

/**
 * The buckets that start from `from` up to `to`. It needs every sample of that time, the last one
 * before it and the first one after, in order. The newest sample holds for its full time.
 */
export function rollUp(samples: Iterable<EnergySample>, from = -Infinity, to = Infinity): Bucket[] {
  const recorder = createRecorder();
  for (const sample of samples) recorder.add(sample);
  recorder.end();
  return recorder.take().filter(({ start }) => start >= from && start < to);
}
