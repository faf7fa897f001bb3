import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { NoticeProvider } from './src/context/NoticeContext';
import { ServicesContext } from './src/context/ServicesContext';
import { ThemeProvider } from './src/context/ThemeProvider';
import { useStartup } from './src/hooks/useStartup';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { Services } from './src/services/startServices';

/** The entry point starts the services, since a background task needs them with no screen. */
export function App({ starting }: { starting: Promise<Services> }) {
  const services = useStartup(starting);
  if (!services) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <I18nextProvider i18n={services.language.i18n}>
            <ThemeProvider>
              <NoticeProvider>
                <AppNavigator />
              </NoticeProvider>
            </ThemeProvider>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
