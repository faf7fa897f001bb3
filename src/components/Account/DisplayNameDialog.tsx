import { DISPLAY_NAME_MAX, updateAccount } from '@sunberth/core/api/accounts';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAccount } from '../../hooks/useAccount';
import { FormField } from '../Form/Fields';
import { FormError } from '../Form/FormError';
import { useServerForm } from '../Form/useServerForm';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import type { DialogProps } from './DialogRow';

const schema = updateAccount.body.pick({ displayName: true }).required();

export function DisplayNameDialog({ onClose }: DialogProps) {
  const { t } = useTranslation(['account', 'common']);
  const { rename } = useServices().account;
  const { control, submit, busy, error } = useServerForm({
    schema,
    defaultValues: { displayName: useAccount()?.displayName ?? '' },
    send: ({ displayName }) => rename(displayName).then(onClose),
  });

  return (
    <ConfirmDialog
      title={t('details.name')}
      confirmLabel={t('common:action.save')}
      busy={busy}
      onConfirm={submit}
      onCancel={onClose}
    >
      <FormField
        control={control}
        name="displayName"
        label={t('common:name.label')}
        rule={t('common:name.invalid', { most: DISPLAY_NAME_MAX })}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
      <FormError text={error} />
    </ConfirmDialog>
  );
}
