import { AccountSettings } from '../components/Account/AccountSettings';
import { NotificationsSection } from '../components/Notifications/NotificationsSection';
import { DisplaySettings } from '../components/Settings/DisplaySettings';
import { HelpLinks } from '../components/Settings/HelpLinks';
import { Columns } from '../components/ui/Columns';
import { Page } from '../components/ui/Page';
import { useLayout } from '../hooks/useLayout';
import { useSignedIn } from '../hooks/useSignedIn';

export function SettingsScreen() {
  const signedIn = useSignedIn();
  // With no notifications to list, the first column has room to spare.
  const helpFirst = useLayout().wide && !signedIn;
  return (
    <Page wide>
      <Columns
        first={
          <>
            <AccountSettings />
            <NotificationsSection />
            {helpFirst && <HelpLinks />}
          </>
        }
        second={
          <>
            <DisplaySettings />
            {!helpFirst && <HelpLinks />}
          </>
        }
      />
    </Page>
  );
}
