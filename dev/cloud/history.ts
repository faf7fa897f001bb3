import {
  getHistory,
  getHistoryBuckets,
  getHistoryDays,
  getHistoryStamps,
} from '@sunberth/core/api/history';
import { DAY } from '@sunberth/core/clock';
import { answerHistory } from '@sunberth/core/energy/answers';
import { packBuckets } from '@sunberth/core/energy/packing';
import { groupBuckets } from '@sunberth/core/energy/periods';
import { rollUp } from '@sunberth/core/energy/recorder';
import { findCalendar } from '../../server/history/calendar';
import type { Memory } from './memory';

export function mountHistory({ serve, clock, devices }: Memory): void {
  const samplesOf = (id: string) => devices.get(id)?.samples ?? [];

  serve(getHistory, ({ params: { id }, query }) => {
    const calendar = findCalendar(query, clock.now());
    return answerHistory({ deviceId: id, metric: query.metric, calendar }, rollUp(samplesOf(id)));
  });

  serve(getHistoryDays, ({ params: { id }, query }) => {
    const { days } = findCalendar({ ...query, range: 'month' }, clock.now());
    return groupBuckets(rollUp(samplesOf(id)), days);
  });

  serve(getHistoryBuckets, ({ params: { id }, query: { from, to } }) => ({
    packed: packBuckets(rollUp(samplesOf(id), from, to)),
  }));

  serve(getHistoryStamps, ({ params: { id }, query: { from } }) => {
    const buckets = rollUp(samplesOf(id));
    const days = new Set(buckets.map(({ start }) => start - (start % DAY)));
    // A day's buckets depend on no sample that is more than two days away.
    const stampOf = (start: number) =>
      samplesOf(id).filter(({ at }) => Math.abs(at - start) <= 2 * DAY).length;
    return {
      oldest: buckets[0]?.start ?? null,
      days: [...days].flatMap((start) => (start >= from ? { start, stamp: stampOf(start) } : [])),
    };
  });
}
