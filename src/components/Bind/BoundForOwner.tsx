import { useTranslation } from 'react-i18next';
import { useUnit } from '../../hooks/useDevice';
import { useAppNavigation } from '../../navigation/routes';
import { ActionButton } from '../ui/ActionButton';
import { EmptyState } from '../ui/EmptyState';

export function BoundForOwner({ deviceId }: { deviceId: string }) {
  const { t } = useTranslation(['account', 'dashboard']);
  const navigation = useAppNavigation();
  const unit = useUnit(deviceId);
  return (
    <EmptyState icon="cloud-check-outline" title={t('bind.handedOver')} text={t('bind.noAccess')}>
      {unit && (
        <ActionButton
          label={t('dashboard:menu.wifi')}
          onPress={() => navigation.replace('WifiSetup', { deviceId })}
        />
      )}
      <ActionButton
        kind={unit ? 'outlined' : 'filled'}
        label={t('done')}
        onPress={() => navigation.goBack()}
      />
    </EmptyState>
  );
}
