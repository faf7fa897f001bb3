import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { Layout } from '../../constants/Layout';
import { useColors } from '../../context/ThemeContext';
import { NO_VALUE } from '../../services/language/formatter';
import { AppText } from './AppText';
import { ConfirmDialog } from './ConfirmDialog';
import { Icon } from './Icon';
import type { ChoiceProps } from './Segmented';
import { Touchable } from './Touchable';
import { useTextScale } from './useTextScale';

interface Props<Value> extends ChoiceProps<Value> {
  placeholder?: string;
  invalid?: boolean;
  disabled?: boolean;
}

/**
 * A dropdown. The library places and shows the list; the button and the items are ours, because
 * its own have no role. The button is named "label: choice".
 */
export function Select<Value>(props: Props<Value>) {
  const { label, options, value, onChange, placeholder = NO_VALUE, invalid, disabled } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const [inDialog, setInDialog] = useState(false);
  // The library's types are older than React 19's nullable refs.
  const dropdown = useRef<IDropdownRef>(null) as RefObject<IDropdownRef>;
  const chosen = options.find((option) => option.value === value)?.label ?? placeholder;
  const borderColor = colors[invalid ? 'fault' : disabled ? 'line' : 'muted'];

  function choose(option: { value: Value }) {
    dropdown.current?.close();
    setInDialog(false);
    onChange(option.value);
  }

  const renderButton = (open?: boolean) => (
    <Touchable
      aria-label={`${label}: ${chosen}`}
      aria-expanded={open}
      disabled={disabled}
      onPress={() => dropdown.current?.open()}
      // VoiceOver takes the library's list for one element, and cannot reach its items.
      onAccessibilityTap={() => setInDialog(!disabled)}
      style={[styles.line, styles.button, { borderColor }]}
    >
      <AppText style={styles.label}>{chosen}</AppText>
      <Icon
        name={open ? 'chevron-up' : 'chevron-down'}
        size={20}
        tone={disabled ? 'muted' : 'text'}
      />
    </Touchable>
  );

  const renderItem = (option: (typeof options)[number]) => (
    <Touchable
      key={option.label}
      role="radio"
      aria-checked={option.value === value}
      onPress={() => choose(option)}
      style={styles.line}
    >
      <AppText style={styles.label}>{option.label}</AppText>
      {option.value === value && <Icon name="check" size={18} tone="accent" />}
    </Touchable>
  );

  return (
    <>
      <Dropdown
        ref={dropdown}
        // The library writes to its items.
        data={options.map((option) => ({ ...option }))}
        labelField="label"
        valueField="label"
        itemAccessibilityLabelField="none"
        disable={disabled}
        onChange={choose}
        autoScroll={false}
        inverted={false}
        mode="auto"
        flatListProps={{ role: 'radiogroup', accessibilityLabel: label }}
        maxHeight={7.5 * Layout.touchTarget}
        renderLeftIcon={renderButton}
        renderRightIcon={() => null}
        renderItem={renderItem}
        style={{ minWidth: Math.min(156 * useTextScale(), 240), maxWidth: '100%' }}
        placeholderStyle={styles.hidden}
        selectedTextStyle={styles.hidden}
        containerStyle={[styles.list, { backgroundColor: colors.card, borderColor: colors.muted }]}
      />
      {inDialog && (
        <ConfirmDialog
          title={label}
          confirmLabel={t('action.close')}
          cancelLabel={null}
          onConfirm={() => setInDialog(false)}
          onCancel={() => setInDialog(false)}
        >
          {options.map(renderItem)}
        </ConfirmDialog>
      )}
    </>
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
  button: { flexGrow: 1, flexShrink: 1, borderWidth: 1, borderRadius: Layout.fieldRadius },
  label: { flexGrow: 1, flexShrink: 1 },
  list: { borderWidth: 1, borderRadius: Layout.fieldRadius, overflow: 'hidden' },
  hidden: { display: 'none' },
});
