import { useTranslation } from 'react-i18next';
import { useClock } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';
import type { Device } from '../../services/devices/device';
import { useConnectionLook } from '../Connection/useConnectionLook';
import { Strip } from '../ui/Strip';
import { useAlarms } from './useAlarms';
import type { Watcher } from './useWatcher';

const LOOKS = {
  cloud: { icon: 'cloud-check-outline', tone: 'accent' },
  phone: { icon: 'bluetooth', tone: 'accent' },
  checking: { icon: 'cloud-sync-outline', tone: 'text' },
  unknown: { icon: 'cloud-off-outline', tone: 'warning' },
  nobody: { icon: 'eye-off-outline', tone: 'warning' },
} as const;

export function WatchStrip({ device, watcher }: { device: Device; watcher: Watcher }) {
  const { t } = useTranslation('alarms');
  const format = useFormat();
  const heardAt = useAlarms(device.id, ({ cloudHeardAt = 0 }) => cloudHeardAt);
  const cloudAge = useClock((now) => format.ago(now - heardAt));
  const anyAge = useConnectionLook(device).age;
  const age = watcher === 'cloud' ? cloudAge : anyAge;
  return (
    <Strip
      {...LOOKS[watcher]}
      label={t(`watcher.${watcher}`)}
      detail={age === undefined ? t('neverHeard') : t('heard', { age })}
    />
  );
}
