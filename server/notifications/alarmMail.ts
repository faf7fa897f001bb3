import { severityRank } from '@sunberth/core/alarms/episode';
import { ALARM_TEXTS, describeMessage, fillText } from '@sunberth/core/alarms/texts';
import type { Notice } from '@sunberth/core/api/notifications';
import type { Language } from '@sunberth/core/languages';

/** One mail for all that happened to a device at once. The worst of it is the subject. */
export function writeAlarmMail(
  nickname: string,
  notices: Notice[],
  { language, timeZone }: { language: Language; timeZone: string },
) {
  const texts = ALARM_TEXTS[language];
  const parts = notices
    .map((notice) => ({ notice, ...describeMessage(language, { ...notice, nickname }) }))
    .sort((a, b) => severityRank(b.severity) - severityRank(a.severity));

  const paragraphs = parts.map(({ notice, title, body }) => {
    if (notice.kind !== 'raised') return `${title}\n${body}`;
    const { code, severity, raisedAt } = notice.alarm;
    const time = new Date(raisedAt).toLocaleString(language, {
      day: 'numeric',
      month: 'long',
      hour: 'numeric',
      minute: '2-digit',
      timeZoneName: 'short',
      timeZone,
    });
    const facts = fillText(texts.mail.facts, { severity: texts.severity[severity], code, time });
    return `${title}\n${body}\n${facts}`;
  });

  return { subject: parts[0]?.title ?? '', text: [...paragraphs, texts.mail.footer].join('\n\n') };
}
