import { Page } from '../components/ui/Page';

export function FirmwareScreen() {
  return <Page />;
}
