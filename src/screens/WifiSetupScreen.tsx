import { Page } from '../components/ui/Page';

export function WifiSetupScreen() {
  return <Page />;
}
