import type { ComponentType } from 'react';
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
import { ScanScreen } from '../screens/ScanScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SwitchesScreen } from '../screens/SwitchesScreen';
import { TourScreen } from '../screens/TourScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { WifiSetupScreen } from '../screens/WifiSetupScreen';
import type { Routes, ScreenProps } from './routes';

export const SCREENS: { [Name in keyof Routes]: ComponentType<ScreenProps<Name>> } = {
  Welcome: WelcomeScreen,
  Tour: TourScreen,
  SignIn: SignInScreen,
  CreateAccount: CreateAccountScreen,
  ResetPassword: ResetPasswordScreen,
  Devices: DevicesScreen,
  Scan: ScanScreen,
  Bind: BindScreen,
  Dashboard: DashboardScreen,
  Switches: SwitchesScreen,
  Parameters: ParametersScreen,
  History: HistoryScreen,
  Alarms: AlarmsScreen,
  AlarmSettings: AlarmSettingsScreen,
  Firmware: FirmwareScreen,
  WifiSetup: WifiSetupScreen,
  Settings: SettingsScreen,
  Account: AccountScreen,
  About: AboutScreen,
};
