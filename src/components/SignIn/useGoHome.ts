import { useAppNavigation } from '../../navigation/routes';

/** Gives the function that shows Devices and leaves no way back to the sign-in forms. */
export function useGoHome() {
  const navigation = useAppNavigation();
  return () => navigation.reset({ routes: [{ name: 'Devices' }] });
}
