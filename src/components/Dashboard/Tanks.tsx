import { FRESH_TANK_LOW_PCT, WASTE_TANK_FULL_PCT } from '@sunberth/core/alarms/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { useStatus } from '../../hooks/useStatus';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { TANKS } from './layouts';
import { useReportedKeys } from './useReading';

function Tank({ deviceId, tank }: { deviceId: string; tank: (typeof TANKS)[number] }) {
  const { t } = useTranslation(['dashboard', 'common']);
  const format = useFormat();
  const { cramped } = useLayout();
  const { level, stale } = useStatus(deviceId, ({ sample, stale }) => {
    const exact = sample?.values[tank];
    return { level: exact && Math.round(exact), stale };
  });
  if (level === undefined) return null;

  const fresh = tank === 'freshTankPct';
  const needsCare = fresh ? level <= FRESH_TANK_LOW_PCT : level >= WASTE_TANK_FULL_PCT;
  return (
    <View style={styles.tank}>
      <View style={!cramped && styles.words}>
        <AppText variant="caption" tone="muted">
          {t(`tank.${tank}`)}
        </AppText>
        <AppText variant="figure" tone={stale ? 'muted' : 'text'} style={styles.level}>
          {format.value(tank, level)}
        </AppText>
      </View>
      <ProgressBar
        fraction={level / 100}
        label={t(`common:value.${tank}`)}
        tone={needsCare ? 'warning' : fresh && !stale ? 'load' : 'muted'}
      />
    </View>
  );
}

export function Tanks({ deviceId }: { deviceId: string }) {
  const tanks = useReportedKeys(deviceId, TANKS);
  if (tanks.length === 0) return null;
  return (
    <Card style={styles.card}>
      {tanks.map((tank) => (
        <Tank key={tank} deviceId={deviceId} tank={tank} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: 14, columnGap: 14 },
  tank: { flexGrow: 1, minWidth: '28%', gap: 4 },
  words: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: 4 },
  level: { fontSize: 15 },
});
