import type { Unit } from '@sunberth/core/link/unit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotice } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { useDeviceName, useUnit } from '../../hooks/useDevice';
import { useSignedIn } from '../../hooks/useSignedIn';
import { useAppNavigation } from '../../navigation/routes';
import type { Device } from '../../services/devices/device';
import { shareDiagnostics } from '../../services/devices/diagnostics';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { HeaderMenu } from '../ui/HeaderMenu';
import { NameDialog } from '../ui/NameDialog';
import { UnbindDialog } from './UnbindDialog';

export function DeviceMenu({ device }: { device: Device }) {
  const { t } = useTranslation('dashboard');
  const services = useServices();
  const navigation = useAppNavigation();
  const notice = useNotice();
  const unit = useUnit(device.id);
  const name = useDeviceName()(device);
  const remote = useSignedIn() && device.capabilities.includes('wifi');
  const [dialog, setDialog] = useState<'rename' | 'forget' | 'unbind'>();
  const close = () => setDialog(undefined);
  const deviceId = device.id;

  function share(connected: Unit) {
    notice(t('diagnostics.reading'));
    shareDiagnostics(services, connected).catch(() => notice(t('diagnostics.failed')));
  }

  function forget() {
    close();
    services.devices.forget(deviceId);
  }

  return (
    <>
      <HeaderMenu
        items={[
          { icon: 'pencil-outline', label: t('menu.rename'), onPress: () => setDialog('rename') },
          remote &&
            !device.cloud && {
              icon: 'cloud-plus-outline',
              label: t('menu.bind'),
              onPress: () => navigation.navigate('Bind', { deviceId }),
            },
          remote && {
            icon: 'wifi-cog',
            label: t('menu.wifi'),
            onPress: () => navigation.navigate('WifiSetup', { deviceId }),
          },
          unit && { icon: 'stethoscope', label: t('menu.diagnostics'), onPress: () => share(unit) },
          device.radio && {
            icon: 'bluetooth-off',
            label: t('menu.forget'),
            onPress: () => setDialog('forget'),
          },
          device.cloud && {
            icon: 'cloud-remove-outline',
            label: t('menu.unbind'),
            onPress: () => setDialog('unbind'),
          },
        ]}
      />
      {dialog === 'rename' && (
        <NameDialog
          title={t('menu.rename')}
          name={name}
          onSave={(nickname) => services.cloudDevices.rename(deviceId, nickname)}
          onClose={close}
        />
      )}
      {dialog === 'forget' && (
        <ConfirmDialog
          title={t('forget.title', { name })}
          text={t(device.cloud ? 'forget.textBound' : 'forget.text')}
          confirmLabel={t('forget.confirm')}
          destructive
          onConfirm={forget}
          onCancel={close}
        />
      )}
      {dialog === 'unbind' && <UnbindDialog deviceId={deviceId} name={name} onClose={close} />}
    </>
  );
}
