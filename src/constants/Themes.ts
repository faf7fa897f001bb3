import { DefaultTheme, type Theme } from '@react-navigation/native';
// Naming MD3DarkTheme would put all of Paper in the bundle, so both schemes recolour this one.
import { configureFonts, DefaultTheme as base, type MD3Theme } from 'react-native-paper';
import { Colors } from './Colors';
import { Fonts } from './Typography';

export type Scheme = keyof typeof Colors;

export function paperTheme(scheme: Scheme): MD3Theme {
  const colors = Colors[scheme];
  return {
    ...base,
    dark: scheme === 'dark',
    fonts: configureFonts({
      config: { fontFamily: Fonts.regular, fontWeight: '400', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      background: colors.canvas,
      surface: colors.card,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      inverseSurface: colors.text,
      inverseOnSurface: colors.card,
      outline: colors.muted,
      outlineVariant: colors.line,
      error: colors.fault,
      backdrop: 'rgba(0, 0, 0, 0.55)',
      elevation: { ...base.colors.elevation, level2: colors.card, level3: colors.card },
    },
  };
}

export function navigationTheme(scheme: Scheme): Theme {
  const colors = Colors[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.canvas,
      card: colors.header,
      text: colors.onHeader,
      border: colors.header,
      notification: colors.fault,
    },
  };
}
