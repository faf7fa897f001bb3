import { Page } from '../components/ui/Page';

export function CreateAccountScreen() {
  return <Page />;
}
