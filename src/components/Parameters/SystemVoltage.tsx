import { SYSTEM_VOLTAGES } from '@sunberth/core/profiles/readSettings';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useValue } from '../../hooks/useStatus';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { Segmented } from '../ui/Segmented';
import { Section } from '../ui/Section';
import type { ParameterForm } from './useParameterForm';

/** Asks for the system voltage before any value is shown, and then lets the answer be changed. */
export function SystemVoltage({ form }: { form: ParameterForm }) {
  const { t } = useTranslation('parameters');
  const format = useFormat();
  const batteryV = useValue(form.deviceId, 'batteryV');
  const answered = form.settings.length > 0;
  const choice = (
    <Segmented
      label={t('systemV.label')}
      options={SYSTEM_VOLTAGES.map((value) => ({
        value,
        label: format.join({ number: String(value), unit: 'V' }),
      }))}
      value={answered ? form.systemV : undefined}
      onChange={form.answerSystemV}
    />
  );
  if (answered) {
    return (
      <Section icon="flash-outline" title={t('systemV.label')}>
        {choice}
      </Section>
    );
  }
  return (
    <EmptyState icon="battery-unknown" title={t('systemV.question')} text={t('systemV.why')}>
      {choice}
      {batteryV !== undefined && (
        <AppText variant="caption" tone="muted" centered>
          {t('systemV.measured', { value: format.value('batteryV', batteryV) })}
        </AppText>
      )}
    </EmptyState>
  );
}
