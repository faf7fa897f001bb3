import type { TextStyle } from 'react-native';

export const Fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

/** Text follows the system's size up to this. Parts with a fixed height set less. */
export const MAX_TEXT_SCALE = 2;

const type = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
});

/** Digits of one width, so that a live value does not jitter. */
const figure = (fontSize: number, lineHeight: number): TextStyle => ({
  ...type(Fonts.semibold, fontSize, lineHeight),
  fontVariant: ['tabular-nums'],
});

export const Typography = {
  brand: type(Fonts.semibold, 38, 46),
  heading: type(Fonts.semibold, 20, 26),
  title: type(Fonts.semibold, 18, 24),
  strong: type(Fonts.semibold, 16, 22),
  label: type(Fonts.medium, 16, 22),
  body: type(Fonts.regular, 15, 22),
  caption: type(Fonts.regular, 13, 18),
  captionStrong: type(Fonts.medium, 13, 18),
  small: type(Fonts.medium, 12, 16),
  figureHero: figure(34, 42),
  figureLarge: figure(22, 28),
  figure: figure(17, 24),
};

export type TextVariant = keyof typeof Typography;
