import { chemistriesFor } from '@sunberth/core/parameters/chemistry';
import { SETTING_KINDS, type SettingGroup } from '@sunberth/core/profiles/settings';
import { minIndex } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { Columns } from '../ui/Columns';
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

function Group({ group, form }: { group: SettingGroup; form: ParameterForm }) {
  const { t } = useTranslation('parameters');
  const { review, systemV } = form;
  const fields = review.fields.filter(({ setting }) => setting.group === group);
  if (fields.length === 0) return null;
  const showsSystemV = group === 'charging' && fields.some(({ setting }) => setting.unit === 'V');
  return (
    <Section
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
}

export function SettingGroups({ form }: { form: ParameterForm }) {
  const places = form.review.fields.map(({ setting }) => GROUPS.indexOf(setting.group));
  if (places.length === 0) return null;
  // The first column ends with the group that leaves the two most alike in length.
  const split = minIndex(GROUPS, (_, index) =>
    Math.abs(places.filter((place) => place <= index).length - places.length / 2),
  );
  const groups = GROUPS.map((group) => <Group key={group} group={group} form={form} />);
  return <Columns first={groups.slice(0, split + 1)} second={groups.slice(split + 1)} />;
}
