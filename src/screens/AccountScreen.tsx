import { AccountDetails } from '../components/Account/AccountDetails';
import { Page } from '../components/ui/Page';

export function AccountScreen() {
  return (
    <Page>
      <AccountDetails />
    </Page>
  );
}
