import { isRunning } from '@sunberth/core/firmware/job';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import type { Device } from '../../services/devices/device';
import { IconDisc } from '../ui/IconDisc';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { useAvailableUpdate } from './useAvailableUpdate';
import { useJob } from './useJob';

/** The dashboard's pointer to an update that is available, running or unfinished. */
export function UpdateNotice({ device }: { device: Device }) {
  const { t } = useTranslation('firmware');
  const navigation = useAppNavigation();
  const release = useAvailableUpdate(device);
  const job = useJob(device);
  if (!release) return null;
  const state = isRunning(job) ? 'running' : job?.state === 'failed' ? 'failed' : 'available';
  return (
    <RowGroup>
      <Row
        leading={<IconDisc name="update" />}
        label={t(`notice.${state}`)}
        caption={
          job?.state === 'transferring'
            ? t('step.transferring.active', { progress: job.progress })
            : t('notice.version', { version: release.version })
        }
        onPress={() => navigation.navigate('Firmware', { deviceId: device.id })}
      />
    </RowGroup>
  );
}
