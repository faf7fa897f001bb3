import { useTranslation } from 'react-i18next';
import { useDeviceName, useDevices } from '../../hooks/useDevice';
import type { Device } from '../../services/devices/device';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

interface Props {
  chosenSerial: string | undefined;
  onChoose: (device: Device) => void;
}

/** The devices whose serial was read over Bluetooth, and that are not in the account yet. */
export function KnownUnits({ chosenSerial, onChoose }: Props) {
  const { t } = useTranslation('account');
  const nameOf = useDeviceName();
  const bindable = useDevices().filter(
    ({ serial, cloud, capabilities }) => serial && !cloud && capabilities.includes('wifi'),
  );
  if (bindable.length === 0) return null;

  return (
    <Section icon="bluetooth" title={t('bind.known')} caption={t('bind.knownHint')}>
      <RowGroup>
        {bindable.map((device) => {
          const chosen = device.serial === chosenSerial;
          return (
            <Row
              key={device.id}
              role="radio"
              aria-checked={chosen}
              leading={
                <Icon
                  name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
                  tone={chosen ? 'accent' : 'muted'}
                />
              }
              label={nameOf(device)}
              caption={device.serial}
              chevron={false}
              onPress={() => onChoose(device)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
