import { alarmTypesFor, worstSeverityOf } from '@sunberth/core/alarms/catalogue';
import { severityRank } from '@sunberth/core/alarms/episode';
import type { NotificationPref } from '@sunberth/core/api/notifications';
import { useTranslation } from 'react-i18next';
import { useStatus } from '../../hooks/useStatus';
import { useChangePref } from '../Notifications/usePref';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { ToggleRow } from '../ui/Toggle';

export function AlarmTypes({ deviceId, pref }: { deviceId: string; pref: NotificationPref }) {
  const { t } = useTranslation('alarms');
  const change = useChangePref();
  const types = useStatus(deviceId, ({ sample }) => alarmTypesFor(sample));
  const minimum = t(`minimum.${pref.alarmSeverityMin}`);

  return (
    <Section icon="format-list-checks" title={t('types.title')} caption={t('types.hint')}>
      <RowGroup>
        {types.map((type) => {
          const on = !pref.mutedTypes.includes(type);
          const others = pref.mutedTypes.filter((muted) => muted !== type);
          const tooMild = severityRank(worstSeverityOf(type)) < severityRank(pref.alarmSeverityMin);
          return (
            <ToggleRow
              key={type}
              label={t(`type.${type}`)}
              caption={on && tooMild ? t('types.tooMild', { minimum }) : undefined}
              value={on}
              onChange={() => change(pref, { mutedTypes: on ? [...others, type] : others })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
