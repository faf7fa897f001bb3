import { modelFromName, typeFromName } from '@sunberth/core/link/advertName';
import type { Advert } from '@sunberth/core/link/radio';
import { useTranslation } from 'react-i18next';
import { DeviceIcons } from '../../constants/DeviceIcons';
import { useDeviceName, useDevices } from '../../hooks/useDevice';
import { useFormat } from '../../hooks/useFormat';
import { Badge } from '../ui/Badge';
import { IconDisc } from '../ui/IconDisc';
import { Row } from '../ui/Row';
import { Spinner } from '../ui/Spinner';

const bars = (rssi: number) => (rssi >= -60 ? 3 : rssi >= -80 ? 2 : 1);

interface Props {
  advert: Advert;
  connecting: boolean;
  onPress: () => void;
}

export function AdvertRow({ advert, connecting, onPress }: Props) {
  const { t } = useTranslation(['devices', 'common']);
  const format = useFormat();
  const nameOf = useDeviceName();
  const known = useDevices().filter(({ radio }) => radio?.id === advert.radioId);
  const { name, rssi } = advert;
  const advertised = name?.trim() || t('scan.unnamed');
  const type = known[0]?.type ?? typeFromName(name);
  // Our units' names hold their model code, and tell two of a kind apart.
  const plainName = type && modelFromName(name) && t(`common:deviceType.${type}`);
  const caption = plainName ? advertised : known[0]?.model || t('scan.modelUnknown');

  return (
    <Row
      leading={<IconDisc name={DeviceIcons[type ?? 'other']} />}
      label={known.map(nameOf).join(', ') || plainName || advertised}
      caption={connecting ? t('connection.connecting') : caption}
      aria-busy={connecting}
      onPress={onPress}
    >
      {connecting && <Spinner />}
      {!connecting && rssi !== undefined && (
        <Badge
          icon={`signal-cellular-${bars(rssi)}`}
          tone="muted"
          label={format.join({ number: format.number(rssi), unit: 'dBm' })}
        />
      )}
    </Row>
  );
}
