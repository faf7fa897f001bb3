import { ALARM_TEXTS, describeAlarm } from '@sunberth/core/alarms/texts';
import { alarmKind } from '@sunberth/core/alarms/catalogue';
import type { Episode } from '@sunberth/core/alarms/episode';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../context/ServicesContext';
import { NO_ALARMS, type AlarmsView } from '../../services/alarms/ledgers';

/** A shape for each severity, so that none is told by colour alone. */
const LOOKS = {
  info: { icon: 'information', pastIcon: 'information-outline', tone: 'accent' },
  warning: { icon: 'alert', pastIcon: 'alert-outline', tone: 'warning' },
  fault: { icon: 'alert-octagon', pastIcon: 'alert-octagon-outline', tone: 'fault' },
} as const;

export function useAlarms<T>(deviceId: string, pick: (view: AlarmsView) => T): T {
  return useStore(
    useServices().alarms.store,
    useShallow((views) => pick(views[deviceId] ?? NO_ALARMS)),
  );
}

const useLanguage = () => useStore(useServices().language.store, ({ language }) => language);

export const useAlarmTexts = () => ALARM_TEXTS[useLanguage()];

/** Gives the function that words and draws an alarm. */
export function useAlarmLook() {
  const language = useLanguage();
  return (alarm: Pick<Episode, 'code' | 'value'>) => {
    const { severity } = alarmKind(alarm.code);
    const severityName = ALARM_TEXTS[language].severity[severity];
    return { severity, severityName, ...LOOKS[severity], ...describeAlarm(language, alarm) };
  };
}
