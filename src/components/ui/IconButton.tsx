import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/Colors';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** `onHeader` in the header. */
  tone?: Tone;
  busy?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, busy, disabled }: Props) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled]}
    >
      {busy ? <Spinner tone={tone} /> : <Icon name={icon} size={24} tone={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
});
