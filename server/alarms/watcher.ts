import { activeEpisodes, runRules, withoutCode, type Watch } from '@sunberth/core/alarms/engine';
import { episodeId, isActive } from '@sunberth/core/alarms/episode';
import { DEFAULT_LEVELS, type Levels } from '@sunberth/core/alarms/levels';
import { CODES, ruleFor, SILENCE_MS } from '@sunberth/core/alarms/rules';
import { toAlarm } from '@sunberth/core/alarms/texts';
import type { Notice } from '@sunberth/core/api/notifications';
import { SECOND } from '@sunberth/core/clock';
import { notify, type NotifyContext } from '../notifications/notify';
import type { DeviceNews, SampleWatcher } from '../reports/sampleWatcher';
import { saveAlarms, saveLateAlarms } from './storedAlarms';
import { readWatches, saveWatches, type DeviceWatch } from './watches';

const HEALTHY: Watch = [];

/** What a group of reports leaves to be written. Nearly always, that is nothing. */
interface Findings {
  watches: DeviceWatch[];
  alarms: Parameters<typeof saveAlarms>[1];
  lateAlarms: Parameters<typeof saveLateAlarms>[1];
  notices: Notice[];
}

/** Runs the rules on reported samples, and writes alarms and messages in their transaction. */
export function createAlarmWatcher(context: NotifyContext): SampleWatcher {
  return async (db, news) => {
    const deviceIds = news.map(({ deviceId }) => deviceId);
    const known = await readWatches(db, deviceIds);
    const recently = context.clock.now() - SILENCE_MS;
    const findings: Findings = { watches: [], alarms: [], lateAlarms: [], notices: [] };

    for (const device of news) {
      const stored = known.get(device.deviceId);
      const levels = stored?.levels ?? DEFAULT_LEVELS;
      judgeNew(device, stored?.watch ?? HEALTHY, levels, recently, findings);
      judgeLate(device, levels, findings);
    }

    await saveWatches(db, findings.watches);
    await saveAlarms(db, findings.alarms);
    await saveLateAlarms(db, findings.lateAlarms);
    await notify(context, db, findings.notices);
  };
}

function judgeNew(
  { deviceId, samples }: DeviceNews,
  before: Watch,
  levels: Levels,
  recently: number,
  { watches, alarms, notices }: Findings,
): void {
  const outcome = runRules(before, samples, levels);
  let { watch } = outcome;
  if (watch === HEALTHY) return;

  const caughtUp = (samples.at(-1)?.at ?? 0) >= recently;
  const wereActive = activeEpisodes(before);
  for (const episode of outcome.episodes) {
    const alarm = toAlarm(String(deviceId), episode);
    alarms.push({ ...alarm, held: isActive(episode) && !caughtUp });
    const isNew = !wereActive.map(episodeId).includes(alarm.id);
    if (isNew && caughtUp && (episode.clearedAt ?? recently) >= recently) {
      notices.push({ kind: 'raised', deviceId: alarm.deviceId, alarm });
    }
  }

  const silence = wereActive.find(({ code }) => code === CODES.noData);
  if (silence && caughtUp) {
    const alarm = toAlarm(String(deviceId), { ...silence, clearedAt: recently + SILENCE_MS });
    alarms.push(alarm);
    notices.push({ kind: 'cleared', deviceId: alarm.deviceId, alarm });
    watch = withoutCode(watch, CODES.noData);
  }
  if (watch !== before) watches.push({ deviceId, watch });
}

/** Overtaken samples are history: their alarms enter the list, and nobody is told. */
function judgeLate({ deviceId, intervalS, late }: DeviceNews, levels: Levels, findings: Findings) {
  const [first] = late;
  const last = late.at(-1);
  if (!first || !last) return;
  for (const { clearedAt = last.at, ...episode } of runRules([], late, levels).episodes) {
    // One that was under way when these samples begin is raised anew, a rule's delay later.
    const restartMs = (ruleFor(episode.code)?.raiseAfterMs ?? 0) + 2 * intervalS * SECOND;
    const reachMs = episode.raisedAt - first.at < restartMs ? restartMs : 0;
    findings.lateAlarms.push({ ...toAlarm(String(deviceId), { ...episode, clearedAt }), reachMs });
  }
}
