import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import type { BluetoothProblem } from '../../services/bluetooth/types';
import { ProblemCallout } from '../Connection/ProblemCallout';
import { useRemedy } from '../Connection/useRemedy';
import { ActionButton } from '../ui/ActionButton';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';
import { RowGroup } from '../ui/RowGroup';
import { SkeletonRow } from '../ui/SkeletonRow';
import { AdvertRow } from './AdvertRow';
import { ScanBand } from './ScanBand';
import { useConnectAttempt } from './useConnectAttempt';
import { useNearby } from './useNearby';

function ScanFailure({ problem, onRetry }: { problem: BluetoothProblem; onRetry: () => void }) {
  const { button, ...message } = useRemedy(problem, onRetry);
  return (
    <Page>
      <EmptyState {...message}>
        <ActionButton {...button} />
      </EmptyState>
    </Page>
  );
}

export function NearbyDevices() {
  const { t } = useTranslation('devices');
  const { bluetooth } = useServices();
  const scan = useNearby();
  const { attempt, connectingId, connect } = useConnectAttempt();
  const startScan = () => bluetooth.startScan();

  useEffect(() => {
    bluetooth.startScan();
    return () => bluetooth.stopScan();
  }, [bluetooth]);

  if (scan.phase === 'failed' && scan.problem) {
    return <ScanFailure problem={scan.problem} onRetry={startScan} />;
  }

  const searching = scan.phase === 'starting' || scan.phase === 'scanning';
  return (
    <Page top={<ScanBand scan={scan} />}>
      {attempt?.problem && (
        <ProblemCallout problem={attempt.problem} onRetry={() => connect(attempt.advert)} />
      )}
      <RowGroup>
        {scan.adverts.map((advert) => (
          <AdvertRow
            key={advert.radioId}
            advert={advert}
            connecting={advert.radioId === connectingId}
            onPress={() => connect(advert)}
          />
        ))}
        {searching && <SkeletonRow />}
        {searching && <SkeletonRow />}
      </RowGroup>
      {!searching && scan.adverts.length > 0 && (
        <ActionButton kind="outlined" label={t('scan.rescan')} onPress={startScan} />
      )}
      {scan.phase === 'done' && scan.adverts.length === 0 && (
        <EmptyState icon="bluetooth-audio" title={t('scan.nothing')} text={t('scan.nothingText')}>
          <ActionButton label={t('scan.rescan')} onPress={startScan} />
        </EmptyState>
      )}
    </Page>
  );
}
