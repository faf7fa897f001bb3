import type { Alarm } from '../api/alarms';
import type { Notice } from '../api/notifications';
import type { Language } from '../languages';
import de from '../locales/de/alarms.json';
import en from '../locales/en/alarms.json';
import es from '../locales/es/alarms.json';
import fr from '../locales/fr/alarms.json';
import it from '../locales/it/alarms.json';
import nl from '../locales/nl/alarms.json';
import { ADVICE, READINGS } from './advice';
import { alarmKind } from './catalogue';
import { episodeId, type Episode, type Severity } from './episode';

export const ALARM_TEXTS: Record<Language, typeof en> = { en, de, fr, es, it, nl };

/** One pass, so that a nickname which looks like a placeholder stays text. */
export const fillText = (text: string, values: Record<string, string | number>) =>
  text.replace(/{{(\w+)}}/g, (_, name: string) => String(values[name]));

/** An alarm's title, and one line on what to do. */
export function describeAlarm(language: Language, alarm: { code: number; value?: number | null }) {
  const texts = ALARM_TEXTS[language];
  const { key } = alarmKind(alarm.code);
  const reading = READINGS[key];
  const sentences = [texts.advice[ADVICE[key]]];
  if (reading && typeof alarm.value === 'number') {
    sentences.unshift(fillText(texts.reading[reading], { value: Math.round(alarm.value) }));
  }
  return { title: texts.title[key], advice: sentences.join(' ') };
}

/** What a notification or a mail says. */
export function describeMessage(language: Language, message: Notice & { nickname: string }) {
  const { notice } = ALARM_TEXTS[language];
  const word = (severity: Severity, title: string, body: string) => ({
    severity,
    title: fillText(notice.heading, { name: message.nickname.replace(/\s+/g, ' '), title }),
    body,
  });

  // A test takes the loudest channel, since that is the one to be sure of.
  if (message.kind === 'test') return word('fault', notice.testTitle, notice.testBody);
  if (message.kind === 'cleared') return word('info', notice.allClearTitle, notice.allClearBody);
  const { alarm } = message;
  const { title, advice } = describeAlarm(language, alarm);
  return word(alarm.severity, title, alarm.clearedAt ? notice.alreadyOver : advice);
}

/** An episode as the backend answers it. */
export function toAlarm(deviceId: string, episode: Episode): Alarm {
  const { code, raisedAt, clearedAt, value } = episode;
  return {
    id: episodeId(episode),
    deviceId,
    code,
    severity: alarmKind(code).severity,
    message: describeAlarm('en', episode).title,
    value: value ?? null,
    raisedAt: new Date(raisedAt).toISOString(),
    clearedAt: clearedAt === undefined ? null : new Date(clearedAt).toISOString(),
  };
}
