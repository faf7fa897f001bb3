import { Page } from '../components/ui/Page';

export function ParametersScreen() {
  return <Page />;
}
