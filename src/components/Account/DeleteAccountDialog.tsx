import { deleteAccount } from '@sunberth/core/api/accounts';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { PasswordField } from '../Form/Fields';
import { FormError } from '../Form/FormError';
import { useServerForm } from '../Form/useServerForm';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import type { DialogProps } from './DialogRow';

export function DeleteAccountDialog({ onClose }: DialogProps) {
  const { t } = useTranslation('account');
  const { account } = useServices();
  const { control, submit, busy, error } = useServerForm({
    schema: deleteAccount.body,
    defaultValues: { password: '' },
    refusals: { wrong_password: 'password' },
    send: account.delete,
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
