import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SaveResult } from '../../services/parameters/parametersService';
import { AppText } from '../ui/AppText';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Icon } from '../ui/Icon';
import type { SettingTexts } from './useSettingTexts';

interface Props {
  result: SaveResult;
  texts: SettingTexts;
  onClose: () => void;
}

/** Says of each value whether it was saved, and if not, why. */
export function ResultDialog({ result, texts, onClose }: Props) {
  const { t } = useTranslation(['parameters', 'common']);
  const outcomes = typeof result === 'string' ? [] : result.outcomes;
  const saved = outcomes.filter(({ status }) => status === 'saved').length;
  return (
    <ConfirmDialog
      title={t(saved > 0 ? 'result.partly' : 'result.none', { saved, total: outcomes.length })}
      text={typeof result === 'string' ? t(`result.${result}`) : undefined}
      confirmLabel={t('common:action.close')}
      cancelLabel={null}
      onConfirm={onClose}
      onCancel={onClose}
    >
      {outcomes.map(({ setting, raw, status }) => (
        <View key={setting.key} style={styles.outcome}>
          {status === 'saved' ? (
            <Icon name="check-circle" tone="accent" />
          ) : (
            <Icon name="alert-octagon" tone="fault" />
          )}
          <View style={styles.words}>
            <AppText variant="label">
              {texts.label(setting)} · {texts.value(setting, raw)}
            </AppText>
            <AppText tone="muted">{t(`outcome.${status}`)}</AppText>
          </View>
        </View>
      ))}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  outcome: { flexDirection: 'row', gap: 10 },
  words: { flex: 1 },
});
