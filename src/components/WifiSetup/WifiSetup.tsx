import type { WifiNetwork, WifiStatus } from '@sunberth/core/protocol/wifi';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnit } from '../../hooks/useDevice';
import { useSignedIn } from '../../hooks/useSignedIn';
import { useAppNavigation } from '../../navigation/routes';
import type { Device } from '../../services/devices/device';
import { NeedsBluetooth } from '../Connection/NeedsBluetooth';
import { ActionButton } from '../ui/ActionButton';
import { Callout } from '../ui/Callout';
import { Page } from '../ui/Page';
import { JoinDialog } from './JoinDialog';
import { NetworkList } from './NetworkList';
import { useWifiStatus } from './useWifi';

const CALLOUT_KINDS = {
  unset: 'info',
  joining: 'info',
  online: 'success',
  wrongPassword: 'warning',
  noSuchNetwork: 'warning',
  noInternet: 'warning',
} as const;

function StatusCallout({
  device,
  status: { state, ssid },
}: {
  device: Device;
  status: WifiStatus;
}) {
  const { t } = useTranslation(['account', 'dashboard']);
  const navigation = useAppNavigation();
  const canBind = useSignedIn() && !device.cloud;
  return (
    <Callout
      kind={CALLOUT_KINDS[state]}
      title={t(`wifi.state.${state}.title`, { ssid })}
      text={t(`wifi.state.${state}.text`)}
    >
      {state === 'online' && canBind && (
        <ActionButton
          label={t('dashboard:menu.bind')}
          onPress={() => navigation.replace('Bind', { deviceId: device.id })}
        />
      )}
    </Callout>
  );
}

export function WifiSetup({ device }: { device: Device }) {
  const { t } = useTranslation('account');
  const unit = useUnit(device.id);
  const [status, setStatus] = useWifiStatus(unit);
  const [choice, setChoice] = useState<{ network: WifiNetwork | undefined }>();

  return (
    <Page>
      {status && <StatusCallout device={device} status={status} />}
      {unit ? (
        <NetworkList unit={unit} onChoose={(network) => setChoice({ network })} />
      ) : (
        <NeedsBluetooth
          device={device}
          title={t('wifi.needsLink')}
          text={t('wifi.needsLinkHint')}
        />
      )}
      {choice && (
        <JoinDialog
          unit={unit}
          {...choice}
          onStatus={setStatus}
          onClose={() => setChoice(undefined)}
        />
      )}
    </Page>
  );
}
