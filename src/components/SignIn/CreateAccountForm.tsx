import { register } from '@sunberth/core/api/accounts';
import { useTranslation } from 'react-i18next';
import { useNotice } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../navigation/routes';
import { EmailField, NewPasswordField } from '../Form/Fields';
import { FormCard } from '../Form/FormCard';
import { FormError } from '../Form/FormError';
import { useServerForm } from '../Form/useServerForm';
import { ActionButton } from '../ui/ActionButton';
import { Section } from '../ui/Section';
import { useGoHome } from './useGoHome';

export function CreateAccountForm({ email = '' }: { email?: string }) {
  const { t } = useTranslation(['account', 'common']);
  const { account } = useServices();
  const navigation = useAppNavigation();
  const notice = useNotice();
  const goHome = useGoHome();
  const { control, submit, busy, error, getValues, setFocus } = useServerForm({
    schema: register.body,
    defaultValues: { email, password: '' },
    refusals: { email_taken: 'email' },
    async send(credentials) {
      await account.create(credentials);
      goHome();
      notice(t('create.done'));
    },
  });

  return (
    <Section icon="account-plus-outline" title={t('create.title')} caption={t('signIn.why')}>
      <FormCard>
        <EmailField
          control={control}
          name="email"
          hint={t('create.emailHint')}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <NewPasswordField
          control={control}
          name="password"
          label={t('password.label')}
          onSubmitEditing={submit}
        />
      </FormCard>
      <FormError text={error} />
      <ActionButton label={t('common:screen.CreateAccount')} busy={busy} onPress={submit} />
      <ActionButton
        kind="plain"
        label={t('create.haveOne')}
        onPress={() => navigation.replace('SignIn', { email: getValues('email') })}
      />
    </Section>
  );
}
