import type { Capability } from '@sunberth/core/device';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useAppNavigation } from '../../navigation/routes';
import type { Device } from '../../services/devices/device';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface Feature {
  screen: 'Switches' | 'Parameters' | 'History' | 'Alarms' | 'Firmware';
  icon: IconName;
  needs?: Capability;
}

const FEATURES: Feature[] = [
  { screen: 'Switches', icon: 'toggle-switch-outline', needs: 'switches' },
  { screen: 'Parameters', icon: 'tune-variant', needs: 'params_write' },
  { screen: 'History', icon: 'chart-line', needs: 'history' },
  { screen: 'Alarms', icon: 'bell-outline' },
  { screen: 'Firmware', icon: 'chip', needs: 'firmware_ble' },
];

export function FeatureTiles({ device }: { device: Device }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { cramped } = useLayout();
  const features = FEATURES.filter(({ needs }) => !needs || device.capabilities.includes(needs));
  return (
    <View style={styles.tiles}>
      {features.map(({ screen, icon }) => (
        <Touchable
          key={screen}
          onPress={() => navigation.navigate(screen, { deviceId: device.id })}
          style={[styles.tile, cramped && { flexBasis: features.length === 4 ? '40%' : '30%' }]}
        >
          <Card style={styles.face}>
            <Icon name={icon} size={26} />
          </Card>
          <AppText variant="small" maxFontSizeMultiplier={1.4} centered style={styles.caption}>
            {t(`screen.${screen}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: { flexGrow: 1, flexBasis: 0, gap: 6 },
  face: { alignItems: 'center', paddingHorizontal: 0, paddingVertical: 15 },
  caption: { marginHorizontal: -4 },
});
