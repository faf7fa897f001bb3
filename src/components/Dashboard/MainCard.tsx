import type { ValueKey, Values } from '@sunberth/core/values';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useStatus, useValue } from '../../hooks/useStatus';
import { FlowDiagram } from '../Flow/FlowDiagram';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Icon } from '../ui/Icon';
import { Rule } from '../ui/Rule';
import { Stat, Stats } from '../ui/Stats';
import { CurrentStats } from './CurrentStats';
import type { DashboardLayout } from './layouts';
import { useReading } from './useReading';

interface ValueProps {
  deviceId: string;
  valueKey: ValueKey;
}

const useStale = (deviceId: string) => useStatus(deviceId, ({ stale }) => stale);

function DeviceFlow({ deviceId, keys }: { deviceId: string; keys: ValueKey[] }) {
  const values = useStatus(deviceId, ({ sample }) => {
    const shown: Values = {};
    for (const key of keys) {
      const value = sample?.values[key];
      if (value !== undefined) shown[key] = Math.round(value);
    }
    return shown;
  });
  return <FlowDiagram values={values} stale={useStale(deviceId)} />;
}

function HeroFigure({ deviceId, valueKey }: ValueProps) {
  const { t } = useTranslation();
  const stale = useStale(deviceId);
  const quantity = useFormat().quantity(valueKey, useValue(deviceId, valueKey));
  return (
    <View accessible style={styles.hero}>
      <Icon name="power-plug-outline" size={32} tone={stale ? 'muted' : 'load'} />
      <Figure variant="figureHero" tone={stale ? 'muted' : 'text'} {...quantity} />
      <AppText variant="caption" tone="muted">
        {t(`value.${valueKey}`)}
      </AppText>
    </View>
  );
}

function ValueStat({ deviceId, valueKey }: ValueProps) {
  const { t } = useTranslation(['dashboard', 'common']);
  const { text, tone } = useReading(deviceId, valueKey);
  const label = t(`stat.${valueKey}`, { defaultValue: t(`common:value.${valueKey}`) });
  return <Stat value={text} tone={tone} label={label} />;
}

export function MainCard({ deviceId, layout }: { deviceId: string; layout: DashboardLayout }) {
  const { hero, stats } = layout;
  return (
    <Card>
      {'flow' in hero ? (
        <DeviceFlow deviceId={deviceId} keys={hero.flow} />
      ) : (
        <HeroFigure deviceId={deviceId} valueKey={hero.figure} />
      )}
      <Rule />
      <Stats>
        {stats.map((key) =>
          key === 'batteryA' ? (
            <CurrentStats key={key} deviceId={deviceId} />
          ) : (
            <ValueStat key={key} deviceId={deviceId} valueKey={key} />
          ),
        )}
      </Stats>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingVertical: 8 },
});
