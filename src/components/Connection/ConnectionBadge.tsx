import { useTranslation } from 'react-i18next';
import type { Device } from '../../services/devices/device';
import { Badge } from '../ui/Badge';
import { useConnectionLook } from './useConnectionLook';

export function ConnectionBadge({ device }: { device: Device }) {
  const { t } = useTranslation('devices');
  const { state, icon, online, stale, age } = useConnectionLook(device);
  const live = online && !stale;
  const label = [t(`connection.${state}`), !live && age].filter(Boolean).join(' · ');
  return <Badge icon={icon} label={label} tone={live ? 'accent' : 'muted'} />;
}
