import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/Colors';
import { Layout } from '../../constants/Layout';
import { useColors } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../ui/AppText';
import { Figure } from '../ui/Figure';
import { Touchable } from '../ui/Touchable';
import { useTextScale } from '../ui/useTextScale';

interface Bar {
  /** What a screen reader calls it. */
  name: string;
  wh: number | undefined;
  tone: Tone;
  /** Tells two bars apart without their colours. */
  sign?: string;
}

interface Props {
  label: string;
  /** Why the day is not whole. Its bars are then paler. */
  shortfall?: string;
  bars: Bar[];
  /** The energy of a bar at full length. */
  fullWh: number;
  onPress?: () => void;
}

/** One day of a bar list. */
export function EnergyRow({ label, shortfall, bars, fullWh, onPress }: Props) {
  const { t } = useTranslation('history');
  const colors = useColors();
  const format = useFormat();
  const scale = useTextScale();
  const measured = bars.flatMap(({ wh, ...bar }) =>
    wh === undefined ? [] : { ...bar, share: wh / (fullWh || 1), ...format.energy(wh) },
  );
  const isEmpty = measured.length === 0;
  const spoken = isEmpty
    ? [t('noData')]
    : [...measured.map((bar) => `${bar.name} ${format.join(bar)}`), shortfall];
  const name = [label, ...spoken].filter(Boolean).join(', ');

  const content = (
    <>
      <View style={[styles.words, { minWidth: 104 * scale }]}>
        <AppText>{label}</AppText>
        {!isEmpty && shortfall !== undefined && (
          <AppText variant="small" tone="muted">
            {shortfall}
          </AppText>
        )}
      </View>
      <View style={[styles.bars, { flexBasis: 120 * scale }]}>
        {isEmpty && (
          <AppText variant="caption" tone="muted">
            {t('noData')}
          </AppText>
        )}
        {measured.map(({ name, share, tone, sign = '', number, unit }) => (
          <View key={name} style={styles.line}>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  { width: `${100 * share}%`, backgroundColor: colors[tone] },
                  shortfall !== undefined && styles.pale,
                ]}
              />
            </View>
            <View style={[styles.figure, { minWidth: 88 * scale }]}>
              <Figure number={sign + number} unit={unit} />
            </View>
          </View>
        ))}
      </View>
    </>
  );

  return onPress && !isEmpty ? (
    <Touchable aria-label={name} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={name} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 6,
    minHeight: Layout.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 5,
  },
  words: { width: '34%' },
  bars: { flexGrow: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  track: { flex: 1 },
  bar: { height: 12, minWidth: 2, borderRadius: 6 },
  pale: { opacity: 0.5 },
  figure: { alignItems: 'flex-end' },
});
