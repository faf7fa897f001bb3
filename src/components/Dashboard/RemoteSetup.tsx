import { useIsFocused } from '@react-navigation/native';
import { readWifiStatus } from '@sunberth/core/protocol/wifi';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnit } from '../../hooks/useDevice';
import { useSignedIn } from '../../hooks/useSignedIn';
import { useAppNavigation } from '../../navigation/routes';
import type { Device } from '../../services/devices/device';
import { IconDisc } from '../ui/IconDisc';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

const STEPS = {
  Bind: { icon: 'cloud-plus-outline', label: 'menu.bind', caption: 'account:bind.why' },
  WifiSetup: { icon: 'wifi-cog', label: 'menu.wifi', caption: 'account:wifi.state.unset.text' },
} as const;

/** Asks a bound unit, each time that its dashboard comes to the front. */
function useIsOffWifi({ id, cloud }: Device) {
  const unit = useUnit(id);
  const asking = useIsFocused() && cloud !== undefined;
  const [isOff, setIsOff] = useState(false);
  useEffect(() => {
    if (!unit || !asking) return;
    readWifiStatus(unit).then(
      ({ state }) => setIsOff(state !== 'online' && state !== 'joining'),
      () => setIsOff(false),
    );
  }, [unit, asking]);
  return unit !== undefined && isOff;
}

/** The step that is still missing before a device can be reached from afar. */
export function RemoteSetup({ device }: { device: Device }) {
  const { t } = useTranslation(['dashboard', 'account']);
  const navigation = useAppNavigation();
  const possible = useSignedIn() && device.capabilities.includes('wifi');
  const isOffWifi = useIsOffWifi(device);
  if (!possible || (device.cloud && !isOffWifi)) return null;

  const screen = device.cloud ? 'WifiSetup' : 'Bind';
  const { icon, label, caption } = STEPS[screen];
  return (
    <RowGroup>
      <Row
        leading={<IconDisc name={icon} />}
        label={t(label)}
        caption={t(caption)}
        onPress={() => navigation.navigate(screen, { deviceId: device.id })}
      />
    </RowGroup>
  );
}
