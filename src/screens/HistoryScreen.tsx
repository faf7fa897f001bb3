import { History } from '../components/History/History';
import { withDevice } from '../navigation/withDevice';

export const HistoryScreen = withDevice(History);
