import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/Colors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** A small icon with its word. */
export function Badge({ icon, label, tone }: { icon: IconName; label: string; tone: Tone }) {
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={15} tone={tone} />
      <AppText variant="captionStrong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 4, flexShrink: 1, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
