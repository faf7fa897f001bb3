import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import licences from '../../assets/licences.json';
import { useServices } from '../../context/ServicesContext';
import { useColors } from '../../context/ThemeContext';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Logo } from '../ui/Logo';
import { Page } from '../ui/Page';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function About() {
  const { t } = useTranslation(['settings', 'common']);
  const { version } = useServices().platform.build;
  return (
    <Page>
      <Card style={[styles.brand, { backgroundColor: useColors().header }]}>
        <Logo size={84} />
        <AppText variant="heading" tone="onHeader">
          {t('common:appName')}
        </AppText>
        <AppText tone="onHeader" selectable>
          {t('about.version', { version })}
        </AppText>
      </Card>
      <Section icon="shield-alert-outline" title={t('about.safety')}>
        <Card>
          <AppText>{t('common:safetyNote')}</AppText>
          <AppText>{t('about.compatible')}</AppText>
          <AppText>{t('about.translations')}</AppText>
        </Card>
      </Section>
      <Section icon="license" title={t('about.licences')} caption={t('about.licencesHint')}>
        <RowGroup>
          {Object.entries(licences).map(([licence, packages]) => (
            <Row
              key={licence}
              label={licence.replace(' AND ', ', ')}
              caption={packages.join(', ')}
            />
          ))}
        </RowGroup>
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: 6, paddingVertical: 24 },
});
