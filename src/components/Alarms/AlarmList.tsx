import { FlashList } from '@shopify/flash-list';
import { episodeId } from '@sunberth/core/alarms/episode';
import { startOfDay } from 'date-fns/startOfDay';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Layout } from '../../constants/Layout';
import { useClock } from '../../hooks/useClock';
import { useHeaderActions } from '../../hooks/useHeaderActions';
import { useAppNavigation } from '../../navigation/routes';
import type { AlarmRow } from '../../services/alarms/rows';
import type { Device } from '../../services/devices/device';
import { MutedNote } from '../Notifications/MutedNote';
import { ActionButton } from '../ui/ActionButton';
import { Callout } from '../ui/Callout';
import { IconButton } from '../ui/IconButton';
import { ListCell } from '../ui/ListCell';
import { usePagePadding } from '../ui/Page';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { AlarmItem } from './AlarmItem';
import { NoneActive } from './NoneActive';
import { useAlarmPages } from './useAlarmPages';
import { useAlarms } from './useAlarms';
import { useWatcher } from './useWatcher';
import { WatchStrip } from './WatchStrip';

export function AlarmList({ device }: { device: Device }) {
  const { t } = useTranslation(['alarms', 'common']);
  const navigation = useAppNavigation();
  const padding = usePagePadding();
  const { active, past, hasOlder } = useAlarms(device.id, (view) => view);
  const { phase, refresh, loadOlder } = useAlarmPages(device);
  const watcher = useWatcher(device, phase === 'opening');
  const today = useClock((now) => startOfDay(now).getTime());
  const [openedId, setOpenedId] = useState<string>();

  useHeaderActions(
    useMemo(
      () => (
        <IconButton
          icon="tune-variant"
          tone="onHeader"
          label={t('common:screen.AlarmSettings')}
          onPress={() => navigation.navigate('AlarmSettings', { deviceId: device.id })}
        />
      ),
      [t, navigation, device.id],
    ),
  );

  function itemProps(alarm: AlarmRow) {
    const opened = episodeId(alarm) === openedId;
    const onToggle = () => setOpenedId(opened ? undefined : episodeId(alarm));
    return { alarm, today, opened, onToggle };
  }

  const head = (
    <View style={styles.head}>
      <Section icon="bell-ring-outline" title={t('active')}>
        {active.length === 0 && <NoneActive watcher={watcher} />}
        <RowGroup>
          {active.map((alarm) => (
            <AlarmItem key={alarm.code} {...itemProps(alarm)} />
          ))}
        </RowGroup>
      </Section>
      {phase === 'failed' && refresh ? (
        <Callout kind="info" icon="cloud-off-outline" text={t('loadFailed')}>
          <ActionButton kind="outlined" label={t('common:action.retry')} onPress={refresh} />
        </Callout>
      ) : (
        <MutedNote device={device} />
      )}
      <Section
        icon="history"
        title={t('past')}
        caption={past.length === 0 && phase !== 'opening' ? t('none.past') : undefined}
      />
    </View>
  );

  return (
    <>
      <WatchStrip device={device} watcher={watcher} />
      <FlashList
        data={past}
        keyExtractor={episodeId}
        renderItem={({ item, index }) => (
          <ListCell first={index === 0} last={index === past.length - 1}>
            <AlarmItem {...itemProps(item)} />
          </ListCell>
        )}
        refreshing={phase === 'pulled'}
        onRefresh={refresh}
        onEndReached={hasOlder ? loadOlder : undefined}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={padding}
        tabIndex={0}
        ListHeaderComponent={head}
        ListFooterComponent={
          hasOlder && loadOlder ? (
            <ActionButton kind="plain" label={t('showOlder')} onPress={loadOlder} />
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  head: { gap: Layout.gap, paddingBottom: 10 },
});
