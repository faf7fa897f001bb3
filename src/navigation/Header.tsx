import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/ui/AppText';
import { IconButton } from '../components/ui/IconButton';
import { Logo } from '../components/ui/Logo';
import { Layout } from '../constants/Layout';
import { useColors } from '../context/ThemeContext';
import { useDevice, useDeviceName } from '../hooks/useDevice';

/** A dashboard has the name as its title, and Tonight can be about a whole rig. */
const WITHOUT_SUBTITLE = ['Dashboard', 'Tonight'];

function DeviceName({ route: { name, params = {} } }: Pick<NativeStackHeaderProps, 'route'>) {
  const device = useDevice('deviceId' in params ? String(params.deviceId) : undefined);
  const nameOf = useDeviceName();
  if (!device || WITHOUT_SUBTITLE.includes(name)) return null;
  return (
    <AppText variant="small" tone="onHeader" numberOfLines={1} maxFontSizeMultiplier={1.3} centered>
      {nameOf(device)}
    </AppText>
  );
}

export function Header({ back, navigation, options, route }: NativeStackHeaderProps) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const backgroundColor = useColors().header;
  return (
    <View style={{ backgroundColor, paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <View style={styles.bar}>
        <View style={styles.side}>
          {back ? (
            <IconButton
              icon="chevron-left"
              tone="onHeader"
              label={t('action.back')}
              onPress={() => navigation.goBack()}
            />
          ) : (
            <View style={styles.logo}>
              <Logo size={34} />
            </View>
          )}
        </View>
        <View style={styles.title}>
          <AppText
            variant="title"
            tone="onHeader"
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            centered
          >
            {options.title}
          </AppText>
          <DeviceName route={route} />
        </View>
        <View style={[styles.side, styles.actions]}>{options.headerRight?.({})}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: Layout.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 4,
  },
  side: { flex: 1, minWidth: Layout.touchTarget, flexDirection: 'row' },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  logo: { marginLeft: 10 },
});
