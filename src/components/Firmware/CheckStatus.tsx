import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useClock } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';
import type { Device } from '../../services/devices/device';
import type { ModelFirmware } from '../../services/firmware/releases';
import { ActionButton } from '../ui/ActionButton';
import { Callout } from '../ui/Callout';

/** What stands in place of an update when there is none to offer. */
export function CheckStatus({ device, known }: { device: Device; known: ModelFirmware }) {
  const { t } = useTranslation('firmware');
  const { releases } = useServices().firmware;
  const format = useFormat();
  const { answer, check } = known;
  const when = useClock((now) => answer && format.moment(answer.at, now));
  const checking = check === 'running' || (!check && !answer);
  return (
    <>
      {check === 'failed' && (
        <Callout
          kind="warning"
          icon="cloud-off-outline"
          title={t('check.failed')}
          text={t('check.needsInternet')}
        />
      )}
      {!check && answer && !device.firmwareVersion && (
        <Callout kind="info" text={t('check.versionUnknown')} />
      )}
      {!check && answer && device.firmwareVersion !== undefined && (
        <Callout kind="success" title={t('check.upToDate')} text={t('check.checked', { when })} />
      )}
      <ActionButton
        kind="outlined"
        label={t(checking ? 'check.running' : 'check.again')}
        busy={checking}
        onPress={() => void releases.check(device.model)}
      />
    </>
  );
}
