import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { Icon, type IconName } from './Icon';

/** The round icon that leads a list row. */
export function IconDisc({ name }: { name: IconName }) {
  return (
    <View style={[styles.disc, { backgroundColor: useColors().canvas }]}>
      <Icon name={name} size={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 42, height: 42, borderRadius: 21, alignItems: 'center', justifyContent: 'center' },
});
