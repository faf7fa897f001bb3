import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/Colors';
import { useColors } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { usePagePadding } from './Page';

interface Props {
  icon?: IconName;
  label: string;
  detail?: string;
  tone?: Extract<Tone, 'text' | 'accent' | 'warning'>;
}

/** The band under the header that says how current a screen is. */
export function Strip({ icon, label, detail, tone = 'text' }: Props) {
  const colors = useColors();
  const warns = tone === 'warning';
  const backgroundColor = warns ? colors.warningTint : colors.line;
  const { paddingHorizontal } = usePagePadding(true);
  return (
    <View style={[styles.strip, { backgroundColor, paddingHorizontal }]}>
      <View role="status" aria-live="polite" style={styles.state}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <AppText
          variant="captionStrong"
          tone={tone}
          maxFontSizeMultiplier={1.4}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      <AppText variant="caption" tone={warns ? tone : 'muted'} maxFontSizeMultiplier={1.4}>
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingVertical: 10,
  },
  state: { flexDirection: 'row', alignItems: 'center', gap: 5, flexShrink: 1 },
  label: { flexShrink: 1 },
});
