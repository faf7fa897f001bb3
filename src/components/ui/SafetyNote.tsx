import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function SafetyNote() {
  const { t } = useTranslation();
  return (
    <View style={styles.note}>
      <Icon name="shield-alert-outline" size={20} tone="muted" />
      <AppText variant="caption" tone="muted" style={styles.text}>
        {t('safetyNote')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
