import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  /** What a screen reader calls the whole control. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Two to four short choices, side by side. */
export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.line }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, chosen && { backgroundColor: colors.card }]}>
              <AppText
                variant={chosen ? 'strong' : 'label'}
                tone={chosen ? 'accent' : 'text'}
                maxFontSizeMultiplier={1.4}
                centered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: 24 },
  segment: { flex: 1, padding: 4 },
  pill: { flexGrow: 1, justifyContent: 'center', borderRadius: 20 },
});
