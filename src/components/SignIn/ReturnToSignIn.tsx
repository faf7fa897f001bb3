import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useSignedIn } from '../../hooks/useSignedIn';
import { useAppNavigation } from '../../navigation/routes';

/** Opens the form once when the server has ended the sign-in. Going back leaves Bluetooth working. */
export function ReturnToSignIn() {
  const { account } = useServices();
  const navigation = useAppNavigation();
  const signedIn = useSignedIn();
  const expected = useStore(account.store, (state) => state.expectsSignIn);
  useEffect(() => {
    if (signedIn || !expected) return;
    navigation.navigate('SignIn');
    void account.markExpiryShown();
  }, [signedIn, expected, account, navigation]);
  return null;
}
