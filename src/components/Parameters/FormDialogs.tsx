import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ChangesDialog } from './ChangesDialog';
import { isFullySaved, ResultDialog } from './ResultDialog';
import type { ParameterForm } from './useParameterForm';

function DiscardDialog(props: { onConfirm: () => void; onCancel: () => void }) {
  const { t } = useTranslation('parameters');
  return (
    <ConfirmDialog
      title={t('discard.title')}
      text={t('discard.text')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.keep')}
      destructive
      {...props}
    />
  );
}

/** Whichever question or result the form has open. */
export function FormDialogs({ form }: { form: ParameterForm }) {
  const { t } = useTranslation(['parameters', 'common']);
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(form.unsaved, ({ data }) => setLeaving(data.action));
  const { step } = form;

  if (leaving) {
    return (
      <DiscardDialog
        onConfirm={() => navigation.dispatch(leaving)}
        onCancel={() => setLeaving(undefined)}
      />
    );
  }
  switch (step.name) {
    case 'confirming':
    case 'saving':
      return <ChangesDialog form={form} />;
    case 'replacing':
      return <DiscardDialog onConfirm={() => form.replace(step.values)} onCancel={form.resume} />;
    case 'finished':
      return isFullySaved(step.result) ? null : <ResultDialog result={step.result} form={form} />;
    case 'fileRefused':
      return (
        <ConfirmDialog
          title={t('file.refused')}
          text={t(`file.${step.refusal.cause}`, { ...step.refusal })}
          confirmLabel={t('common:action.close')}
          cancelLabel={null}
          onConfirm={form.resume}
          onCancel={form.resume}
        />
      );
    default:
      return null;
  }
}
