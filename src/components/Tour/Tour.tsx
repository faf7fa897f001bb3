import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useColors } from '../../context/ThemeContext';
import { useAppNavigation } from '../../navigation/routes';
import { ActionButton } from '../ui/ActionButton';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';
import { useAnnouncement } from '../ui/useAnnouncement';

const STOPS = [
  { key: 'nearby', icon: 'bluetooth-connect' },
  { key: 'tonight', icon: 'weather-night' },
  { key: 'away', icon: 'bell-ring-outline' },
] as const;

export function Tour() {
  const { t } = useTranslation('settings');
  const { preferences } = useServices();
  const navigation = useAppNavigation();
  const colors = useColors();
  const [index, setIndex] = useState(0);
  const stop = STOPS[index] ?? STOPS[0];
  const title = t(`tour.${stop.key}.title`);
  const text = t(`tour.${stop.key}.text`);
  const isLast = index === STOPS.length - 1;
  const leave = () => navigation.goBack();

  useAnnouncement(index > 0 && `${title}\n${text}`);
  useEffect(() => preferences.update({ tourSeen: true }), [preferences]);

  return (
    <Page>
      <EmptyState icon={stop.icon} title={title} text={text} />
      <View
        accessible
        role="img"
        aria-label={t('tour.step', { step: index + 1, steps: STOPS.length })}
        style={styles.dots}
      >
        {STOPS.map(({ key }) => (
          <View
            key={key}
            style={[
              styles.dot,
              key === stop.key
                ? { backgroundColor: colors.accent, width: 24 }
                : { backgroundColor: colors.muted },
            ]}
          />
        ))}
      </View>
      <View style={styles.buttons}>
        {!isLast && (
          <ActionButton
            kind="outlined"
            label={t('tour.skip')}
            onPress={leave}
            style={styles.button}
          />
        )}
        <ActionButton
          label={t(isLast ? 'tour.done' : 'tour.next')}
          onPress={isLast ? leave : () => setIndex(index + 1)}
          style={styles.button}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 8, marginBottom: 12 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, minWidth: '45%' },
});
