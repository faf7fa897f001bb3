import { View } from 'react-native';
import { useColors } from '../../context/ThemeContext';

export function Rule() {
  return <View style={{ height: 1, backgroundColor: useColors().line }} />;
}
