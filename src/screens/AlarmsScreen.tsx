import { Page } from '../components/ui/Page';

export function AlarmsScreen() {
  return <Page />;
}
