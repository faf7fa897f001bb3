import { Parameters } from '../components/Parameters/Parameters';
import { withDevice } from '../navigation/withDevice';

export const ParametersScreen = withDevice(Parameters);
