import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider as PaperTheme } from 'react-native-paper';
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

function useSystemReducesMotion() {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
    const listening = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => listening.remove();
  }, []);
  return reduced;
}

export function ThemeProvider({ children }: PropsWithChildren) {
  const { platform } = useServices();
  const appearance = usePreference('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const scale = useSystemReducesMotion() ? 0 : 1;
  const theme = useMemo(() => ({ ...paperTheme(scheme), animation: { scale } }), [scheme, scale]);

  useEffect(() => {
    platform.window.applyAppearance(appearance, Colors[scheme].canvas);
  }, [platform, appearance, scheme]);

  return (
    <ThemeContext value={scheme}>
      <PaperProvider theme={theme} settings={paperSettings}>
        <StatusBar style="light" />
        {/* Given a theme, Paper's provider always sets its animations to full length. */}
        <PaperTheme theme={theme}>{children}</PaperTheme>
      </PaperProvider>
    </ThemeContext>
  );
}
