import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Layout } from '../../constants/Layout';
import { Card } from '../ui/Card';

export function FormCard({ children }: PropsWithChildren) {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: Layout.gutter },
});
