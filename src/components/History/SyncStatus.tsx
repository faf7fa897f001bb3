import { useTranslation } from 'react-i18next';
import { useClock } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';
import type { Device } from '../../services/devices/device';
import { ActionButton } from '../ui/ActionButton';
import { Callout } from '../ui/Callout';
import { Strip } from '../ui/Strip';
import { useSyncState } from './useSyncState';

export function SyncStrip({ device, updatedAt }: { device: Device; updatedAt?: number }) {
  const { t } = useTranslation('history');
  const format = useFormat();
  const { offline, running, failed } = useSyncState(device);
  const updated = useClock((now) =>
    updatedAt ? t('sync.updated', { moment: format.moment(updatedAt, now) }) : undefined,
  );

  if (offline) {
    return (
      <Strip tone="warning" icon="cloud-off-outline" label={t('sync.offline')} detail={updated} />
    );
  }
  if (running) {
    const { path, percent } = running;
    const detail = percent === undefined ? updated : format.value('socPct', percent);
    return <Strip icon="sync" label={t(`sync.running.${path}`)} detail={detail} />;
  }
  return failed ? (
    <Strip tone="warning" icon="sync-alert" label={t('sync.behind')} detail={updated} />
  ) : (
    <Strip tone="accent" icon="check" label={t('sync.current')} detail={updated} />
  );
}

export function SyncFailure({ device, onRetry }: { device: Device; onRetry: () => void }) {
  const { t } = useTranslation(['history', 'common']);
  const { failed } = useSyncState(device);
  if (!failed) return null;
  return (
    <Callout kind="warning" text={t(`sync.failed.${failed.storageFull ? 'storage' : failed.path}`)}>
      <ActionButton kind="outlined" label={t('common:action.retry')} onPress={onRetry} />
    </Callout>
  );
}
