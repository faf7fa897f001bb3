import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../navigation/routes';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { DialogRow, type DialogProps } from './DialogRow';

function SignOutDialog({ onClose }: DialogProps) {
  const { t } = useTranslation('account');
  const { account } = useServices();
  const navigation = useAppNavigation();

  function signOut() {
    void account.signOut();
    navigation.reset({ routes: [{ name: 'Welcome' }] });
  }

  return (
    <ConfirmDialog
      title={t('signOut.title')}
      text={t('signOut.text')}
      confirmLabel={t('signOut.action')}
      onConfirm={signOut}
      onCancel={onClose}
    />
  );
}

export function SignOutRow() {
  const { t } = useTranslation('account');
  return (
    <DialogRow
      label={t('signOut.action')}
      labelTone="accent"
      chevron={false}
      dialog={SignOutDialog}
    />
  );
}
