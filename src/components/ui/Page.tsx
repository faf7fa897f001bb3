import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Layout } from '../../constants/Layout';

/** The padding that centres a page's content and keeps it clear of the notch and the home bar. */
export function usePagePadding(wide = false) {
  const insets = useSafeAreaInsets();
  const spare = useWindowDimensions().width - (wide ? Layout.widePageWidth : Layout.columnWidth);
  return {
    paddingTop: Layout.gutter,
    paddingBottom: Layout.gutter + insets.bottom,
    paddingHorizontal: Math.max(Layout.gutter + Math.max(insets.left, insets.right), spare / 2),
  };
}

interface Props extends PropsWithChildren {
  /** Stays under the header while the rest scrolls. */
  top?: ReactNode;
  /** Stays above the keyboard or the home bar, whose inset is its own to keep. */
  bottom?: ReactNode;
  /** Makes room for two columns on a tablet. */
  wide?: boolean;
}

/** A scrolling screen that stays usable with the keyboard open. */
export function Page({ top, bottom, wide, children }: Props) {
  const padding = usePagePadding(wide);
  const headerBottom = useSafeAreaInsets().top + Layout.headerHeight;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerBottom}
      style={styles.page}
    >
      {top}
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, padding]}
      >
        {children}
      </ScrollView>
      {bottom}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: Layout.gap },
});
