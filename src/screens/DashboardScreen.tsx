import { Dashboard } from '../components/Dashboard/Dashboard';
import { withDevice } from '../navigation/withDevice';

export const DashboardScreen = withDevice(Dashboard);
