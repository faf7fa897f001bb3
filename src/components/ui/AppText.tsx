import { Text, type TextProps } from 'react-native';
import type { Tone } from '../../constants/Colors';
import { MAX_TEXT_SCALE, Typography, type TextVariant } from '../../constants/Typography';
import { useColors } from '../../context/ThemeContext';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

export function AppText({ variant = 'body', tone = 'text', centered, style, ...rest }: Props) {
  const color = useColors()[tone];
  return (
    <Text
      maxFontSizeMultiplier={variant === 'heading' ? 1.6 : MAX_TEXT_SCALE}
      style={[Typography[variant], { color }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
