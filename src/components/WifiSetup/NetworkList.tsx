import type { Unit } from '@sunberth/core/link/unit';
import type { WifiNetwork } from '@sunberth/core/protocol/wifi';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../ui/ActionButton';
import { Callout } from '../ui/Callout';
import { IconDisc } from '../ui/IconDisc';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SkeletonRow } from '../ui/SkeletonRow';
import { useWifiScan } from './useWifi';

function strengthOf(rssi: number) {
  if (rssi >= -60) return { word: 'strong', bars: 4 } as const;
  return rssi >= -75 ? ({ word: 'fair', bars: 3 } as const) : ({ word: 'weak', bars: 1 } as const);
}

function NetworkRow({ network, onPress }: { network: WifiNetwork; onPress: () => void }) {
  const { t } = useTranslation('account');
  const { word, bars } = strengthOf(network.rssi);
  return (
    <Row
      leading={<IconDisc name={`wifi-strength-${bars}${network.secured ? '-lock' : ''}`} />}
      label={network.ssid}
      caption={`${t(`wifi.signal.${word}`)} · ${t(network.secured ? 'wifi.secured' : 'wifi.open')}`}
      onPress={onPress}
    />
  );
}

interface Props {
  unit: Unit;
  /** With no network, the owner wants to type its name. */
  onChoose: (network?: WifiNetwork) => void;
}

export function NetworkList({ unit, onChoose }: Props) {
  const { t } = useTranslation('account');
  const { found, scanAgain } = useWifiScan(unit);
  const networks = found === 'failed' ? [] : found;

  return (
    <Section icon="wifi" title={t('wifi.networks')} caption={t('wifi.networksHint')}>
      {networks?.length === 0 && (
        <Callout kind="warning" text={t(found === 'failed' ? 'wifi.noAnswer' : 'wifi.noneFound')} />
      )}
      <RowGroup>
        {networks
          ? networks.map((network) => (
              <NetworkRow key={network.ssid} network={network} onPress={() => onChoose(network)} />
            ))
          : [1, 2, 3].map((key) => <SkeletonRow key={key} />)}
        <Row
          leading={<IconDisc name="plus" />}
          label={t('wifi.other')}
          onPress={() => onChoose()}
        />
      </RowGroup>
      <ActionButton
        kind="outlined"
        label={t(networks ? 'wifi.scanAgain' : 'wifi.scanning')}
        busy={!networks}
        onPress={scanAgain}
      />
    </Section>
  );
}
