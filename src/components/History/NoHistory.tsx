import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Device } from '../../services/devices/device';
import { ActionButton } from '../ui/ActionButton';
import { EmptyState } from '../ui/EmptyState';
import { RowGroup } from '../ui/RowGroup';
import { SkeletonRow } from '../ui/SkeletonRow';
import { useSyncState } from './useSyncState';

interface Props {
  device: Device;
  state: 'loading' | 'failed' | 'empty';
  onRetry: () => void;
}

export function NoHistory({ device, state, onRetry }: Props) {
  const { t } = useTranslation(['history', 'common']);
  const { offline, running, failed } = useSyncState(device);

  if (state === 'failed') {
    return (
      <EmptyState icon="alert-outline" title={t('unreadable.title')} text={t('unreadable.text')}>
        <ActionButton label={t('common:action.retry')} onPress={onRetry} />
      </EmptyState>
    );
  }
  if (state === 'loading' || running) {
    return (
      <View accessible role="progressbar" aria-label={t('loading')}>
        <RowGroup>
          <SkeletonRow />
          <SkeletonRow />
          <SkeletonRow />
        </RowGroup>
      </View>
    );
  }
  // After a failed download we do not know that there is no history.
  if (failed) return null;
  if (offline) {
    return (
      <EmptyState icon="cloud-off-outline" title={t('empty.notHere')} text={t('empty.offline')} />
    );
  }
  return <EmptyState icon="chart-line" title={t('empty.title')} text={t('empty.waiting')} />;
}
