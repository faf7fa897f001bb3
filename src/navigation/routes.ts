import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

type OfDevice = { deviceId: string };

export type Routes = {
  Welcome: undefined;
  Tour: undefined;
  SignIn: { email?: string } | undefined;
  CreateAccount: { email?: string } | undefined;
  ResetPassword: { email?: string } | undefined;
  Devices: undefined;
  Scan: undefined;
  Bind: Partial<OfDevice> | undefined;
  Dashboard: OfDevice;
  Switches: OfDevice;
  Parameters: OfDevice;
  History: OfDevice;
  Alarms: OfDevice;
  AlarmSettings: OfDevice;
  Firmware: OfDevice;
  WifiSetup: OfDevice;
  Rig: { rigId: string };
  Tonight: OfDevice;
  Settings: undefined;
  Account: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<Routes>>();
