import type { Forecast } from '@sunberth/core/forecast/outlook';
import { useTranslation } from 'react-i18next';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function TrackRecord({ mornings, held, typicalMissPct }: Forecast['record']) {
  const { t } = useTranslation('rig');
  return (
    <Section
      icon="bullseye-arrow"
      title={t('record.title')}
      caption={t(mornings > 0 ? 'record.caption' : 'record.none')}
    >
      {mornings > 0 && (
        <RowGroup>
          <Row label={t('record.held')}>
            <AppText variant="figure">{t('record.share', { held, mornings })}</AppText>
          </Row>
          <Row label={t('record.miss')}>
            <AppText variant="figure">
              {t('record.points', { count: Math.ceil(typicalMissPct) })}
            </AppText>
          </Row>
        </RowGroup>
      )}
    </Section>
  );
}
