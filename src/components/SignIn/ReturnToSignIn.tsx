import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSignedIn } from '../../hooks/useSignedIn';
import { useAppNavigation } from '../../navigation/routes';

/** Opens the sign-in form when the server ends the sign-in. Going back leaves Bluetooth working. */
export function ReturnToSignIn() {
  const { account } = useServices();
  const navigation = useAppNavigation();
  const signedIn = useSignedIn();
  useEffect(() => {
    if (!signedIn && account.hasJustExpired()) navigation.navigate('SignIn');
  }, [signedIn, account, navigation]);
  return null;
}
