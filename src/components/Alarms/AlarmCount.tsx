import { useTranslation } from 'react-i18next';
import { Badge } from '../ui/Badge';
import { useActiveAlarms } from './useActiveAlarms';

export function AlarmCount({ deviceId }: { deviceId: string }) {
  const { t } = useTranslation('alarms');
  const active = useActiveAlarms(deviceId);
  if (!active) return null;
  const { icon, tone, count } = active;
  return <Badge icon={icon} tone={tone} label={t('count', { count })} />;
}
