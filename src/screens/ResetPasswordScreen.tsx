import { Page } from '../components/ui/Page';

export function ResetPasswordScreen() {
  return <Page />;
}
