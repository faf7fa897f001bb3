import { alarmTypesFor } from '@sunberth/core/alarms/catalogue';
import { useTranslation } from 'react-i18next';
import { useSignedIn } from '../../hooks/useSignedIn';
import { useStatus } from '../../hooks/useStatus';
import { useAppNavigation } from '../../navigation/routes';
import type { Device } from '../../services/devices/device';
import { PrefsSection } from '../Notifications/PrefsSection';
import { usePref } from '../Notifications/usePref';
import { ActionButton } from '../ui/ActionButton';
import { Callout } from '../ui/Callout';
import { Page } from '../ui/Page';
import { AlarmTypes } from './AlarmTypes';
import { BatteryLevels } from './BatteryLevels';
import { DeviceNotifications } from './DeviceNotifications';

function NotBound({ device }: { device: Device }) {
  const { t } = useTranslation(['alarms', 'common']);
  const navigation = useAppNavigation();
  if (!device.capabilities.includes('wifi')) {
    return <Callout kind="info" icon="bluetooth" text={t('notify.bluetoothOnly')} />;
  }
  return (
    <Callout kind="info" icon="bell-outline" text={t('notify.needsBinding')}>
      <ActionButton
        kind="outlined"
        label={t('common:screen.Bind')}
        onPress={() => navigation.navigate('Bind', { deviceId: device.id })}
      />
    </Callout>
  );
}

export function AlarmSettings({ device }: { device: Device }) {
  const { t } = useTranslation('alarms');
  const signedIn = useSignedIn();
  const pref = usePref(device);
  const hasCharge = useStatus(device.id, ({ sample }) =>
    alarmTypesFor(sample).includes('batteryLow'),
  );

  return (
    <Page>
      {hasCharge ? (
        <BatteryLevels device={device} />
      ) : (
        <Callout kind="info" text={t('levels.none')} />
      )}
      {signedIn && !device.cloud && <NotBound device={device} />}
      {signedIn && device.cloud && (
        <PrefsSection>{pref && <DeviceNotifications pref={pref} />}</PrefsSection>
      )}
      {pref?.enabled && <AlarmTypes deviceId={device.id} pref={pref} />}
    </Page>
  );
}
