import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { VERDICT_LOOKS } from './useOutlook';

export function VerdictHeading({ verdict }: { verdict: keyof typeof VERDICT_LOOKS }) {
  const { t } = useTranslation('rig');
  const { icon, tone } = VERDICT_LOOKS[verdict];
  return (
    <View aria-live="polite" style={styles.heading}>
      <Icon name={icon} size={30} tone={tone} />
      <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
        {t(`verdict.${verdict}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
