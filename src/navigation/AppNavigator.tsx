import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationHost } from '../components/Notifications/NotificationHost';
import { ReturnToSignIn } from '../components/SignIn/ReturnToSignIn';
import { navigationTheme } from '../constants/Themes';
import { useScheme } from '../context/ThemeContext';
import { useKeepScreenOn } from '../hooks/useKeepScreenOn';
import { usePreference } from '../hooks/usePreference';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { AboutScreen } from '../screens/AboutScreen';
import { AccountScreen } from '../screens/AccountScreen';
import { AlarmSettingsScreen } from '../screens/AlarmSettingsScreen';
import { AlarmsScreen } from '../screens/AlarmsScreen';
import { BindScreen } from '../screens/BindScreen';
import { CreateAccountScreen } from '../screens/CreateAccountScreen';
import { DashboardScreen } from '../screens/DashboardScreen';
import { DevicesScreen } from '../screens/DevicesScreen';
import { FirmwareScreen } from '../screens/FirmwareScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { ParametersScreen } from '../screens/ParametersScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { RigScreen } from '../screens/RigScreen';
import { ScanScreen } from '../screens/ScanScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SwitchesScreen } from '../screens/SwitchesScreen';
import { TonightScreen } from '../screens/TonightScreen';
import { TourScreen } from '../screens/TourScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { WifiSetupScreen } from '../screens/WifiSetupScreen';
import { Header } from './Header';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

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
        screenOptions={({ route }) => ({
          animation,
          title: t(`screen.${route.name}`),
          header: (props) => <Header {...props} />,
        })}
      >
        <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ headerShown: false }} />
        <Stack.Screen name="Tour" component={TourScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="Bind" component={BindScreen} />
        <Stack.Screen name="Dashboard" component={DashboardScreen} />
        <Stack.Screen name="Switches" component={SwitchesScreen} />
        <Stack.Screen name="Parameters" component={ParametersScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Alarms" component={AlarmsScreen} />
        <Stack.Screen name="AlarmSettings" component={AlarmSettingsScreen} />
        <Stack.Screen name="Firmware" component={FirmwareScreen} />
        <Stack.Screen name="WifiSetup" component={WifiSetupScreen} />
        <Stack.Screen name="Rig" component={RigScreen} />
        <Stack.Screen name="Tonight" component={TonightScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
      <NotificationHost />
      <ReturnToSignIn />
    </NavigationContainer>
  );
}
