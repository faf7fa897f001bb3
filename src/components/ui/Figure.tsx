import type { Tone } from '../../constants/Colors';
import { MAX_TEXT_SCALE } from '../../constants/Typography';
import type { Quantity } from '../../services/language/formatter';
import { AppText } from './AppText';

interface Props extends Quantity {
  variant?: 'figure' | 'figureLarge' | 'figureHero';
  tone?: Tone;
  maxScale?: number;
}

/** A number with its unit set smaller, on one line. */
export function Figure({
  number,
  unit,
  variant = 'figure',
  tone,
  maxScale = MAX_TEXT_SCALE,
}: Props) {
  return (
    <AppText variant={variant} tone={tone} maxFontSizeMultiplier={maxScale}>
      {number}
      {unit !== '' && (
        <AppText
          variant={variant === 'figureHero' ? 'label' : 'caption'}
          tone="muted"
          maxFontSizeMultiplier={maxScale}
        >
          {`\u00a0${unit}`}
        </AppText>
      )}
    </AppText>
  );
}
