import { AlarmList } from '../components/Alarms/AlarmList';
import { withDevice } from '../navigation/withDevice';

export const AlarmsScreen = withDevice(AlarmList);
