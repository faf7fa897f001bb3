import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/Colors';
import { useColors } from '../../context/ThemeContext';
import { Icon, type IconName } from './Icon';

/** The round icon that leads a list row. */
export function IconDisc({ name, tone }: { name: IconName; tone?: Tone }) {
  return (
    <View style={[styles.disc, { backgroundColor: useColors().canvas }]}>
      <Icon name={name} size={24} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 42, height: 42, borderRadius: 21, alignItems: 'center', justifyContent: 'center' },
});
