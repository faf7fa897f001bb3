import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../ui/AppText';
import { Figure } from '../ui/Figure';
import { Icon } from '../ui/Icon';

export const FLOW_LOOKS = {
  solarW: { icon: 'white-balance-sunny', tone: 'solar' },
  alternatorW: { icon: 'engine-outline', tone: 'accent' },
  shoreW: { icon: 'transmission-tower', tone: 'accent' },
  loadW: { icon: 'power-plug-outline', tone: 'load' },
} as const;

interface Props {
  flow: keyof typeof FLOW_LOOKS;
  watts: number | undefined;
  stale: boolean;
  /** Turns the arrow towards the battery, in degrees. */
  tilt: number;
}

/** A source or the loads, with the arrow that joins it to the battery. */
export const FlowNode = memo(function FlowNode({ flow, watts, stale, tilt }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const { cramped } = useLayout();
  const quantity = useFormat().quantity(flow, watts);
  const flowing = !stale && watts !== undefined && watts >= 0.5;
  const tone = flowing ? FLOW_LOOKS[flow].tone : 'muted';
  const stroke = { stroke: flowing ? colors[tone] : colors.line, strokeWidth: 2.2, fill: 'none' };
  const long = cramped || quantity.number.length > 3;
  return (
    <View style={[styles.node, flow === 'loadW' && styles.reversed]}>
      <View accessible style={styles.words}>
        <Icon name={FLOW_LOOKS[flow].icon} size={28} tone={tone} />
        <Figure
          variant={long ? 'figure' : 'figureLarge'}
          tone={stale ? 'muted' : 'text'}
          maxScale={cramped ? 1.1 : 1}
          {...quantity}
        />
        <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.2} centered>
          {t(`flow.${flow}`)}
        </AppText>
      </View>
      <Svg
        aria-hidden
        width={cramped ? 12 : 26}
        height={14}
        style={{ transform: [{ translateY: tilt / 3 }, { rotate: `${tilt}deg` }] }}
        viewBox={cramped ? '14 0 12 14' : '0 0 26 14'}
      >
        <Path d="M3 7h18" strokeDasharray={[1.5, 4.5]} strokeLinecap="round" {...stroke} />
        <Path d="M18 2l5 5-5 5" strokeLinecap="round" strokeLinejoin="round" {...stroke} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  node: { flexDirection: 'row', alignItems: 'center' },
  reversed: { flexDirection: 'row-reverse' },
  words: { flex: 1, alignItems: 'center' },
});
