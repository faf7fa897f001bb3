import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Layout } from '../../constants/Layout';
import { AppText } from './AppText';
import { FieldInput, type FieldInputProps } from './FieldInput';
import { FieldNote, type FieldNoteProps } from './FieldNote';

interface Props extends Omit<FieldInputProps, 'invalid'>, FieldNoteProps {
  /** An icon button inside the box, at the right. */
  trailing?: ReactNode;
}

export function TextField({ hint, error, trailing, style, ...input }: Props) {
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" aria-hidden>
        {input.label}
      </AppText>
      <View style={styles.box}>
        <FieldInput
          invalid={error !== undefined}
          accessibilityHint={error ?? hint}
          style={[Boolean(trailing) && styles.shortened, style]}
          {...input}
        />
        <View style={styles.trailing}>{trailing}</View>
      </View>
      <FieldNote hint={hint} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { justifyContent: 'center' },
  shortened: { paddingRight: Layout.touchTarget },
  trailing: { position: 'absolute', right: 0 },
});
