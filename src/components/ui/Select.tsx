import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Layout } from '../../constants/Layout';
import { useColors } from '../../context/ThemeContext';
import { NO_VALUE } from '../../services/language/formatter';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PopUp } from './PopUp';
import type { ChoiceProps } from './Segmented';
import { Touchable } from './Touchable';
import { useTextScale } from './useTextScale';

function Options<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.line}
        >
          <AppText style={styles.label}>{option.label}</AppText>
          {option.value === value && <Icon name="check" size={18} tone="accent" />}
        </Touchable>
      ))}
    </View>
  );
}

interface Props<Value> extends ChoiceProps<Value> {
  placeholder?: string;
  invalid?: boolean;
  disabled?: boolean;
}

/** A dropdown. Its button is named "label: choice". */
export function Select<Value>({
  placeholder = NO_VALUE,
  invalid,
  disabled,
  ...choice
}: Props<Value>) {
  const [width, setWidth] = useState<number>();
  const chosen = choice.options.find(({ value }) => value === choice.value)?.label ?? placeholder;
  const borderColor = useColors()[invalid ? 'fault' : disabled ? 'line' : 'muted'];
  return (
    <View
      style={{ minWidth: Math.min(140 * useTextScale(), 240), maxWidth: '100%' }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <PopUp
        minWidth={width}
        button={(opener) => (
          <Touchable
            {...opener}
            aria-label={`${choice.label}: ${chosen}`}
            disabled={disabled}
            style={[styles.line, styles.button, { borderColor }]}
          >
            <AppText style={styles.label}>{chosen}</AppText>
            <Icon name="chevron-down" size={20} tone={disabled ? 'muted' : 'text'} />
          </Touchable>
        )}
      >
        {(close) => (
          <Options
            {...choice}
            onChange={(value) => {
              close();
              choice.onChange(value);
            }}
          />
        )}
      </PopUp>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 4,
  },
  button: { borderWidth: 1, borderRadius: Layout.fieldRadius },
  label: { flexGrow: 1, flexShrink: 1 },
});
