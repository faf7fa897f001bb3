import { Page } from '../components/ui/Page';

export function BindScreen() {
  return <Page />;
}
