import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { FieldInput, type FieldInputProps } from './FieldInput';
import { FieldNote, type FieldNoteProps } from './FieldNote';
import { Row } from './Row';
import { useTextScale } from './useTextScale';

interface Props extends Omit<FieldInputProps, 'invalid'>, FieldNoteProps {
  unit: string;
  /** A line on what the number does. */
  description?: string;
}

/** A row whose control is a number with its unit. The text is handed on as typed. */
export function NumberRow({ unit, description, hint, error, ...input }: Props) {
  const box = { backgroundColor: useColors().canvas, width: 76 * useTextScale() };
  const caption = (
    <>
      {description !== undefined && (
        <AppText variant="caption" tone="muted">
          {description}
        </AppText>
      )}
      <FieldNote hint={hint} error={error} />
    </>
  );
  return (
    <Row label={input.label} caption={caption}>
      <View style={styles.control}>
        <FieldInput
          inputMode="decimal"
          // Without it, the number pad of iOS has no key that closes it.
          enterKeyHint="done"
          selectTextOnFocus
          invalid={error !== undefined}
          accessibilityHint={error ?? hint}
          style={[styles.input, box]}
          {...input}
        />
        <AppText style={styles.unit}>{unit}</AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  input: { textAlign: 'center', paddingHorizontal: 4 },
  unit: { minWidth: 36 },
});
