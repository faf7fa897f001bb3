import { MINUTE, SECOND } from '@sunberth/core/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Layout } from '../../constants/Layout';
import { useClock } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';
import type { AlarmRow } from '../../services/alarms/rows';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { useAlarmLook } from './useAlarms';

interface Props {
  alarm: AlarmRow;
  today: number;
  /** A past alarm shows what to do only while it is opened. */
  opened: boolean;
  onToggle: () => void;
}

export function AlarmItem({ alarm, today, opened, onToggle }: Props) {
  const { t } = useTranslation('alarms');
  const format = useFormat();
  const look = useAlarmLook()(alarm);
  const { code, raisedAt, clearedAt, endUnseen } = alarm;
  const active = clearedAt === undefined;

  const time = format.moment(raisedAt, today);
  const lasted = (clearedAt ?? raisedAt) - raisedAt;
  const duration = format.duration(lasted);
  const span =
    lasted < SECOND ? time : t(endUnseen ? 'lastedAtLeast' : 'lasted', { time, duration });

  const content = (
    <>
      <Icon
        name={active ? look.icon : look.pastIcon}
        size={26}
        tone={active ? look.tone : 'muted'}
      />
      <View style={styles.words}>
        <AppText variant="strong">{look.title}</AppText>
        <AppText variant="caption" tone="muted">
          {look.severityName} · {t('code', { code })} ·{' '}
          {active ? <Ongoing raisedAt={raisedAt} time={time} /> : span}
        </AppText>
        {(active || opened) && <AppText style={styles.advice}>{look.advice}</AppText>}
      </View>
    </>
  );
  return active ? (
    <View accessible style={styles.item}>
      {content}
    </View>
  ) : (
    <Touchable aria-expanded={opened} onPress={onToggle} style={styles.item}>
      {content}
    </Touchable>
  );
}

function Ongoing({ raisedAt, time }: { raisedAt: number; time: string }) {
  const { t } = useTranslation('alarms');
  const format = useFormat();
  return useClock((now) =>
    now - raisedAt < MINUTE
      ? t('since', { time })
      : t('sinceFor', { time, duration: format.duration(now - raisedAt) }),
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: Layout.gap, paddingHorizontal: 14, paddingVertical: 12 },
  words: { flex: 1, gap: 1 },
  advice: { marginTop: 4 },
});
