import { requestPasswordReset, resetPassword } from '@sunberth/core/api/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotice } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { EmailField, MailedCodeField, NewPasswordField } from '../Form/Fields';
import { FormCard } from '../Form/FormCard';
import { FormError } from '../Form/FormError';
import { ResendCode } from '../Form/ResendCode';
import { useServerForm } from '../Form/useServerForm';
import { ActionButton } from '../ui/ActionButton';
import { Section } from '../ui/Section';
import { useGoHome } from './useGoHome';

function AskForCode({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { t } = useTranslation('account');
  const { cloud } = useServices();
  const { control, submit, busy, error } = useServerForm({
    schema: requestPasswordReset.body,
    defaultValues: { email },
    send: (body) => cloud.call(requestPasswordReset, { body }).then(() => onSent(body.email)),
  });

  return (
    <Section icon="lock-reset" title={t('signIn.forgot')} caption={t('reset.how')}>
      <FormCard>
        <EmailField control={control} name="email" onSubmitEditing={submit} />
      </FormCard>
      <FormError text={error} />
      <ActionButton label={t('reset.send')} busy={busy} onPress={submit} />
    </Section>
  );
}

function ChoosePassword({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation('account');
  const { account, cloud } = useServices();
  const notice = useNotice();
  const goHome = useGoHome();
  const { control, submit, busy, error, setFocus } = useServerForm({
    schema: resetPassword.body,
    defaultValues: { email, code: '', newPassword: '' },
    refusals: { wrong_code: 'code' },
    async send(body) {
      await account.resetPassword(body);
      goHome();
      notice(t('changePassword.done'));
    },
  });

  return (
    <Section icon="email-outline" title={t('reset.check')} caption={t('reset.sent', { email })}>
      <FormCard>
        <MailedCodeField
          control={control}
          name="code"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <NewPasswordField control={control} name="newPassword" onSubmitEditing={submit} />
      </FormCard>
      <FormError text={error} />
      <ActionButton label={t('reset.save')} busy={busy} onPress={submit} />
      <ResendCode send={() => cloud.call(requestPasswordReset, { body: { email } })} />
      <ActionButton kind="plain" label={t('reset.otherAddress')} onPress={onBack} />
    </Section>
  );
}

export function ResetPasswordSteps(props: { email?: string }) {
  const [{ email, sent }, setStep] = useState({ email: props.email ?? '', sent: false });
  return sent ? (
    <ChoosePassword email={email} onBack={() => setStep({ email, sent: false })} />
  ) : (
    <AskForCode email={email} onSent={(to) => setStep({ email: to, sent: true })} />
  );
}
