import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useDevices } from '../../hooks/useDevice';
import { useAppNavigation } from '../../navigation/routes';
import type { Rig } from '../../services/rigs/rigsService';
import { countsCharge } from '../../services/rigs/tonightService';
import { DeviceRow } from '../Devices/DeviceRow';
import { TonightRow } from '../Tonight/TonightRow';
import { ActionButton } from '../ui/ActionButton';
import { Card } from '../ui/Card';
import { Columns } from '../ui/Columns';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Page } from '../ui/Page';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { FigureSources } from './FigureSources';
import { RigAge } from './RigCard';
import { RigDialog } from './RigDialog';
import { RigFlow } from './RigFlow';

export function RigDetails({ rig }: { rig: Rig }) {
  const { t } = useTranslation(['rig', 'common']);
  const { rigs } = useServices();
  const navigation = useAppNavigation();
  const members = useDevices().filter(({ id }) => rig.deviceIds.includes(id));
  const meter = members.find(countsCharge);
  const [dialog, setDialog] = useState<'edit' | 'ungroup'>();
  const close = () => setDialog(undefined);

  useLayoutEffect(() => navigation.setOptions({ title: rig.name }), [navigation, rig.name]);

  return (
    <Page wide>
      <Columns
        first={
          <>
            <Card>
              <RigAge rig={rig} />
              <RigFlow rig={rig} />
            </Card>
            <RowGroup>{meter && <TonightRow deviceId={meter.id} />}</RowGroup>
            <FigureSources rig={rig} />
          </>
        }
        second={
          <Section icon="devices" title={t('common:screen.Devices')}>
            <RowGroup>
              {members.map((device) => (
                <DeviceRow key={device.id} device={device} />
              ))}
            </RowGroup>
            <ActionButton kind="outlined" label={t('edit')} onPress={() => setDialog('edit')} />
            <ActionButton
              kind="plain"
              destructive
              label={t('ungroup.confirm')}
              onPress={() => setDialog('ungroup')}
            />
          </Section>
        }
      />
      {dialog === 'edit' && <RigDialog rig={rig} onClose={close} />}
      {dialog === 'ungroup' && (
        <ConfirmDialog
          title={t('ungroup.title', { name: rig.name })}
          text={t('ungroup.text')}
          confirmLabel={t('ungroup.confirm')}
          destructive
          onConfirm={() => rigs.remove(rig.id)}
          onCancel={close}
        />
      )}
    </Page>
  );
}
