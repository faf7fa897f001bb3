import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { ActionButton } from '../ui/ActionButton';
import { Callout } from '../ui/Callout';
import { useMissingPermission } from './usePref';

/** For where notifications are on: says if this phone cannot show them, with the way to fix it. */
export function PermissionCallout() {
  const { t } = useTranslation('alarms');
  const { notifications, platform } = useServices();
  const missing = useMissingPermission();
  if (!missing) return null;
  const fix = () =>
    missing === 'askable' ? notifications.askPermission() : platform.systemSettings.open('app');
  return (
    <Callout kind="warning" icon="bell-off-outline" text={t('permission.missing')}>
      <ActionButton kind="outlined" label={t(`permission.${missing}`)} onPress={() => void fix()} />
    </Callout>
  );
}
