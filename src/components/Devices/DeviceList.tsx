import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Layout } from '../../constants/Layout';
import { useServices } from '../../context/ServicesContext';
import { useDevices } from '../../hooks/useDevice';
import { useHeaderActions } from '../../hooks/useHeaderActions';
import { useLayout } from '../../hooks/useLayout';
import { useAppNavigation } from '../../navigation/routes';
import { RigCard } from '../Rig/RigCard';
import { RigOffer } from '../Rig/RigOffer';
import { useRigs } from '../Rig/useRig';
import { Callout } from '../ui/Callout';
import { IconButton } from '../ui/IconButton';
import { ListCell } from '../ui/ListCell';
import { usePagePadding } from '../ui/Page';
import { Section } from '../ui/Section';
import { AddButtons } from './AddButtons';
import { DeviceRow } from './DeviceRow';
import { NoDevices } from './NoDevices';
import { useRefresh } from './useRefresh';

export function DeviceList() {
  const { t } = useTranslation(['devices', 'common']);
  const navigation = useAppNavigation();
  const devices = useDevices();
  const rigs = useRigs();
  const beside = useLayout().wide && rigs.length > 0;
  const { paddingHorizontal: edge, ...padding } = usePagePadding(beside);
  const between = Layout.gutter / 2;
  const storageFails = useStore(useServices().storage.store, (state) => state.failing);
  const { refreshing, refresh } = useRefresh();

  useHeaderActions(
    useMemo(
      () => (
        <>
          <IconButton
            icon="refresh"
            tone="onHeader"
            label={t('common:action.refresh')}
            busy={refreshing}
            onPress={refresh}
          />
          <IconButton
            icon="cog"
            tone="onHeader"
            label={t('common:screen.Settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      ),
      [t, navigation, refreshing, refresh],
    ),
  );

  if (devices.length === 0) return <NoDevices />;
  const rigCards = rigs.map((rig) => <RigCard key={rig.id} rig={rig} />);
  return (
    <View style={styles.columns}>
      {beside && (
        <ScrollView
          style={styles.column}
          contentContainerStyle={[
            padding,
            { gap: Layout.gap, paddingLeft: edge, paddingRight: between },
          ]}
        >
          {rigCards}
        </ScrollView>
      )}
      <FlashList
        data={devices}
        keyExtractor={(device) => device.id}
        renderItem={({ item, index }) => (
          <ListCell first={index === 0} last={index === devices.length - 1}>
            <DeviceRow device={item} />
          </ListCell>
        )}
        refreshing={refreshing}
        onRefresh={refresh}
        maintainVisibleContentPosition={{ disabled: true }}
        // The rig's dialog lies within the list, which would spend its first tap on the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          ...padding,
          paddingLeft: beside ? between : edge,
          paddingRight: edge,
        }}
        ListHeaderComponent={
          <View style={styles.head}>
            {storageFails && <Callout kind="fault" text={t('list.storageFull')} />}
            {!beside && rigCards}
            <RigOffer place="above" />
            <Section icon="devices" title={t('list.mine')} />
          </View>
        }
        ListFooterComponent={
          <>
            <AddButtons />
            <RigOffer place="below" />
          </>
        }
        ListFooterComponentStyle={styles.foot}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  head: { gap: Layout.gap, paddingBottom: 10 },
  foot: { paddingTop: Layout.gap, gap: 4 },
});
