import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useClock } from '../../hooks/useClock';
import { useUnit } from '../../hooks/useDevice';
import { useFormat } from '../../hooks/useFormat';
import { useHeaderActions } from '../../hooks/useHeaderActions';
import { useStatus } from '../../hooks/useStatus';
import type { Device } from '../../services/devices/device';
import { NeedsBluetooth } from '../Connection/NeedsBluetooth';
import { ActionButton } from '../ui/ActionButton';
import { Callout } from '../ui/Callout';
import { EmptyState } from '../ui/EmptyState';
import { LeaveGuard } from '../ui/LeaveGuard';
import { Page } from '../ui/Page';
import { RowGroup } from '../ui/RowGroup';
import { SafetyNote } from '../ui/SafetyNote';
import { SkeletonRow } from '../ui/SkeletonRow';
import { Strip } from '../ui/Strip';
import { FormDialogs } from './FormDialogs';
import { ParametersMenu } from './ParametersMenu';
import { SaveBar } from './SaveBar';
import { SettingGroups } from './SettingGroups';
import { SystemVoltage } from './SystemVoltage';
import { useParameterForm, type ParameterForm } from './useParameterForm';

function AgeStrip({ form: { reading, freshness } }: { form: ParameterForm }) {
  const { t } = useTranslation('parameters');
  const format = useFormat();
  const when = useClock((now) => reading && format.moment(reading.at, now));
  if (freshness === 'loading') return <Strip icon="bluetooth-transfer" label={t('reading')} />;
  if (freshness === 'fresh' || !when) return null;
  return <Strip tone="warning" icon="clock-alert-outline" label={t('lastRead')} detail={when} />;
}

/** Why the settings cannot be edited just now, if they cannot. */
function Obstacle({ device, form }: { device: Device; form: ParameterForm }) {
  const { t } = useTranslation(['parameters', 'common']);
  const { parameters } = useServices();
  const unit = useUnit(device.id);
  const overWifi = useStatus(device.id, ({ connection }) => connection === 'wifi');
  if (!unit) {
    const text = t(overWifi ? 'needsBluetooth.wifi' : 'needsBluetooth.offline');
    return <NeedsBluetooth device={device} title={t('needsBluetooth.title')} text={text} />;
  }
  if (form.freshness === 'failed') {
    return (
      <Callout kind="fault" text={t('readFailed')}>
        <ActionButton
          kind="outlined"
          label={t('common:action.retry')}
          onPress={() => void parameters.load(device.id)}
        />
      </Callout>
    );
  }
  if (form.reading?.settings.length === 0) {
    return <EmptyState icon="tune-variant" title={t('none.title')} text={t('none.text')} />;
  }
  return <RowGroup>{!form.reading && [1, 2, 3, 4].map((n) => <SkeletonRow key={n} />)}</RowGroup>;
}

export function Parameters({ device }: { device: Device }) {
  const form = useParameterForm(device.id);
  const { reading, editable } = form;
  useHeaderActions(editable && <ParametersMenu model={device.model} form={form} />);
  return (
    <Page wide top={<AgeStrip form={form} />} bottom={editable && <SaveBar form={form} />}>
      <SafetyNote />
      <Obstacle device={device} form={form} />
      {reading && reading.settings.length > 0 && !reading.systemV && <SystemVoltage form={form} />}
      <SettingGroups form={form} />
      <FormDialogs form={form} />
      <LeaveGuard unsaved={form.unsaved} />
    </Page>
  );
}
