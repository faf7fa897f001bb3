import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE } from '../../constants/Typography';

/** How much the system enlarges text, for a width that has to grow with it. */
export const useTextScale = () => Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);

/** Whether text is so large that parts which stand side by side must stack. */
export const useLargeText = () => useTextScale() > 1.4;
