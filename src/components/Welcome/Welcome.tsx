import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Layout } from '../../constants/Layout';
import { useServices } from '../../context/ServicesContext';
import { useColors } from '../../context/ThemeContext';
import { useAppNavigation } from '../../navigation/routes';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Logo } from '../ui/Logo';

export function Welcome() {
  const { t } = useTranslation(['common', 'devices']);
  const { preferences } = useServices();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const backgroundColor = useColors().header;

  function skipAccount() {
    preferences.update({ welcomed: true });
    navigation.reset({ routes: [{ name: 'Devices' }] });
  }

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.page}>
      <View style={[styles.hero, { backgroundColor, paddingTop: insets.top + 40 }]}>
        <Logo size={132} />
        <AppText variant="brand" tone="onHeader" role="heading" maxFontSizeMultiplier={1.3}>
          {t('appName')}
        </AppText>
        <AppText tone="onHeader" centered style={styles.promise}>
          {t('devices:welcome.promise')}
        </AppText>
      </View>
      <View style={[styles.choices, { paddingBottom: insets.bottom + 24 }]}>
        <ActionButton label={t('screen.SignIn')} onPress={() => navigation.navigate('SignIn')} />
        <ActionButton
          kind="outlined"
          label={t('screen.CreateAccount')}
          onPress={() => navigation.navigate('CreateAccount')}
        />
        <ActionButton
          kind="plain"
          label={t('devices:welcome.withoutAccount')}
          onPress={skipAccount}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: Layout.gap,
    padding: 32,
  },
  promise: { fontSize: 17, lineHeight: 24, maxWidth: 340 },
  choices: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: 14,
    padding: 24,
  },
});
