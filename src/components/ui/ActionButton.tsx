import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Layout } from '../../constants/Layout';
import { useColors } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  kind?: 'filled' | 'outlined' | 'plain';
  icon?: IconName;
  /** For what cannot be undone. */
  destructive?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Paper's button cuts its label at one line, which long languages and large text overrun. */
export function ActionButton(props: Props) {
  const { label, onPress, kind = 'filled', icon, destructive, busy, disabled, style } = props;
  const colors = useColors();
  const main = destructive ? 'fault' : 'accent';
  const tone = kind === 'filled' ? 'onAccent' : main;
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        kind === 'filled' && { backgroundColor: colors[main] },
        kind === 'outlined' && { borderColor: colors[main] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={20} tone={tone} />}
      <AppText
        variant={kind === 'plain' ? 'label' : 'strong'}
        tone={tone}
        centered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 50,
    paddingHorizontal: Layout.gutter,
    paddingVertical: 8,
    borderRadius: 25,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
