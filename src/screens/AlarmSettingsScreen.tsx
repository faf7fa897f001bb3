import { Page } from '../components/ui/Page';

export function AlarmSettingsScreen() {
  return <Page />;
}
