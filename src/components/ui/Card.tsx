import { StyleSheet, View, type ViewProps } from 'react-native';
import { Layout } from '../../constants/Layout';
import { useColors } from '../../context/ThemeContext';

/** The card's look, for a part that is not a plain view. */
export const useCardStyle = () => [styles.card, { backgroundColor: useColors().card }];

export function Card({ style, ...rest }: ViewProps) {
  return <View style={[useCardStyle(), style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    padding: Layout.gutter,
    gap: Layout.gap,
    borderRadius: Layout.cardRadius,
    boxShadow: Layout.cardShadow,
  },
});
