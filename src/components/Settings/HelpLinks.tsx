import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function HelpLinks() {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  return (
    <Section icon="help-circle-outline" title={t('help')}>
      <RowGroup>
        <Row label={t('tour.start')} onPress={() => navigation.navigate('Tour')} />
        <Row label={t('about.link')} onPress={() => navigation.navigate('About')} />
      </RowGroup>
    </Section>
  );
}
