import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { ActionButton } from '../ui/ActionButton';
import { Callout } from '../ui/Callout';
import { usePagePadding } from '../ui/Page';
import { isFullySaved } from './ResultDialog';
import type { ParameterForm } from './useParameterForm';

const MOST_NAMED = 3;

function listed(names: string[]) {
  return (names.length > MOST_NAMED ? [...names.slice(0, MOST_NAMED), '…'] : names).join(', ');
}

/** The fields that it speaks of can be scrolled out of sight. */
function Status({ form: { step, review, texts } }: { form: ParameterForm }) {
  const { t } = useTranslation('parameters');
  if (step.name === 'nothingToChange') return <Callout kind="info" text={t('status.unchanged')} />;
  if (step.name === 'invalid' && !review.valid) {
    const names = review.fields.flatMap(({ problem, setting }) =>
      problem ? texts.label(setting) : [],
    );
    if (review.lacksChemistry) names.unshift(t('chemistry.label'));
    return <Callout kind="fault" text={t('status.invalid', { names: listed(names) })} />;
  }
  if (step.name !== 'finished' || !isFullySaved(step.result)) return null;
  if (review.edited) return <Callout kind="warning" text={t('status.presetDiffers')} />;
  const count = typeof step.result === 'string' ? 0 : step.result.outcomes.length;
  return <Callout kind="success" text={t('status.saved', { count })} />;
}

export function SaveBar({ form }: { form: ParameterForm }) {
  const { t } = useTranslation();
  const colors = useColors();
  const look = { backgroundColor: colors.canvas, borderColor: colors.line };

  function submit() {
    Keyboard.dismiss();
    form.submit();
  }

  return (
    <View style={[usePagePadding(), styles.bar, look]}>
      <Status form={form} />
      <ActionButton label={t('action.save')} disabled={!form.review.edited} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 10, paddingTop: 10, borderTopWidth: 1 },
});
