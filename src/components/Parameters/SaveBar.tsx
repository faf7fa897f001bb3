import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ActionButton } from '../ui/ActionButton';
import { BottomBar } from '../ui/BottomBar';
import { Callout } from '../ui/Callout';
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
  if (step.name !== 'saved') return null;
  if (review.edited) return <Callout kind="warning" text={t('status.presetDiffers')} />;
  return <Callout kind="success" text={t('status.saved', { count: step.count })} />;
}

export function SaveBar({ form }: { form: ParameterForm }) {
  const { t } = useTranslation();

  function submit() {
    Keyboard.dismiss();
    form.submit();
  }

  return (
    <BottomBar>
      <Status form={form} />
      <ActionButton label={t('action.save')} disabled={!form.review.edited} onPress={submit} />
    </BottomBar>
  );
}
