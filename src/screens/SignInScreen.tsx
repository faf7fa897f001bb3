import { SignInForm } from '../components/SignIn/SignInForm';
import { Page } from '../components/ui/Page';
import type { ScreenProps } from '../navigation/routes';

export function SignInScreen({ route }: ScreenProps<'SignIn'>) {
  return (
    <Page>
      <SignInForm email={route.params?.email} />
    </Page>
  );
}
