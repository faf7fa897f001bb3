import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import type { Tone } from '../../constants/Colors';
import { useColors } from '../../context/ThemeContext';

interface Props {
  /** 0 to 1. */
  fraction: number;
  /** What a screen reader says. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ fraction, label, tone = 'accent' }: Props) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
    >
      <Bar
        progress={fraction}
        animated={false}
        width={null}
        height={8}
        borderWidth={0}
        borderRadius={4}
        color={colors[tone]}
        unfilledColor={colors.line}
      />
    </View>
  );
}
