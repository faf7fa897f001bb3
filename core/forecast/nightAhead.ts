import { cumsum, mean, median, pairs, range } from 'd3-array';
import { DAY, HOUR } from '../clock';
import { bucketStart } from '../energy/bucket';
import { sumOfAll } from '../sumOfAll';
import { nextDawn } from './dawn';
import { forecastUse, RECENT_NIGHTS, scoreForecasts, type Night } from './nightUse';
import { eveningBefore, meteredUse, pastNights, type RigHistory } from './pastNights';

export type NightAhead = ReturnType<typeof studyNightAhead>;

/** Always for a whole night, or the record would flatter itself as dawn comes closer. */
export const trackRecord = (history: RigHistory, dawn: number) =>
  scoreForecasts(pastNights(history, dawn - 10 * HOUR, dawn));

/**
 * All that history says about the time from this quarter hour until dawn. A caller that must not
 * hold up its thread works out the last two beforehand.
 */
export function studyNightAhead(
  history: RigHistory,
  now: Date,
  until = nextDawn(history, now),
  record = trackRecord(history, until),
) {
  const { meters } = history;
  const from = bucketStart(now.getTime());
  const nights = pastNights(history, from, until);
  const recent = nights.slice(-RECENT_NIGHTS);
  /** A stretch of tonight on a past night; at that night's mean rate where it was not metered. */
  const onNight = (night: Night, start: number, end: number) => {
    const back = until - night.until;
    const metered = sumOfAll(meters, (meter) => meteredUse(meter, start - back, end - back));
    return metered ?? (night.usedWh * (end - start)) / (until - from);
  };

  const steps = pairs([...range(from, until, HOUR), until]);
  const usedBy = cumsum(steps, ([start, end]) =>
    mean(recent, (night) => onNight(night, start, end)),
  );
  const nightVolts = recent.flatMap((night) =>
    meters.map((meter) => meter.batteryV(night.until - 8 * HOUR, night.until)),
  );
  // By day a battery sees only what the sun leaves over, so its dark hours stand for the whole day.
  const wholeDay = (night: Night) =>
    sumOfAll(meters, (meter) => meter.loadWh(night.until - DAY, night.until)) ??
    3 * onNight(night, until - 10 * HOUR, until - 2 * HOUR);

  return {
    from,
    until,
    recentWh: recent.map((night) => night.usedWh),
    use: forecastUse(nights, eveningBefore(history, from, until)),
    /** The share of the night's use that is usually gone by each hour. */
    pace: steps.map(([, at], step) => ({
      at,
      share: (usedBy[step] ?? 0) / (usedBy[steps.length - 1] || 1),
    })),
    volts: mean(nightVolts),
    meteredAh: sumOfAll(meters, ({ capacityAh }) => capacityAh),
    dayWh: median(recent, wholeDay),
    record,
  };
}
