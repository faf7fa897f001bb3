import { deleteAccount } from '@sunberth/core/api/accounts';
import { useTranslation } from 'react-i18next';
import { useNotice } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../navigation/routes';
import { PasswordField } from '../Form/Fields';
import { FormError } from '../Form/FormError';
import { useServerForm } from '../Form/useServerForm';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import type { DialogProps } from './DialogRow';

export function DeleteAccountDialog({ onClose }: DialogProps) {
  const { t } = useTranslation('account');
  const { account } = useServices();
  const navigation = useAppNavigation();
  const notice = useNotice();
  const { control, submit, busy, error } = useServerForm({
    schema: deleteAccount.body,
    defaultValues: { password: '' },
    refusals: { wrong_password: 'password' },
    async send(body) {
      await account.delete(body);
      navigation.reset({ routes: [{ name: 'Welcome' }] });
      notice(t('delete.done'));
    },
  });

  return (
    <ConfirmDialog
      title={t('delete.title')}
      text={t('delete.text')}
      confirmLabel={t('delete.confirm')}
      destructive
      busy={busy}
      onConfirm={submit}
      onCancel={onClose}
    >
      <PasswordField control={control} name="password" />
      <FormError text={error} />
    </ConfirmDialog>
  );
}
