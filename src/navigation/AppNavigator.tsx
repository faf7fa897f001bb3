import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { navigationTheme } from '../constants/Themes';
import { useScheme } from '../context/ThemeContext';
import { useKeepScreenOn } from '../hooks/useKeepScreenOn';
import { usePreference } from '../hooks/usePreference';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { Header } from './Header';
import type { Routes } from './routes';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator<Routes>();
const SCREEN_NAMES = Object.keys(SCREENS) as (keyof Routes)[];

export function AppNavigator() {
  const { t } = useTranslation();
  const scheme = useScheme();
  const theme = useMemo(() => navigationTheme(scheme), [scheme]);
  const welcomed = usePreference('welcomed');
  const animation = useReducedMotion() ? 'none' : 'default';
  useKeepScreenOn();

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        initialRouteName={welcomed ? 'Devices' : 'Welcome'}
        screenOptions={{ animation, header: (props) => <Header {...props} /> }}
      >
        {SCREEN_NAMES.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            component={SCREENS[name]}
            options={{ title: t(`screen.${name}`), headerShown: name !== 'Welcome' }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
