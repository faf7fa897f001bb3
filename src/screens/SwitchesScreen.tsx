import { ChannelList } from '../components/Switches/ChannelList';
import { withDevice } from '../navigation/withDevice';

export const SwitchesScreen = withDevice(ChannelList);
