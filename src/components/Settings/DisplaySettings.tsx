import { LANGUAGES, type Language } from '@sunberth/core/languages';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import type { ChoiceProps } from '../ui/Segmented';
import { Select } from '../ui/Select';
import { ToggleRow } from '../ui/Toggle';

/** Each in its own language, so that its speakers can find it. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  nl: 'Nederlands',
};

function SelectRow<const Value>(choice: ChoiceProps<Value>) {
  return (
    <Row label={choice.label}>
      <Select {...choice} />
    </Row>
  );
}

export function DisplaySettings() {
  const { t } = useTranslation('settings');
  const { store, update } = useServices().preferences;
  const chosen = useStore(store);
  const system = { value: 'system', label: t('system') } as const;
  return (
    <Section icon="palette-outline" title={t('display')}>
      <RowGroup>
        <SelectRow
          label={t('language')}
          options={[system, ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))]}
          value={chosen.language}
          onChange={(language) => update({ language })}
        />
        <SelectRow
          label={t('appearance')}
          options={[
            system,
            { value: 'light', label: t('light') },
            { value: 'dark', label: t('dark') },
          ]}
          value={chosen.appearance}
          onChange={(appearance) => update({ appearance })}
        />
        <SelectRow
          label={t('temperature')}
          options={[
            system,
            { value: 'celsius', label: '°C' },
            { value: 'fahrenheit', label: '°F' },
          ]}
          value={chosen.temperatureUnit}
          onChange={(temperatureUnit) => update({ temperatureUnit })}
        />
        <ToggleRow
          label={t('keepScreenOn')}
          caption={t('keepScreenOnHint')}
          value={chosen.keepScreenOn}
          onChange={(keepScreenOn) => update({ keepScreenOn })}
        />
      </RowGroup>
    </Section>
  );
}
