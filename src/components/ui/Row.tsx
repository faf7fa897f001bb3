import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/Colors';
import { Layout } from '../../constants/Layout';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useTextScale } from './useTextScale';

interface Props extends Omit<ComponentProps<typeof Touchable>, 'children'> {
  label: string;
  labelTone?: Tone;
  /** Text, or a part of your own, under the label. */
  caption?: ReactNode;
  captionTone?: Tone;
  leading?: ReactNode;
  /** The control or value at the right. */
  children?: ReactNode;
  /** A row that can be pressed shows a chevron, unless this is false. */
  chevron?: boolean;
}

/** A label with its caption, and a control or value beside it. */
export function Row(props: Props) {
  const { label, labelTone, caption, captionTone = 'muted', leading, children, ...rest } = props;
  const { chevron = true, style, ...touch } = rest;
  const { cramped } = useLayout();
  const rowStyle = [styles.row, cramped && styles.cramped, style];
  const note =
    typeof caption === 'string' ? (
      <AppText variant="caption" tone={captionTone}>
        {caption}
      </AppText>
    ) : (
      caption
    );
  const noteBelow = cramped && Boolean(caption && children) && !leading && !touch.onPress;
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.words, { flexBasis: 100 * useTextScale() }]}>
          <AppText variant={leading ? 'strong' : 'label'} tone={labelTone}>
            {label}
          </AppText>
          {!noteBelow && note}
        </View>
        {children}
        {noteBelow && <View style={styles.below}>{note}</View>}
      </View>
    </>
  );
  if (!touch.onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable style={rowStyle} {...touch}>
      {content}
      {chevron && !(cramped && children) && <Icon name="chevron-right" tone="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Layout.gap,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  cramped: { gap: 8, paddingHorizontal: 12 },
  // A control that leaves the words too little room drops under them.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    rowGap: 6,
  },
  words: { flexGrow: 1, flexShrink: 1, gap: 1 },
  below: { width: '100%' },
});
