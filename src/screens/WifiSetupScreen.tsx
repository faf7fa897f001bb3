import { WifiSetup } from '../components/WifiSetup/WifiSetup';
import { withDevice } from '../navigation/withDevice';

export const WifiSetupScreen = withDevice(WifiSetup);
