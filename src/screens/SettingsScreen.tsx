import { AccountSettings } from '../components/Account/AccountSettings';
import { NotificationsSection } from '../components/Notifications/NotificationsSection';
import { DisplaySettings } from '../components/Settings/DisplaySettings';
import { HelpLinks } from '../components/Settings/HelpLinks';
import { Page } from '../components/ui/Page';

export function SettingsScreen() {
  return (
    <Page>
      <AccountSettings />
      <DisplaySettings />
      <NotificationsSection />
      <HelpLinks />
    </Page>
  );
}
