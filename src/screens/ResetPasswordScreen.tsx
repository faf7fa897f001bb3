import { ResetPasswordSteps } from '../components/SignIn/ResetPasswordSteps';
import { Page } from '../components/ui/Page';
import type { ScreenProps } from '../navigation/routes';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  return (
    <Page>
      <ResetPasswordSteps email={route.params?.email} />
    </Page>
  );
}
