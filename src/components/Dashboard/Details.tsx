import type { ValueKey } from '@sunberth/core/values';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../services/devices/device';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { ReadingRows } from './ReadingRows';

const FACTS = ['model', 'firmwareVersion', 'serial'] as const;

/** The readings that have no place of their own, and what the device is. */
export function Details({ device, keys }: { device: Device; keys: ValueKey[] }) {
  const { t } = useTranslation('dashboard');
  return (
    <Section icon="format-list-bulleted" title={t('details.title')}>
      <ReadingRows deviceId={device.id} keys={keys}>
        {FACTS.filter((fact) => device[fact]).map((fact) => (
          <Row key={fact} label={t(`details.${fact}`)}>
            <AppText variant={fact === 'serial' ? 'caption' : 'body'} tone="muted" selectable>
              {device[fact]}
            </AppText>
          </Row>
        ))}
      </ReadingRows>
    </Section>
  );
}
