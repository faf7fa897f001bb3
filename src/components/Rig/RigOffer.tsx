import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useDevices } from '../../hooks/useDevice';
import { ActionButton } from '../ui/ActionButton';
import { Callout } from '../ui/Callout';
import { RigDialog } from './RigDialog';
import { useRigs } from './useRig';

/**
 * The way to group the devices that are in no rig: an offer above the list at first, and after
 * that a quiet button below it.
 */
export function RigOffer({ place }: { place: 'above' | 'below' }) {
  const { t } = useTranslation('rig');
  const service = useServices().rigs;
  const rigs = useRigs();
  const declined = useStore(service.store, (state) => state.offerDeclined);
  const [dialog, setDialog] = useState<Parameters<typeof RigDialog>[0]['rig']>();
  const grouped = rigs.flatMap((rig) => rig.deviceIds);
  const loose = useDevices().flatMap(({ id, type }) =>
    type === 'other' || grouped.includes(id) ? [] : id,
  );
  const offered = rigs.length === 0 && !declined;
  if (offered !== (place === 'above')) return null;

  const make = () => setDialog({ name: t('defaultName'), deviceIds: loose });
  const only = rigs.length === 1 && loose.length > 0 ? rigs[0] : undefined;
  return (
    <>
      {offered && loose.length > 1 && (
        <Callout kind="info" icon="rv-truck" title={t('offer.title')} text={t('offer.text')}>
          <View style={styles.buttons}>
            <ActionButton label={t('make')} onPress={make} style={styles.button} />
            <ActionButton
              kind="plain"
              label={t('offer.decline')}
              onPress={service.declineOffer}
              style={styles.button}
            />
          </View>
        </Callout>
      )}
      {only && (
        <ActionButton
          kind="plain"
          icon="plus"
          label={t('addTo', { name: only.name })}
          onPress={() => setDialog({ ...only, deviceIds: [...only.deviceIds, ...loose] })}
        />
      )}
      {!offered && loose.length > 1 && (
        <ActionButton kind="plain" icon="rv-truck" label={t('make')} onPress={make} />
      )}
      {dialog && <RigDialog rig={dialog} onClose={() => setDialog(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
