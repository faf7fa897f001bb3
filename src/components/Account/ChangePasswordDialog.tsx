import { changePassword } from '@sunberth/core/api/accounts';
import { useTranslation } from 'react-i18next';
import { useNotice } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { NewPasswordField, PasswordField } from '../Form/Fields';
import { FormError } from '../Form/FormError';
import { useServerForm } from '../Form/useServerForm';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import type { DialogProps } from './DialogRow';

export function ChangePasswordDialog({ onClose }: DialogProps) {
  const { t } = useTranslation(['account', 'common']);
  const { cloud } = useServices();
  const notice = useNotice();
  const { control, submit, busy, error, setFocus } = useServerForm({
    schema: changePassword.body,
    defaultValues: { password: '', newPassword: '' },
    refusals: { wrong_password: 'password' },
    async send(body) {
      await cloud.call(changePassword, { body });
      onClose();
      notice(t('changePassword.done'));
    },
  });

  return (
    <ConfirmDialog
      title={t('changePassword.action')}
      confirmLabel={t('common:action.save')}
      busy={busy}
      onConfirm={submit}
      onCancel={onClose}
    >
      <PasswordField
        control={control}
        name="password"
        label={t('changePassword.current')}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <NewPasswordField control={control} name="newPassword" onSubmitEditing={submit} />
      <FormError text={error} />
    </ConfirmDialog>
  );
}
