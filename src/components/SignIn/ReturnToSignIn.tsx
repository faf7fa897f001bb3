import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useNotice } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { useSignedIn } from '../../hooks/useSignedIn';
import { useAppNavigation } from '../../navigation/routes';

/**
 * Opens the form once when the server has ended the sign-in, and Welcome when the account is
 * deleted. Going back from the form leaves Bluetooth working.
 */
export function ReturnToSignIn() {
  const { t } = useTranslation('account');
  const { account } = useServices();
  const notice = useNotice();
  const navigation = useAppNavigation();
  const signedIn = useSignedIn();
  const expected = useStore(account.store, (state) => state.expectsSignIn);
  useEffect(() => {
    if (signedIn || !expected) return;
    navigation.navigate('SignIn');
    void account.markExpiryShown();
  }, [signedIn, expected, account, navigation]);
  useEffect(
    () =>
      account.events.on('deleted', () => {
        navigation.reset({ routes: [{ name: 'Welcome' }] });
        notice(t('delete.done'));
      }),
    [account, navigation, notice, t],
  );
  return null;
}
