import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Layout } from '../../constants/Layout';
import { Fonts, MAX_TEXT_SCALE } from '../../constants/Typography';
import { useColors } from '../../context/ThemeContext';

export interface FieldInputProps extends TextInputProps {
  /** What a screen reader says. */
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The box that text and number fields share. */
export function FieldInput({ label, invalid, style, onFocus, onBlur, ...rest }: FieldInputProps) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const borderColor = invalid ? colors.fault : focused ? colors.accent : colors.muted;
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        {
          color: colors.text,
          backgroundColor: colors.card,
          borderColor,
          outlineColor: borderColor,
        },
        (focused || invalid) && styles.marked,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: Layout.touchTarget,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: Layout.fieldRadius,
    fontFamily: Fonts.regular,
    fontSize: 16,
  },
  marked: { outlineWidth: 1, outlineStyle: 'solid' },
});
