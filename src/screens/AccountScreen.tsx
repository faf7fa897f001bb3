import { Page } from '../components/ui/Page';

export function AccountScreen() {
  return <Page />;
}
