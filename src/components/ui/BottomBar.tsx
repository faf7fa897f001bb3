import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { usePagePadding } from './Page';

/** Keeps a long page's main action in reach. It goes in the page's `bottom`. */
export function BottomBar({ children }: PropsWithChildren) {
  const borderColor = useColors().line;
  return <View style={[usePagePadding(), styles.bar, { borderColor }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: { gap: 10, paddingTop: 10, borderTopWidth: 1 },
});
