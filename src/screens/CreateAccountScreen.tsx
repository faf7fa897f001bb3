import { CreateAccountForm } from '../components/SignIn/CreateAccountForm';
import { Page } from '../components/ui/Page';
import type { ScreenProps } from '../navigation/routes';

export function CreateAccountScreen({ route }: ScreenProps<'CreateAccount'>) {
  return (
    <Page>
      <CreateAccountForm email={route.params?.email} />
    </Page>
  );
}
