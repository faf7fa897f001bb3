import { Tonight } from '../components/Tonight/Tonight';
import { withDevice } from '../navigation/withDevice';

export const TonightScreen = withDevice(Tonight);
