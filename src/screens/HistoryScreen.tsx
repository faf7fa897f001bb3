import { Page } from '../components/ui/Page';

export function HistoryScreen() {
  return <Page />;
}
