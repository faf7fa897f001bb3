import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeviceIcons } from '../../constants/DeviceIcons';
import { useDeviceName } from '../../hooks/useDevice';
import { useFormat } from '../../hooks/useFormat';
import { useStatus } from '../../hooks/useStatus';
import { useAppNavigation } from '../../navigation/routes';
import type { Device } from '../../services/devices/device';
import { AlarmCount } from '../Alarms/AlarmCount';
import { ConnectionBadge } from '../Connection/ConnectionBadge';
import { AppText } from '../ui/AppText';
import { IconDisc } from '../ui/IconDisc';
import { Row } from '../ui/Row';

function Charge({ deviceId }: { deviceId: string }) {
  const format = useFormat();
  const { text, stale } = useStatus(deviceId, ({ sample, stale }) => ({
    text: sample?.values.socPct !== undefined && format.value('socPct', sample.values.socPct),
    stale,
  }));
  if (!text) return null;
  return (
    <AppText variant="figure" tone={stale ? 'muted' : 'text'}>
      {text}
    </AppText>
  );
}

export const DeviceRow = memo(function DeviceRow({ device }: { device: Device }) {
  const navigation = useAppNavigation();
  const nameOf = useDeviceName();
  return (
    <Row
      leading={<IconDisc name={DeviceIcons[device.type]} />}
      label={nameOf(device)}
      caption={
        <View style={styles.badges}>
          <ConnectionBadge device={device} />
          <AlarmCount deviceId={device.id} />
        </View>
      }
      onPress={() => navigation.navigate('Dashboard', { deviceId: device.id })}
    >
      <Charge deviceId={device.id} />
    </Row>
  );
});

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
});
