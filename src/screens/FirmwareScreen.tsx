import { Firmware } from '../components/Firmware/Firmware';
import { withDevice } from '../navigation/withDevice';

export const FirmwareScreen = withDevice(Firmware);
