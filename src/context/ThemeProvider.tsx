import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Glyph, type IconName } from '../components/ui/Icon';
import { Colors } from '../constants/Colors';
import { paperTheme } from '../constants/Themes';
import { usePreference } from '../hooks/usePreference';
import { useServices } from './ServicesContext';
import { ThemeContext } from './ThemeContext';

const paperSettings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Glyph name={name as IconName} size={size} color={color} />
  ),
};

export function ThemeProvider({ children }: PropsWithChildren) {
  const { platform } = useServices();
  const appearance = usePreference('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(() => paperTheme(scheme), [scheme]);

  useEffect(() => {
    platform.window.applyAppearance(appearance, Colors[scheme].canvas);
  }, [platform, appearance, scheme]);

  return (
    <ThemeContext value={scheme}>
      <PaperProvider theme={theme} settings={paperSettings}>
        <StatusBar style="light" />
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
