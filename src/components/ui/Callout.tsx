import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Layout } from '../../constants/Layout';
import { useColors } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const KINDS = {
  info: { icon: 'information-outline', tone: 'accent', ground: 'tint' },
  success: { icon: 'check-circle', tone: 'accent', ground: 'tint' },
  warning: { icon: 'alert', tone: 'warning', ground: 'warningTint' },
  fault: { icon: 'alert-octagon', tone: 'fault', ground: 'faultTint' },
} as const;

interface Props extends PropsWithChildren {
  kind: keyof typeof KINDS;
  icon?: IconName;
  title?: string;
  text?: string;
}

/** A message within a page: a result, an error or a hint, with any buttons as children. */
export function Callout({ kind, icon, title, text, children }: Props) {
  const look = KINDS[kind];
  const backgroundColor = useColors()[look.ground];
  useAnnouncement(kind !== 'info' && [title, text].join('\n'));
  return (
    <View style={[styles.callout, { backgroundColor }]}>
      <View role={kind === 'fault' ? 'alert' : 'status'} style={styles.message}>
        <Icon name={icon ?? look.icon} tone={look.tone} />
        <View style={styles.words}>
          {title !== undefined && <AppText variant="strong">{title}</AppText>}
          {text !== undefined && <AppText>{text}</AppText>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    width: '100%',
    maxWidth: Layout.columnWidth,
    alignSelf: 'center',
    padding: 14,
    gap: 10,
    borderRadius: Layout.listRadius,
  },
  message: { flexDirection: 'row', gap: 10 },
  words: { flex: 1, gap: 2 },
});
