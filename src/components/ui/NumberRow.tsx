import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { FieldInput, type FieldInputProps } from './FieldInput';
import { Row } from './Row';

interface Props extends Omit<FieldInputProps, 'invalid'> {
  unit: string;
  /** A line on what the number does. */
  description?: string;
  /** Its range, for instance. */
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
}

/** A row whose control is a number with its unit. The text is handed on as typed. */
export function NumberRow({ unit, description, hint, error, ...input }: Props) {
  const { fontScale } = useWindowDimensions();
  const box = { backgroundColor: useColors().canvas, width: 76 * Math.min(fontScale, 2) };
  const invalid = error !== undefined;
  const note = error ?? hint;
  const caption = (
    <>
      {description !== undefined && (
        <AppText variant="caption" tone="muted">
          {description}
        </AppText>
      )}
      {note !== undefined && (
        <AppText
          variant="caption"
          tone={invalid ? 'fault' : 'muted'}
          role={invalid ? 'alert' : undefined}
        >
          {note}
        </AppText>
      )}
    </>
  );
  return (
    <Row label={input.label} caption={caption}>
      <View style={styles.control}>
        <FieldInput
          inputMode="decimal"
          selectTextOnFocus
          invalid={invalid}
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
  unit: { minWidth: 28 },
});
