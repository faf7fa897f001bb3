import { login } from '@sunberth/core/api/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../navigation/routes';
import { EmailField, PasswordField } from '../Form/Fields';
import { FormCard } from '../Form/FormCard';
import { FormError } from '../Form/FormError';
import { useServerForm } from '../Form/useServerForm';
import { ActionButton } from '../ui/ActionButton';
import { Callout } from '../ui/Callout';
import { Section } from '../ui/Section';
import { useGoHome } from './useGoHome';

export function SignInForm({ email }: { email?: string }) {
  const { t } = useTranslation(['account', 'common']);
  const { account } = useServices();
  const navigation = useAppNavigation();
  const goHome = useGoHome();
  const [expired] = useState(account.store.getState().account);
  const { control, submit, busy, error, getValues, setFocus } = useServerForm({
    schema: login.body,
    defaultValues: { email: email ?? expired?.email ?? '', password: '' },
    send: (credentials) => account.signIn(credentials).then(goHome),
  });

  return (
    <Section icon="account-circle-outline" title={t('signIn.title')} caption={t('signIn.why')}>
      {expired && <Callout kind="info" title={t('expired.title')} text={t('expired.text')} />}
      <FormCard>
        <EmailField
          control={control}
          name="email"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField control={control} name="password" onSubmitEditing={submit} />
      </FormCard>
      <FormError text={error} />
      <ActionButton label={t('common:screen.SignIn')} busy={busy} onPress={submit} />
      <ActionButton
        kind="plain"
        label={t('signIn.forgot')}
        onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
      />
      <ActionButton
        kind="plain"
        label={t('common:screen.CreateAccount')}
        onPress={() => navigation.replace('CreateAccount', { email: getValues('email') })}
      />
    </Section>
  );
}
