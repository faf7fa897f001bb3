import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { DiscardDialog } from '../ui/LeaveGuard';
import { ChangesDialog } from './ChangesDialog';
import { ResultDialog } from './ResultDialog';
import type { ParameterForm } from './useParameterForm';

/** Whichever question or result the form has open. */
export function FormDialogs({ form }: { form: ParameterForm }) {
  const { t } = useTranslation(['parameters', 'common']);
  const { step } = form;
  switch (step.name) {
    case 'confirming':
      return <ChangesDialog form={form} review={form.review} texts={form.texts} />;
    case 'saving':
      return <ChangesDialog form={form} review={step.review} texts={step.texts} />;
    case 'notSaved':
      return <ResultDialog result={step.result} texts={step.texts} onClose={form.resume} />;
    case 'replacing':
      return <DiscardDialog onConfirm={() => form.replace(step.values)} onCancel={form.resume} />;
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
