import { AlarmSettings } from '../components/AlarmSettings/AlarmSettings';
import { withDevice } from '../navigation/withDevice';

export const AlarmSettingsScreen = withDevice(AlarmSettings);
