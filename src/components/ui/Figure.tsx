import type { Tone } from '../../constants/Colors';
import type { Quantity } from '../../services/language/formatter';
import { AppText } from './AppText';

interface Props extends Quantity {
  variant?: 'figure' | 'figureLarge' | 'figureHero';
  tone?: Tone;
}

/** A number with its unit set smaller, on one line. */
export function Figure({ number, unit, variant = 'figure', tone }: Props) {
  const scale = variant === 'figure' ? 2 : 1.2;
  return (
    <AppText variant={variant} tone={tone} maxFontSizeMultiplier={scale}>
      {number}
      {unit !== '' && (
        <AppText
          variant={variant === 'figureHero' ? 'label' : 'caption'}
          tone="muted"
          maxFontSizeMultiplier={scale}
        >
          {`\u00a0${unit}`}
        </AppText>
      )}
    </AppText>
  );
}
