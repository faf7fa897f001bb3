import { NotificationsSection } from '../components/Notifications/NotificationsSection';
import { DisplaySettings } from '../components/Settings/DisplaySettings';
import { HelpLinks } from '../components/Settings/HelpLinks';
import { Page } from '../components/ui/Page';

export function SettingsScreen() {
  return (
    <Page>
      <DisplaySettings />
      <NotificationsSection />
      <HelpLinks />
    </Page>
  );
}
