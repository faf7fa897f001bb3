import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { Row } from './Row';

/** The drawn switch. Its whole row or tile takes the tap, and is what a screen reader meets. */
export function ToggleMark({ on, disabled }: { on: boolean; disabled?: boolean | null }) {
  const colors = useColors();
  const track = on
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.canvas, borderColor: colors.muted };
  const thumb = { backgroundColor: on ? colors.card : colors.muted };
  return (
    <View style={[styles.track, track, on && styles.on, disabled && styles.disabled]}>
      <View style={[styles.thumb, thumb, !on && styles.small]} />
    </View>
  );
}

type Props = Omit<ComponentProps<typeof Row>, 'children' | 'onPress'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

export function ToggleRow({ value, onChange, ...row }: Props) {
  return (
    <Row
      role="switch"
      aria-checked={value}
      chevron={false}
      onPress={() => onChange(!value)}
      {...row}
    >
      <ToggleMark on={value} disabled={row.disabled} />
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 44,
    height: 26,
    borderRadius: 13,
    borderWidth: 1,
    padding: 2,
    flexDirection: 'row',
  },
  on: { justifyContent: 'flex-end' },
  disabled: { opacity: 0.45 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
  small: { transform: [{ scale: 0.8 }] },
});
