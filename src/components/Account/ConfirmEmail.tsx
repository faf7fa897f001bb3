import { confirmEmail, requestConfirmation } from '@sunberth/core/api/accounts';
import { useTranslation } from 'react-i18next';
import { useNotice } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { MailedCodeField } from '../Form/Fields';
import { FormCard } from '../Form/FormCard';
import { FormError } from '../Form/FormError';
import { ResendCode } from '../Form/ResendCode';
import { useServerForm } from '../Form/useServerForm';
import { ActionButton } from '../ui/ActionButton';
import { Section } from '../ui/Section';

export function ConfirmEmail() {
  const { t } = useTranslation('account');
  const { account, cloud } = useServices();
  const notice = useNotice();
  const { control, submit, busy, error } = useServerForm({
    schema: confirmEmail.body,
    defaultValues: { code: '' },
    refusals: { wrong_code: 'code' },
    send: (body) => account.confirmEmail(body).then(() => notice(t('confirm.done'))),
  });

  return (
    <Section icon="email-check-outline" title={t('confirm.title')} caption={t('confirm.why')}>
      <FormCard>
        <MailedCodeField control={control} name="code" onSubmitEditing={submit} />
        <FormError text={error} />
        <ActionButton label={t('confirm.action')} busy={busy} onPress={submit} />
        <ResendCode send={() => cloud.call(requestConfirmation, {})} />
      </FormCard>
    </Section>
  );
}
