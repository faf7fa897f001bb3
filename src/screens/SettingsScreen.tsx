import { AccountSettings } from '../components/Account/AccountSettings';
import { NotificationsSection } from '../components/Notifications/NotificationsSection';
import { DisplaySettings } from '../components/Settings/DisplaySettings';
import { HelpLinks } from '../components/Settings/HelpLinks';
import { Columns } from '../components/ui/Columns';
import { Page } from '../components/ui/Page';

export function SettingsScreen() {
  return (
    <Page wide>
      <Columns
        first={
          <>
            <AccountSettings />
            <NotificationsSection />
          </>
        }
        second={
          <>
            <DisplaySettings />
            <HelpLinks />
          </>
        }
      />
    </Page>
  );
}
