import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/Colors';
import { AppText } from './AppText';

/** A line of figures at the foot of a card. It wraps when they do not fit. */
export function Stats({ children }: PropsWithChildren) {
  return <View style={styles.stats}>{children}</View>;
}

export function Stat({ value, label, tone }: { value: string; label: string; tone?: Tone }) {
  return (
    <View accessible style={styles.stat}>
      <AppText variant="figure" tone={tone} centered>
        {value}
      </AppText>
      <AppText variant="caption" tone="muted" centered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 10 },
  stat: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' },
});
