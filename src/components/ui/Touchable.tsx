import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Layout } from '../../constants/Layout';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** Whatever can be tapped: a button by default, thumb-sized, and dimmed while pressed. */
export function Touchable({ style, ...rest }: Props) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: Layout.touchTarget, minWidth: Layout.touchTarget },
  pressed: { opacity: 0.6 },
});
