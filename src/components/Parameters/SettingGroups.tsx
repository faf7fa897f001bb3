import { chemistriesFor } from '@sunberth/core/parameters/chemistry';
import { SETTING_KINDS, type SettingGroup } from '@sunberth/core/profiles/settings';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { Select } from '../ui/Select';
import { SettingRow } from './SettingRow';
import type { ParameterForm } from './useParameterForm';

const GROUP_ICONS: Record<SettingGroup, IconName> = {
  battery: 'car-battery',
  charging: 'battery-charging-high',
  protection: 'shield-check-outline',
  load: 'lightbulb-outline',
  inverter: 'sine-wave',
  panel: 'monitor-dashboard',
};
const GROUPS = [...new Set(Object.values(SETTING_KINDS).map(({ group }) => group))];

function ChemistryRow({ form }: { form: ParameterForm }) {
  const { t } = useTranslation('parameters');
  const { parameters } = useServices();
  const { lacksChemistry } = form.review;
  return (
    <Row
      label={t('chemistry.label')}
      caption={t(lacksChemistry ? 'chemistry.needed' : 'chemistry.about')}
      captionTone={lacksChemistry ? 'fault' : 'muted'}
    >
      <Select
        label={t('chemistry.label')}
        placeholder={t('chemistry.choose')}
        invalid={lacksChemistry}
        disabled={!form.editable}
        value={form.chemistry}
        options={chemistriesFor(form.systemV).map((value) => ({
          value,
          label: t(`option.${value}`),
        }))}
        onChange={(chemistry) => parameters.setChemistry(form.deviceId, chemistry)}
      />
    </Row>
  );
}

export function SettingGroups({ form }: { form: ParameterForm }) {
  const { t } = useTranslation('parameters');
  const { review, systemV } = form;
  return GROUPS.map((group) => {
    const fields = review.fields.filter(({ setting }) => setting.group === group);
    if (fields.length === 0) return null;
    const showsSystemV = group === 'charging' && fields.some(({ setting }) => setting.unit === 'V');
    return (
      <Section
        key={group}
        icon={GROUP_ICONS[group]}
        title={t(`group.${group}`)}
        caption={showsSystemV ? t('systemV.caption', { systemV }) : undefined}
      >
        <RowGroup>
          {fields.map((field) => [
            <SettingRow key={field.setting.key} field={field} form={form} />,
            field.setting.key === 'batteryType' && review.asksChemistry && (
              <ChemistryRow key="chemistry" form={form} />
            ),
          ])}
        </RowGroup>
      </Section>
    );
  });
}
