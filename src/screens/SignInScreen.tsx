import { Page } from '../components/ui/Page';

export function SignInScreen() {
  return <Page />;
}
