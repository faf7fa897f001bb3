import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/Colors';
import { NO_VALUE } from '../../services/language/formatter';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Rule } from '../ui/Rule';

function Version({ label, version, tone }: { label: string; version: string; tone?: Tone }) {
  return (
    <View accessible role="group" aria-label={`${label} ${version}`} style={styles.version}>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
      <AppText variant="figureLarge" tone={tone}>
        {version}
      </AppText>
    </View>
  );
}

interface Props {
  installed?: string;
  available?: string;
  notes?: string;
  /** Long notes would push a job's progress or failure off the screen. */
  brief: boolean;
}

export function VersionCard({ installed = NO_VALUE, available, notes, brief }: Props) {
  const { t } = useTranslation('firmware');
  return (
    <Card>
      <View style={styles.versions}>
        <Version label={t('installed')} version={installed} />
        {available !== undefined && (
          <>
            <Icon name="arrow-right" tone="muted" />
            <Version label={t('available')} version={available} tone="accent" />
          </>
        )}
      </View>
      {notes !== undefined && (
        <>
          <Rule />
          <AppText numberOfLines={brief ? 3 : undefined}>{notes}</AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  versions: { flexDirection: 'row', alignItems: 'center' },
  version: { flex: 1, alignItems: 'center' },
});
