import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Rule } from '../ui/Rule';
import { SafetyNote } from '../ui/SafetyNote';
import type { ParameterForm } from './useParameterForm';

type Props = Pick<ParameterForm, 'review' | 'texts'> & { form: ParameterForm };

/** The last look at old and new values before anything is written. */
export function ChangesDialog({ form, review, texts }: Props) {
  const { t } = useTranslation('parameters');
  const saving = form.step.name === 'saving';
  const changes = review.fields.filter(({ setting, raw }) => raw !== setting.raw);
  return (
    <ConfirmDialog
      title={t('confirm.title', { count: changes.length })}
      confirmLabel={t(saving ? 'confirm.writing' : 'confirm.write')}
      cancelLabel={saving ? null : undefined}
      busy={saving}
      onConfirm={form.save}
      onCancel={() => saving || form.resume()}
    >
      {changes.map(({ setting, raw, forLithium }) => {
        const values = { from: texts.value(setting, setting.raw), to: texts.value(setting, raw) };
        return (
          <View key={setting.key}>
            <AppText variant="label">{texts.label(setting)}</AppText>
            <AppText tone="muted">
              {`${values.from} → `}
              <AppText variant="strong" tone="accent">
                {values.to}
              </AppText>
            </AppText>
            {forLithium && (
              <AppText variant="caption" tone="muted">
                {t('confirm.forLithium')}
              </AppText>
            )}
          </View>
        );
      })}
      {review.fields.some(({ setByType }) => setByType) && <AppText>{t('confirm.preset')}</AppText>}
      <Rule />
      <SafetyNote />
    </ConfirmDialog>
  );
}
