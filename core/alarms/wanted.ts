import type { Notice, NotificationPref } from '../api/notifications';
import { alarmKind } from './catalogue';
import { severityRank } from './episode';

/** Whether the owner asked to be told. An all-clear goes to whoever would get its alarm. */
export function isWanted(pref: NotificationPref, notice: Notice): boolean {
  if (notice.kind === 'test') return true;
  const { severity, type } = alarmKind(notice.alarm.code);
  return (
    pref.enabled &&
    severityRank(severity) >= severityRank(pref.alarmSeverityMin) &&
    !pref.mutedTypes.includes(type)
  );
}
