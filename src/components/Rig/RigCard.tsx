import { alarmKind } from '@sunberth/core/alarms/catalogue';
import { severityRank } from '@sunberth/core/alarms/episode';
import { greatest, min } from 'd3-array';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Layout } from '../../constants/Layout';
import { useServices } from '../../context/ServicesContext';
import { useClock } from '../../hooks/useClock';
import { useDerived } from '../../hooks/useDerived';
import { useDevices } from '../../hooks/useDevice';
import { useFormat } from '../../hooks/useFormat';
import { useAppNavigation } from '../../navigation/routes';
import type { Rig } from '../../services/rigs/rigsService';
import { countsCharge } from '../../services/rigs/tonightService';
import { AlarmBanner } from '../Alarms/AlarmBanner';
import { TonightRow } from '../Tonight/TonightRow';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Rule } from '../ui/Rule';
import { Touchable } from '../ui/Touchable';
import { RigFlow } from './RigFlow';

const isEveningOrNight = (now: number) => {
  const hour = new Date(now).getHours();
  return hour >= 16 || hour < 5;
};

export function RigAge({ rig }: { rig: Rig }) {
  const { t } = useTranslation(['rig', 'devices']);
  const { rigs, telemetry } = useServices();
  const format = useFormat();
  const lastSeen = useDerived(telemetry.store, () => {
    const { stale, at } = rigs.picture(rig);
    if (stale) return at;
    const shown = rig.deviceIds.map((id) => telemetry.status(id)).filter((one) => !one.stale);
    const offline = shown.filter(({ connection }) => connection === 'offline');
    return min(offline, ({ sample }) => sample?.at) ?? 'now';
  });
  const age = useClock((now) => typeof lastSeen === 'number' && format.ago(now - lastSeen));
  if (lastSeen === 'now') return <Badge icon="access-point" tone="accent" label={t('live')} />;
  return (
    <Badge icon="clock-alert-outline" tone="warning" label={age || t('devices:strip.noValues')} />
  );
}

function WorstAlarm({ rig }: { rig: Rig }) {
  const deviceId = useStore(useServices().alarms.store, (views) => {
    const alarmed = rig.deviceIds.flatMap((id) => {
      const worst = views[id]?.active[0];
      return worst ? { id, rank: severityRank(alarmKind(worst.code).severity) } : [];
    });
    return greatest(alarmed, ({ rank }) => rank)?.id;
  });
  if (!deviceId) return null;
  return (
    <View style={styles.alarm}>
      <AlarmBanner deviceId={deviceId} />
    </View>
  );
}

export const RigCard = memo(function RigCard({ rig }: { rig: Rig }) {
  const navigation = useAppNavigation();
  const evening = useClock(isEveningOrNight);
  const meter = useDevices().find(
    (device) => rig.deviceIds.includes(device.id) && countsCharge(device),
  );
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('Rig', { rigId: rig.id })}
        style={styles.picture}
      >
        <View style={styles.heading}>
          <AppText variant="heading" style={styles.name}>
            {rig.name}
          </AppText>
          <RigAge rig={rig} />
          <Icon name="chevron-right" tone="muted" />
        </View>
        <RigFlow rig={rig} />
      </Touchable>
      <WorstAlarm rig={rig} />
      {evening && meter && (
        <>
          <Rule />
          <TonightRow deviceId={meter.id} />
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  picture: { padding: 14, gap: Layout.gap },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1 },
  alarm: { paddingHorizontal: 10, paddingBottom: 10 },
});
