import { VALUE_KEYS } from '@sunberth/core/values';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useDeviceName } from '../../hooks/useDevice';
import { useHeaderActions } from '../../hooks/useHeaderActions';
import { useAppNavigation } from '../../navigation/routes';
import type { Device } from '../../services/devices/device';
import { countsCharge } from '../../services/rigs/tonightService';
import { AlarmBanner } from '../Alarms/AlarmBanner';
import { ConnectionStrip } from '../Connection/ConnectionStrip';
import { OfflineCause } from '../Connection/OfflineCause';
import { UpdateNotice } from '../Firmware/UpdateNotice';
import { SwitchTiles } from '../Switches/SwitchTiles';
import { TonightRow } from '../Tonight/TonightRow';
import { Columns } from '../ui/Columns';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';
import { RowGroup } from '../ui/RowGroup';
import { Details } from './Details';
import { DeviceMenu } from './DeviceMenu';
import { FeatureTiles } from './FeatureTiles';
import { LAYOUTS, placedKeys, type DashboardLayout } from './layouts';
import { MainCard } from './MainCard';
import { ReadingRows } from './ReadingRows';
import { RemoteSetup } from './RemoteSetup';
import { Tanks } from './Tanks';

function Readings({ device, layout }: { device: Device; layout: DashboardLayout }) {
  const placed = placedKeys(layout);
  const hasSwitches = device.capabilities.includes('switches');
  // On a tablet the tiles go in whichever column is the shorter.
  const isBrief = !hasSwitches && layout.rows.length <= 3;
  const features = (
    <>
      <UpdateNotice device={device} />
      <FeatureTiles device={device} />
    </>
  );
  return (
    <Columns
      first={
        <>
          <AlarmBanner deviceId={device.id} />
          <MainCard deviceId={device.id} layout={layout} />
          <OfflineCause device={device} />
          {hasSwitches && <SwitchTiles device={device} />}
          <Tanks deviceId={device.id} />
          <ReadingRows deviceId={device.id} keys={layout.rows} />
          {isBrief && features}
        </>
      }
      second={
        <>
          {!isBrief && features}
          <RemoteSetup device={device} />
          <RowGroup>{countsCharge(device) && <TonightRow deviceId={device.id} />}</RowGroup>
          <Details device={device} keys={VALUE_KEYS.filter((key) => !placed.includes(key))} />
        </>
      }
    />
  );
}

export function Dashboard({ device }: { device: Device }) {
  const { t } = useTranslation('dashboard');
  const { bluetooth, cloudDevices } = useServices();
  const navigation = useAppNavigation();
  const title = useDeviceName()(device);
  const radioId = device.radio?.id;

  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  useHeaderActions(useMemo(() => <DeviceMenu device={device} />, [device]));
  useEffect(() => {
    if (radioId) bluetooth.retryNow(radioId);
    void cloudDevices.refreshTelemetry(device.id);
  }, [bluetooth, cloudDevices, device.id, radioId]);

  return (
    <Page wide top={<ConnectionStrip device={device} />}>
      {device.type === 'other' ? (
        <EmptyState icon="help-circle-outline" title={t('other.title')} text={t('other.text')} />
      ) : (
        <Readings device={device} layout={LAYOUTS[device.type]} />
      )}
    </Page>
  );
}
