import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Layout } from '../../constants/Layout';
import { AppText } from './AppText';
import { FieldInput, type FieldInputProps } from './FieldInput';

interface Props extends Omit<FieldInputProps, 'invalid'> {
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
  /** An icon button inside the box, at the right. */
  trailing?: ReactNode;
}

export function TextField({ hint, error, trailing, style, ...input }: Props) {
  const invalid = error !== undefined;
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" aria-hidden>
        {input.label}
      </AppText>
      <View style={styles.box}>
        <FieldInput
          invalid={invalid}
          style={[Boolean(trailing) && styles.shortened, style]}
          {...input}
        />
        <View style={styles.trailing}>{trailing}</View>
      </View>
      {note !== undefined && (
        <AppText
          variant="caption"
          tone={invalid ? 'fault' : 'muted'}
          role={invalid ? 'alert' : undefined}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { justifyContent: 'center' },
  shortened: { paddingRight: Layout.touchTarget },
  trailing: { position: 'absolute', right: 0 },
});
