import { StyleSheet, View } from 'react-native';
import { Layout } from '../../constants/Layout';
import { useColors } from '../../context/ThemeContext';

/** Holds the place of a row that may come. */
export function SkeletonRow() {
  const bone = { backgroundColor: useColors().line };
  return (
    <View aria-hidden style={styles.row}>
      <View style={[styles.disc, bone]} />
      <View style={styles.lines}>
        <View style={[styles.line, bone, { width: '62%' }]} />
        <View style={[styles.line, bone, { width: '38%' }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Layout.gap, padding: 14 },
  disc: { width: 42, height: 42, borderRadius: 21 },
  lines: { flex: 1, gap: 8 },
  line: { height: 12, borderRadius: 6 },
});
