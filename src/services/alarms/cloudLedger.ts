import { activeEpisodes, withEpisode } from '@sunberth/core/alarms/engine';
import { episodeId, isActive } from '@sunberth/core/alarms/episode';
import { DEFAULT_LEVELS } from '@sunberth/core/alarms/levels';
import { ruleFor } from '@sunberth/core/alarms/rules';
import { ALARM_PAGE, toEpisode, type Alarm, type AlarmStatus } from '@sunberth/core/api/alarms';
import { MINUTE, SECOND } from '@sunberth/core/clock';
import type { Sample } from '@sunberth/core/device';
import { dequal } from 'dequal/lite';
import { endUnseen, type CloudAlarms, type Ledger } from './ledger';

/** A smaller change between the clocks is only the time that an answer takes. */
const LEAST_SKEW_MS = 15 * SECOND;

const cloudOf = ({ cloud }: Ledger, id: string): CloudAlarms =>
  cloud?.id === id
    ? cloud
    : { id, skewMs: 0, judgedAt: 0, active: [], listed: [], hasOlder: false };

/** `latest` is the device's newest sample, in the phone's time. */
export function withStatus(
  before: Ledger,
  status: AlarmStatus,
  skewMs: number,
  latest?: Sample,
): Ledger {
  const known = cloudOf(before, status.deviceId);
  const active = status.active.map(toEpisode);
  const levels = (before.unsentSince === undefined && status.chosen?.levels) || before.levels;
  const fromEarlierBinding = !status.chosen && !dequal(levels, DEFAULT_LEVELS);
  const ledger: Ledger = {
    ...before,
    levels,
    unsentSince: before.unsentSince ?? (fromEarlierBinding ? 0 : undefined),
    cloud: {
      ...known,
      skewMs: Math.abs(skewMs - known.skewMs) < LEAST_SKEW_MS ? known.skewMs : skewMs,
      judgedAt: status.judgedAt === null ? 0 : Date.parse(status.judgedAt),
      active,
    },
  };

  // The server has watched on since this phone left, so what it does not hold open is over.
  if (!latest || latest.at < ledger.heardAt + MINUTE) return ledger;
  return endUnseen(ledger, (code) => {
    const verdict = ruleFor(code)?.judge(latest, levels);
    return (verdict === 'fine' || verdict === 'near') && !active.some((open) => open.code === code);
  });
}

/** Takes the newest page of the server's list or, when `older`, the page after those we hold. */
export function withPage(ledger: Ledger, id: string, alarms: Alarm[], older: boolean): Ledger {
  const known = cloudOf(ledger, id);
  const page = alarms.map(toEpisode);
  const full = page.length === ALARM_PAGE;

  // Older pages stay only where the new one meets them, so the list never hides a hole.
  const meetsAt = known.listed.map(episodeId).indexOf(alarms.at(-1)?.id ?? '');
  const kept = !older && full && meetsAt >= 0 ? known.listed.slice(meetsAt + 1) : [];
  const over = new Set(page.filter((episode) => !isActive(episode)).map(episodeId));
  const active = known.active.filter((episode) => !over.has(episodeId(episode)));

  // What this phone holds open may have ended and begun anew between two of its looks.
  const ended = activeEpisodes(ledger.watch).filter((ours) =>
    page.some(
      ({ code, clearedAt = -Infinity }) =>
        code === ours.code && clearedAt + known.skewMs > ours.raisedAt,
    ),
  );
  const begunAnew = active.filter(({ code }) => ended.some((ours) => ours.code === code));

  return {
    ...ledger,
    watch: begunAnew.reduce(
      (watch, episode) =>
        withEpisode(watch, { ...episode, raisedAt: episode.raisedAt + known.skewMs }),
      ledger.watch,
    ),
    cloud: {
      ...known,
      active,
      listed: older ? [...known.listed, ...page] : [...page, ...kept],
      hasOlder: kept.length > 0 ? known.hasOlder : full,
    },
  };
}

/** Only the newest page is stored. The rest can be fetched again. */
export function withFirstPageOnly(ledger: Ledger): Ledger {
  const { cloud } = ledger;
  if (!cloud || cloud.listed.length <= ALARM_PAGE) return ledger;
  return {
    ...ledger,
    cloud: { ...cloud, listed: cloud.listed.slice(0, ALARM_PAGE), hasOlder: true },
  };
}
