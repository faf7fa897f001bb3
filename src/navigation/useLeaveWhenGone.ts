import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppNavigation } from './routes';

/** Returns to the device list once what this screen is about has been removed. */
export function useLeaveWhenGone(isGone: boolean) {
  const navigation = useAppNavigation();
  useFocusEffect(
    useCallback(() => {
      if (isGone) navigation.popTo('Devices');
    }, [isGone, navigation]),
  );
}
