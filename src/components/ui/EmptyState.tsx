import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Layout } from '../../constants/Layout';
import { useColors } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  /** What to do next. The buttons that do it are the children. */
  text: string;
}

export function EmptyState({ icon, title, text, children }: Props) {
  return (
    <View style={styles.state}>
      <View style={[styles.disc, { backgroundColor: useColors().tint }]}>
        <Icon name={icon} size={44} tone="accent" />
      </View>
      <AppText variant="heading" role="heading" aria-level={2} centered>
        {title}
      </AppText>
      <AppText tone="muted" centered style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    gap: Layout.gap,
    paddingVertical: 24,
  },
  disc: {
    width: 88,
    height: 88,
    borderRadius: 44,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { marginBottom: 8 },
});
