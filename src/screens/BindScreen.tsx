import { BindForm } from '../components/Bind/BindForm';
import { Page } from '../components/ui/Page';
import type { ScreenProps } from '../navigation/routes';

export function BindScreen({ route }: ScreenProps<'Bind'>) {
  return (
    <Page>
      <BindForm deviceId={route.params?.deviceId} />
    </Page>
  );
}
