import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../navigation/routes';
import type { Device } from '../../services/devices/device';
import { ActionButton } from '../ui/ActionButton';
import { Callout } from '../ui/Callout';
import { ProblemCallout } from './ProblemCallout';
import { useLink } from './useLink';

/** Says that a job cannot be done from afar, and what stands in the way of connecting. */
export function NeedsBluetooth(props: { device: Device; title: string; text: string }) {
  const { device, ...message } = props;
  const { t } = useTranslation('devices');
  const { bluetooth } = useServices();
  const navigation = useAppNavigation();
  const problem = useLink(device)?.problem;
  return (
    <>
      <Callout kind="info" icon="bluetooth" {...message}>
        {!device.radio && (
          <ActionButton
            kind="outlined"
            label={t('list.scan')}
            onPress={() => navigation.navigate('Scan')}
          />
        )}
      </Callout>
      {problem && (
        <ProblemCallout problem={problem} onRetry={() => bluetooth.retryNow(device.radio?.id)} />
      )}
    </>
  );
}
