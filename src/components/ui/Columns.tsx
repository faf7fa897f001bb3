import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Layout } from '../../constants/Layout';
import { useLayout } from '../../hooks/useLayout';

/** Side by side on a tablet, and one under the other on a phone. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { wide } = useLayout();
  const column = [styles.stack, wide && styles.half];
  return (
    <View style={wide ? styles.beside : styles.stack}>
      <View style={column}>{first}</View>
      <View style={column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: Layout.gap },
  beside: { flexDirection: 'row', gap: Layout.gutter },
  half: { flex: 1 },
});
