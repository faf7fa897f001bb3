import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSignedIn } from '../../hooks/useSignedIn';
import { useAppNavigation } from '../../navigation/routes';
import { ActionButton } from '../ui/ActionButton';

export function AddButtons() {
  const { t } = useTranslation(['devices', 'common']);
  const navigation = useAppNavigation();
  const signedIn = useSignedIn();
  return (
    <View style={styles.buttons}>
      <ActionButton
        label={t('list.scan')}
        onPress={() => navigation.navigate('Scan')}
        style={styles.button}
      />
      {signedIn && (
        <ActionButton
          kind="outlined"
          label={t('common:screen.Bind')}
          onPress={() => navigation.navigate('Bind')}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
