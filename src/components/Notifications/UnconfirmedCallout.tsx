import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../navigation/routes';
import { ActionButton } from '../ui/ActionButton';
import { Callout } from '../ui/Callout';

/** For where mail is on: says so if none would be sent. */
export function UnconfirmedCallout() {
  const { t } = useTranslation('alarms');
  const navigation = useAppNavigation();
  if (useAccount()?.emailConfirmed !== false) return null;
  return (
    <Callout kind="warning" icon="email-alert-outline" text={t('notify.unconfirmed')}>
      <ActionButton
        kind="outlined"
        label={t('notify.confirm')}
        onPress={() => navigation.navigate('Account')}
      />
    </Callout>
  );
}
