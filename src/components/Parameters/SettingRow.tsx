import type { FieldReview } from '@sunberth/core/parameters/review';
import { useTranslation } from 'react-i18next';
import { AppText } from '../ui/AppText';
import { NumberRow } from '../ui/NumberRow';
import { Row } from '../ui/Row';
import { Select } from '../ui/Select';
import type { ParameterForm } from './useParameterForm';

export function SettingRow({ field, form }: { field: FieldReview; form: ParameterForm }) {
  const { t } = useTranslation('parameters');
  const { texts, step } = form;
  const { setting } = field;
  const { key, options } = setting;
  const label = texts.label(setting);
  const about = t(`setting.${key}.about`);
  const held = texts.value(setting, setting.raw);
  const typing = step.name === 'editing' && step.typingIn === key;
  const typed = field.forLithium && !typing ? undefined : form.drafts[key];
  const draft = typed ?? texts.draft(setting, field.raw);
  const onDevice = field.raw === setting.raw ? undefined : t('onDevice', { value: held });
  const lines = (...parts: (string | false | undefined)[]) => parts.filter(Boolean).join('\n');

  if (!setting.writable || field.setByType || (!form.editable && !(key in form.drafts))) {
    return (
      <Row label={label} caption={lines(about, !setting.writable && t('readOnly'))}>
        <AppText variant={field.setByType ? 'caption' : 'figure'}>
          {field.setByType ? t('setByType') : held}
        </AppText>
      </Row>
    );
  }

  if (options) {
    return (
      <Row label={label} caption={lines(about, onDevice)}>
        <Select
          label={label}
          placeholder={held}
          value={draft}
          disabled={!form.editable}
          options={options.map(({ raw }) => ({
            value: texts.draft(setting, raw),
            label: texts.value(setting, raw),
          }))}
          onChange={(name) => form.edit(key, name)}
        />
      </Row>
    );
  }

  const problem = typing ? undefined : (field.problem ?? field.warning);
  return (
    <NumberRow
      label={label}
      description={about}
      // The whole of mV/°C/2V stands in the range below.
      unit={texts.unit(setting).replace(/\/.*/, '')}
      hint={[texts.range(field), onDevice].filter(Boolean).join(' · ')}
      error={problem && texts.problem(field, problem)}
      value={draft}
      readOnly={!form.editable}
      onChangeText={(text) => form.edit(key, text)}
      onBlur={form.leaveField}
    />
  );
}
