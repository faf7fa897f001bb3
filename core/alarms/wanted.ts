import type { NotificationPref } from '../api/notifications';
import { alarmKind } from './catalogue';
import { severityRank } from './episode';

/** Whether the owner asked to be told of this alarm. */
export function isWanted(pref: NotificationPref, code: number): boolean {
  const { severity, type } = alarmKind(code);
  return (
    pref.enabled &&
    severityRank(severity) >= severityRank(pref.alarmSeverityMin) &&
    !pref.mutedTypes.includes(type)
  );
}
