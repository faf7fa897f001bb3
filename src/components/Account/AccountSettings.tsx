import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount';
import { useSignedIn } from '../../hooks/useSignedIn';
import { useAppNavigation } from '../../navigation/routes';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SignOutRow } from './SignOutRow';

/** The account's part of Settings. */
export function AccountSettings() {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  const account = useAccount();
  const signedIn = useSignedIn();
  const unconfirmed = account?.emailConfirmed === false;

  return (
    <Section icon="account-circle-outline" title={t('common:screen.Account')}>
      <RowGroup>
        {signedIn ? (
          <Row
            label={account?.email ?? t('common:screen.Account')}
            caption={t(unconfirmed ? 'confirm.title' : 'details.contents')}
            captionTone={unconfirmed ? 'warning' : 'muted'}
            onPress={() => navigation.navigate('Account')}
          />
        ) : (
          <Row
            label={t('common:screen.SignIn')}
            caption={t(account ? 'expired.title' : 'signIn.why')}
            captionTone={account ? 'warning' : 'muted'}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        {(signedIn || account) && <SignOutRow />}
      </RowGroup>
    </Section>
  );
}
