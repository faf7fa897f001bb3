import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  caption?: string;
}

/** An icon heading and a grey caption over their content. */
export function Section({ icon, title, caption, children }: Props) {
  return (
    <View style={styles.section}>
      <View style={styles.intro}>
        <View style={styles.heading}>
          <Icon name={icon} />
          <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
            {title}
          </AppText>
        </View>
        {caption !== undefined && (
          <AppText variant="caption" tone="muted">
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: 4 },
  intro: { gap: 4 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1 },
});
