import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import type { Device } from '../../services/devices/device';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { PermissionCallout } from './PermissionCallout';
import { usePref } from './usePref';

/** Says so when a bound device's alarms would not reach the owner. */
export function MutedNote({ device }: { device: Device }) {
  const { t } = useTranslation('alarms');
  const navigation = useAppNavigation();
  const pref = usePref(device);
  if (!pref) return null;
  if (pref.enabled) return <PermissionCallout />;
  return (
    <RowGroup>
      <Row
        leading={<Icon name="bell-off-outline" size={26} tone="muted" />}
        label={t('notify.areOff')}
        caption={t('notify.areOffHint')}
        onPress={() => navigation.navigate('AlarmSettings', { deviceId: device.id })}
      />
    </RowGroup>
  );
}
