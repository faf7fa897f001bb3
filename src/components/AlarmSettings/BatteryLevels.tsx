import { LEVEL_MAX_PCT, LEVEL_MIN_PCT, type Levels } from '@sunberth/core/alarms/levels';
import { dequal } from 'dequal/lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useNotice } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { readLevels, type TypedLevels } from '../../services/alarms/typedLevels';
import type { Device } from '../../services/devices/device';
import { useAlarms, useAlarmTexts } from '../Alarms/useAlarms';
import { ActionButton } from '../ui/ActionButton';
import { Callout } from '../ui/Callout';
import { LeaveGuard } from '../ui/LeaveGuard';
import { NumberRow } from '../ui/NumberRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function BatteryLevels({ device }: { device: Device }) {
  const { t } = useTranslation(['alarms', 'common']);
  const { alarms } = useServices();
  const { title } = useAlarmTexts();
  const notice = useNotice();
  const saved = useAlarms(device.id, (view) => view.levels);
  const unsent = useAlarms(device.id, (view) => view.levelsUnsent);
  const [edits, setEdits] = useState<Partial<TypedLevels>>({});
  const [tried, setTried] = useState(false);

  const typed = { lowPct: String(saved.lowPct), criticalPct: String(saved.criticalPct), ...edits };
  const { levels, problems } = readLevels(typed);
  const changed = !dequal(levels, saved);
  const range = t('common:number.allowed', { min: LEVEL_MIN_PCT, max: LEVEL_MAX_PCT, unit: '%' });
  const errors = { range, whole: t('levels.whole'), order: t('levels.order') };

  function save() {
    setTried(!levels);
    if (!levels || !changed) return;
    alarms.setLevels(device.id, levels);
    setEdits({});
    Keyboard.dismiss();
    notice(t('levels.saved'));
  }

  const field = (key: keyof Levels, label: string) => (
    <NumberRow
      label={label}
      unit="%"
      inputMode="numeric"
      hint={range}
      error={tried && problems[key] ? errors[problems[key]] : undefined}
      value={typed[key]}
      onChangeText={(text) => setEdits({ ...edits, [key]: text })}
      onSubmitEditing={save}
    />
  );

  return (
    <Section
      icon="battery-alert-variant-outline"
      title={t('levels.title')}
      caption={t('levels.hint')}
    >
      <RowGroup>
        {field('lowPct', title.batteryLow)}
        {field('criticalPct', title.batteryCritical)}
      </RowGroup>
      {changed && <ActionButton label={t('common:action.save')} onPress={save} />}
      {device.cloud && unsent && !changed && (
        <Callout kind="info" icon="cloud-upload-outline" text={t('levels.unsent')} />
      )}
      <LeaveGuard unsaved={changed} />
    </Section>
  );
}
