import { SECOND } from '@sunberth/core/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { useClock } from '../../hooks/useClock';
import { SCAN_MS } from '../../services/bluetooth/scanner';
import type { ScanState } from '../../services/bluetooth/types';
import { Strip } from '../ui/Strip';

/** The count of what was found, under a line that fills as the scan's time runs out. */
export function ScanBand({ scan }: { scan: ScanState }) {
  const { t } = useTranslation('devices');
  const backgroundColor = useColors().solar;
  const scanning = scan.phase === 'scanning';
  const seconds = useClock((now) => Math.max(0, Math.round((scan.endsAt - now) / SECOND)));
  const elapsedPct = 100 * (1 - (seconds * SECOND) / SCAN_MS);
  return (
    <View>
      <Strip
        label={t('scan.found', { found: scan.adverts.length })}
        detail={scanning ? t('scan.timeLeft', { seconds }) : undefined}
      />
      {scanning && <View style={[styles.elapsed, { backgroundColor, width: `${elapsedPct}%` }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  elapsed: { position: 'absolute', height: 3 },
});
