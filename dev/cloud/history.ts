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
import { LONGEST_GAP_MS, rollUp } from '@sunberth/core/energy/recorder';
import { bisector } from 'd3-array';
import { findCalendar } from '../../server/history/calendar';
import type { Memory } from './memory';

const byTime = bisector(({ at }: { at: number }) => at);

export function mountHistory({
  serve,
  clock,
  devices,
}: Pick<Memory, 'serve' | 'clock' | 'devices'>): void {
  const samplesOf = (id: string) => devices.get(id)?.samples ?? [];
  const samplesAround = (id: string, from: number, to: number) =>
    samplesOf(id).slice(
      byTime.left(samplesOf(id), from - LONGEST_GAP_MS),
      byTime.right(samplesOf(id), to + LONGEST_GAP_MS),
    );

  serve(getHistory, ({ params: { id }, query }) => {
    const calendar = findCalendar(query, clock.now());
    return answerHistory({ deviceId: id, metric: query.metric, calendar }, rollUp(samplesOf(id)));
  });

  serve(getHistoryDays, ({ params: { id }, query }) => {
    const { days } = findCalendar({ ...query, range: 'month' }, clock.now());
    return groupBuckets(rollUp(samplesAround(id, Math.min(...days), Math.max(...days))), days);
  });

  serve(getHistoryBuckets, ({ params: { id }, query: { from, to } }) => ({
    packed: packBuckets(rollUp(samplesAround(id, from, to), from, to)),
  }));

  serve(getHistoryStamps, ({ params: { id }, query: { from } }) => {
    const buckets = rollUp(samplesOf(id));
    const days = new Set(buckets.map(({ start }) => start - (start % DAY)));
    const stampOf = (start: number) => samplesAround(id, start, start + DAY).length;
    return {
      oldest: buckets[0]?.start ?? null,
      days: [...days].flatMap((start) => (start >= from ? { start, stamp: stampOf(start) } : [])),
    };
  });
}
