import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useDeviceName, useDevices } from '../../hooks/useDevice';
import type { Rig } from '../../services/rigs/rigsService';
import { AppText } from '../ui/AppText';
import { NameDialog } from '../ui/NameDialog';
import { ToggleRow } from '../ui/Toggle';

interface Props {
  /** Without an id, it is a rig to be made. */
  rig: Omit<Rig, 'id'> & Partial<Rig>;
  onClose: () => void;
}

export function RigDialog({ rig, onClose }: Props) {
  const { t } = useTranslation('rig');
  const { rigs } = useServices();
  const nameOf = useDeviceName();
  const devices = useDevices().filter(({ type }) => type !== 'other');
  const [deviceIds, setDeviceIds] = useState(rig.deviceIds);
  const { id } = rig;

  return (
    <NameDialog
      title={t(id ? 'edit' : 'make')}
      name={rig.name}
      saveDisabled={deviceIds.length === 0}
      onSave={(name) => (id ? rigs.edit({ id, name, deviceIds }) : rigs.create(name, deviceIds))}
      onClose={onClose}
    >
      <AppText tone="muted">{t('chooseDevices')}</AppText>
      <View>
        {devices.map((device) => (
          <ToggleRow
            key={device.id}
            label={nameOf(device)}
            value={deviceIds.includes(device.id)}
            onChange={(on) =>
              setDeviceIds(
                on ? [...deviceIds, device.id] : deviceIds.filter((one) => one !== device.id),
              )
            }
            style={styles.row}
          />
        ))}
      </View>
    </NameDialog>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, minHeight: 48 },
});
