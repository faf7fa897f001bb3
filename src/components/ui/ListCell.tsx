import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Layout } from '../../constants/Layout';
import { useColors } from '../../context/ThemeContext';
import { Rule } from './Rule';

/** One row's share of a card, for a list that draws its rows one by one. */
export function ListCell({
  first,
  last,
  children,
}: PropsWithChildren<{ first: boolean; last: boolean }>) {
  const backgroundColor = useColors().card;
  return (
    <View style={[{ backgroundColor }, first && styles.first, last && styles.last]}>
      {children}
      {!last && <Rule />}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: Layout.listRadius, borderTopRightRadius: Layout.listRadius },
  last: { borderBottomLeftRadius: Layout.listRadius, borderBottomRightRadius: Layout.listRadius },
});
