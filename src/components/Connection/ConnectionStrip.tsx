import { useTranslation } from 'react-i18next';
import type { Device } from '../../services/devices/device';
import { Strip } from '../ui/Strip';
import { useConnectionLook } from './useConnectionLook';

export function ConnectionStrip({ device }: { device: Device }) {
  const { t } = useTranslation('devices');
  const { state, icon, online, stale, source, age } = useConnectionLook(device);
  const label = t(`strip.${state}`);
  if (device.type === 'other') return <Strip icon={icon} label={label} />;
  if (age === undefined) return <Strip icon={icon} label={label} detail={t('strip.noValues')} />;
  if (online && !stale) {
    return <Strip tone="accent" icon={icon} label={label} detail={t('strip.updated', { age })} />;
  }

  const detail = `${t(source === 'cloud' ? 'connection.wifi' : 'connection.ble')} · ${age}`;
  if (state === 'connecting') return <Strip icon={icon} label={label} detail={detail} />;
  const warning = [!online && label, stale && t('strip.stale')].filter(Boolean).join(' · ');
  return (
    <Strip
      tone="warning"
      icon={online ? 'clock-alert-outline' : icon}
      label={warning}
      detail={detail}
    />
  );
}
