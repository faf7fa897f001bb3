import { useTranslation } from 'react-i18next';
import { Layout } from '../../constants/Layout';
import { useColors } from '../../context/ThemeContext';
import { useAppNavigation } from '../../navigation/routes';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { useActiveAlarms } from './useActiveAlarms';

const GROUNDS = { info: 'tint', warning: 'warningTint', fault: 'faultTint' } as const;

/** A device's worst active alarm and their count, leading to Alarms. Nothing while all is well. */
export function AlarmBanner({ deviceId }: { deviceId: string }) {
  const { t } = useTranslation('alarms');
  const navigation = useAppNavigation();
  const colors = useColors();
  const active = useActiveAlarms(deviceId);
  if (!active) return null;
  return (
    <Row
      leading={<Icon name={active.icon} size={26} tone={active.tone} />}
      label={active.title}
      caption={t('activeCount', { count: active.count })}
      captionTone="text"
      onPress={() => navigation.navigate('Alarms', { deviceId })}
      style={{ backgroundColor: colors[GROUNDS[active.severity]], borderRadius: Layout.listRadius }}
    />
  );
}
