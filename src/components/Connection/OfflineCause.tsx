import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useClock } from '../../hooks/useClock';
import { useStatus } from '../../hooks/useStatus';
import { useAppNavigation } from '../../navigation/routes';
import { isJustBound } from '../../services/devices/cloudDevices';
import type { Device } from '../../services/devices/device';
import { ActionButton } from '../ui/ActionButton';
import { Callout } from '../ui/Callout';
import { ProblemCallout } from './ProblemCallout';
import { useLink } from './useLink';

function CloudCause({ device }: { device: Device }) {
  const { t } = useTranslation(['devices', 'common']);
  const navigation = useAppNavigation();
  const { cloud } = useServices();
  const { signedIn, reachable } = useStore(cloud.store);
  const hasReported = useStatus(device.id, ({ source }) => source === 'cloud');
  const justBound = useClock(() => isJustBound(device.cloud?.boundAt ?? 0, cloud.serverNow()));
  const quiet = justBound && !hasReported ? 'awaited' : 'silent';
  const cause = !signedIn ? 'signedOut' : reachable ? quiet : 'unreachable';
  return (
    <Callout kind="info" icon="cloud-off-outline" text={t(`cloudProblem.${cause}`)}>
      {!signedIn && (
        <ActionButton
          kind="outlined"
          label={t('common:screen.SignIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {signedIn && !device.radio && (
        <ActionButton
          kind="outlined"
          label={t('list.scan')}
          onPress={() => navigation.navigate('Scan')}
        />
      )}
    </Callout>
  );
}

/** Why a device is offline, for each way that it could be reached. Nothing while it is online. */
export function OfflineCause({ device }: { device: Device }) {
  const { bluetooth, cloud, cloudDevices } = useServices();
  const offline = useStatus(device.id, ({ connection }) => connection === 'offline');
  const signedIn = useStore(cloud.store, (state) => state.signedIn);
  const asking = useStore(cloudDevices.store, ({ list }) => signedIn && list === 'loading');
  const problem = useLink(device)?.problem;
  if (!offline || (device.cloud && asking)) return null;
  return (
    <>
      {problem && (
        <ProblemCallout problem={problem} onRetry={() => bluetooth.retryNow(device.radio?.id)} />
      )}
      {device.cloud && <CloudCause device={device} />}
    </>
  );
}
