import type { FirmwareRelease } from '@sunberth/core/api/firmware';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import type { ModelFirmware } from '../../services/firmware/releases';
import { ActionButton } from '../ui/ActionButton';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { ByteProgress } from './UpdateSteps';

/** Puts the image on the phone, for a site with no signal. */
export function DownloadAhead(props: { release: FirmwareRelease; known: ModelFirmware }) {
  const { t } = useTranslation(['firmware', 'common']);
  const { releases } = useServices().firmware;
  const { release } = props;
  const { downloaded, aheadBytes, aheadError } = props.known;
  if (aheadBytes !== undefined) {
    return (
      <Card>
        <ByteProgress label={t('ahead.start')} bytes={aheadBytes} sizeBytes={release.sizeBytes} />
        <ActionButton
          kind="plain"
          label={t('common:action.cancel')}
          onPress={() => releases.cancelDownload(release.model)}
        />
      </Card>
    );
  }
  if (downloaded) return <Callout kind="info" icon="cellphone-check" text={t('ahead.done')} />;
  return (
    <>
      {aheadError && <Callout kind="fault" text={t(`failure.${aheadError}`)} />}
      <ActionButton
        kind="plain"
        icon="download"
        label={t('ahead.start')}
        onPress={() => void releases.downloadAhead(release)}
      />
    </>
  );
}
