import { useWindowDimensions } from 'react-native';
import { Layout } from '../constants/Layout';

/** How much room there is. Large system text counts as a narrower screen. */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const room = width / Math.max(1, fontScale);
  return { wide: room >= Layout.wideFrom, cramped: room < Layout.crampedBelow };
}
