import { Linking, Platform } from 'react-native';
import { systemSettings } from './systemSettings';

test('the Bluetooth page opens by intent on Android, and iOS is never sent one', async () => {
  await systemSettings.open('bluetooth');
  await systemSettings.open('app');
  const intents = Linking.sendIntent.mock.calls.map(([action]) => action);
  expect(intents).toEqual(Platform.OS === 'android' ? ['android.settings.BLUETOOTH_SETTINGS'] : []);
  expect(Linking.openSettings).toHaveBeenCalledTimes(2 - intents.length);
});
