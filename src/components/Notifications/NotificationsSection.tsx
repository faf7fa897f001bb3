import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useDeviceName, useDevices } from '../../hooks/useDevice';
import { useSignedIn } from '../../hooks/useSignedIn';
import { useAppNavigation } from '../../navigation/routes';
import type { Device } from '../../services/devices/device';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { ToggleRow } from '../ui/Toggle';
import { PermissionCallout } from './PermissionCallout';
import { PrefsSection } from './PrefsSection';
import { UnconfirmedCallout } from './UnconfirmedCallout';
import { useChangePref, usePref } from './usePref';

function DeviceToggle({ device }: { device: Device }) {
  const { t } = useTranslation('alarms');
  const navigation = useAppNavigation();
  const name = useDeviceName()(device);
  const pref = usePref(device);
  const change = useChangePref();
  if (!pref) return null;

  const count = pref.mutedTypes.length;
  const summary = [t(`minimum.${pref.alarmSeverityMin}`)];
  if (count > 0) summary.push(t('notify.muted', { count }));
  return (
    <View style={styles.device}>
      <ToggleRow
        label={name}
        caption={pref.enabled ? summary.join(' · ') : t('notify.off')}
        value={pref.enabled}
        onChange={(enabled) => change(pref, { enabled })}
        style={styles.toggle}
      />
      <IconButton
        icon="tune-variant"
        tone="accent"
        label={t('notify.chooseFor', { name })}
        onPress={() => navigation.navigate('AlarmSettings', { deviceId: device.id })}
      />
    </View>
  );
}

/** For Settings. Nothing without an account. */
export function NotificationsSection() {
  const { t } = useTranslation(['alarms', 'common']);
  const navigation = useAppNavigation();
  const bound = useDevices().filter((device) => device.cloud);
  const { prefs } = useStore(useServices().notifications.prefs);
  if (!useSignedIn()) return null;

  return (
    <PrefsSection>
      {prefs?.some(({ enabled }) => enabled) && <PermissionCallout />}
      <RowGroup>
        {bound.map((device) => (
          <DeviceToggle key={device.id} device={device} />
        ))}
        {bound.length === 0 && (
          <Row
            label={t('common:screen.Bind')}
            caption={t('notify.needsBinding')}
            onPress={() => navigation.navigate('Bind')}
          />
        )}
      </RowGroup>
      {prefs?.some(({ enabled, byMail }) => enabled && byMail) && <UnconfirmedCallout />}
    </PrefsSection>
  );
}

const styles = StyleSheet.create({
  device: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  toggle: { flex: 1, paddingRight: 6 },
});
