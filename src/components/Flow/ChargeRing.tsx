import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { Figure } from '../ui/Figure';

const RADIUS = 45;
const AROUND = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: 9 };

interface Props {
  socPct: number | undefined;
  size: number;
  stale: boolean;
}

export const ChargeRing = memo(function ChargeRing({ socPct, size, stale }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const level = socPct ?? 0;
  const tone = stale ? 'muted' : level <= 10 ? 'fault' : level <= 20 ? 'warning' : 'battery';
  const spoken = socPct === undefined ? t('unknown') : format.value('socPct', socPct);
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('value.socPct')}: ${spoken}`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100" style={styles.arc}>
        <Circle {...CIRCLE} stroke={colors.line} />
        {level > 0 && (
          <Circle
            {...CIRCLE}
            stroke={colors[tone]}
            strokeLinecap="round"
            strokeDasharray={[(AROUND * level) / 100, AROUND]}
          />
        )}
      </Svg>
      <Figure
        variant={size < 110 ? 'figureLarge' : 'figureHero'}
        tone={stale ? 'muted' : 'text'}
        maxScale={size < 110 ? 1.2 : 1}
        {...format.quantity('socPct', socPct)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
