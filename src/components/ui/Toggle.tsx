import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { Row } from './Row';

/** The drawn switch. Its whole row or tile takes the tap, and is what a screen reader meets. */
export function ToggleMark({ on, disabled }: { on: boolean; disabled?: boolean | null }) {
  const colors = useColors();
  const track = { backgroundColor: on ? colors.accent : colors.muted };
  return (
    <View style={[styles.track, track, on && styles.on, disabled && styles.disabled]}>
      <View style={[styles.thumb, { backgroundColor: colors.card }]} />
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
  track: { width: 44, height: 26, borderRadius: 13, padding: 3, flexDirection: 'row' },
  on: { justifyContent: 'flex-end' },
  disabled: { opacity: 0.45 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
